import { noSpaceError } from '../../../src/platform/createTransfers';
import { openBlobStore } from './blobStore';

/** Files that outlast a reload, and use up the pretend phone's free space. */
export async function openFiles(conditions) {
  const blobs = await openBlobStore();
  const urls = new WeakMap();
  const freeBytes = () => conditions.get().freeBytes;

  function takeSpace(bytes) {
    if (bytes > freeBytes()) {
      throw noSpaceError();
    }
    conditions.change({ freeBytes: freeBytes() - bytes });
  }

  async function remove(path) {
    const doomed = blobs
      .paths()
      .filter(one => `${one}/`.startsWith(`${path}/`));
    doomed.forEach(one => takeSpace(-blobs.get(one).size));
    await Promise.all(doomed.map(blobs.delete));
  }

  function openForWriting(path) {
    const chunks = [];
    return {
      write(bytes) {
        takeSpace(bytes.length);
        chunks.push(bytes);
      },
      async close() {
        await remove(path);
        await blobs.put(path, new Blob(chunks));
      },
    };
  }

  function urlOf(path) {
    const blob = blobs.get(path) ?? new Blob();
    if (!urls.has(blob)) {
      urls.set(blob, URL.createObjectURL(blob));
    }
    return urls.get(blob);
  }

  return {
    paths: blobs.paths,
    openForWriting,
    urlOf,
    remove,
    freeBytes: async () => freeBytes(),
    size: async path => blobs.get(path)?.size ?? null,
    readText: async path => blobs.get(path).text(),
    async writeText(path, text) {
      const file = openForWriting(path);
      file.write(new TextEncoder().encode(text));
      await file.close();
    },
    async append(from, to) {
      takeSpace(blobs.get(from).size);
      await blobs.put(to, new Blob([blobs.get(to), blobs.get(from)]));
    },
    async move(from, to) {
      await remove(to);
      await blobs.put(to, blobs.get(from));
      await blobs.delete(from);
    },
  };
}
