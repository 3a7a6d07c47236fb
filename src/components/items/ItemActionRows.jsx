import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import ListX from 'lucide-react-native/icons/list-x';
import Play from 'lucide-react-native/icons/play';
import Tv from 'lucide-react-native/icons/tv';
import { watchedWordOf } from '../../../contract/kinds';
import { useOpenItem } from '../../hooks/useOpenItem';
import { playWordOf } from '../../lib/describeItem';
import { openSheet } from '../../stores/sheets';
import { showToast } from '../../stores/toasts';
import { MenuRow } from '../ui/MenuRow';
import { PhotoDetailsSheet } from './PhotoDetailsSheet';
import { useItemMarks } from './useItemMarks';

export function PlayRow({ item }) {
  const { playItem } = useOpenItem();
  return (
    <MenuRow
      icon={Play}
      iconFilled
      label={playWordOf(item)}
      onPress={() => playItem(item)}
    />
  );
}

export function FavoriteRow({ item }) {
  const { isFavorite, setFavorite } = useItemMarks(item);
  const toast = isFavorite
    ? {
        message: 'Removed from Favorites',
        undo: () => setFavorite(true),
        givesWay: true,
      }
    : { message: 'Added to Favorites' };

  async function toggle() {
    if (await setFavorite(!isFavorite)) {
      showToast(toast);
    }
  }

  return (
    <MenuRow
      icon={Heart}
      iconFilled={isFavorite}
      label={isFavorite ? 'Remove from Favorites' : 'Add to Favorites'}
      onPress={toggle}
    />
  );
}

export function WatchedRow({ item }) {
  const { isWatched, toggleWatched } = useItemMarks(item);
  const done = watchedWordOf(item);
  const state = isWatched ? `un${done}` : done;
  return (
    <MenuRow
      icon={isWatched ? EyeOff : Eye}
      label={`Mark as ${state}`}
      onPress={toggleWatched}
    />
  );
}

export function StopContinuingRow({ item }) {
  const { stopContinuing } = useItemMarks(item);
  return (
    <MenuRow
      icon={ListX}
      label="Remove from Continue watching"
      onPress={stopContinuing}
    />
  );
}

export function SeriesRow({ item }) {
  const { openItem } = useOpenItem();
  const series = { id: item.seriesId, kind: 'series' };
  return (
    <MenuRow icon={Tv} label="Go to series" onPress={() => openItem(series)} />
  );
}

export function DetailsRow({ item }) {
  const { openItem } = useOpenItem();
  const show = () =>
    item.kind === 'photo'
      ? openSheet(PhotoDetailsSheet, { item })
      : openItem(item);
  return <MenuRow icon={Info} label="Details" onPress={show} />;
}
