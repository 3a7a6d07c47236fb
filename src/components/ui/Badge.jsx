import { StyleSheet, View } from 'react-native';
import { OverMedia, useTheme } from '../../theme/ThemeProvider';
import { MEDIA_SCRIM } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { Txt } from './Txt';

/** A short mark such as HDR or Live. `tone` is 'wash', 'brand', 'negative' or 'scrim'. */
export function Badge({ label, tone = 'wash', style }) {
  const { colors } = useTheme();
  const { fill, ink } = {
    wash: { fill: colors.brandWash, ink: 'brand' },
    brand: { fill: colors.brand, ink: 'onBrand' },
    negative: { fill: colors.negative, ink: 'onBrand' },
    scrim: { fill: MEDIA_SCRIM, ink: 'textMain' },
  }[tone];
  const text = (
    <Txt variant="badge" color={ink} compact>
      {label}
    </Txt>
  );

  return (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      {tone === 'scrim' ? <OverMedia>{text}</OverMedia> : text}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.xs,
    paddingVertical: space.hair,
    borderRadius: radius.thumbnail,
  },
});
