import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { timings } from '../theme/motion';

const DRAG_START_DISTANCE = 10;
const FLICK_POINTS_PER_SEC = 900;

/**
 * Slides a sheet in and out over `distance` points, and lets a flick, or a
 * drag past a third of that, call `onDismiss`.
 */
export function useSheetMotion({
  isClosing,
  isSidePanel,
  distance,
  onDismiss,
}) {
  const shown = useSharedValue(0);
  const dragged = useSharedValue(0);

  useEffect(() => {
    shown.value = isClosing
      ? withTiming(0, timings.sheetOut)
      : withTiming(1, timings.sheetIn);
  }, [isClosing, shown]);

  function release(isFarEnough) {
    const hasClosed = isFarEnough && onDismiss();
    if (!hasClosed) {
      dragged.value = withTiming(0, timings.select);
    }
  }

  const pan = isSidePanel
    ? Gesture.Pan().activeOffsetX(DRAG_START_DISTANCE)
    : Gesture.Pan().activeOffsetY(DRAG_START_DISTANCE);
  const drag = pan
    .onUpdate(event => {
      'worklet';
      dragged.value = Math.max(
        0,
        isSidePanel ? event.translationX : event.translationY,
      );
    })
    .onEnd(event => {
      'worklet';
      const speed = isSidePanel ? event.velocityX : event.velocityY;
      scheduleOnRN(
        release,
        speed > FLICK_POINTS_PER_SEC || dragged.value > distance / 3,
      );
    });

  const scrimStyle = useAnimatedStyle(
    () => ({ opacity: shown.value }),
    [shown],
  );
  const slideStyle = useAnimatedStyle(() => {
    const offset = (1 - shown.value) * distance + dragged.value;
    return {
      transform: [
        { translateX: isSidePanel ? offset : 0 },
        { translateY: isSidePanel ? 0 : offset },
      ],
    };
  }, [distance, dragged, isSidePanel, shown]);

  return { drag, scrimStyle, slideStyle };
}
