import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { radius as radii } from '../../theme/tokens';
import { usePulse } from './usePulse';

function useBlockStyle({ width, height, radius = radii.tile }) {
  const { colors } = useTheme();
  return {
    width,
    height,
    borderRadius: radius,
    backgroundColor: colors.divider,
  };
}

/** A pulsing block of `width`, `height` and `radius`, for something that has not loaded yet. */
export function Skeleton({ style, ...shape }) {
  return <SkeletonGroup style={[useBlockStyle(shape), style]} />;
}

/** Pulses several `SkeletonBlock`s with one animation, which is cheaper in a list. */
export function SkeletonGroup({ style, children }) {
  const pulse = usePulse();
  return (
    <Animated.View aria-hidden style={[style, pulse]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(shape) {
  return <View style={useBlockStyle(shape)} />;
}
