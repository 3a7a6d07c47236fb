import { Dependencies, Injectable } from '@nestjs/common';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { addressFor } from './addressFor';
import { RefresherService } from './refresher.service';
import { SubscriptionsRepository } from './subscriptions.repository';
import { noSuchSubscription } from './subscriptions.service';

/** Lists subscriptions in the form that the API gives them. */
@Injectable()
@Dependencies(SubscriptionsRepository, ItemSummariesService, RefresherService)
export class SubscriptionListService {
  constructor(repository, summaries, refresher) {
    this.repository = repository;
    this.summaries = summaries;
    this.refresher = refresher;
  }

  async all(viewer) {
    const rows = await this.repository.seenBy(viewer);
    const shown = rows.filter(
      row => viewer.profile.isOwner || row.itemCount > 0,
    );
    const items = await this.#present(viewer, shown);
    return { items, total: items.length, nextCursor: null };
  }

  async one(viewer, id) {
    const [subscription] = await this.#present(
      viewer,
      await this.repository.seenBy(viewer, id),
    );
    if (!subscription) {
      throw noSuchSubscription();
    }
    return subscription;
  }

  async #present(viewer, rows) {
    const items = await this.summaries.byIds(
      viewer,
      rows.flatMap(row => row.itemId ?? []),
    );
    const itemById = new Map(items.map(item => [item.id, item]));
    return rows.map(row => ({
      id: row.id,
      type: row.type,
      title: row.title,
      sourceUrl: addressFor(viewer, row.sourceUrl),
      guideUrl: addressFor(viewer, row.guideUrl),
      itemCount: row.itemCount,
      item: itemById.get(row.itemId) ?? null,
      refreshedAt: row.refreshedAt,
      isRefreshing:
        row.checkedAt === null || this.refresher.isRefreshing(row.id),
      error: row.error,
    }));
  }
}
