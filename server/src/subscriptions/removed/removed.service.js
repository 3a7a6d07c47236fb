import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import intersection from 'lodash/intersection';
import { Uploads } from '../../artwork/uploads';
import { addressFor } from '../addressFor';
import { Refresher } from '../refresher';
import { SubscribedItemsRepository } from '../subscribedItems.repository';
import { SubscriptionsRepository } from '../subscriptions.repository';
import { RemovedSubscriptionsRepository } from './removed.repository';
import { compareAsTwins } from './twins';

const ENTRY_KINDS = {
  podcast: 'podcastEpisode',
  radio: 'radio',
  iptv: 'iptv',
  youtube: 'youtube',
};

const notRemoved = () =>
  new NotFoundException('That subscription is not among the removed ones.');

/** Removing keeps a subscription's items out of sight, until it is added again or erased. */
@Injectable()
@Dependencies(
  RemovedSubscriptionsRepository,
  SubscriptionsRepository,
  SubscribedItemsRepository,
  Refresher,
  Uploads,
)
export class RemovedSubscriptions {
  constructor(repository, subscriptions, items, refresher, uploads) {
    this.repository = repository;
    this.subscriptions = subscriptions;
    this.items = items;
    this.refresher = refresher;
    this.uploads = uploads;
  }

  async list(viewer) {
    const describe = async ({ id, type, title, sourceUrl, removedAt }) => ({
      id,
      type,
      title,
      sourceUrl: addressFor(viewer, sourceUrl),
      removedAt,
      kept: await this.repository.keptWith(id),
    });
    return Promise.all((await this.subscriptions.removed()).map(describe));
  }

  async remove({ id, type }) {
    // A refresh that began meanwhile would list its items again.
    do {
      await this.refresher.cancel(id);
      await this.repository.remove(id);
    } while (this.refresher.isRefreshing(id));
    const others = await this.subscriptions.all();
    await this.handOverTo(others.filter(other => other.type === type));
  }

  /** It comes back even where its source can't be read, and then says why. */
  async restore(id) {
    const removed = await this.subscriptions.removed();
    if (!removed.some(each => each.id === id)) {
      throw notRemoved();
    }
    await this.repository.restore(id);
    await this.refresher.refresh(id);
  }

  /**
   * Brings back the removed subscription that a source is, going by its names or
   * else by the `entries` that were read from it. Resolves to it, or to null.
   */
  async restoreAs(source, entries = []) {
    const candidates = await this.#ofType(source.type);
    const namesake = candidates.find(
      each => intersection(each.identities, source.identities).length > 0,
    );
    const { removed, isWider } = namesake
      ? { removed: namesake }
      : await this.#findTwin(candidates, { ...source, entries });
    if (!removed) {
      return null;
    }
    if (isWider) {
      await this.repository.untick(removed.id);
    }
    await this.repository.restore(removed.id);
    return removed;
  }

  /** Each of these takes over the earlier, removed subscription whose twin it is. */
  async handOverTo(subscriptions) {
    for (const later of subscriptions) {
      const candidates = (await this.#ofType(later.type)).filter(
        each => each.createdAt < later.createdAt,
      );
      const { removed, shared, isWider } =
        candidates.length > 0
          ? await this.#findTwin(candidates, await this.#withEntries(later))
          : {};
      if (removed) {
        const keys = shared.map(pair => pair.map(entry => entry.matchKey));
        await this.refresher.whileHeld(later.id, () =>
          this.repository.handOver(removed.id, later.id, {
            newKeys: Object.fromEntries(keys),
            passesTicks: !isWider,
          }),
        );
      }
    }
  }

  /** Forgets its address, its items, and all that the household did with them. */
  async erase(id) {
    const erased = await this.repository.erase(id);
    if (!erased) {
      throw notRemoved();
    }
    await Promise.all(erased.pictures.map(each => this.uploads.remove(each)));
  }

  async #ofType(type) {
    const removed = await this.subscriptions.removed();
    return removed.filter(each => each.type === type);
  }

  async #findTwin(candidates, later) {
    for (const removed of later.entries.length > 0 ? candidates : []) {
      const likeness = compareAsTwins(await this.#withEntries(removed), later);
      if (likeness) {
        return { removed, ...likeness };
      }
    }
    return {};
  }

  async #withEntries(subscription) {
    const { id, type } = subscription;
    const known = await this.items.known(id, ENTRY_KINDS[type]);
    return {
      ...subscription,
      entries: known.map(({ matchKey, remote }) => ({ ...remote, matchKey })),
    };
  }
}
