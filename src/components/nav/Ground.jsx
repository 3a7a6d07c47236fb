import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';

/** A screen's background, from edge to edge, with its content inside the side insets. */
export function Ground({ children }) {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const ground = {
    backgroundColor: colors.ground,
    paddingLeft: left,
    paddingRight: right,
  };
  return <View style={[styles.fill, ground]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
