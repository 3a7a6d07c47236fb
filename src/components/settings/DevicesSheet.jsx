import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import {
  confirmationQuestion,
  describeLastUser,
  describeTies,
} from '../../../contract/wording/describeDevice';
import { confirmDevice, fetchDevices, removeDevice } from '../../api/pairing';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { openSheet } from '../../stores/sheets';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { formatDate } from '../../utils/formatDate';
import { Button } from '../ui/Button';
import { confirm } from '../ui/confirm';
import { IconButton } from '../ui/IconButton';
import { RowLayout } from '../ui/RowLayout';
import { Sheet } from '../ui/Sheet';
import { ViewStates } from '../ui/ViewStates';
import { DeviceSheet } from './DeviceSheet';
import { OpenInvitations } from './OpenInvitations';
import { WaitingDevice } from './WaitingDevice';

export function DevicesSheet() {
  const { client } = useServices();
  const { profiles } = useSession();
  const view = useServerView('devices', (_client, signal) =>
    fetchDevices(client, { signal }),
  );

  async function askAndSignOut(device) {
    const isAgreed = await confirm({
      title: `Sign out ${device.name}?`,
      message: 'It loses the library at once, and needs inviting again.',
      confirmLabel: 'Sign out device',
      destructive: true,
    });
    if (isAgreed && (await toastOnFailure(removeDevice(client, device.id)))) {
      await view.refresh();
    }
  }

  async function askAndConfirm(device) {
    const isAgreed = await confirm(confirmationQuestion(device, profiles));
    if (isAgreed && (await toastOnFailure(confirmDevice(client, device.id)))) {
      await view.refresh();
    }
  }

  const edit = device =>
    openSheet(
      DeviceSheet,
      { device, onSaved: view.refresh },
      { stacked: true },
    );

  function describe(device) {
    const lines = [
      device.profileIds && describeTies(device, profiles),
      describeLastUser(device),
      `Seen ${formatDate(device.lastSeenAt)}`,
    ];
    return device.isCurrent ? 'This phone' : lines.filter(Boolean).join('\n');
  }

  const renderEditButton = device => (
    <IconButton
      icon={Pencil}
      label={`Edit ${device.name}`}
      onPress={() => edit(device)}
    />
  );

  const renderWaiting = device => (
    <WaitingDevice
      key={device.id}
      name={device.name}
      hint={describe(device)}
      editButton={renderEditButton(device)}
      onConfirm={() => askAndConfirm(device)}
      onSignOut={() => askAndSignOut(device)}
    />
  );

  const renderDevice = device => (
    <RowLayout
      key={device.id}
      label={device.name}
      hint={describe(device)}
      style={styles.row}
    >
      {!device.isCurrent && (
        <Button
          variant="plain"
          destructive
          label="Sign out"
          aria-label={`Sign out ${device.name}`}
          onPress={() => askAndSignOut(device)}
        />
      )}
      {renderEditButton(device)}
    </RowLayout>
  );

  return (
    <Sheet title="Connected devices">
      <ViewStates view={view} padded>
        {devices => [
          ...devices.filter(device => device.isWaiting).map(renderWaiting),
          ...devices.filter(device => !device.isWaiting).map(renderDevice),
        ]}
      </ViewStates>
      <OpenInvitations />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
