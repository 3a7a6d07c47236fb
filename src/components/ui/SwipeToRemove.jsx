import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { timings } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { layout } from '../../theme/tokens';
import { Icon } from './Icon';

const START_DISTANCE = 16;
const SCROLL_DISTANCE = 12;
const REMOVE_DISTANCE = 120;
const FLICK_POINTS_PER_SEC = 900;

/** A row that a swipe to the left removes. */
export function SwipeToRemove({ onRemove, enabled = true, children }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const [removalCount, setRemovalCount] = useState(0);

  // A list may reuse a removed row for another entry, so the row goes back into
  // view.
  useEffect(() => {
    offset.value = 0;
  }, [offset, removalCount]);

  function remove() {
    onRemove();
    setRemovalCount(count => count + 1);
  }

  const swipe = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX(-START_DISTANCE)
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate(event => {
      'worklet';
      offset.value = Math.min(0, event.translationX);
    })
    .onEnd((event, wasReleased) => {
      'worklet';
      const isFarEnough =
        event.translationX < -REMOVE_DISTANCE ||
        event.velocityX < -FLICK_POINTS_PER_SEC;
      if (wasReleased && isFarEnough) {
        offset.value = withTiming(-width, timings.select, () => {
          'worklet';
          scheduleOnRN(remove);
        });
      } else {
        offset.value = withTiming(0, timings.select);
      }
    });

  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: offset.value }] }),
    [offset],
  );

  return (
    <GestureDetector gesture={swipe}>
      <View testID="swipeable-row" collapsable={false} style={styles.window}>
        <Animated.View style={slideStyle}>
          {children}
          <View
            aria-hidden
            style={[styles.trail, { backgroundColor: colors.negative }]}
          >
            <Icon icon={Trash} color="onBrand" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  trail: {
    position: 'absolute',
    left: '100%',
    width: '100%',
    height: '100%',
    justifyContent: 'center',
    paddingLeft: layout.pageEdge,
  },
});
