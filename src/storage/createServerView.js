import { createStore } from '../utils/createStore';
import { namesAnyOf } from './idsIn';

/** The state of one view on screen; see `useServerView`. */
export function createServerView({ session, views, key, keep, load }) {
  const owner = session.owner();
  const store = createStore({
    data: keep ? views.read(key) : undefined,
    error: null,
  });
  let request = null;
  let hasLoaded = false;

  const change = changes => store.set({ ...store.get(), ...changes });

  function show(data, shouldStore) {
    change({ data, error: null });
    if (shouldStore) {
      views.write(key, data, owner);
    }
  }

  function cancel() {
    request?.controller.abort();
    request = null;
  }

  async function settle(loader, signal, shouldStore) {
    const isWanted = () => !signal.aborted && session.isOpenFor(owner);
    try {
      const data = await loader(signal);
      if (isWanted()) {
        request = null;
        hasLoaded = true;
        show(data, shouldStore);
      }
    } catch (error) {
      if (isWanted()) {
        request = null;
        // What is gone, or now past a child's limit, must leave the cache too.
        if (error.status === 404) {
          show(undefined, keep);
        }
        change({ error });
      }
    }
  }

  function run(loader, shouldStore) {
    cancel();
    const controller = new AbortController();
    const started = { controller };
    request = started;
    started.done = settle(loader, controller.signal, shouldStore);
    return started.done;
  }

  const reload = () =>
    run(signal => load(signal, hasLoaded ? store.get().data : undefined), keep);

  function onWithdraw(itemIds) {
    if (namesAnyOf(store.get().data, itemIds)) {
      change({ data: undefined });
      reload();
    }
  }

  return {
    get: store.get,
    subscribe: store.subscribe,

    start() {
      const stops = [views.watch(key, reload), views.onWithdraw(onWithdraw)];
      reload();
      return () => {
        stops.forEach(stop => stop());
        cancel();
      };
    },

    refresh() {
      change({ error: null });
      return reload();
    },

    // An answer that is still on its way is older than this change.
    setData(next) {
      cancel();
      show(typeof next === 'function' ? next(store.get().data) : next, keep);
    },

    /** Builds on the data with `grow(data, signal)`, after any running load. */
    async extend(grow, { shouldStore }) {
      await request?.done;
      if (!request) {
        await run(
          signal => grow(store.get().data, signal),
          keep && shouldStore,
        );
      }
    },
  };
}
