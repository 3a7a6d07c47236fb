import { noSpaceError } from '../../../src/platform/createTransfers';

/**
 * A disk in memory. `contents` maps each path to a Buffer, and a write past
 * `capacityBytes` fails as on a full phone.
 */
export function createFakeFiles() {
  const contents = new Map();
  const usedBytes = () =>
    [...contents.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  const freeBytes = () => Math.max(0, files.capacityBytes - usedBytes());

  function read(path) {
    if (!contents.has(path)) {
      throw Object.assign(new Error(`No file at ${path}`), { code: 'ENOENT' });
    }
    return contents.get(path);
  }

  function extend(path, bytes) {
    const fitting = bytes.subarray(0, freeBytes());
    contents.set(path, Buffer.concat([read(path), fitting]));
    if (fitting.length < bytes.length) {
      throw noSpaceError();
    }
  }

  function openForWriting(path) {
    contents.set(path, Buffer.alloc(0));
    return { write: bytes => extend(path, bytes), close() {} };
  }

  const files = {
    contents,
    capacityBytes: 64e9,
    openForWriting,
    urlOf: path => `file:///downloads/${path}`,
    size: async path => contents.get(path)?.length ?? null,
    readText: async path => read(path).toString(),
    writeText: async (path, text) =>
      openForWriting(path).write(Buffer.from(text)),
    append: async (from, to) => extend(to, read(from)),
    async move(from, to) {
      contents.set(to, read(from));
      contents.delete(from);
    },
    async remove(path) {
      [...contents.keys()]
        .filter(stored => `${stored}/`.startsWith(`${path}/`))
        .forEach(stored => contents.delete(stored));
    },
    freeBytes: async () => freeBytes(),
  };
  return files;
}
