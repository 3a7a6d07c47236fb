import { watchedWordOf } from '../../../contract/kinds';
import { useCurrentItem } from '../../hooks/useCurrentItem';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { queuedFavoriteOf } from '../../storage/createFavoriteQueue';
import { toastOnFailure } from '../../stores/toastOnFailure';
import { makeToastsGiveWay, showToast } from '../../stores/toasts';
import { createStore } from '../../utils/createStore';
import { askToMarkSeries } from './askToMarkSeries';

// A change is stored by the item's object, not by its id. So it is forgotten as
// soon as a fresh answer from the server replaces that object.
const changeStore = createStore({ byItem: new WeakMap() });

function showChange(item, change) {
  changeStore.set(({ byItem }) => ({
    byItem: byItem.set(item, { ...byItem.get(item), ...change }),
  }));
}

/**
 * Whether an item is a favorite and is watched, the functions that change that,
 * and the `item` as `useCurrentItem` gives it. A toggle shows at once, and is
 * taken back with a toast if the server refuses it.
 */
export function useItemMarks(listed) {
  const { views, favorites, downloads, progress, profileValues } =
    useServices();
  const item = useCurrentItem(listed);
  const queuedFavorite = useStore(profileValues, values =>
    queuedFavoriteOf(values, item.id),
  );
  const changes = useStore(changeStore, ({ byItem }) => byItem.get(item));
  const isFavorite =
    queuedFavorite ?? changes?.isFavorite ?? Boolean(item.isFavorite);
  const isWatched = changes?.isWatched ?? Boolean(item.isWatched);

  /** Resolves to whether it was saved. */
  async function setFavorite(isSet) {
    showChange(item, { isFavorite: isSet });
    const wasSaved = await toastOnFailure(
      favorites.save(item.id, isSet, item.favoritedAt),
    );
    if (wasSaved) {
      downloads.noteMarks(item.id, { isFavorite: isSet });
      views.invalidate();
    } else {
      showChange(item, { isFavorite: !isSet });
    }
    return wasSaved;
  }

  async function undo(mark, wasWatched) {
    makeToastsGiveWay();
    showChange(item, { isWatched: wasWatched });
    await progress.undo(mark);
    views.invalidate();
  }

  async function markWithUndo(type, toast) {
    const mark = await progress.mark(item.id, type);
    views.invalidate();
    showToast({ ...toast, undo: () => undo(mark, isWatched) });
  }

  const nextMark = isWatched ? 'unwatched' : 'watched';

  async function flipWatched() {
    const message = `Marked as ${isWatched ? 'un' : ''}${watchedWordOf(item)}`;
    showChange(item, { isWatched: !isWatched });
    if (
      !(await toastOnFailure(
        markWithUndo(nextMark, { message, givesWay: true }),
      ))
    ) {
      showChange(item, { isWatched });
    }
  }

  function askToFlipSeries() {
    const recent = progress.recentMarkOn(item.id);
    return askToMarkSeries({
      series: item,
      type: nextMark,
      onMark: flipWatched,
      onUndo:
        recent && recent.type !== nextMark && (() => undo(recent, !isWatched)),
    });
  }

  return {
    item,
    isFavorite,
    isWatched,
    setFavorite,
    toggleFavorite: () => setFavorite(!isFavorite),
    toggleWatched: item.kind === 'series' ? askToFlipSeries : flipWatched,
    stopContinuing: () =>
      toastOnFailure(
        markWithUndo('dismissed', {
          message: 'Removed from Continue watching',
        }),
      ),
  };
}
