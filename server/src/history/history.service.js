import { Dependencies, Injectable } from '@nestjs/common';
import keyBy from 'lodash/keyBy';
import { dateOfAct, SITTING_GAP_MS } from '../../../contract/progressRules';
import { AccessService } from '../access/access.service';
import { Clock } from '../core/clock';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { BY_TIME, pageByPlace } from '../items/paging';
import { HistoryRepository } from './history.repository';

@Injectable()
@Dependencies(HistoryRepository, ItemSummariesService, AccessService, Clock)
export class HistoryService {
  constructor(repository, summaries, access, clock) {
    this.repository = repository;
    this.summaries = summaries;
    this.access = access;
    this.clock = clock;
  }

  /** A page of `{ id, playedAt, item }`, newest first. */
  async page(viewer, query) {
    const { rows, ...page } = await pageByPlace(query, {
      ...BY_TIME,
      read: range => this.repository.page(viewer, range),
      count: () => this.repository.count(viewer),
    });
    const itemIds = rows.map(row => row.itemId);
    const played = keyBy(await this.summaries.byIds(viewer, itemIds), 'id');
    const items = rows
      .map(({ id, playedAt, itemId }) => ({
        id,
        playedAt,
        item: played[itemId],
      }))
      .filter(entry => entry.item);
    return { items, ...page };
  }

  /** Notes that the viewer was playing an item that they are known to be allowed. */
  record(viewer, itemId, playedAt) {
    const entry = { profileId: viewer.profile.id, itemId, playedAt };
    return this.repository.record(entry, SITTING_GAP_MS);
  }

  /** Puts an entry back as a sitting of its own, however near another one is. */
  async add(viewer, { itemId, playedAt: updatedAt }) {
    const item = await this.access.requireItem(viewer, itemId, {
      mayBeMissing: true,
    });
    const playedAt = dateOfAct({ updatedAt }, this.clock.now().getTime());
    const entry = { profileId: viewer.profile.id, itemId: item.id, playedAt };
    await this.repository.record(entry, 0);
  }

  async remove(viewer, id) {
    await this.repository.remove(viewer.profile.id, id);
  }

  async clear(viewer) {
    await this.repository.clear(viewer.profile.id);
  }
}
