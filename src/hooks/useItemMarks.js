import { deleteProgress, saveWatched } from '../api/marks';
import { createStore } from '../lib/createStore';
import { confirm } from '../overlays/confirm';
import { isSaved } from '../overlays/isSaved';
import { queuedFavoriteOf } from '../storage/createFavoriteQueue';
import { useServices } from './useServices';
import { useStore } from './useStore';

// A change is kept against the item's object, not its id, so it lasts exactly
// until a fresh answer from the server takes that object's place.
const changeStore = createStore({ byItem: new WeakMap() });

function showChange(item, change) {
  changeStore.set(({ byItem }) => ({
    byItem: byItem.set(item, { ...byItem.get(item), ...change }),
  }));
}

function confirmWholeSeries(series, isWatched) {
  const state = isWatched ? 'unwatched' : 'watched';
  return confirm({
    title: `Mark every episode as ${state}?`,
    message: `This replaces your place in ${series.title}.`,
    confirmLabel: `Mark all as ${state}`,
  });
}

/**
 * The open profile's marks on an item. A toggle shows at once, and is taken
 * back with a toast if the server refuses it. Each resolves to whether it saved.
 */
export function useItemMarks(item) {
  const { client, views, favorites, downloads, profileValues } = useServices();
  const queuedFavorite = useStore(profileValues, values =>
    queuedFavoriteOf(values, item.id),
  );
  const changes = useStore(changeStore, ({ byItem }) => byItem.get(item));
  const marks = {
    isFavorite:
      queuedFavorite ?? changes?.isFavorite ?? Boolean(item.isFavorite),
    isWatched: changes?.isWatched ?? Boolean(item.isWatched),
  };

  async function trySaving(saving) {
    const wasSaved = await isSaved(saving);
    if (wasSaved) {
      views.invalidate();
    }
    return wasSaved;
  }

  async function toggle(mark, save) {
    const wasSet = marks[mark];
    showChange(item, { [mark]: !wasSet });
    const wasSaved = await trySaving(save(!wasSet));
    if (wasSaved) {
      downloads.noteMarks(item.id, { [mark]: !wasSet });
    } else {
      showChange(item, { [mark]: wasSet });
    }
    return wasSaved;
  }

  async function toggleWatched() {
    if (
      item.kind === 'series' &&
      !(await confirmWholeSeries(item, marks.isWatched))
    ) {
      return false;
    }
    return toggle('isWatched', isSet => saveWatched(client, item.id, isSet));
  }

  return {
    ...marks,
    toggleFavorite: () =>
      toggle('isFavorite', isSet => favorites.save(item.id, isSet)),
    toggleWatched,
    stopContinuing: () => trySaving(deleteProgress(client, item.id)),
  };
}
