import { describeError } from '../../../api/ApiError';
import { deleteChannel } from '../../../api/channels';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../stores/toasts';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';

export function DeleteButton({ channel, onDeleted }) {
  const { client, views } = useServices();

  async function askAndDelete() {
    const isSure = await confirm({
      title: `Delete ${channel.name}?`,
      message: 'The channel and its schedule go. Your library stays as it is.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isSure) {
      await deleteChannel(client, channel.id);
      views.invalidate('channels:');
      onDeleted();
    }
  }

  return (
    <Button
      variant="outlined"
      destructive
      label="Delete channel"
      onPress={() =>
        askAndDelete().catch(error =>
          showToast({ message: describeError(error) }),
        )
      }
    />
  );
}
