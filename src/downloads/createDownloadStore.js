import { parentIdOf } from '../lib/downloadGroups';
import { KEYS } from '../storage/keys';

function indexOf(downloads) {
  const done = downloads.filter(({ state }) => state === 'done');
  return {
    playableIds: new Set(
      done.flatMap(({ item }) => [item.id, parentIdOf(item)]).filter(Boolean),
    ),
    picturePaths: new Map(
      downloads.flatMap(({ pictures }) => Object.entries(pictures ?? {})),
    ),
  };
}

/**
 * What one profile has downloaded or asked for. Each download is stored under a
 * key of its own, so that a change costs the same however many there are.
 *
 * Besides `{ itemId, profileId, state, bytesDone, bytesTotal, quality,
 * localPath, error }`, a download has its list `item`, its `folder`, the `batch`
 * that it was asked for in, and `keptFor` (see lib/downloadGroups.js).
 */
export function createDownloadStore({ storage, owner, onChange }) {
  const stored = storage.readFolder(KEYS.download(owner, ''));
  const byId = new Map(
    stored
      .sort((a, b) => a.placeInLine - b.placeInLine)
      .map(one => [one.itemId, one]),
  );
  let index = null;

  const all = () => [...byId.values()];
  const indexed = () => (index ??= indexOf(all()));

  function write(download) {
    byId.set(download.itemId, download);
    storage.write(KEYS.download(owner, download.itemId), download);
  }

  return {
    all,
    get: itemId => byId.get(itemId),

    /** Whether an item, or any episode or track of it, is all here. */
    canPlay: itemId => indexed().playableIds.has(itemId),
    picturePathOf: url => indexed().picturePaths.get(url),

    put(downloads) {
      downloads.forEach(write);
      index = null;
      onChange();
    },

    /** Does nothing if that download has since been deleted, or asked for anew. */
    update({ itemId, folder }, changes) {
      const current = byId.get(itemId);
      if (current?.folder === folder) {
        write({ ...current, ...changes });
        if (
          [current.state, changes.state].includes('done') ||
          changes.pictures
        ) {
          index = null;
        }
        onChange();
      }
    },

    remove(downloads) {
      downloads.forEach(({ itemId }) => {
        byId.delete(itemId);
        storage.remove(KEYS.download(owner, itemId));
      });
      index = null;
      onChange();
    },

    /** `{ item, stream? }` in full, for a download or its series, album or playlist. */
    details: {
      read: id => storage.read(KEYS.downloadDetails(owner, id)),
      write: (id, details) =>
        storage.write(KEYS.downloadDetails(owner, id), details),
      remove: id => storage.remove(KEYS.downloadDetails(owner, id)),
    },
  };
}
