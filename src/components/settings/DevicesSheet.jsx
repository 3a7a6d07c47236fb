import { StyleSheet } from 'react-native';
import { fetchDevices, removeDevice } from '../../api/pairing';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { confirm } from '../../overlays/confirm';
import { isSaved } from '../../overlays/isSaved';
import { formatDate } from '../../utils/formatDate';
import { Button } from '../ui/Button';
import { RowLayout } from '../ui/RowLayout';
import { Sheet } from '../ui/Sheet';
import { ViewStates } from '../ui/ViewStates';

export function DevicesSheet() {
  const { client } = useServices();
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
    if (isAgreed && (await isSaved(removeDevice(client, device.id)))) {
      await view.refresh();
    }
  }

  const renderDevice = device => (
    <RowLayout
      key={device.id}
      label={device.name}
      hint={
        device.isCurrent
          ? 'This phone'
          : `Last seen ${formatDate(device.lastSeenAt)}`
      }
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
    </RowLayout>
  );

  return (
    <Sheet title="Connected devices">
      <ViewStates view={view} padded>
        {devices => devices.map(renderDevice)}
      </ViewStates>
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
