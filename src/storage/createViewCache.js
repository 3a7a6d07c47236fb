import { idsIn, namesAnyOf } from './idsIn';
import { keyFolderOf, KEYS } from './keys';

const LIMITS = { maxViews: 400, maxCharacters: 6_000_000 };

/** Stored answers of the server. Past a limit, the stalest ones go first. */
export function createViewCache(storage, { maxViews, maxCharacters } = LIMITS) {
  // A Map keeps its insertion order, so the first entry is the stalest.
  const sizes = new Map(storage.read(KEYS.viewSizes));

  const saveSizes = () => storage.write(KEYS.viewSizes, [...sizes]);

  function remove(name) {
    storage.remove({ name });
    sizes.delete(name);
  }

  function trim() {
    let characters = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [name, size] of sizes) {
      if (sizes.size <= maxViews && characters <= maxCharacters) {
        return;
      }
      remove(name);
      characters -= size;
    }
  }

  const namesOf = scope =>
    [...sizes.keys()].filter(name => name.startsWith(keyFolderOf(scope)));

  const readNamed = (owner, name) =>
    storage.read({ ...KEYS.view(owner, ''), name });

  return {
    read: (owner, viewKey) => storage.read(KEYS.view(owner, viewKey)),

    write(owner, viewKey, data) {
      const key = KEYS.view(owner, viewKey);
      sizes.delete(key.name);
      sizes.set(key.name, storage.write(key, data));
      trim();
      saveSizes();
    },

    /**
     * Removes the views of `{ serverId, profileId? }`, and their names from the
     * list of sizes.
     */
    clear(scope) {
      namesOf(scope).forEach(remove);
      saveSizes();
    },

    itemIdsOf: owner =>
      namesOf(owner).flatMap(name => idsIn(readNamed(owner, name))),

    /** Removes the views that show any of a Set of items. */
    withdraw(owner, itemIds) {
      namesOf(owner)
        .filter(name => namesAnyOf(readNamed(owner, name), itemIds))
        .forEach(remove);
      saveSizes();
    },
  };
}
