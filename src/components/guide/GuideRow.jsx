import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { isOnAir, timesOf } from '../../lib/channelSlots';
import { cellsOf, ROW_HEIGHT, xOf } from '../../lib/guideGeometry';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, radius, space } from '../../theme/tokens';
import { formatTimeOfDay } from '../../utils/formatDate';
import { joinSpoken } from '../../utils/formatText';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

const BOTH_TIMES_FROM_WIDTH = 180;

/** A cell's words, which cling to the left edge of what is in view. */
function Titles({ slot, left, width, scrollX }) {
  const furthest = width - layout.minTarget;
  const times =
    width >= BOTH_TIMES_FROM_WIDTH
      ? timesOf(slot)
      : formatTimeOfDay(slot.start);
  const cling = useAnimatedStyle(() => {
    const translateX = Math.min(Math.max(0, scrollX.value - left), furthest);
    return { transform: [{ translateX }] };
  }, [furthest, left, scrollX]);

  return (
    <Animated.View style={[styles.titles, cling]}>
      <Txt variant="tileName" numberOfLines={1} compact>
        {slot.title}
      </Txt>
      <Txt variant="caption" color="textMuted" numberOfLines={1} compact>
        {slot.caption || times}
      </Txt>
    </Animated.View>
  );
}

/** The time before a channel's first programme. */
function OffAir({ width }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.cell, { width }]}>
      <View style={[styles.face, { borderColor: colors.divider }]}>
        <Txt
          variant="caption"
          color="textHint"
          align="right"
          numberOfLines={1}
          compact
          style={styles.titles}
        >
          Off air
        </Txt>
      </View>
    </View>
  );
}

/** The cells of one row that lie between `fromX` and `toX`. */
export const GuideRow = memo(function Cells({
  row,
  span,
  fromX,
  toX,
  nowMs,
  scrollX,
  onPressSlot,
}) {
  const { colors } = useTheme();
  const fillOf = slot =>
    isOnAir(slot, nowMs) ? colors.brandWash : colors.raised;
  const firstX = xOf(row.slots[0]?.start ?? span.fromMs, span);

  return (
    <View style={styles.row}>
      {firstX >= layout.minTarget && <OffAir width={firstX} />}
      {cellsOf(row.slots, span, { fromX, toX }).map(({ slot, ...place }) => (
        <Press
          key={slot.start}
          feedback="row"
          label={joinSpoken(slot.title, slot.caption, timesOf(slot))}
          onPress={() => onPressSlot(row, slot)}
          style={[styles.cell, place]}
        >
          <View
            style={[
              styles.face,
              { backgroundColor: fillOf(slot), borderColor: colors.divider },
            ]}
          >
            {place.width >= layout.minTarget && (
              <Titles slot={slot} scrollX={scrollX} {...place} />
            )}
          </View>
        </Press>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT },
  cell: { position: 'absolute', top: 0, bottom: 0 },
  face: {
    flex: 1,
    margin: 1,
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    overflow: 'hidden',
  },
  titles: { gap: space.hair, paddingHorizontal: space.sm },
});
