import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { formatTimeOfDay } from '../../utils/formatDate';
import { Chip } from '../ui/Chip';
import { Disc } from '../ui/Disc';
import { Txt } from '../ui/Txt';
import { nameOfDay } from './guideDays';
import { isInSpan, ticksOf, xOf } from './guideGeometry';

const NOW_DOT_SIZE = 8;

/** A half hour. It hides as it reaches the left edge, so that no half of a time shows. */
function Tick({ atMs, nowMs, left, scrollX }) {
  const { colors } = useTheme();
  const day = nameOfDay(atMs, nowMs);
  const whileWhole = useAnimatedStyle(
    () => ({ opacity: left < scrollX.value - space.xs ? 0 : 1 }),
    [left, scrollX],
  );

  return (
    <Animated.View
      style={[styles.tick, { left, borderColor: colors.fieldEdge }, whileWhole]}
    >
      {day !== nameOfDay(nowMs, nowMs) && (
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
export function GuideRuler({ grid, nowMs, across, onPressNow }) {
  const { colors } = useTheme();
  const { offset, from, to } = across;
  const follow = useAnimatedStyle(
    () => ({ transform: [{ translateX: -offset.value }] }),
    [offset],
  );
  const ticks = ticksOf(grid)
    .map(atMs => ({ atMs, left: xOf(atMs, grid) }))
    .filter(({ left }) => left >= from && left < to);

  return (
    <View style={styles.ruler}>
      <View style={[styles.corner, { width: grid.columnWidth }]}>
        <Chip label="Now" onPress={onPressNow} />
      </View>
      <View style={styles.opening}>
        <Animated.View
          style={[styles.strip, { width: xOf(grid.toMs, grid) }, follow]}
        >
          {ticks.map(tick => (
            <Tick key={tick.atMs} nowMs={nowMs} scrollX={offset} {...tick} />
          ))}
          {isInSpan(nowMs, grid) && (
            <Disc
              size={NOW_DOT_SIZE}
              fill={colors.brand}
              style={[styles.nowDot, { left: xOf(nowMs, grid) }]}
            />
          )}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { flexDirection: 'row' },
  corner: { alignItems: 'center', paddingBottom: space.xxs },
  opening: { flex: 1, overflow: 'hidden' },
  strip: { flex: 1 },
  nowDot: { position: 'absolute', bottom: 0, marginLeft: 1 - NOW_DOT_SIZE / 2 },
  tick: {
    position: 'absolute',
    bottom: NOW_DOT_SIZE,
    paddingLeft: space.xs,
    borderLeftWidth: 1,
  },
});
