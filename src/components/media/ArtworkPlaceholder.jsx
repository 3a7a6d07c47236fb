/* global atob */
import { useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';

/** A blurred preview, decoded from a base64 thumbhash, that shows until a picture loads. */
export function ArtworkPlaceholder({ thumbhash }) {
  const source = useMemo(() => {
    const bytes = Uint8Array.from(atob(thumbhash), byte => byte.charCodeAt(0));
    return { uri: thumbHashToDataURL(bytes) };
  }, [thumbhash]);
  return (
    <Image source={source} fadeDuration={0} style={StyleSheet.absoluteFill} />
  );
}
