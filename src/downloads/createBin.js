import { KEYS } from '../storage/keys';

/**
 * Deletes files. Each path is stored first, so that if the app is killed, the
 * next start deletes it.
 */
export function createBin({ storage, files }) {
  const noted = new Set(storage.read(KEYS.downloadBin));
  const save = () => storage.write(KEYS.downloadBin, [...noted]);

  /**
   * Deleting waits for `until`, a promise that resolves once nothing writes to
   * the paths.
   */
  async function discard(paths, until) {
    paths.forEach(path => noted.add(path));
    save();
    await until;
    for (const path of paths) {
      // What can't be removed now stays noted for the next start.
      await files.remove(path).then(
        () => noted.delete(path),
        () => {},
      );
    }
    save();
  }

  if (noted.size > 0) {
    discard([...noted]);
  }
  return { discard };
}
