import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

/** Lays chips out in lines that wrap. */
export function ChipGroup({ style, ...viewProps }) {
  return <View style={[styles.lines, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
