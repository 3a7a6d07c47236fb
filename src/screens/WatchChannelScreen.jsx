import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChannelMenus } from '../components/channels/watch/ChannelMenus';
import { ChannelRocker } from '../components/channels/watch/ChannelRocker';
import { NowAndNext } from '../components/channels/watch/NowAndNext';
import { PauseCard } from '../components/channels/watch/PauseCard';
import { ProgrammeActions } from '../components/channels/watch/ProgrammeActions';
import { useChannelViewing } from '../components/channels/watch/useChannelViewing';
import { useOpenDetails } from '../components/channels/watch/useOpenDetails';
import { GONE, titlesOf } from '../components/channels/watch/wording';
import { PlayerFrame } from '../components/player/PlayerFrame';
import { PlayPauseButton } from '../components/player/PlayPauseButton';
import { TopBar } from '../components/player/TopBar';
import { TouchWatcher } from '../components/ui/TouchWatcher';
import { useStore } from '../hooks/useStore';
import { showToast } from '../stores/toasts';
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

function Titles({ player, tuner, onClose }) {
  const titles = titlesOf(useStore(tuner));
  return <TopBar player={player} onClose={onClose} {...titles} />;
}

function BottomBar({ player, tuner }) {
  const { channel, slot } = useStore(tuner);
  const openDetails = useOpenDetails({ player, tuner });
  const actions = slot && !slot.isFiller && !channel.isLive && (
    <ProgrammeActions player={player} slot={slot} onDetails={openDetails} />
  );
  return (
    <>
      <NowAndNext player={player} tuner={tuner} actions={actions} />
      <ChannelMenus player={player} tuner={tuner} />
    </>
  );
}

/** The controls may be hidden when the channel goes, so a toast says it too. */
function useGoneNotice(tuner) {
  const isPlayingOut = useStore(tuner, now => Boolean(now.isGone && now.slot));
  useEffect(() => {
    if (isPlayingOut) {
      showToast({ message: `${GONE}. This programme plays to its end.` });
    }
  }, [isPlayingOut]);
}

function Viewing({ viewing: { player, tuner }, onClose }) {
  const isInPause = useStore(tuner, now => now.isInPause);
  useGoneNotice(tuner);
  // A viewer who touches the screen may be about to change channel.
  return (
    <TouchWatcher onTouch={() => tuner.refreshNeighbours?.()}>
      <PlayerFrame
        player={player}
        onClose={onClose}
        top={<Titles player={player} tuner={tuner} onClose={onClose} />}
        center={
          <ChannelRocker tuner={tuner}>
            <PlayPauseButton player={player} />
          </ChannelRocker>
        }
        bottom={<BottomBar player={player} tuner={tuner} />}
        interruption={
          isInPause && <PauseCard tuner={tuner} onClose={onClose} />
        }
      />
      <WayPastFailure player={player} tuner={tuner} />
    </TouchWatcher>
  );
}

function Channel({ channel, atMs, onClose }) {
  const viewing = useChannelViewing(channel, atMs);
  return viewing && <Viewing viewing={viewing} onClose={onClose} />;
}

/** The viewing ends while Detail lies over this screen, and starts again on return. */
export default function WatchChannelScreen({ route, navigation }) {
  return (
    useIsFocused() && <Channel {...route.params} onClose={navigation.goBack} />
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', margin: space.xl, gap: space.md },
});
