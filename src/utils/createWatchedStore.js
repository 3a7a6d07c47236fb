import { createStore } from './createStore';

/** A store of one object, whose parts can be updated and watched one by one. */
export function createWatchedStore(initial) {
  const store = createStore(initial);
  return {
    ...store,
    update: changes => store.set(now => ({ ...now, ...changes })),

    /** Calls `listener` with what `select` picks, whenever that changes. */
    watch(select, listener) {
      let seen = select(store.get());
      return store.subscribe(now => {
        if (select(now) !== seen) {
          seen = select(now);
          listener(seen);
        }
      });
    },
  };
}
