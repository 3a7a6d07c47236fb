import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import ListX from 'lucide-react-native/icons/list-x';
import Play from 'lucide-react-native/icons/play';
import Tv from 'lucide-react-native/icons/tv';
import { PhotoDetailsSheet } from '../components/photos/PhotoDetailsSheet';
import { useItemMarks } from '../hooks/useItemMarks';
import { useOpenItem } from '../hooks/useOpenItem';
import { useServices } from '../hooks/useServices';
import { playWordOf } from '../lib/describeItem';
import { watchedWordOf } from '../lib/itemKinds';
import { MenuRow } from './MenuRow';
import { openSheet } from './sheets';
import { showToast } from './toasts';

async function toastOnceSaved(saving, toast) {
  if (await saving) {
    showToast(toast);
  }
}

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
  const { isFavorite, toggleFavorite } = useItemMarks(item);
  const message = isFavorite ? 'Removed from Favorites' : 'Added to Favorites';
  return (
    <MenuRow
      icon={Heart}
      iconFilled={isFavorite}
      label={isFavorite ? 'Remove from Favorites' : 'Add to Favorites'}
      onPress={() => toastOnceSaved(toggleFavorite(), { message })}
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
      onPress={() =>
        toastOnceSaved(toggleWatched(), { message: `Marked as ${state}` })
      }
    />
  );
}

export function StopContinuingRow({ item }) {
  const { progress, views } = useServices();
  const { stopContinuing } = useItemMarks(item);

  async function undo() {
    await progress.report({
      itemId: item.id,
      positionSec: item.progress.positionSec,
    });
    views.invalidate();
  }

  const toast = { message: 'Removed from Continue watching', undo };
  return (
    <MenuRow
      icon={ListX}
      label="Remove from Continue watching"
      onPress={() => toastOnceSaved(stopContinuing(), toast)}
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
