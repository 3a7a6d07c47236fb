import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {
  describePlace,
  isOnAnotherHost,
} from '../../../contract/wording/describeSource';
import { useIsAway } from '../../hooks/useIsAway';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { SheetRow } from '../ui/SheetRow';
import { useSourceActions } from './useSourceActions';

function PlaceRow({ source }) {
  const { move } = useSourceActions();
  const isAway = useIsAway();
  if (isOnAnotherHost(source)) {
    return (
      <SheetRow
        icon={KeyRound}
        label="Address and login"
        reason="Change them on the server's console, under Folders."
        disabled
      />
    );
  }
  return isAway ? (
    <SheetRow
      icon={FolderInput}
      label="Change path"
      reason="This phone has to be at home."
      disabled
    />
  ) : (
    <MenuRow
      icon={FolderInput}
      label="Change path"
      onPress={() => move(source)}
    />
  );
}

export function SourceActionsSheet({ source }) {
  const { scan, remove } = useSourceActions();
  return (
    <Sheet title={source.name} subtitle={describePlace(source)}>
      <MenuRow icon={RefreshCw} label="Scan now" onPress={() => scan(source)} />
      <PlaceRow source={source} />
      <MenuRow
        icon={FolderMinus}
        label="Remove"
        destructive
        onPress={() => remove(source)}
      />
    </Sheet>
  );
}
