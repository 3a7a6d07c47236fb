import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { timings } from '../../theme/motion';
import { clamp } from '../../utils/clamp';
import { useHeldNotch } from '../library/useHeldNotch';

const DRAG_SLOP = 4;
const TOUCHED_SCALE = 1.15;

/**
 * A thumb on a track of `length` with a notch every `step`. It follows a finger
 * on the UI thread, however busy the list is. See `useHeldNotch` for
 * `heldNotch` and `onJump`.
 */
export function useScrubberDrag({ length, step, restingNotch, onJump, onTap }) {
  const { heldNotch, hold, release } = useHeldNotch(onJump);
  const isHeld = heldNotch !== null;
  const y = useSharedValue(restingNotch * step);
  const scale = useSharedValue(1);
  const startY = useSharedValue(0);

  useEffect(() => {
    if (!isHeld) {
      y.value = withTiming(restingNotch * step, timings.select);
    }
  }, [isHeld, restingNotch, step, y]);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(DRAG_SLOP)
        .onBegin(() => {
          'worklet';
          scale.value = withTiming(TOUCHED_SCALE, timings.press);
        })
        .onStart(() => {
          'worklet';
          startY.value = y.value;
          scheduleOnRN(hold, Math.round(y.value / step));
        })
        .onUpdate(({ translationY }) => {
          'worklet';
          y.value = clamp(startY.value + translationY, 0, length);
          scheduleOnRN(hold, Math.round(y.value / step));
        })
        .onFinalize(() => {
          'worklet';
          scale.value = withTiming(1, timings.press);
          scheduleOnRN(release);
        }),
    [hold, length, release, scale, startY, step, y],
  );
  const tap = Gesture.Tap().runOnJS(true).onStart(onTap);
  const touchStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: scale.value }] }),
    [scale],
  );
  const placeStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: y.value }] }),
    [y],
  );

  return {
    gesture: Gesture.Race(drag, tap),
    placeStyle,
    touchStyle,
    heldNotch,
  };
}
