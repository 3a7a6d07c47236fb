import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/tokens';

/** Ends a FoldingPanel with rows, which bring their own padding. */
export const PanelRows = ({ children }) => (
  <View style={styles.rows}>{children}</View>
);

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.lg, marginBottom: -space.md },
});
