import { useCallback } from 'react';
import {
  Image,
  PixelRatio,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useArtworkAddress } from '../../../hooks/useArtworkAddress';
import { ArtworkPlaceholder } from '../../media/ArtworkPlaceholder';
import { photoGridOf } from '../photoTimeline';
import { MAX_SCALE } from './photoZoom';

// Android refuses to draw a bitmap over 100 MB. An upright photo reaches that
// at a smaller width.
const MAX_WIDTH_PX = { upright: 2560, level: 3840 };

function Copy({ url, width, style = StyleSheet.absoluteFill, ...imageProps }) {
  const uri = useArtworkAddress(url, width);
  return (
    uri && (
      <Image
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        style={style}
        {...imageProps}
      />
    )
  );
}

/** A phone decodes a picture at its laid-out size, so this one is laid out large and scaled back. */
function CloseUp({ url, size }) {
  const maxWidthPx =
    MAX_WIDTH_PX[size.height > size.width ? 'upright' : 'level'];
  const width = Math.floor(
    Math.min(size.width * MAX_SCALE, maxWidthPx / PixelRatio.get()),
  );
  const scale = size.width / width;
  const enlarged = {
    width,
    height: size.height / scale,
    transform: [{ scale }],
  };
  return (
    <Copy
      url={url}
      width={width}
      resizeMethod="none"
      style={[styles.closeUp, enlarged]}
    />
  );
}

/**
 * A photo as ever sharper copies, one over another: its placeholder, the
 * timeline's thumbnail, one for the screen, and one for zooming.
 */
export function Photo({ item, size, isZoomed, onOutcome }) {
  const { id, title, thumbhash, artworkUrl } = item;
  const screen = useWindowDimensions();
  const { tileSize } = photoGridOf(Math.min(screen.width, screen.height));
  const onLoad = useCallback(() => onOutcome(id, 'loaded'), [id, onOutcome]);
  const onError = useCallback(() => onOutcome(id, 'failed'), [id, onOutcome]);

  return (
    <View accessible role="img" aria-label={title} style={[styles.photo, size]}>
      {Boolean(thumbhash) && <ArtworkPlaceholder thumbhash={thumbhash} />}
      <Copy url={artworkUrl} width={tileSize} />
      <Copy
        url={artworkUrl}
        width={size.width}
        onLoad={onLoad}
        onError={onError}
      />
      {isZoomed && <CloseUp url={artworkUrl} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center', justifyContent: 'center' },
  closeUp: { position: 'absolute' },
});
