import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useSession } from '../../hooks/useSession';
import { openSheet } from '../../stores/sheets';
import { Panel } from '../ui/Panel';
import { ValueRow } from '../ui/ValueRow';
import { AwayLinkSheet } from './AwayLinkSheet';
import { DevicesSheet } from './DevicesSheet';
import { InviteSheet } from './InviteSheet';

export function DevicesPanel() {
  const { server } = useSession();
  if (server.isTied) {
    return (
      <Panel title="Devices">
        <ValueRow
          icon={Smartphone}
          label="Tied to chosen profiles"
          hint="To add profiles or manage devices, use one that sees every profile."
        />
      </Panel>
    );
  }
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
      <ValueRow
        icon={Send}
        label="Invite someone away"
        onPress={() => openSheet(AwayLinkSheet)}
      />
    </Panel>
  );
}
