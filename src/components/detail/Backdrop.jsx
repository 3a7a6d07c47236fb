import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { aboutKind } from '../../../contract/kinds';
import { useTheme } from '../../theme/ThemeProvider';
import { Artwork } from '../media/Artwork';
import { heightOf } from '../media/shapes';
import { usePageWidth } from '../media/usePageWidth';
import { Gradient } from '../ui/Gradient';

const MAX_SCREEN_SHARE = 0.42;
const POSTER_BLUR = 12;

export function useBackdropHeight() {
  const { width, height } = useWindowDimensions();
  const pictureHeight = Math.min(
    heightOf('still', width),
    height * MAX_SCREEN_SHARE,
  );
  return Math.round(pictureHeight + useSafeAreaInsets().top);
}

/** The wide picture at the top of Detail. An item without one shows its poster, blurred. */
export function Backdrop({ item }) {
  const { ground } = useTheme().colors;
  const width = usePageWidth();
  const { top } = useSafeAreaInsets();
  const height = useBackdropHeight();
  const isWide = aboutKind(item.kind).shape === 'still';
  const hasPoster = Boolean(item.artworkUrl) && item.artworkType !== 'blank';
  const isSharp = isWide || Boolean(item.backdropUrl) || !hasPoster;
  const fade = [
    // The status bar's icons suit the theme, so they need its background behind
    // them.
    { color: ground, opacity: top > 0 ? 0.8 : 0, at: 0 },
    { color: ground, opacity: 0, at: Math.min(0.5, (2 * top) / height) },
    { color: ground, opacity: 0, at: 0.55 },
    { color: ground, opacity: 0.75, at: 0.86 },
    { color: ground, opacity: 1, at: 0.99 },
  ];

  return (
    <View>
      <Artwork
        item={item}
        shape="still"
        width={width}
        height={height}
        radius={0}
        fit="cover"
        blur={isSharp ? undefined : POSTER_BLUR}
      />
      <Gradient stops={fade} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Rounding could otherwise leave the picture's last line showing.
  fade: { bottom: -1 },
});
