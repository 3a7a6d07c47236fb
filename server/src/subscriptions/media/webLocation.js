import { Readable } from 'node:stream';
import { SourceError } from '../../fetching/sourceError';
import { peek } from '../../fetching/streams';
import { WebFileChanged } from './webFile';

export const WEB_LOCATION_ID = 'subscriptions';

/** The files of subscribed items, as a location like any source's. */
export class WebLocation {
  constructor(files, gateway) {
    this.files = files;
    this.gateway = gateway;
  }

  async stat(path) {
    const { size } = await this.files.at(path);
    return { size, modifiedMs: 0 };
  }

  async openStream(path, range = {}) {
    const file = await this.files.at(path);
    const { start = 0, end = Infinity } = range;
    const chunks = this.#chunks(path, file, {
      start,
      end: Math.min(end, file.size - 1),
    });
    // Waiting for the first bytes lets a refusal reach the player as one.
    return (await peek(Readable.from(chunks), 1)).body;
  }

  async ffmpegInput(path) {
    return this.gateway.addressOfFile(WEB_LOCATION_ID, this, path);
  }

  /** Resumes after a failure, since hosts hang up on a paused player and addresses expire. */
  async *#chunks(path, firstFile, { start, end }) {
    let [file, next] = [firstFile, start];
    let failuresInRow = 0;
    while (next <= end) {
      try {
        const from = next;
        for await (const chunk of await file.openPiece({ start: next, end })) {
          const wanted = chunk.subarray(0, end - next + 1);
          next += wanted.length;
          failuresInRow = 0;
          yield wanted;
          if (next > end) {
            return;
          }
        }
        if (next === from) {
          throw new SourceError('Its host sent only a part of the file.');
        }
      } catch (error) {
        failuresInRow += 1;
        file = await this.#recover(path, file, { error, failuresInRow });
      }
    }
  }

  /** Tries the same address once more, and then a fresh one. */
  async #recover(path, file, { error, failuresInRow }) {
    if (error instanceof WebFileChanged) {
      this.files.fetchWholeFromNowOn(path);
    }
    if (!(error instanceof SourceError) || failuresInRow > 2) {
      throw error;
    }
    const next =
      failuresInRow === 1 ? file : await this.files.reopen(path, file);
    if (next.size !== file.size) {
      throw new WebFileChanged();
    }
    return next;
  }
}
