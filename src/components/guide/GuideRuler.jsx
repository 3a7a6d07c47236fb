import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COLUMN_WIDTH, ticksOf, xOf } from '../../lib/guideGeometry';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { formatDay, formatTimeOfDay } from '../../utils/formatDate';
import { Chip } from '../ui/Chip';
import { Txt } from '../ui/Txt';

/** A half hour. It hides as it reaches the left edge, so that no half of a time shows. */
function Tick({ atMs, nowMs, left, scrollX }) {
  const { colors } = useTheme();
  const day = formatDay(atMs, nowMs);
  const whileWhole = useAnimatedStyle(
    () => ({ opacity: left < scrollX.value - space.xs ? 0 : 1 }),
    [left, scrollX],
  );

  return (
    <Animated.View
      style={[styles.tick, { left, borderColor: colors.fieldEdge }, whileWhole]}
    >
      {day !== formatDay(nowMs, nowMs) && (
        <Txt variant="overline" color="textHint" compact>
          {day}
        </Txt>
      )}
      <Txt variant="caption" color="textMuted" compact>
        {formatTimeOfDay(atMs)}
      </Txt>
    </Animated.View>
  );
}

/** The Now pill, and the half hours that move with the grid beneath. */
export function GuideRuler({ span, nowMs, across, onPressNow }) {
  const { offset, from, to } = across;
  const follow = useAnimatedStyle(
    () => ({ transform: [{ translateX: -offset.value }] }),
    [offset],
  );
  const ticks = ticksOf(span)
    .map(atMs => ({ atMs, left: xOf(atMs, span) }))
    .filter(({ left }) => left >= from && left < to);

  return (
    <View style={styles.ruler}>
      <View style={styles.corner}>
        <Chip label="Now" onPress={onPressNow} />
      </View>
      <View style={styles.opening}>
        <Animated.View
          style={[styles.strip, { width: xOf(span.toMs, span) }, follow]}
        >
          {ticks.map(tick => (
            <Tick key={tick.atMs} nowMs={nowMs} scrollX={offset} {...tick} />
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { flexDirection: 'row', paddingBottom: space.xxs },
  corner: { width: COLUMN_WIDTH, alignItems: 'center' },
  opening: { flex: 1, overflow: 'hidden' },
  strip: { flex: 1 },
  tick: {
    position: 'absolute',
    bottom: space.hair,
    paddingLeft: space.xs,
    borderLeftWidth: 1,
  },
});
