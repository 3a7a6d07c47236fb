import { StyleSheet } from 'react-native';
import { describeError } from '../../api/ApiError';
import { fetchDevices, removeDevice } from '../../api/pairing';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { confirm } from '../../overlays/confirm';
import { showToast } from '../../overlays/toasts';
import { formatDate } from '../../utils/formatDate';
import { Button } from '../ui/Button';
import { Dots } from '../ui/Dots';
import { RetryRow } from '../ui/RetryRow';
import { RowLayout } from '../ui/RowLayout';
import { Sheet } from '../ui/Sheet';

export function DevicesSheet() {
  const { client } = useServices();
  const { data, error, isLoading, refresh } = useServerView(
    'devices',
    (_client, signal) => fetchDevices(client, { signal }),
  );

  async function askAndSignOut(device) {
    const isAgreed = await confirm({
      title: `Sign out ${device.name}?`,
      message: 'It loses the library at once, and needs inviting again.',
      confirmLabel: 'Sign out device',
      destructive: true,
    });
    if (isAgreed) {
      await removeDevice(client, device.id).then(refresh, thrown =>
        showToast({ message: describeError(thrown) }),
      );
    }
  }

  return (
    <Sheet title="Connected devices">
      {isLoading && <Dots style={styles.wait} />}
      {error && <RetryRow message={error.message} onRetry={refresh} />}
      {data?.map(device => (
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
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wait: { minHeight: 64 },
  row: { paddingHorizontal: 0 },
});
