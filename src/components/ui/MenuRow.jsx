import { closeSheet } from '../../stores/sheets';
import { SheetRow } from './SheetRow';

/** A sheet row that closes its sheet and then acts. */
export function MenuRow({ onPress, ...rowProps }) {
  return (
    <SheetRow
      {...rowProps}
      onPress={() => {
        closeSheet();
        onPress();
      }}
    />
  );
}
