import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { pressScale, springs, timings } from '../../theme/motion';
import { opacity } from '../../theme/tokens';
import { notePress } from './screenReaderFocus';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const FEEDBACK = {
  control: { shrink: 1 - pressScale.control, dim: 0 },
  card: { shrink: 1 - pressScale.card, dim: 0 },
  row: { shrink: 0, dim: 1 - opacity.pressed },
};

/**
 * Anything that can be tapped. A 'control' or a 'card' shrinks under the
 * finger and a 'row' dims. `label` is the name that a screen reader speaks.
 */
export function Press({
  feedback = 'control',
  role = 'button',
  label,
  disabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const { shrink, dim } = FEEDBACK[feedback];
  const restingOpacity = disabled ? opacity.disabled : 1;
  const depth = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(
    () => ({
      opacity: restingOpacity - dim * depth.value,
      transform: [{ scale: 1 - shrink * depth.value }],
    }),
    [depth, dim, restingOpacity, shrink],
  );

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={event => {
        notePress(event);
        onPress?.();
      }}
      onPressIn={() => {
        depth.value = withTiming(1, timings.press);
      }}
      onPressOut={() => {
        depth.value = withSpring(0, springs.press);
      }}
      style={[style, pressedStyle]}
      {...pressableProps}
    />
  );
}
