import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { IN_PIECES } from '../../ffmpeg/inputArgs';
import { isAway, locationError } from '../../core/locationErrors';
import { joinPath } from '../../core/paths';
import { FolderTree, isReachable, isStep } from './folderTree';
import { RangeReader } from './rangeReader';
import { explainFailure } from './hostFailures';
import { HostTransfer } from './hostTransfer';

// Just short of the time after which a silent child process is killed.
const LISTING_MS = 35_000;
const DEEPEST_SAMPLE = 4;

/**
 * A location on another host. Its store speaks the protocol, and has:
 * - `url`, whose host is named in messages
 * - `listPage(folder, { cursor, signal })`: `{ cursor, entries: [{ name,
 *   isFolder, size, modifiedMs }] }`
 * - `isBucket`, if it may bill each listing. Its `listPage` then takes `isDeep`, to
 *   name all that is below the folder by its path.
 * - `get(path, { start, end, signal })`: a Response, or an error with `status`
 * - `reasonFor(error, { isTop })`: the protocol's own cause of a failure, or null
 */
export class HostedLocation {
  isHosted = true;
  /** How often the host has been out of reach. */
  outageCount = 0;
  billedRequests = 0;
  #wholeTree;
  #store;
  #gatewayAddress;

  constructor(store, { gatewayAddress }) {
    this.#store = store;
    this.#gatewayAddress = gatewayAddress;
  }

  /** Has `list` answer from one listing of the whole source, where the host gives one. */
  async listAhead(onProgress) {
    if (this.#store.isBucket) {
      this.#wholeTree = await this.#fetchTree('', { isDeep: true }, onProgress);
    }
  }

  async list(folder, onProgress) {
    const tree =
      this.#wholeTree ?? (await this.#fetchTree(folder, {}, onProgress));
    return tree.list(folder);
  }

  open(path) {
    const read = async (start, length) => {
      const range = { start, end: start + length - 1, isAllWanted: true };
      return buffer(await this.openStream(path, range));
    };
    return {
      isHosted: true,
      ffmpegInput: this.ffmpegInput(path),
      read,
      close() {},
    };
  }

  async stat(path) {
    const firstByte = await this.openStream(path, { end: 0 });
    await buffer(firstByte);
    return firstByte.stats ?? { size: 0, modifiedMs: 0 };
  }

  async openStream(path, { start = 0, end = Infinity, isAllWanted } = {}) {
    if (path.split('/').some(isStep) || path.split(/[/\\]/).includes('..')) {
      throw locationError('EOUTSIDE');
    }
    if (end < start) {
      return Readable.from([]);
    }
    return new RangeReader({
      get: range => this.#store.get(path, range),
      explain: error => this.#explain(error, path),
      start,
      end,
      isAllWanted,
    }).open();
  }

  ffmpegInput(path) {
    return (
      this.#gatewayAddress + Buffer.from(path).toString('base64url') + IN_PIECES
    );
  }

  async isPresent() {
    const { entries } = await this.#listPage('', { silenceMs: LISTING_MS });
    return entries.length > 0;
  }

  /** Lists the top and reads a byte of some file. Resolves to `{ isEmpty }`. */
  async test(folder = '', depth = 0) {
    const { entries } = await this.#listPage(folder);
    const shown = entries.filter(({ name }) => !/^[.@#$]/.test(name));
    const file = shown.find(({ isFolder, size }) => !isFolder && size > 1);
    const inner = shown.find(({ isFolder }) => isFolder);
    try {
      if (file) {
        await this.stat(joinPath(folder, file.name));
      } else if (inner && depth < DEEPEST_SAMPLE) {
        await this.test(joinPath(folder, inner.name), depth + 1);
      }
    } catch (error) {
      // One file or folder that is closed to us says nothing of the rest.
      if (isAway(error)) {
        throw error;
      }
    }
    return { isEmpty: entries.length === 0 };
  }

  async #fetchTree(folder, { isDeep }, onProgress) {
    const tree = new FolderTree();
    let cursor = null;
    do {
      const options = { cursor, isDeep, silenceMs: LISTING_MS };
      const page = await this.#listPage(folder, options);
      page.entries.forEach(entry => tree.add(folder, entry));
      onProgress?.();
      cursor = page.cursor;
    } while (cursor);
    return tree;
  }

  async #listPage(folder, { cursor, isDeep, silenceMs } = {}) {
    const transfer = new HostTransfer(silenceMs);
    this.billedRequests += this.#store.isBucket ? 1 : 0;
    try {
      const page = await transfer.ask(signal =>
        this.#store.listPage(folder, { cursor, isDeep, signal }),
      );
      const entries = page.entries.filter(
        ({ name }) => isDeep || isReachable(name),
      );
      return { ...page, entries };
    } catch (error) {
      transfer.abort();
      throw this.#explain(error, folder);
    }
  }

  #explain(error, path) {
    const failure = explainFailure(error, this.#store, { isTop: path === '' });
    this.outageCount += isAway(failure) ? 1 : 0;
    return failure;
  }
}
