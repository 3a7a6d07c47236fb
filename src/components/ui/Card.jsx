import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius as radii } from '../../theme/tokens';

/** A flat `raised` surface with a hairline border. */
export function Card({ radius = radii.panel, style, ...viewProps }) {
  const { colors } = useTheme();
  const surface = {
    borderRadius: radius,
    backgroundColor: colors.raised,
    borderColor: colors.divider,
  };
  return <View style={[styles.card, surface, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, overflow: 'hidden' },
});
