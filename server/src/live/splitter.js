import { EventEmitter, once } from 'node:events';
import { PassThrough } from 'node:stream';

const RECENT_MS = 8000;
const MAX_RECENT_BYTES = 16e6;
const READ_AHEAD_BYTES = 8e6;
const MAX_BEHIND_BYTES = 32e6;

/**
 * Gives one stream to several readers. It goes at the pace of the quickest, and
 * cuts off one that falls far behind, so a slow conversion holds nobody up.
 */
export class Splitter {
  hasEnded = false;
  #taps = new Set();
  #recent = [];
  #recentBytes = 0;
  #demand = new EventEmitter();

  /** A stream of the last few seconds and all that follows. Destroy it when done. */
  tap() {
    const tap = new PassThrough({ writableHighWaterMark: READ_AHEAD_BYTES });
    this.#recent.forEach(({ chunk }) => tap.write(chunk));
    if (this.hasEnded) {
      return tap.end();
    }
    this.#taps.add(tap);
    tap.on('drain', () => this.#demand.emit('more'));
    tap.on('close', () => this.#taps.delete(tap));
    this.#demand.emit('more');
    return tap;
  }

  /** Passes `source` on until it ends. */
  async pour(source, signal) {
    try {
      for await (const chunk of source) {
        this.#remember(chunk);
        this.#taps.forEach(tap =>
          tap.writableLength > MAX_BEHIND_BYTES
            ? tap.destroy()
            : tap.write(chunk),
        );
        while ([...this.#taps].every(tap => tap.writableNeedDrain)) {
          await once(this.#demand, 'more', { signal });
        }
      }
    } finally {
      this.hasEnded = true;
      this.#taps.forEach(tap => tap.end());
    }
  }

  #remember(chunk) {
    const atMs = performance.now();
    this.#recent.push({ chunk, atMs });
    this.#recentBytes += chunk.length;
    while (
      this.#recentBytes > MAX_RECENT_BYTES ||
      atMs - this.#recent[0].atMs > RECENT_MS
    ) {
      this.#recentBytes -= this.#recent.shift().chunk.length;
    }
  }
}
