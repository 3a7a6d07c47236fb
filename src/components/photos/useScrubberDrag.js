import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { timings } from '../../theme/motion';
import { clamp } from '../../utils/clamp';
import { FINGER_REST_MS } from '../library/useScrubberRoom';

const DRAG_SLOP = 4;
const TOUCHED_SCALE = 1.15;

/**
 * A thumb on a track of `length` with a notch every `step`. It follows a finger
 * on the UI thread, however busy the list is. `heldNotch` is null unless it is held,
 * and `onRest(notch)` is called when the finger pauses or lifts.
 */
export function useScrubberDrag({ length, step, restingNotch, onRest, onTap }) {
  const [notch, setNotch] = useState(null);
  const [isHeld, setIsHeld] = useState(false);
  const y = useSharedValue(restingNotch * step);
  const scale = useSharedValue(1);
  const startY = useSharedValue(0);

  const rest = useEffectEvent(() => notch !== null && onRest(notch));
  useEffect(() => {
    const timer = setTimeout(() => rest(), isHeld ? FINGER_REST_MS : 0);
    return () => clearTimeout(timer);
  }, [isHeld, notch]);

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
          scheduleOnRN(setNotch, Math.round(y.value / step));
          scheduleOnRN(setIsHeld, true);
        })
        .onUpdate(({ translationY }) => {
          'worklet';
          y.value = clamp(startY.value + translationY, 0, length);
          scheduleOnRN(setNotch, Math.round(y.value / step));
        })
        .onFinalize(() => {
          'worklet';
          scale.value = withTiming(1, timings.press);
          scheduleOnRN(setIsHeld, false);
        }),
    [length, scale, startY, step, y],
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
    heldNotch: isHeld ? notch : null,
  };
}
