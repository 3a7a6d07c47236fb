import { createStore } from '../src/utils/createStore';

/**
 * A `Transport` that takes a test's word for the route. `moveTo(route)` changes
 * it now; `findNext(route)` is what the next `confirm()` will find.
 */
export function createFakeTransport(route) {
  const store = createStore(route);
  let nextRoute = null;
  const resolve = async () =>
    store.get().link === 'offline' ? null : store.get().base;

  return {
    get: store.get,
    subscribe: store.subscribe,
    resolve,
    confirm() {
      store.set(nextRoute ?? store.get());
      nextRoute = null;
      return resolve();
    },
    noteAnswer() {},
    moveTo: store.set,
    findNext(found) {
      nextRoute = found;
    },
  };
}
