import { reviewDownloads } from '../api/downloads';
import { isActOn, itemAfter } from '../lib/viewingActs';
import { queuedFavoriteOf } from '../storage/createFavoriteQueue';

const MARKERS = ['introStartSec', 'introEndSec', 'creditsStartSec'];

/** Keeps the stored details of downloads up to date, so that they are right offline. */
export function keepCurrent({
  files,
  session,
  profileValues,
  progressQueue,
  client,
  owner,
  store,
  commands,
}) {
  function idsWithUnsentMarks() {
    const acts = progressQueue.unsentOf(owner);
    const hasAny = ({ item }) =>
      acts.some(act => isActOn(item, act)) ||
      queuedFavoriteOf(profileValues.get(), item.id) !== undefined;
    return new Set(
      store
        .all()
        .filter(hasAny)
        .map(({ itemId }) => itemId),
    );
  }

  /** Stores `marks`, which is `{ isFavorite }`. */
  function noteMarks(itemId, marks) {
    const download = store.get(itemId);
    const details = !download && store.details.read(itemId);
    if (download) {
      store.update(download, { item: { ...download.item, ...marks } });
    } else if (details) {
      store.details.write(itemId, { item: { ...details.item, ...marks } });
    }
  }

  /** Stores what the viewer has played or marked on this phone. */
  function noteAct(act) {
    const nowMs = session.serverNow();
    const details = store.details.read(act.itemId);
    const playedAt = act.type === 'played' ? act.updatedAt : null;
    const after = item =>
      itemAfter(item, act, { nowMs, ending: details?.stream });
    store
      .all()
      .filter(({ item }) => isActOn(item, act))
      .forEach(one => store.update(one, { item: after(one.item), playedAt }));
    if (details && !store.get(act.itemId)) {
      store.details.write(act.itemId, { item: after(details.item) });
    }
  }

  /** A download with the server's marks, unless this phone has watched on since. */
  function withMarksOf({ id, isFavorite, isWatched, progress }) {
    const download = store.get(id);
    const keptAtMs = Date.parse(download.playedAt);
    // A date from the future was made by a wrong clock, and must not win for ever.
    const isAhead =
      keptAtMs > Date.parse(progress?.updatedAt) &&
      keptAtMs <= session.serverNow();
    const marks = isAhead
      ? { isFavorite }
      : { isFavorite, isWatched, progress };
    return { ...download, item: { ...download.item, ...marks } };
  }

  const noteListItems = items =>
    store.put(items.filter(({ id }) => store.get(id)).map(withMarksOf));

  /** An intro may have been found after its episode was downloaded. */
  function noteItem(item) {
    const details = store.get(item.id) && store.details.read(item.id);
    if (details) {
      const isSameCut = details.stream.versionId === item.versions[0]?.id;
      const markers = MARKERS.map(name => [
        name,
        details.stream[name] ?? (isSameCut ? item[name] : null),
      ]);
      store.details.write(item.id, {
        item: { ...details.item, next: item.next },
        stream: { ...details.stream, ...Object.fromEntries(markers) },
      });
    }
    noteListItems([item, ...(item.children ?? [])]);
  }

  /** A downloaded playlist takes on its latest name and order. */
  function notePlaylist(playlist) {
    if (store.details.read(playlist.id)) {
      store.details.write(playlist.id, { item: playlist });
    }
  }

  /** Updates the items from the server, and deletes any that the profile may no longer see. */
  async function review() {
    const itemIds = store.all().map(({ itemId }) => itemId);
    // The answer may not yet know of what was done offline.
    const unsentIds = idsWithUnsentMarks();
    const { items, forbiddenIds } = await reviewDownloads(client, itemIds);
    noteListItems(items.filter(({ id }) => !unsentIds.has(id)));
    if (forbiddenIds.length > 0) {
      await commands.remove(forbiddenIds.map(itemId => ({ itemId })));
    }
  }

  async function checkFiles() {
    for (const download of store
      .all()
      .filter(({ state }) => state === 'done')) {
      if ((await files.size(download.localPath)) !== download.bytesTotal) {
        const error = 'Its file is no longer on this phone';
        store.update(download, {
          state: 'failed',
          error,
          etag: null,
          bytesDone: 0,
        });
      }
    }
  }

  return {
    noteMarks,
    noteAct,
    noteItem,
    notePlaylist,
    review,
    checkFiles,
  };
}
