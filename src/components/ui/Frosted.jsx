import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { WHITE, withOpacity } from '../../theme/themes';
import { radius as radii } from '../../theme/tokens';
import { Gradient } from './Gradient';

/** The tinted, sheened panel that the bars, toasts and floating cards are made of. */
export function Frosted({ radius = radii.bar, style, children, ...viewProps }) {
  const { colors, frost } = useTheme();
  const pane = {
    borderRadius: radius,
    backgroundColor: withOpacity(colors.raised, frost.opacity),
    borderColor: withOpacity(WHITE, frost.rim),
  };

  return (
    <View style={[styles.pane, pane, style]} {...viewProps}>
      <Gradient
        direction="diagonal"
        stops={[
          { color: WHITE, opacity: frost.sheenFrom },
          { color: WHITE, opacity: frost.sheenTo },
        ]}
      />
      <View
        style={[
          styles.topEdge,
          { backgroundColor: withOpacity(WHITE, frost.sheenFrom * 3) },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { borderWidth: 1, overflow: 'hidden' },
  topEdge: { position: 'absolute', top: 0, left: 0, right: 0, height: 1 },
});
