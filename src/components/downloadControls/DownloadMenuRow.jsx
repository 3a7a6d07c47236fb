import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Trash from 'lucide-react-native/icons/trash';
import { isDownloadable } from '../../lib/downloadGroups';
import { MenuRow } from '../ui/MenuRow';
import { itemTarget } from './targets';
import { useDownloadControl } from './useDownloadControl';

const ROWS = {
  none: { icon: ArrowDownToLine, label: 'Download' },
  done: { icon: Trash, label: 'Delete download' },
};
const UNFINISHED = { icon: ArrowDownToLine, label: 'Show in Downloads' };

/** Download in an item's action sheet, for the kinds that have it. */
export function DownloadMenuRow({ item }) {
  const { status, press } = useDownloadControl(itemTarget(item));
  return (
    isDownloadable(item) && (
      <MenuRow {...(ROWS[status] ?? UNFINISHED)} onPress={press} />
    )
  );
}
