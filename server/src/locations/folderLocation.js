import fs from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { isGone, locationError, reasonFor } from './failures';
import { holdsMedia } from './holdsMedia';
import { isWithin, joinPath } from './paths';

// A source's streams share one thread, so each turn on it must carry a lot.
const CHUNK_BYTES = 1024 * 1024;

// The native one, which fs.promises has, fails on Windows' virtual drives.
const realPath = promisify(fs.realpath);

const describeStats = stats => ({
  size: stats.size,
  modifiedMs: Math.floor(stats.mtimeMs),
});

/** A folder, a drive or a mounted share on this computer. */
export class FolderLocation {
  // A call to a hung share never returns its thread, and Node has only a few.
  #onOneThread = pLimit(1);

  constructor(settings) {
    this.root = settings.path;
  }

  // `list` and `open` block, which is fastest, so only the scanner's child
  // processes call them.

  list(folder, onProgress) {
    const listing = { folders: [], files: [], unreadable: [] };
    const absolute = this.#absolute(folder);
    for (const entry of fs.readdirSync(absolute, { withFileTypes: true })) {
      const { name } = entry;
      onProgress?.();
      if (entry.isDirectory()) {
        listing.folders.push(name);
        continue;
      }
      try {
        const stats = entry.isSymbolicLink()
          ? this.#followLink(joinPath(folder, name))
          : fs.statSync(path.join(absolute, name));
        // A linked folder is left out: it is listed where it really is.
        if (stats.isFile()) {
          listing.files.push({ name, ...describeStats(stats) });
        }
      } catch (error) {
        const reason = whyUnreadable(entry, error);
        listing.unreadable.push(...(reason ? [{ name, reason }] : []));
      }
    }
    return listing;
  }

  open(file) {
    const absolute = this.#absolute(file);
    const descriptor = fs.openSync(absolute, 'r');
    return {
      ffmpegInput: `file:${absolute}`,
      stat() {
        const stats = fs.fstatSync(descriptor);
        return { ...describeStats(stats), touchedMs: stats.ctimeMs };
      },
      async read(offset, length) {
        const buffer = Buffer.allocUnsafe(length);
        const count = fs.readSync(descriptor, buffer, 0, length, offset);
        return buffer.subarray(0, count);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async stat(file) {
    const real = await this.#real(file);
    const stats = await this.#onOneThread(fs.promises.stat, real);
    if (!stats.isFile()) {
      throw locationError('ENOENT');
    }
    return describeStats(stats);
  }

  async read(file, { start = 0, end = Infinity } = {}) {
    const real = await this.#real(file);
    const handle = await this.#onOneThread(fs.promises.open, real);
    const stream = Readable.from(this.#chunks(handle, start, end), {
      objectMode: false,
    });
    const close = () => this.#onOneThread(() => handle.close());
    return stream.once('close', () => close().catch(() => {}));
  }

  async ffmpegInput(file) {
    return `file:${await this.#real(file)}`;
  }

  isPresent(isMedia) {
    return holdsMedia(folder => this.#listNames(folder), isMedia);
  }

  async #listNames(folder) {
    const entries = await this.#onOneThread(() =>
      fs.promises.readdir(this.#absolute(folder), { withFileTypes: true }),
    );
    return {
      files: entries.filter(entry => entry.isFile()),
      folders: entries
        .filter(entry => entry.isDirectory())
        .map(({ name }) => name),
    };
  }

  async *#chunks(handle, start, end) {
    for (let position = start; position <= end; ) {
      const length = Math.min(CHUNK_BYTES, end - position + 1);
      const { buffer, bytesRead } = await this.#onOneThread(() =>
        handle.read(Buffer.allocUnsafe(length), 0, length, position),
      );
      if (bytesRead === 0) {
        return;
      }
      position += bytesRead;
      yield buffer.subarray(0, bytesRead);
    }
  }

  #absolute(file) {
    return requireWithin(this.root, path.join(this.root, file));
  }

  #followLink(file) {
    const target = fs.realpathSync(this.#absolute(file));
    return fs.statSync(requireWithin(fs.realpathSync(this.root), target));
  }

  #real(file) {
    return this.#onOneThread(async () =>
      requireWithin(
        await realPath(this.root),
        await realPath(this.#absolute(file)),
      ),
    );
  }
}

function requireWithin(root, target) {
  if (!isWithin(root, target)) {
    throw locationError('EOUTSIDE');
  }
  return target;
}

/** Null for a file that was removed while its folder was being listed. */
function whyUnreadable(entry, error) {
  if (!isGone(error)) {
    return reasonFor(error);
  }
  if (entry.name.includes('\uFFFD')) {
    return 'Its name is not valid UTF-8. Rename it.';
  }
  return entry.isSymbolicLink() ? 'It is a link to nothing.' : null;
}
