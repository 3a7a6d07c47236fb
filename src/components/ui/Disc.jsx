import { StyleSheet, View } from 'react-native';

/** A circle of one colour, with its child in the middle. */
export function Disc({ size, fill, style, ...viewProps }) {
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: fill,
  };
  return <View style={[styles.centered, circle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
