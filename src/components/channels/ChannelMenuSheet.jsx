import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Pencil from 'lucide-react-native/icons/pencil';
import { changeChannel } from '../../api/channels';
import { useServices } from '../../hooks/useServices';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { showToast } from '../../stores/toasts';
import { ChannelLogo } from '../guide/ChannelLogo';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

/** What an owner can do with a channel. */
export function ChannelMenuSheet({ channel, onEdit }) {
  const { client, views } = useServices();
  const { id, name, number } = channel;

  async function setParked(isParked) {
    if (await toastOnFailure(changeChannel(client, id, { isParked }))) {
      showToast({
        message: isParked
          ? `${name} is parked`
          : `${name} is back on channel ${number}`,
      });
      views.invalidate('channels:');
    }
  }

  return (
    <Sheet
      title={name}
      subtitle={`Channel ${number}`}
      leading={<ChannelLogo channel={channel} />}
    >
      <MenuRow icon={Pencil} label="Edit channel" onPress={onEdit} />
      {channel.isParked ? (
        <MenuRow
          icon={CirclePlay}
          label="Bring back"
          reason="Puts it on the air again"
          onPress={() => setParked(false)}
        />
      ) : (
        <MenuRow
          icon={CirclePause}
          label="Park channel"
          reason="Hides it from everyone until you bring it back"
          onPress={() => setParked(true)}
        />
      )}
    </Sheet>
  );
}
