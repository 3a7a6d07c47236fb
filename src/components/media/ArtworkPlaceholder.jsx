import { useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';
import { bytesOfThumbhash } from './thumbhashBytes';

/** A blurred preview, decoded from a base64 thumbhash, that shows until a picture loads. */
export function ArtworkPlaceholder({ thumbhash, style }) {
  const source = useMemo(
    () => ({ uri: thumbHashToDataURL(bytesOfThumbhash(thumbhash)) }),
    [thumbhash],
  );
  return (
    <Image
      source={source}
      fadeDuration={0}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
