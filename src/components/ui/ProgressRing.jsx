import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { Disc } from './Disc';
import { progressProps, toPercent } from './progressProps';

/** A ring filled clockwise to `fraction` (0 to 1), drawn round its child. */
export function ProgressRing({
  fraction,
  size = 24,
  thickness = 2.5,
  label,
  children,
}) {
  const { colors } = useTheme();
  const percent = toPercent(fraction);
  const r = (size - thickness) / 2;
  const length = 2 * Math.PI * r;
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r,
    fill: 'none',
    strokeWidth: thickness,
  };

  return (
    <Disc size={size} {...progressProps(label, percent)}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.divider} />
          <Circle
            {...ring}
            stroke={colors.brand}
            strokeDasharray={[length, length]}
            strokeDashoffset={length * (1 - percent / 100)}
          />
        </Svg>
      </View>
    </Disc>
  );
}

const styles = StyleSheet.create({
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
