import { SheetRow } from '../components/ui/SheetRow';
import { closeSheet } from './sheets';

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
