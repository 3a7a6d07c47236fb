import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSettled } from '../../hooks/useSettled';
import { timings } from '../../theme/motion';
import { useEasedSwitch } from '../ui/useEasedSwitch';

/** A layer that fades in and out. Once out, it is not drawn or updated at all. */
export function Fade({ isShown, children }) {
  const amount = useEasedSwitch(isShown);
  const wasShown = useSettled(isShown, timings.select.duration);
  const fading = useAnimatedStyle(() => ({ opacity: amount.value }), [amount]);
  return (
    <Animated.View
      aria-hidden={!isShown}
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, fading]}
    >
      {(isShown || wasShown) && children}
    </Animated.View>
  );
}
