import { buffer } from 'node:stream/consumers';
import { LRUCache } from 'lru-cache';
import { etagOf, sendFile } from '../http/sendFile';
import { BLOCK_BYTES, blockAt, KeptBlocks } from './keptBlocks';

const GROWTH = 0.5;
const LARGEST_KEPT_BYTES = 3e6;

/**
 * Sends ffmpeg a file from another host. At every seek ffmpeg asks for all the
 * rest, and buffering would fetch megabytes that it never reads. So it is sent one
 * piece, and asks again. The pieces grow for as long as it reads on.
 */
export class Pieces {
  #runBytesByPlace = new LRUCache({ max: 500 });
  #kept = new KeptBlocks();
  // One seek is dozens of requests.
  #stats = new LRUCache({
    max: 500,
    ttl: 5000,
    ignoreFetchAbort: true,
    fetchMethod: (url, stale, { context: { location, path } }) =>
      location.stat(path),
  });

  async send(response, file) {
    const { url } = response.req;
    const stats = await this.#stats.fetch(url, { context: file });
    const location = {
      stat: () => stats,
      openStream: (_, range) => this.#open(url + etagOf(stats), file, range),
    };
    const lastByte = this.#lastByteOfPiece(response.req);
    await sendFile(response, { ...file, location }, { lastByte });
  }

  /** Only a request for the whole rest of the file is cut short. */
  #lastByteOfPiece({ headers, url }) {
    const match = /^bytes=(\d+)-$/.exec(headers.range);
    if (!match) {
      return Infinity;
    }
    const start = Number(match[1]);
    const runBytes = this.#runBytesByPlace.get(`${url}@${start}`) ?? 0;
    const mostBytes = Math.max(BLOCK_BYTES, runBytes * GROWTH);
    const next = blockAt(start + mostBytes) * BLOCK_BYTES;
    this.#runBytesByPlace.set(`${url}@${next}`, runBytes + next - start);
    return next - 1;
  }

  async #open(key, { location, path }, range) {
    const open = part =>
      location.openStream(path, { ...part, isAllWanted: true });
    const read = async (start, length) =>
      buffer(await open({ start, end: start + length - 1 }));
    const length = range.end - range.start + 1;
    return length > LARGEST_KEPT_BYTES
      ? open(range)
      : [await this.#kept.read({ key, read }, range.start, length)];
  }
}
