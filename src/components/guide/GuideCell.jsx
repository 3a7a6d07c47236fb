import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { joinSpoken } from '../../../contract/wording/formatText';
import { isOnAir, timesOf } from '../../lib/channelSlots';
import { openSheet } from '../../stores/sheets';
import { useTheme } from '../../theme/ThemeProvider';
import { withOpacity } from '../../theme/themes';
import { layout, radius, space } from '../../theme/tokens';
import { formatTimeOfDay } from '../../utils/formatDate';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { SlotsSheet } from './SlotsSheet';

// In a narrower cell, a second line would start in the middle of a word.
const TWO_LINES_FROM_WIDTH = 56;
const FACTS_FROM_WIDTH = 80;
const BOTH_TIMES_FROM_WIDTH = 180;

/**
 * A cell's surface. As the cell scrolls off to the left, its words stay in view
 * for as long as they have room.
 */
function Face({ fill, edge, left, width, scrollX, children }) {
  const { colors } = useTheme();
  const furthest = Math.max(0, width - layout.minTarget);
  const cling = useAnimatedStyle(() => {
    const translateX = Math.max(0, scrollX.value - left);
    return {
      opacity: translateX > furthest ? 0 : 1,
      transform: [{ translateX }],
    };
  }, [furthest, left, scrollX]);
  const surface = {
    backgroundColor: fill,
    borderColor: edge ?? colors.divider,
  };

  return (
    <View style={[styles.face, surface]}>
      <Animated.View
        style={[styles.words, width < FACTS_FROM_WIDTH && styles.narrow, cling]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const Line = textProps => (
  <Txt variant="caption" numberOfLines={1} compact {...textProps} />
);

/** As much of a programme as its cell's `width` has room for. */
function Words({ title, caption, times, width, isTablet }) {
  if (width < FACTS_FROM_WIDTH) {
    return (
      <Line numberOfLines={width < TWO_LINES_FROM_WIDTH ? 1 : 2}>{title}</Line>
    );
  }
  return (
    <>
      <Line variant={isTablet ? 'itemName' : 'tileName'}>{title}</Line>
      {Boolean(caption) && <Line color="textMuted">{caption}</Line>}
      {(isTablet || !caption) && (
        <Line color="textHint">
          {width < BOTH_TIMES_FROM_WIDTH
            ? formatTimeOfDay(times.start)
            : timesOf(times)}
        </Line>
      )}
    </>
  );
}

/** The time before a channel's first programme. */
export function OffAirCell({ width, scrollX }) {
  return (
    <View style={[styles.cell, { width }]}>
      <Face left={0} width={width} scrollX={scrollX}>
        <Line color="textHint">Off air</Line>
      </Face>
    </View>
  );
}

/**
 * One cell from `cellsOf`. If it holds several slots, a tap opens the one that
 * is on now, or else asks which.
 */
export function GuideCell({ cell, row, grid, nowMs, scrollX, onPressSlot }) {
  const { colors } = useTheme();
  const { slots, left, width } = cell;
  const onAir = slots.find(slot => isOnAir(slot, nowMs));
  const lead = onAir ?? slots[0];
  const isShared = slots.length > 1;
  const caption = isShared ? `and ${slots.length - 1} more` : lead.caption;
  const times = { start: slots[0].start, end: slots[slots.length - 1].end };

  const onOpen = slot => onPressSlot(row, slot);
  const press = () =>
    isShared && !onAir
      ? openSheet(SlotsSheet, {
          title: row.name,
          subtitle: timesOf(times),
          slots,
          onOpen,
        })
      : onOpen(lead);

  return (
    <Press
      feedback="row"
      label={joinSpoken(lead.title, caption, timesOf(times))}
      onPress={press}
      style={[styles.cell, { left, width }]}
    >
      <Face
        fill={onAir ? colors.brandWash : colors.raised}
        edge={onAir && withOpacity(colors.brand, 0.4)}
        left={left}
        width={width}
        scrollX={scrollX}
      >
        <Words
          title={lead.title}
          caption={caption}
          times={times}
          width={width}
          isTablet={grid.isTablet}
        />
      </Face>
    </Press>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, bottom: 0 },
  face: {
    flex: 1,
    margin: 1,
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    overflow: 'hidden',
  },
  words: { gap: space.hair, paddingHorizontal: space.sm },
  narrow: { paddingHorizontal: space.xxs },
});
