import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useEffect } from 'react';
import { aboutKind } from '../../contract/kinds';
import { MenuButton, MenuButtonRow } from '../components/player/MenuButton';
import { PlayerFrame } from '../components/player/PlayerFrame';
import { QualityButton } from '../components/player/QualityButton';
import { SeekBar } from '../components/player/SeekBar';
import { SkipIntroButton } from '../components/player/SkipIntroButton';
import { SpeedButton } from '../components/player/SpeedButton';
import { StillWatching } from '../components/player/StillWatching';
import { TopBar } from '../components/player/TopBar';
import { TracksButton } from '../components/player/TracksButton';
import { TransportButtons } from '../components/player/TransportButtons';
import { UpNextCard } from '../components/player/UpNextCard';
import { useItemViewing } from '../components/player/useItemViewing';
import { Timecode } from '../components/studio/Timecode';
import { TouchWatcher } from '../components/ui/TouchWatcher';
import { useStore } from '../hooks/useStore';
import { originOf } from '../playback/video/mediaOf';

const isAllWatched = ({ phase, item }) => phase === 'ended' && !item.next;

function Viewing({ viewing: { player, upNext }, onClose }) {
  const item = useStore(player.state, now => now.item);
  const isOver = useStore(player.state, isAllWatched);
  const isAsking = useStore(upNext, now => now.prompt === 'stillWatching');

  useEffect(() => {
    if (isOver) {
      onClose();
    }
  }, [isOver, onClose]);

  return (
    <TouchWatcher onTouch={upNext.noteTouch}>
      <PlayerFrame
        player={player}
        onClose={onClose}
        canSeek
        top={
          <TopBar
            player={player}
            title={item?.title}
            caption={item && originOf(item)}
            onClose={onClose}
          />
        }
        center={<TransportButtons player={player} />}
        bottom={
          <>
            {item?.cameraMeta && (
              <Timecode player={player} cameraMeta={item.cameraMeta} />
            )}
            <SeekBar player={player} />
            <MenuButtonRow>
              <TracksButton player={player} />
              <QualityButton player={player} />
              <SpeedButton player={player} />
              {item?.next && (
                <MenuButton
                  icon={SkipForward}
                  label={`Next ${aboutKind(item.next.kind).name}`}
                  shortLabel="Next"
                  onPress={upNext.playNext}
                />
              )}
            </MenuButtonRow>
          </>
        }
        interruption={
          isAsking && (
            <StillWatching upNext={upNext} next={item.next} onClose={onClose} />
          )
        }
        corner={
          <>
            <SkipIntroButton player={player} />
            <UpNextCard upNext={upNext} next={item?.next} />
          </>
        }
      />
    </TouchWatcher>
  );
}

export default function PlayerScreen({ route, navigation }) {
  const viewing = useItemViewing(route.params);
  return viewing && <Viewing viewing={viewing} onClose={navigation.goBack} />;
}
