import Radio from 'lucide-react-native/icons/radio';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useStore } from '../../../hooks/useStore';
import { MenuButton, MenuButtonRow } from '../../player/MenuButton';
import { QualityButton } from '../../player/QualityButton';
import { TracksButton } from '../../player/TracksButton';

export function ChannelMenus({ player, tuner }) {
  const { channel, slot, isLive } = useStore(tuner);
  // A live stream has one sound track, and no beginning to go back to.
  if (channel.isLive) {
    return (
      <MenuButtonRow>
        <QualityButton player={player} />
      </MenuButtonRow>
    );
  }
  return (
    <MenuButtonRow>
      <TracksButton player={player} />
      <QualityButton player={player} />
      <MenuButton
        icon={RotateCcw}
        label="Start over"
        disabled={!slot || Boolean(slot.isFiller)}
        onPress={tuner.startOver}
      />
      {!isLive && (
        <MenuButton icon={Radio} label="Back to live" onPress={tuner.goLive} />
      )}
    </MenuButtonRow>
  );
}
