import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BLACK, scrimOpacity } from '../../theme/themes';
import { space } from '../../theme/tokens';
import { Gradient } from '../ui/Gradient';

const FALLOFF_HEIGHT = 72;
const EDGE_OPACITY = 0.8;
// Shares of the scrim's opacity along its falloff, eased so that it has no edge.
const FALLOFF = [1, 0.86, 0.5, 0.16, 0];

function scrimStops(side, height) {
  const barShare = height / (height + FALLOFF_HEIGHT);
  const fromEdge = [
    { at: 0, opacity: EDGE_OPACITY },
    ...FALLOFF.map((share, step) => ({
      at: barShare + ((1 - barShare) * step) / (FALLOFF.length - 1),
      opacity: scrimOpacity.media * share,
    })),
  ].map(stop => ({ ...stop, color: BLACK }));
  return side === 'top'
    ? fromEdge
    : fromEdge.map(stop => ({ ...stop, at: 1 - stop.at })).reverse();
}

/** Controls along the 'top' or 'bottom' of the player, on a scrim and inside the insets. */
export function EdgeBar({ side, height, onHeight, children }) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingHorizontal: Math.max(insets.left, insets.right) + space.sm,
    [side === 'top' ? 'paddingTop' : 'paddingBottom']: Math.max(
      insets[side],
      space.sm,
    ),
  };
  return (
    <View
      onLayout={event => onHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, styles[side], padding]}
    >
      <Gradient
        stops={scrimStops(side, height)}
        style={styles[`${side}Scrim`]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
  topScrim: { bottom: -FALLOFF_HEIGHT },
  bottomScrim: { top: -FALLOFF_HEIGHT },
});
