import { setImmediate as giveWay } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';
import { SealedAddressesService } from './sealing/sealedAddresses.service';
import { SubscribedItemsRepository } from './subscribedItems.repository';

// Sealing or opening a long playlist's addresses in one go would hold up every request.
const ITEMS_AT_ONCE = 200;

/** The items that come from subscriptions. Their addresses are stored sealed. */
@Injectable()
@Dependencies(SubscribedItemsRepository, SealedAddressesService)
export class SubscribedItemsService {
  constructor(repository, addresses) {
    this.repository = repository;
    this.addresses = addresses;
  }

  /**
   * Adds entries, or updates those whose `matchKey` is known, all or none. An
   * entry needs `matchKey` and `title`; it may have the rest of the repository's
   * `SAVED`, and `addedAt`, `pictureUrl` and `backdropUrl`.
   */
  async save(subscriptionId, kind, entries) {
    const stored = await this.repository.digests(subscriptionId, kind);
    const changed = uniqBy(entries, 'matchKey')
      .map(entry => ({ entry, digest: this.addresses.digestOf(entry) }))
      .filter(({ digest }) => !stored.has(digest));
    if (changed.length > 0) {
      await this.repository.save(subscriptionId, kind, this.#seal(changed));
    }
  }

  /** Like `save`, for one entry. Resolves to its item's id. */
  async saveOne(subscriptionId, kind, entry) {
    await this.save(subscriptionId, kind, [entry]);
    return this.repository.idOf(subscriptionId, kind, entry.matchKey);
  }

  /** Like `save`, and hides all other items but the `kept` ones. */
  async replaceAll(subscriptionId, kind, entries, kept = []) {
    await this.save(subscriptionId, kind, entries);
    const matchKeys = [...kept, ...entries].map(entry => entry.matchKey);
    await this.repository.hideAllBut(subscriptionId, kind, matchKeys);
  }

  /** The feed entries of the stored items, each with its item's `matchKey` and `isLive`. */
  async knownEntries(subscriptionId, kind) {
    const items = await this.repository.known(subscriptionId, kind);
    const entries = [];
    for (const batch of chunk(items, ITEMS_AT_ONCE)) {
      for (const { feedEntry, ...item } of batch) {
        entries.push({ ...this.addresses.openFeedEntry(feedEntry), ...item });
      }
      await giveWay();
    }
    return entries;
  }

  /** An item with its subscription's addresses, so that `targetOf` takes it; or null. */
  async find(itemId) {
    const item = await this.repository.find(itemId);
    const feedEntry = this.addresses.openFeedEntry(item?.feedEntry);
    return item && { ...this.addresses.openSubscription(item), feedEntry };
  }

  /** Gives batches of sealed entries, each as it is asked for. */
  *#seal(changed) {
    for (const batch of chunk(changed, ITEMS_AT_ONCE)) {
      yield batch.map(({ entry, digest }) => {
        const { feedEntry, pictureUrl: primary, backdropUrl: backdrop } = entry;
        const parts = this.addresses.sealItem(feedEntry, { primary, backdrop });
        return { entryDigest: digest, ...entry, ...parts };
      });
    }
  }
}
