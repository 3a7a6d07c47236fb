import { saveFavorite, deleteProgress, saveWatched } from '../api/marks';
import { createStore } from '../lib/createStore';
import { showToast } from '../overlays/toasts';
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

/**
 * The open profile's marks on an item. A toggle shows at once, and is taken
 * back with a toast if the server refuses it. Each resolves to whether it saved.
 */
export function useItemMarks(item) {
  const { client, views } = useServices();
  const changes = useStore(changeStore, ({ byItem }) => byItem.get(item));
  const marks = {
    isFavorite: changes?.isFavorite ?? Boolean(item.isFavorite),
    isWatched: changes?.isWatched ?? Boolean(item.isWatched),
  };

  async function trySaving(save, isSet) {
    try {
      await save(client, item.id, isSet);
    } catch (error) {
      showToast({ message: error.message });
      return false;
    }
    views.invalidate();
    return true;
  }

  async function toggle(mark, save) {
    const wasSet = marks[mark];
    showChange(item, { [mark]: !wasSet });
    const isSaved = await trySaving(save, !wasSet);
    if (!isSaved) {
      showChange(item, { [mark]: wasSet });
    }
    return isSaved;
  }

  return {
    ...marks,
    toggleFavorite: () => toggle('isFavorite', saveFavorite),
    toggleWatched: () => toggle('isWatched', saveWatched),
    stopContinuing: () => trySaving(deleteProgress),
  };
}
