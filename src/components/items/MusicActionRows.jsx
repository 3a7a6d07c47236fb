import Disc3 from 'lucide-react-native/icons/disc-3';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import Square from 'lucide-react-native/icons/square';
import UserRound from 'lucide-react-native/icons/user-round';
import { useOpenItem } from '../../hooks/useOpenItem';
import { usePlayMusic } from '../../hooks/usePlayMusic';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toasts';
import { MenuRow } from '../ui/MenuRow';
import { useArtistsOf } from './useArtistsOf';

export function QueueRows({ item }) {
  const { playNext, add } = usePlayMusic();
  return (
    <>
      <MenuRow
        icon={ListStart}
        label="Play next"
        onPress={() => playNext(item)}
      />
      <MenuRow icon={ListEnd} label="Add to queue" onPress={() => add(item)} />
    </>
  );
}

/** Leads from a track to its album and to each of its artists. */
export function TrackOriginRows({ item, place }) {
  const { openItem } = useOpenItem();
  const artists = useArtistsOf(item);
  return (
    <>
      {Boolean(item.albumId) && place !== 'album' && (
        <MenuRow
          icon={Disc3}
          label="Go to album"
          onPress={() => openItem({ id: item.albumId, kind: 'album' })}
        />
      )}
      {/* This row shows while the artists load, so that the sheet keeps its height. */}
      {artists.length === 0 && Boolean(item.artist) && (
        <MenuRow icon={UserRound} label={`Go to ${item.artist}`} disabled />
      )}
      {artists.map(artist => (
        <MenuRow
          key={artist.id}
          icon={UserRound}
          label={`Go to ${artist.title}`}
          onPress={() => openItem(artist)}
        />
      ))}
    </>
  );
}

export function StopMusicRow() {
  const { music } = useServices();
  return (
    <MenuRow
      icon={Square}
      label="Stop and clear the queue"
      onPress={() =>
        showToast({ message: 'Queue cleared', undo: music.clear() })
      }
    />
  );
}
