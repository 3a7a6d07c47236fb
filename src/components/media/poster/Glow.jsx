import { StyleSheet, View } from 'react-native';
import { themes, withOpacity } from '../../../theme/themes';
import { pickFor } from './pickFor';
import { groundOf } from './posterColors';

const LIGHT = themes.lamplight.colors.textMain;

// A radius is a share of the picture's shorter side.
const RINGS = [
  { radius: 0.78, opacity: 0.07 },
  { radius: 0.52, opacity: 0.09 },
  { radius: 0.3, opacity: 0.14 },
  { radius: 0.12, opacity: 0.6 },
];

// How far across the lamp hangs, so that neighbours of one colour still differ.
const PLACES = [0.3, 0.62, 0.42, 0.74, 0.5, 0.36, 0.68];

/** A lamp's rings of light on the item's own colour, for a video with no frame to show. */
export function Glow({ item, width, height }) {
  const side = Math.min(width, height);
  const across = width * pickFor(item.title, PLACES);
  const ringStyle = ({ radius, opacity }) => ({
    left: across - side * radius,
    top: side * 0.44 - side * radius,
    width: 2 * side * radius,
    height: 2 * side * radius,
    borderRadius: side * radius,
    backgroundColor: withOpacity(LIGHT, opacity),
  });
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: groundOf(item) }]}
    >
      {RINGS.map(ring => (
        <View key={ring.radius} style={[styles.ring, ringStyle(ring)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute' } });
