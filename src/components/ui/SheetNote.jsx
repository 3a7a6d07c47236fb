import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Txt } from './Txt';

/** A quiet sentence among a sheet's rows. */
export function SheetNote({ children }) {
  return (
    <Txt variant="supporting" color="textMuted" style={styles.note}>
      {children}
    </Txt>
  );
}

const styles = StyleSheet.create({ note: { marginVertical: space.sm } });
