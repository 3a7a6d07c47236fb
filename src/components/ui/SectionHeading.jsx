import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Button } from './Button';
import { Txt } from './Txt';

/** The heading over a rail or a group of rows, with an optional `{ label, onPress }`. */
export function SectionHeading({ title, action, style }) {
  return (
    <View style={[styles.row, style]}>
      <Txt role="heading" variant="headingMedium" style={styles.title}>
        {title}
      </Txt>
      {action && <Button variant="plain" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: layout.pageEdge,
    marginBottom: space.md,
  },
  title: { flex: 1 },
  action: { marginRight: -space.md, marginVertical: -space.sm },
});
