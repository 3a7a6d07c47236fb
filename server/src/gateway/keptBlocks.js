import range from 'lodash/range';
import { LRUCache } from 'lru-cache';

export const BLOCK_BYTES = 64 * 1024;

export const blockAt = position => Math.floor(position / BLOCK_BYTES);

/**
 * What was lately read from other hosts. In a file with no index, one seek goes
 * over the same places a dozen times, and every run reads the file's ends again.
 */
export class KeptBlocks {
  #blocks = new LRUCache({
    max: 512,
    ttl: 60_000,
    ttlAutopurge: true,
  });

  /** Bytes of the file that `key` names. Its own `read` is called once at most. */
  async read({ key, read }, start, length) {
    const numbers = range(blockAt(start), blockAt(start + length - 1) + 1);
    const blocks = numbers.map(no => this.#blocks.get(`${key}@${no}`));
    const missing = numbers.filter((_, at) => !blocks[at]);
    if (missing.length > 0) {
      const count = missing.at(-1) - missing[0] + 1;
      const fetched = await read(missing[0] * BLOCK_BYTES, count * BLOCK_BYTES);
      for (const no of missing) {
        const offset = (no - missing[0]) * BLOCK_BYTES;
        // A copy, or each block would hold on to all that was fetched with it.
        const block = Buffer.from(
          fetched.subarray(offset, offset + BLOCK_BYTES),
        );
        this.#blocks.set(`${key}@${no}`, block);
        blocks[no - numbers[0]] = block;
      }
    }
    const skipped = start % BLOCK_BYTES;
    return Buffer.concat(blocks).subarray(skipped, skipped + length);
  }
}
