import Radio from 'lucide-react-native/icons/radio';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChannelRocker } from '../components/channels/watch/ChannelRocker';
import { NowAndNext } from '../components/channels/watch/NowAndNext';
import { useChannelViewing } from '../components/channels/watch/useChannelViewing';
import { MenuButton, MenuButtonRow } from '../components/player/MenuButton';
import { PlayerFrame } from '../components/player/PlayerFrame';
import { PlayPauseButton } from '../components/player/PlayPauseButton';
import { QualityButton } from '../components/player/QualityButton';
import { TopBar } from '../components/player/TopBar';
import { TracksButton } from '../components/player/TracksButton';
import { TouchWatcher } from '../components/ui/TouchWatcher';
import { useStore } from '../hooks/useStore';
import { describeSlot } from '../lib/channelSlots';
import { OverMedia } from '../theme/ThemeProvider';
import { space } from '../theme/tokens';

/**
 * When a programme can't play, the controls are hidden. This still lets the
 * viewer change channel.
 */
function WayPastFailure({ player, tuner }) {
  const { right, bottom } = useSafeAreaInsets();
  const hasFailed = useStore(player.state, ({ phase }) => phase === 'failed');
  return (
    hasFailed && (
      <OverMedia>
        <ChannelRocker
          tuner={tuner}
          style={[styles.corner, { right, bottom }]}
        />
      </OverMedia>
    )
  );
}

function Menus({ player, tuner }) {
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
        disabled={!slot}
        onPress={tuner.startOver}
      />
      {!isLive && (
        <MenuButton icon={Radio} label="Back to live" onPress={tuner.goLive} />
      )}
    </MenuButtonRow>
  );
}

function Viewing({ viewing: { player, tuner }, onClose }) {
  const slot = useStore(tuner, now => now.slot);
  const title = useStore(tuner, now => now.channel.title);
  // A viewer who touches the screen may be about to change channel.
  return (
    <TouchWatcher onTouch={() => tuner.refreshNeighbours?.()}>
      <PlayerFrame
        player={player}
        onClose={onClose}
        top={
          <TopBar
            player={player}
            onClose={onClose}
            title={title}
            {...(slot && describeSlot(slot))}
          />
        }
        center={
          <ChannelRocker tuner={tuner}>
            <PlayPauseButton player={player} />
          </ChannelRocker>
        }
        bottom={
          <>
            <NowAndNext player={player} tuner={tuner} />
            <Menus player={player} tuner={tuner} />
          </>
        }
      />
      <WayPastFailure player={player} tuner={tuner} />
    </TouchWatcher>
  );
}

export default function WatchChannelScreen({ route, navigation }) {
  const viewing = useChannelViewing(route.params.channel);
  return viewing && <Viewing viewing={viewing} onClose={navigation.goBack} />;
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', margin: space.xl, gap: space.md },
});
