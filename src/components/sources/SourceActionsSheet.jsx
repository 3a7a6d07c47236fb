import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { MenuRow } from '../../overlays/MenuRow';
import { Sheet } from '../ui/Sheet';
import { useSourceActions } from './useSourceActions';

export function SourceActionsSheet({ source }) {
  const { scan, move, remove } = useSourceActions();
  return (
    <Sheet title={source.name} subtitle={source.path}>
      <MenuRow icon={RefreshCw} label="Scan now" onPress={() => scan(source)} />
      <MenuRow
        icon={FolderInput}
        label="Change path"
        onPress={() => move(source)}
      />
      <MenuRow
        icon={FolderMinus}
        label="Remove"
        destructive
        onPress={() => remove(source)}
      />
    </Sheet>
  );
}
