import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { layout, space } from '../../theme/tokens';
import { Frosted } from '../ui/Frosted';
import { Gradient } from '../ui/Gradient';

/**
 * The frosted pill at the top of a tab. Content scrolls under it and fades
 * before it reaches the status bar.
 */
export function FloatingBar({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const top = insets.top + layout.headerTop;
  const place = {
    top,
    left: insets.left + layout.barEdge,
    right: insets.right + layout.barEdge,
  };

  return (
    <>
      <View style={[styles.fade, { height: top + layout.barHeight }]}>
        <Gradient
          stops={[
            { color: colors.ground },
            { color: colors.ground },
            { color: colors.ground, opacity: 0 },
          ]}
        />
      </View>
      <Frosted style={[styles.bar, place]}>{children}</Frosted>
    </>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  bar: {
    position: 'absolute',
    zIndex: 1,
    height: layout.barHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: 3,
  },
});
