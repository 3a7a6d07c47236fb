import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { stagger, timings } from '../../theme/motion';

/**
 * Fades its content in while it rises, later for each `step` down a page.
 * It drives a shared value because Reanimated's `entering` animations can
 * crash when their view unmounts halfway.
 */
export function Arrive({
  step = 0,
  timing = timings.row,
  rise = 14,
  style,
  ...viewProps
}) {
  const shown = useSharedValue(0);

  useEffect(() => {
    const delayMs = Math.min(step, stagger.maxSteps) * stagger.stepMs;
    shown.value = withDelay(delayMs, withTiming(1, timing));
  }, [shown, step, timing]);

  const arriving = useAnimatedStyle(
    () => ({
      opacity: shown.value,
      transform: [{ translateY: (1 - shown.value) * rise }],
    }),
    [rise, shown],
  );
  return <Animated.View style={[style, arriving]} {...viewProps} />;
}
