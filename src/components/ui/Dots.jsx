import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { usePulse } from './usePulse';

const DELAYS_MS = [0, 250, 500];

function Dot({ size, fill, delayMs }) {
  const pulse = usePulse({ faintest: 0.25, delayMs });
  const dot = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: fill,
  };
  return <Animated.View style={[dot, pulse]} />;
}

/** Three pulsing dots for a short wait. `decorative` ones are not spoken. */
export function Dots({
  color = 'brand',
  size = 6,
  label = 'Loading',
  decorative = false,
  style,
}) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={decorative}
      style={[styles.row, style]}
    >
      {DELAYS_MS.map(delayMs => (
        <Dot key={delayMs} size={size} fill={colors[color]} delayMs={delayMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
});
