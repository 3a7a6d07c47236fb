import { Header } from 'tar';

const BLOCK_BYTES = 512;

/**
 * The bytes of a tar file of `entries`, each `{ name, size, read }`, where `read()`
 * gives its chunks. `tar.create` would fail on a file that is removed meanwhile.
 */
export async function* tarOf(entries, mtime) {
  for await (const { name, size, read } of entries) {
    const header = Buffer.alloc(BLOCK_BYTES);
    const fields = { path: name, type: 'File', mode: 0o600, size, mtime };
    new Header(fields).encode(header);
    yield header;
    yield* read();
    yield Buffer.alloc(Math.ceil(size / BLOCK_BYTES) * BLOCK_BYTES - size);
  }
  // Two empty blocks mark the end.
  yield Buffer.alloc(2 * BLOCK_BYTES);
}
