import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Artwork } from '../media/Artwork';
import { AmbientGradient } from '../ui/AmbientGradient';
import { Gradient } from '../ui/Gradient';

/**
 * Fills its parent with an item's softened artwork, which fades into the
 * ground. Text may lie on it only while it `isFaint`.
 */
export function CoverGlow({ item, isFaint = false }) {
  const { ground } = useTheme().colors;
  const { width, height } = useWindowDimensions();
  const stops = [
    // The status bar's icons suit the theme, so they need its background behind
    // them.
    { color: ground, opacity: 0.6, at: 0 },
    { color: ground, opacity: isFaint ? 0.94 : 0.3, at: 0.16 },
    { color: ground, opacity: isFaint ? 0.96 : 0.5, at: 0.6 },
    { color: ground, opacity: 1, at: 0.97 },
  ];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
      <View
        style={[StyleSheet.absoluteFill, styles.clip, styles.underGradient]}
      >
        <AmbientGradient />
        {Boolean(item.artworkUrl) && (
          <Artwork
            item={item}
            shape="square"
            width={Math.max(width, height * 0.7)}
            radius={0}
            fit="cover"
            blur={32}
            style={styles.enlarged}
          />
        )}
      </View>
      <Gradient stops={stops} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', alignItems: 'center', pointerEvents: 'none' },
  // The picture ends a little early. Otherwise rounding can leave a line of it
  // showing below the gradient.
  underGradient: { bottom: 2 },
  enlarged: { transform: [{ scale: 1.3 }] },
});
