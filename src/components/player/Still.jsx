import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useArtworkAddress } from '../../hooks/useArtworkAddress';
import { BLACK, MEDIA_SCRIM } from '../../theme/themes';

const ROW_STILL_WIDTH = 128;
const TILE_STILL_WIDTH = 256;

function Layer({ url, width, fit }) {
  const uri = useArtworkAddress(url, width);
  return (
    <Image
      source={{ uri }}
      resizeMode={fit}
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * The picture that was tapped, filling the player. It is drawn once at each
 * size that a row, a tile or Detail uses, so that whichever is cached shows at
 * once.
 */
export function Still({ url, isDimmed, isUncropped }) {
  const { width, height } = useWindowDimensions();
  const widths = [ROW_STILL_WIDTH, TILE_STILL_WIDTH, Math.min(width, height)];
  const fit = width > height && !isUncropped ? 'cover' : 'contain';
  return (
    <View testID="still" style={[StyleSheet.absoluteFill, styles.backing]}>
      {Boolean(url) &&
        widths.map(one => <Layer key={one} url={url} width={one} fit={fit} />)}
      {isDimmed && <View style={[StyleSheet.absoluteFill, styles.dimming]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { backgroundColor: BLACK },
  dimming: { backgroundColor: MEDIA_SCRIM },
});
