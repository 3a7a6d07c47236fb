/* global atob */
import { useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';

/** The blurred likeness that a base64 thumbhash holds, shown until a picture loads. */
export function ArtworkPlaceholder({ thumbhash }) {
  const source = useMemo(() => {
    const bytes = Uint8Array.from(atob(thumbhash), byte => byte.charCodeAt(0));
    return { uri: thumbHashToDataURL(bytes) };
  }, [thumbhash]);
  return (
    <Image source={source} fadeDuration={0} style={StyleSheet.absoluteFill} />
  );
}
