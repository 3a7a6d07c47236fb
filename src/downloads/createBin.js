import { KEYS } from '../storage/keys';

/** Removes files. A path is noted first, so that a killed app leaves none behind. */
export function createBin({ storage, files }) {
  const noted = new Set(storage.read(KEYS.downloadBin));
  const save = () => storage.write(KEYS.downloadBin, [...noted]);

  /** `until` is a promise for the end of whatever still writes there. */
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
