import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { aboutKind } from '../../../contract/kinds';
import { initialOf } from '../../../contract/wording/formatText';
import { useArtworkAddress } from '../../hooks/useArtworkAddress';
import { pictureUrlOf } from '../../lib/itemPicture';
import { useTheme } from '../../theme/ThemeProvider';
import { Txt } from '../ui/Txt';
import { ArtworkPlaceholder } from './ArtworkPlaceholder';
import { heightOf, shapes } from './shapes';

/**
 * An item's picture, `width` points wide, or its initial if it has none.
 * `shape` is 'poster', 'still', 'square' or 'circle'. `url` picks another of
 * the item's pictures, `blur` softens it, and children lie on top.
 */
export function Artwork({
  item,
  shape = aboutKind(item.kind).shape,
  width,
  height = heightOf(shape, width),
  radius = shapes[shape].radius,
  url = pictureUrlOf(item, shape),
  fit = aboutKind(item.kind).isStation ? 'contain' : 'cover',
  blur,
  style,
  children,
}) {
  const { colors } = useTheme();
  // An item with no poster shows the middle of its backdrop, which has to be
  // fetched larger.
  const isCropped = shape === 'poster' && url === item.backdropUrl;
  const pictureWidth = isCropped ? width * 2 : width;
  const address = useArtworkAddress(url, blur ? 1 : pictureWidth);
  const [failedAddress, setFailedAddress] = useState(null);
  const hasPicture = Boolean(address) && address !== failedAddress;
  const hasPlaceholder =
    hasPicture &&
    fit === 'cover' &&
    url === item.artworkUrl &&
    Boolean(item.thumbhash);
  const initialSize = Math.min(width, height) * 0.42;
  const box = {
    width,
    height,
    borderRadius: radius,
    backgroundColor: hasPicture ? colors.sunken : colors.brandWash,
  };

  return (
    <View style={[styles.box, box, style]}>
      {hasPlaceholder && <ArtworkPlaceholder thumbhash={item.thumbhash} />}
      {hasPicture ? (
        // The key keeps a recycled tile from showing its last item's picture.
        <Image
          key={address}
          source={{ uri: address }}
          resizeMode={fit}
          blurRadius={blur}
          accessibilityIgnoresInvertColors
          onError={() => setFailedAddress(address)}
          style={[StyleSheet.absoluteFill, blur && styles.enlarged]}
        />
      ) : (
        <Txt
          aria-hidden
          variant="displaySmall"
          color="brand"
          allowFontScaling={false}
          style={{ fontSize: initialSize, lineHeight: initialSize * 1.3 }}
        >
          {blur ? '' : initialOf(item.title)}
        </Txt>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // A blurred picture thins out at its edges.
  enlarged: { transform: [{ scale: 1.2 }] },
});
