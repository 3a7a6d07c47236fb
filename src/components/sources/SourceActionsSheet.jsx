import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { describePlace, isOnAnotherHost } from '../../lib/describeSource';
import { MenuRow } from '../../overlays/MenuRow';
import { Sheet } from '../ui/Sheet';
import { SheetRow } from '../ui/SheetRow';
import { useSourceActions } from './useSourceActions';

export function SourceActionsSheet({ source }) {
  const { scan, move, remove } = useSourceActions();
  return (
    <Sheet title={source.name} subtitle={describePlace(source)}>
      <MenuRow icon={RefreshCw} label="Scan now" onPress={() => scan(source)} />
      {isOnAnotherHost(source) ? (
        <SheetRow
          icon={KeyRound}
          label="Address and login"
          reason="Change them on the server's console, under Folders."
          disabled
        />
      ) : (
        <MenuRow
          icon={FolderInput}
          label="Change path"
          onPress={() => move(source)}
        />
      )}
      <MenuRow
        icon={FolderMinus}
        label="Remove"
        destructive
        onPress={() => remove(source)}
      />
    </Sheet>
  );
}
