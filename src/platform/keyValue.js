import { MMKV } from 'react-native-mmkv';
import { PRIVATE_FOLDER } from './files';

export function createKeyValue() {
  // It is kept out of backups, or a restored phone would list downloads that it
  // lacks.
  const store = new MMKV({
    id: 'porchlight',
    path: `${PRIVATE_FOLDER}/values`,
  });
  const unsaved = new Map();

  function trySaving(key) {
    try {
      store.set(key, unsaved.get(key));
    } catch {
      return false;
    }
    unsaved.delete(key);
    return true;
  }

  // MMKV throws on a full phone, which would end the app before its viewer could
  // delete a download. What it refuses waits in memory until a write succeeds.
  function set(key, value) {
    unsaved.set(key, value);
    if (trySaving(key)) {
      [...unsaved.keys()].every(trySaving);
    }
  }

  return {
    get: key => unsaved.get(key) ?? store.getString(key) ?? null,
    set,
    remove(key) {
      unsaved.delete(key);
      store.delete(key);
    },
    keys: () => [...new Set([...store.getAllKeys(), ...unsaved.keys()])],
  };
}
