import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStore } from '../../hooks/useStore';
import { useTheme } from '../../theme/ThemeProvider';
import { iconSize, layout, radius, space } from '../../theme/tokens';
import { clamp } from '../../utils/clamp';
import { formatMonth } from '../../utils/formatDate';
import { useScrubberRoom } from '../library/useScrubberRoom';
import { adjustableProps } from '../ui/adjustableProps';
import { Badge } from '../ui/Badge';
import { Frosted } from '../ui/Frosted';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';
import { monthInView, yearMarksOf } from './photoTimeline';
import { useScrubberDrag } from './useScrubberDrag';

const THUMB_HEIGHT = layout.controlHeight;
const YEAR_GAP = 24;

/** A thumb at the page's edge that is dragged through `months`, calling `onJump(month)`. */
export function MonthScrubber({ months, lineInView, onJump, onTap }) {
  const { colors } = useTheme();
  const { top, right, height } = useScrubberRoom();
  const length = height - THUMB_HEIGHT;
  const step = length / (months.length - 1);

  const monthAt = notch => months[clamp(notch, 0, months.length - 1)].month;
  const jumpTo = notch => onJump(monthAt(notch));
  const restingNotch = useStore(lineInView, line => monthInView(months, line));
  const { gesture, placeStyle, touchStyle, heldNotch } = useScrubberDrag({
    length,
    step,
    restingNotch,
    onJump: jumpTo,
    onTap,
  });
  const isHeld = heldNotch !== null;
  const name = formatMonth(monthAt(heldNotch ?? restingNotch));
  const years = isHeld ? yearMarksOf(months, { step, minGap: YEAR_GAP }) : [];

  return (
    <View style={[styles.track, { top, right }]}>
      {years.map(({ year, y }) => (
        <View key={year} aria-hidden style={[styles.year, { top: y }]}>
          <Badge tone="scrim" label={year} />
        </View>
      ))}
      <Animated.View
        pointerEvents="box-none"
        style={[styles.slider, placeStyle]}
      >
        {isHeld && (
          <View style={[styles.bubble, { backgroundColor: colors.brand }]}>
            <Txt variant="headingSmall" color="onBrand" compact>
              {name}
            </Txt>
          </View>
        )}
        <GestureDetector gesture={gesture}>
          <Animated.View
            {...adjustableProps(by => jumpTo(restingNotch + by))}
            collapsable={false}
            aria-label="Month"
            aria-valuetext={name}
            style={[styles.target, touchStyle]}
          >
            <Frosted style={styles.thumb}>
              <Icon icon={ChevronsUpDown} size={iconSize.small} color="brand" />
            </Frosted>
          </Animated.View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  year: {
    position: 'absolute',
    right: layout.minTarget,
    height: THUMB_HEIGHT,
    justifyContent: 'center',
  },
  slider: { flexDirection: 'row', alignItems: 'center' },
  bubble: {
    marginRight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  target: {
    width: layout.minTarget,
    alignItems: 'flex-end',
    paddingRight: space.xxs,
  },
  thumb: {
    width: 28,
    height: THUMB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
