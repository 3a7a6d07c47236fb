import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import filter from 'lodash/filter';
import find from 'lodash/find';
import intersection from 'lodash/intersection';
import pull from 'lodash/pull';
import pLimit from 'p-limit';
import { kindsWhere } from '../../../../contract/kinds';
import { UploadsService } from '../../artwork/uploads.service';
import { namesHomeHost } from '../../fetching/addresses';
import { NotAtHomeError } from '../../fetching/sourceError';
import { addressFor } from '../addressFor';
import { RefresherService } from '../refresher.service';
import { SubscribedItemsService } from '../subscribedItems.service';
import { SubscriptionsRepository } from '../subscriptions.repository';
import { RemovedSubscriptionsRepository } from './removed.repository';
import { findTwin } from './twins';

const notRemoved = () =>
  new NotFoundException('That subscription is not among the removed ones.');

/** Removing keeps a subscription's items out of sight, until it is added again or erased. */
@Injectable()
@Dependencies(
  RemovedSubscriptionsRepository,
  SubscriptionsRepository,
  SubscribedItemsService,
  RefresherService,
  UploadsService,
)
export class RemovedSubscriptionsService {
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
    await this.handOverToTwins(type);
  }

  /** It comes back even where its source can't be read, and then says why. */
  async restore({ isAway }, id) {
    const removed = find(await this.subscriptions.removed(), { id });
    if (!removed) {
      throw notRemoved();
    }
    if (isAway && removed.homeOrigins.some(namesHomeHost)) {
      throw new NotAtHomeError(
        'Its address is on the home network. Add it again while this phone is at home.',
      );
    }
    await this.repository.restore(id);
    await this.refresher.refresh(id);
  }

  /**
   * If a source was subscribed to and then removed, restores that subscription and
   * resolves to it, or else to null. It is recognised by its identities or `entries`.
   */
  async restoreAs(source, entries) {
    const removed = await this.subscriptions.removed();
    const candidates = removed.filter(each => each.type === source.type);
    const namesake = candidates.find(
      each => intersection(each.identities, source.identities).length > 0,
    );
    const twin = namesake
      ? { earlier: namesake }
      : entries &&
        findTwin(await this.#withEntries(candidates), { ...source, entries });
    if (!twin) {
      return null;
    }
    if (twin.isWider) {
      await this.repository.untick(twin.earlier.id);
    }
    await this.repository.restore(twin.earlier.id);
    return twin.earlier;
  }

  /** Merges each removed subscription into its twin: the same one, added at a new address. */
  async handOverToTwins(type) {
    const removed = await this.subscriptions.removed();
    const waiting = await this.#withEntries(filter(removed, { type }));
    for (const later of filter(await this.subscriptions.all(), { type })) {
      const candidates = waiting.filter(
        each => each.createdAt < later.createdAt,
      );
      if (candidates.length > 0) {
        pull(waiting, await this.#handOver(candidates, later));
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

  /** Resolves to the candidate that `later` has taken over, if any. */
  async #handOver(candidates, later) {
    const [withEntries] = await this.#withEntries([later]);
    const twin = findTwin(candidates, withEntries);
    if (twin) {
      const keys = twin.shared.map(pair => pair.map(entry => entry.matchKey));
      await this.refresher.whileHeld(later.id, () =>
        this.repository.handOver(twin.earlier.id, later.id, {
          newKeys: Object.fromEntries(keys),
          passesTicks: !twin.isWider,
        }),
      );
    }
    return twin?.earlier;
  }

  #withEntries(subscriptions) {
    const addEntries = async subscription => {
      const { id, type } = subscription;
      const [entryKind] = kindsWhere(
        kind => kind.subscription === type && kind.plays,
      );
      const entries = await this.items.knownEntries(id, entryKind);
      return { ...subscription, entries };
    };
    return pLimit(1).map(subscriptions, addEntries);
  }
}
