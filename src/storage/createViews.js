import { createViewCache } from './createViewCache';
import { KEYS } from './keys';

/** The open profile's cached views, and the ones that are on screen. */
export function createViews({ storage, session }) {
  const cache = createViewCache(storage);
  const mounted = new Set();

  session.onRestrict(owner => storage.removeFolder(KEYS.view(owner, '').name));

  return {
    read(key) {
      const owner = session.owner();
      return owner ? cache.read(owner, key) : undefined;
    },

    /** `owner` is who asked: an answer that outlives its profile is dropped. */
    write(key, data, owner = session.owner()) {
      if (session.isOpenFor(owner)) {
        cache.write(owner, key, data);
      }
    },

    watch(key, reload) {
      const view = { key, reload };
      mounted.add(view);
      return () => mounted.delete(view);
    },

    /** Loads again every mounted view whose key starts with `prefix`. */
    async invalidate(prefix = '') {
      const stale = [...mounted].filter(view => view.key.startsWith(prefix));
      await Promise.all(stale.map(view => view.reload()));
    },
  };
}
