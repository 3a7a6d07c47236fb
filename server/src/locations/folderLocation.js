import fs from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { isGone, locationError, reasonFor } from '../core/locationErrors';
import { holdsMedia } from './holdsMedia';
import { countsBlocks, takesNoRoom } from './onlineOnly';
import { isWithin, joinPath } from '../core/paths';

// A source's streams take turns on one thread, so each read has to be large.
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
  #countsBlocksByDrive = new Map();

  constructor(settings) {
    this.root = settings.path;
  }

  // `list` and `open` block, which is fastest, so only the scanner's child
  // processes call them.

  async list(folder, onProgress) {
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
        // Windows lists all that a sync client keeps as links, so lstat decides.
        const own = fs.lstatSync(path.join(absolute, name));
        const file = joinPath(folder, name);
        const stats = own.isSymbolicLink() ? this.#followLink(file) : own;
        // A linked folder is left out: it is listed where it really is.
        if (own.isDirectory()) {
          listing.folders.push(name);
        } else if (stats.isFile()) {
          const isOnlineOnly = await this.#isPlaceholder(file, stats);
          listing.files.push({ name, ...describeStats(stats), isOnlineOnly });
        }
      } catch (error) {
        const reason = whyUnreadable(entry, error);
        listing.unreadable.push(...(reason ? [{ name, reason }] : []));
      }
    }
    return listing;
  }

  /** Fails with EONLINE rather than have a file downloaded. */
  async open(file) {
    const absolute = this.#absolute(file);
    if (await this.#isPlaceholder(file, fs.statSync(absolute))) {
      throw locationError('EONLINE');
    }
    const descriptor = fs.openSync(absolute, 'r');
    return {
      ffmpegInput: `file:${absolute}`,
      stat() {
        const stats = fs.fstatSync(descriptor);
        return { ...describeStats(stats), touchedMs: stats.ctimeMs };
      },
      async read(start, length) {
        const buffer = Buffer.allocUnsafe(length);
        const count = fs.readSync(descriptor, buffer, 0, length, start);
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

  isOnlineOnly(file) {
    return this.#onOneThread(async () => {
      const stats = await fs.promises.stat(this.#absolute(file));
      return this.#isPlaceholder(file, stats);
    });
  }

  async openStream(file, { start = 0, end = Infinity } = {}) {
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

  /** Whether a sync client has left only the file's name and size on the disk. */
  #isPlaceholder(file, { blocks, size, dev }) {
    if (!takesNoRoom({ blocks, size })) {
      return false;
    }
    if (!this.#countsBlocksByDrive.has(dev)) {
      const place = { root: this.root, file: this.#absolute(file), dev };
      this.#countsBlocksByDrive.set(dev, countsBlocks(place));
    }
    return this.#countsBlocksByDrive.get(dev);
  }

  #listNames(folder) {
    return this.#onOneThread(listNames, this.#absolute(folder));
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

async function listNames(folder) {
  const listing = { files: [], folders: [] };
  const entries = await fs.promises.readdir(folder, { withFileTypes: true });
  for (const entry of entries) {
    const { name } = entry;
    const type = entry.isSymbolicLink()
      ? await fs.promises.lstat(path.join(folder, name)).catch(() => entry)
      : entry;
    if (type.isDirectory()) {
      listing.folders.push(name);
    } else if (type.isFile()) {
      listing.files.push({ name });
    }
  }
  return listing;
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
