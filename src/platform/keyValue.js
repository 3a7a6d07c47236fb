import { MMKV } from 'react-native-mmkv';
import { PRIVATE_FOLDER } from './files';

export function createKeyValue() {
  // Out of backups, or a restored phone would list downloads that it lacks.
  const store = new MMKV({
    id: 'porchlight',
    path: `${PRIVATE_FOLDER}/values`,
  });
  return {
    get: key => store.getString(key) ?? null,
    set: (key, value) => store.set(key, value),
    remove: key => store.delete(key),
    keys: () => store.getAllKeys(),
  };
}
