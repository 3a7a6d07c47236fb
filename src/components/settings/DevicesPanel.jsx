import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useSession } from '../../hooks/useSession';
import { openSheet } from '../../overlays/sheets';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';
import { DevicesSheet } from './DevicesSheet';
import { InviteSheet } from './InviteSheet';

/** Only an owner sees it. */
export function DevicesPanel() {
  return useSession().profile?.isOwner ? (
    <Panel title="Devices">
      <ValueRow
        icon={Smartphone}
        label="Connected devices"
        onPress={() => openSheet(DevicesSheet)}
      />
      <ValueRow
        icon={Plus}
        label="Add a device"
        onPress={() => openSheet(InviteSheet)}
      />
    </Panel>
  ) : null;
}
