import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { springs, timings } from '../../theme/motion';

export const SLIDE_OUT = { ...timings.sheetOut, duration: 300 };

const DRAG_START_DISTANCE = 14;
const FLICK_POINTS_PER_SEC = 900;

/** Springs a full-height layer up, and lets a drag downwards call `onClose`. */
export function useLayerMotion(isOpen, onClose) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.value = isOpen
      ? withSpring(0, springs.layer)
      : withTiming(height, SLIDE_OUT);
  }, [height, isOpen, offset]);

  const drag = Gesture.Pan()
    .activeOffsetY(DRAG_START_DISTANCE)
    .failOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .onUpdate(({ translationY }) => {
      'worklet';
      offset.value = translationY;
    })
    .onEnd(({ velocityY }) => {
      'worklet';
      if (velocityY > FLICK_POINTS_PER_SEC || offset.value > height / 4) {
        scheduleOnRN(onClose);
      } else {
        offset.value = withSpring(0, springs.layer);
      }
    });
  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: Math.max(0, offset.value) }] }),
    [offset],
  );

  return { drag, slideStyle };
}
