import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePageWidth } from './usePageWidth';
import { useRowColumns } from './useRowColumns';

/** A few rows that span the page: stacked on a phone, side by side on a tablet. */
export function RowGrid({ children }) {
  const width = Math.floor(usePageWidth() / useRowColumns());
  return (
    <View style={styles.grid}>
      {Children.map(children, row => (
        <View style={{ width }}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
