import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { openSheet } from '../../overlays/sheets';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';
import { DevicesSheet } from './DevicesSheet';
import { InviteSheet } from './InviteSheet';

export function DevicesPanel() {
  return (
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
  );
}
