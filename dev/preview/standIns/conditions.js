import { createStore } from '../../../src/utils/createStore';

const STORAGE_KEY = 'conditions';

const AT_HOME = {
  network: 'wifi',
  localNetwork: 'granted',
  notifications: 'granted',
  freeBytes: 32e9,
};

/** The pretend phone's surroundings, kept across reloads. */
export function createConditions() {
  const { get, set, subscribe } = createStore({
    ...AT_HOME,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  });
  return {
    get,
    subscribe,
    change(changes) {
      set({ ...get(), ...changes });
      localStorage.setItem(STORAGE_KEY, JSON.stringify(get()));
    },
  };
}
