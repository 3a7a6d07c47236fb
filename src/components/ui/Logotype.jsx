import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Disc } from './Disc';
import { Gradient } from './Gradient';
import { Txt } from './Txt';

/** The product's name, lit by a small lamp. `size` is the size of its letters. */
export function Logotype({ size = 24, style }) {
  const { colors } = useTheme();
  const glow = { width: size * 2.6, height: size * 2.6 };
  const letters = {
    fontSize: size,
    lineHeight: size * 1.3,
    letterSpacing: size * -0.025,
  };

  return (
    <View style={[styles.row, { gap: size * 0.4 }, style]}>
      <Disc size={size * 0.44} fill={colors.brandHalo}>
        <View style={[styles.glow, glow]}>
          <Gradient
            direction="outward"
            stops={[
              { color: colors.brandHalo, opacity: 0.55, at: 0 },
              { color: colors.brandHalo, opacity: 0.16, at: 0.4 },
              { color: colors.brandHalo, opacity: 0, at: 1 },
            ]}
          />
        </View>
      </Disc>
      <Txt variant="headingLarge" allowFontScaling={false} style={letters}>
        Porchlight
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  glow: { position: 'absolute', pointerEvents: 'none' },
});
