import { createEmitter } from '../utils/createEmitter';
import { createViewCache } from './createViewCache';

const FRESH_MS = 60_000;

/** The open profile's cached views, and the ones that are on screen. */
export function createViews({ storage, session }) {
  const cache = createViewCache(storage);
  const mounted = new Set();
  const writtenAtMs = new Map();
  const withdrawals = createEmitter();

  session.onRestrict(cache.clear);
  session.onForget(cache.clear);
  session.onReset(() => writtenAtMs.clear());

  function read(key) {
    const owner = session.owner();
    return owner ? cache.read(owner, key) : undefined;
  }

  return {
    read,

    /** An answer of the last minute, if nothing has been changed since. */
    readFresh: key =>
      Date.now() - writtenAtMs.get(key) < FRESH_MS ? read(key) : undefined,

    /**
     * `owner` is the profile that asked. Its answer is dropped if that profile
     * has closed.
     */
    write(key, data, owner = session.owner()) {
      if (session.isOpenFor(owner)) {
        cache.write(owner, key, data);
        writtenAtMs.set(key, Date.now());
      }
    },

    watch(key, reload) {
      const view = { key, reload };
      mounted.add(view);
      return () => mounted.delete(view);
    },

    itemIdsOf: cache.itemIdsOf,

    withdraw(owner, itemIds) {
      cache.withdraw(owner, itemIds);
      if (session.isOpenFor(owner)) {
        withdrawals.emit(itemIds);
      }
    },

    /** Calls a listener with a Set of item ids that the open profile may no longer see. */
    onWithdraw: withdrawals.subscribe,

    /** Loads again every mounted view whose key starts with `prefix`. */
    async invalidate(prefix = '') {
      writtenAtMs.clear();
      const stale = [...mounted].filter(view => view.key.startsWith(prefix));
      await Promise.all(stale.map(view => view.reload()));
    },
  };
}
