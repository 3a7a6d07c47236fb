import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { ConflictException } from '@nestjs/common';
import { rangeHeaders, readContentRange } from '../../fetching/byteRanges';
import { foundTarget } from '../../fetching/targets';

// YouTube slows down any request for more than 10 MiB.
const PIECE_BYTES = 8 * 1024 * 1024;
const COPY_LIMITS = { maxBytes: 2e9, timeoutMs: 10 * 60_000 };

export class WebFileChanged extends ConflictException {
  constructor() {
    super('The file has changed. Play it again.');
  }
}

/** An answer to a request for a range, with the `start` and `size` that it states, if any. */
async function openRange(fetcher, target, range, limits) {
  const headers = { ...target.headers, ...rangeHeaders(range) };
  const answer = await fetcher.open({ ...target, headers }, limits);
  return { ...answer, ...readContentRange(answer.headers['content-range']) };
}

/** A file on a host that serves ranges. Nothing of it is kept. */
class RangedFile {
  copiedBytes = 0;

  constructor(fetcher, target, size) {
    this.fetcher = fetcher;
    this.target = target;
    this.size = size;
  }

  /** A stream of the bytes from `start`, which may end before `end`. */
  async openPiece({ start, end }) {
    const piece = { start, end: Math.min(end, start + PIECE_BYTES - 1) };
    const answer = await openRange(this.fetcher, this.target, piece);
    if (answer.start !== start || answer.size !== this.size) {
      answer.body.destroy();
      throw new WebFileChanged();
    }
    return answer.body;
  }

  async discard() {}
}

/** The same, for a file that had to be fetched whole. */
class CopiedFile {
  constructor(path, size) {
    this.path = path;
    this.size = size;
    this.copiedBytes = size;
  }

  async openPiece(range) {
    return createReadStream(this.path, range);
  }

  /** Windows won't remove a file that is being read. The next start clears it. */
  async discard() {
    await fs.rm(this.path).catch(() => {});
  }
}

/** Fetches a whole file to `path`. */
export async function copyWebFile(fetcher, target, { path, signal }) {
  try {
    const { body } = await fetcher.open(target, { ...COPY_LIMITS, signal });
    await pipeline(body, createWriteStream(path));
    return new CopiedFile(path, (await fs.stat(path)).size);
  } catch (error) {
    await fs.rm(path, { force: true });
    throw error;
  }
}

/**
 * The file at a target, or null where its host serves no ranges. It keeps to the
 * address that redirects led to, since the next might have other adverts cut in.
 */
export async function openWebFile(fetcher, target, { signal }) {
  const { body, url, size } = await openRange(
    fetcher,
    target,
    { start: 0, end: 1 },
    { signal },
  );
  body.destroy();
  return size > 0
    ? new RangedFile(fetcher, foundTarget(target, url), size)
    : null;
}
