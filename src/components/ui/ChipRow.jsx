import { ScrollView, StyleSheet } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Chip } from './Chip';

/**
 * Picks one of `options` (`{ value, label }`) from a row that scrolls from
 * edge to edge of the screen.
 */
export function ChipRow({ options, value, onChange, label, style }) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role="tab"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: layout.pageEdge },
});
