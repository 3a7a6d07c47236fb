import { createStore } from '../utils/createStore';
import { KEYS } from './keys';

/** Small choices that belong to the open profile, such as recent searches. */
export function createProfileValues({ storage, session }) {
  function readStored() {
    const owner = session.owner();
    return (owner && storage.read(KEYS.profileValues(owner))) ?? {};
  }

  const store = createStore(readStored());
  session.onReset(() => store.set(readStored()));

  function set(name, value) {
    const owner = session.owner();
    if (owner) {
      store.set({ ...store.get(), [name]: value });
      storage.write(KEYS.profileValues(owner), store.get());
    }
  }

  return { get: store.get, subscribe: store.subscribe, set };
}
