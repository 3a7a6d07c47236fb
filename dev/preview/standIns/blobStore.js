const STORE = 'files';

const resultOf = request =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/**
 * Blobs by path in IndexedDB, which unlike the browser's file system also
 * works on a plain-HTTP address of the home network.
 */
export async function openBlobStore() {
  const opening = indexedDB.open('porchlight-preview');
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore(STORE, { keyPath: 'path' });
  const database = await resultOf(opening);
  const store = () =>
    database.transaction(STORE, 'readwrite').objectStore(STORE);
  const saved = await resultOf(store().getAll());
  const blobs = new Map(saved.map(({ path, blob }) => [path, blob]));

  const committed = ({ transaction }) =>
    new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    });

  return {
    paths: () => [...blobs.keys()],
    get: path => blobs.get(path),
    put(path, blob) {
      blobs.set(path, blob);
      return committed(store().put({ path, blob }));
    },
    delete(path) {
      blobs.delete(path);
      return committed(store().delete(path));
    },
  };
}
