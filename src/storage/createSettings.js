import { createStore } from '../utils/createStore';
import { KEYS } from './keys';

const DEFAULTS = {
  theme: 'system',
  defaultQuality: 'auto',
  cellularDownloads: false,
  subtitleStyle: {},
};

/** This phone's settings, as a store whose `set` takes a name and a value. */
export function createSettings(storage) {
  const store = createStore({ ...DEFAULTS, ...storage.read(KEYS.settings) });

  function set(name, value) {
    store.set({ ...store.get(), [name]: value });
    storage.write(KEYS.settings, store.get());
  }

  return { get: store.get, subscribe: store.subscribe, set };
}
