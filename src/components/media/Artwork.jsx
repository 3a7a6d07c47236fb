import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { aboutKind } from '../../../contract/kinds';
import { useArtworkAddress } from '../../hooks/useArtworkAddress';
import { pictureUrlOf } from '../../lib/itemPicture';
import { useTheme } from '../../theme/ThemeProvider';
import { ArtworkPlaceholder } from './ArtworkPlaceholder';
import { Initial } from './Initial';
import { Glow } from './poster/Glow';
import { FRAME_HEIGHT_SHARE, PosterTitle } from './poster/PosterTitle';
import { heightOf, shapes } from './shapes';

const INITIAL_SHARE = 0.42;
const AWAITED_INITIAL_MAX_SIZE = 36;

/** What shows in a picture's place. It is quiet while the picture `isAwaited`, so that nothing flashes. */
function StandIn({ item, shape, width, height, isAwaited }) {
  const size = Math.min(width, height) * INITIAL_SHARE;
  if (shape === 'poster' || (shape === 'still' && !isAwaited)) {
    return <Glow item={item} width={width} height={height} />;
  }
  return isAwaited ? (
    <Initial
      item={item}
      size={Math.min(size, AWAITED_INITIAL_MAX_SIZE)}
      color="fieldEdge"
    />
  ) : (
    <Initial item={item} size={size} color="brand" />
  );
}

/**
 * An item's picture, `width` points wide. A frame in a poster's place gets the title
 * set on it, and a picture that is missing, blank, slow or broken has a stand-in.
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
  const { artworkType, thumbhash } = url === item.artworkUrl ? item : {};
  const isFrame = shape === 'poster' && artworkType === 'frame';
  // Only the middle of a frame shows, so it has to be fetched larger.
  const pictureWidth = isFrame ? width * 2 : width;
  const address = useArtworkAddress(
    artworkType === 'blank' ? null : url,
    blur ? 1 : pictureWidth,
  );
  const [failedAddress, setFailedAddress] = useState(null);
  const [loadedAddress, setLoadedAddress] = useState(null);
  const hasPicture = Boolean(address) && address !== failedAddress;
  const likeness = hasPicture && fit === 'cover' ? thumbhash : null;
  const isCovered =
    Boolean(likeness) || (hasPicture && address === loadedAddress);
  const box = {
    width,
    height,
    borderRadius: radius,
    backgroundColor: hasPicture ? colors.sunken : colors.brandWash,
  };
  const crop = isFrame && styles.frame;

  return (
    <View style={[styles.box, box, style]}>
      {!isCovered && !blur && (
        <StandIn
          item={item}
          shape={shape}
          width={width}
          height={height}
          isAwaited={hasPicture}
        />
      )}
      {Boolean(likeness) && (
        <ArtworkPlaceholder thumbhash={likeness} style={crop} />
      )}
      {hasPicture && (
        // The key keeps a recycled tile from showing its last item's picture.
        <Image
          key={address}
          source={{ uri: address }}
          resizeMode={fit}
          blurRadius={blur}
          accessibilityIgnoresInvertColors
          // Over a likeness nothing changes, so most tiles are drawn only once.
          onLoad={isCovered ? undefined : () => setLoadedAddress(address)}
          onError={() => setFailedAddress(address)}
          style={[StyleSheet.absoluteFill, crop, blur && styles.enlarged]}
        />
      )}
      {shape === 'poster' && (isFrame || !isCovered) && (
        <PosterTitle
          item={item}
          thumbhash={likeness}
          width={width}
          height={height}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { height: `${FRAME_HEIGHT_SHARE * 100}%` },
  // A blurred picture thins out at its edges.
  enlarged: { transform: [{ scale: 1.2 }] },
});
