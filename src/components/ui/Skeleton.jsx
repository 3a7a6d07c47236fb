import Animated from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { radius as radii } from '../../theme/tokens';
import { usePulse } from './usePulse';

/** A pulsing block in the shape of something that has not loaded yet. */
export function Skeleton({ width, height, radius = radii.tile, style }) {
  const { colors } = useTheme();
  const pulse = usePulse();
  const block = {
    width,
    height,
    borderRadius: radius,
    backgroundColor: colors.raised,
  };
  return <Animated.View aria-hidden style={[block, style, pulse]} />;
}
