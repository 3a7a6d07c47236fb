import { Readable } from 'node:stream';
import { hostError } from '../../core/locationErrors';
import { readContentRange } from '../../fetching/byteRanges';
import { HostTransfer } from './hostTransfer';

// A player asks for the whole rest of a file, and often leaves after a little of it.
const FIRST_REQUEST_BYTES = 256 * 1024;
const LARGEST_REQUEST_BYTES = 32 * 1024 * 1024;
const GROWTH = 1.25;
const PAST_THE_END = 416;

/** `{ size, modifiedMs }` of the file that a range was asked of. */
function statsIn({ headers }, { start, end }) {
  const sent = readContentRange(headers.get('content-range'));
  const size = sent?.size ?? Number(headers.get('content-length') ?? Infinity);
  // The status is no guide: rclone's S3 server sends a range with 200.
  const isAsAsked = sent
    ? sent.start === start
    : start === 0 && size <= end + 1;
  if (!isAsAsked) {
    throw hostError(
      "That server can't send part of a file, which playing needs.",
    );
  }
  return { size, modifiedMs: Date.parse(headers.get('last-modified')) || 0 };
}

/**
 * A range of a store's file, fetched in requests that grow while it is being
 * read. A connection that drops, as an idle one does, is taken up where it ended.
 */
export class RangeReader extends Readable {
  /** `{ size, modifiedMs }`, once `open` has resolved. */
  stats = null;
  #transfer = new HostTransfer();
  #requestBytes;
  #requestStart;
  #chunks = [].values();

  /** `get({ start, end, signal })` resolves to a Response. `explain` words a failure. */
  constructor({ get, explain, start, end, isAllWanted }) {
    super();
    this.#requestBytes = isAllWanted
      ? LARGEST_REQUEST_BYTES
      : FIRST_REQUEST_BYTES;
    this.get = get;
    this.explain = explain;
    this.position = start;
    this.lastByte = end;
  }

  /** Makes the first request, so that a refusal comes before any byte is promised. */
  async open() {
    try {
      await this.#request();
    } catch (error) {
      this.#transfer.abort();
      if (error.status !== PAST_THE_END) {
        throw this.explain(error);
      }
      this.lastByte = -1;
    }
    return this;
  }

  _read() {
    this.#nextChunk().then(
      chunk => this.push(chunk),
      error => this.destroyed || this.destroy(this.explain(error)),
    );
  }

  _destroy(error, done) {
    this.#transfer.abort();
    done(error);
  }

  async #nextChunk() {
    const chunk = await this.#chunkOfRequest();
    if (chunk) {
      this.position += chunk.length;
      return chunk;
    }
    if (this.position > this.lastByte) {
      return null;
    }
    if (this.position === this.#requestStart) {
      throw new Error('The answer held no bytes');
    }
    await this.#request();
    return this.#nextChunk();
  }

  /** Nothing once the request has ended, well or badly. */
  async #chunkOfRequest() {
    const next = await this.#transfer
      .waitFor(this.#chunks.next())
      .catch(() => null);
    return next?.value;
  }

  async #request() {
    const start = this.position;
    const end = Math.min(this.lastByte, start + this.#requestBytes - 1);
    const response = await this.#transfer.ask(signal =>
      this.get({ start, end, signal }),
    );
    const stats = statsIn(response, { start, end });
    if (this.stats && this.stats.size !== stats.size) {
      throw hostError('The file changed while it was being read.');
    }
    this.stats = stats;
    this.lastByte = Math.min(this.lastByte, stats.size - 1);
    this.#chunks = response.body[Symbol.asyncIterator]();
    this.#requestStart = start;
    this.#requestBytes = Math.min(
      Math.floor(this.#requestBytes * GROWTH),
      LARGEST_REQUEST_BYTES,
    );
  }
}
