import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Config } from '../../core/config';
import { remove } from '../../core/files';
import { Registry } from '../../core/registry';
import { FetcherService } from '../../fetching/fetcher.service';
import { NothingToPlayException } from '../../media/unplayable';
import { requireAddress } from '../sealing/sealedAddresses.service';
import { SubscribedItemsService } from '../subscribedItems.service';
import { copyWebFile, openWebFile } from './webFile';

const COPIES_FOLDER = 'fetched';
const MAX_COPIED_BYTES = 5e9;
const MAX_OPEN_ITEMS = 500;
const FORGET_AFTER_MS = 4 * 60 * 60_000;

/** The path of an item's `role`, 'media' or 'sound', in the web location. */
export const pathOf = (itemId, role, extension = 'bin') =>
  `${itemId}/${role}.${extension}`;

const partsOf = path => path.split(/[/.]/);

/** The subscribed items that are in use, each with its files open. */
@Injectable()
@Dependencies(SubscribedItemsService, FetcherService, Config)
export class OpenFilesService {
  #locatorByKind = new Registry();
  #idsToFetchWhole = new LRUCache({ max: MAX_OPEN_ITEMS });
  #byItemId = new LRUCache({
    max: MAX_OPEN_ITEMS,
    maxSize: MAX_COPIED_BYTES,
    sizeCalculation: ({ media, sound }) =>
      1 + media.copiedBytes + (sound?.copiedBytes ?? 0),
    ttl: FORGET_AFTER_MS,
    updateAgeOnGet: true,
    fetchMethod: (itemId, stale, { signal }) => this.#open(itemId, signal),
    dispose: ({ media, sound }) =>
      [media, sound].forEach(file => file?.discard()),
  });

  constructor(items, fetcher, config) {
    this.items = items;
    this.fetcher = fetcher;
    this.config = config;
  }

  onModuleInit() {
    return remove(this.config.dataPath(COPIES_FOLDER));
  }

  onModuleDestroy() {
    this.#byItemId.clear();
  }

  /**
   * `locate(item, signal)` gives `{ media, sound?, chapters? }`: the Fetcher's
   * target for the item's file, and for its sound where that is kept apart.
   */
  addKind(kind, locate) {
    this.#locatorByKind.set(kind, locate);
  }

  /** What `locate` gave, with an open file in place of each target. */
  of(itemId) {
    return this.#byItemId.fetch(itemId);
  }

  async at(path) {
    const [itemId, role] = partsOf(path);
    return (await this.of(itemId))[role];
  }

  /** Locates a file that has stopped answering again, unless another reader has. */
  async reopen(path, failedFile) {
    if ((await this.at(path)) === failedFile) {
      this.forget(path);
    }
    return this.at(path);
  }

  /** For a file whose host sends different bytes each time, so that its ranges don't join. */
  fetchWholeFromNowOn(path) {
    this.#idsToFetchWhole.set(partsOf(path)[0], true);
    this.forget(path);
  }

  /** The next to ask for this path's item opens it afresh. */
  forget(path) {
    const [itemId] = partsOf(path);
    // Deleting one that is still being opened would fail whoever waits for it.
    if (this.#byItemId.has(itemId)) {
      this.#byItemId.delete(itemId);
    }
  }

  async #open(itemId, signal) {
    const item = await this.items.find(itemId);
    const locate = item && !item.isLive && this.#locatorByKind.get(item.kind);
    if (!locate) {
      throw new NothingToPlayException();
    }
    requireAddress(item);
    const located = await locate(item, signal);
    const [media, sound] = await Promise.all(
      [located.media, located.sound].map(
        target => target && this.#openFile(itemId, target, signal),
      ),
    );
    return { ...located, media, sound };
  }

  async #openFile(itemId, target, signal) {
    const ranged =
      !this.#idsToFetchWhole.has(itemId) &&
      (await openWebFile(this.fetcher, target, { signal }));
    if (ranged) {
      return ranged;
    }
    await fs.mkdir(this.config.dataPath(COPIES_FOLDER), { recursive: true });
    const path = this.config.dataPath(COPIES_FOLDER, randomUUID());
    return copyWebFile(this.fetcher, target, { path, signal });
  }
}
