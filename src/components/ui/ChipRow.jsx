import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Chip } from './Chip';

/**
 * Picks one of `options` (`{ value, label }`) from a row that scrolls from
 * edge to edge of the screen. It opens with the chosen chip in view.
 */
export function ChipRow({ options, value, onChange, label, style }) {
  const screenWidth = useWindowDimensions().width;
  const row = useRef(null);

  function centreOn({ x, width }) {
    const offset = Math.max(0, x + (width - screenWidth) / 2);
    row.current?.scrollTo({ x: offset, animated: false });
  }

  return (
    <ScrollView
      ref={row}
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
          onLayout={({ nativeEvent }) =>
            option.value === value && centreOn(nativeEvent.layout)
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: layout.pageEdge },
});
