import { Dependencies, Injectable } from '@nestjs/common';
import { dateOfAct } from '../../../contract/progressRules';
import { AccessService } from '../access/access.service';
import { Clock } from '../core/clock';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { BY_TIME, pageByPlace } from '../items/paging';
import { FavoritesRepository } from './favorites.repository';

const GROUP_SIZE = 12;

@Injectable()
@Dependencies(FavoritesRepository, ItemSummariesService, AccessService, Clock)
export class FavoritesService {
  constructor(repository, summaries, access, clock) {
    this.repository = repository;
    this.summaries = summaries;
    this.access = access;
    this.clock = clock;
  }

  async page(viewer, { kind, ...query }) {
    const { rows, ...page } = await pageByPlace(query, {
      ...BY_TIME,
      read: range => this.repository.page(viewer, { kind, ...range }),
      count: () => this.repository.count(viewer, kind),
    });
    const ids = rows.map(row => row.id);
    return { items: await this.summaries.byIds(viewer, ids), ...page };
  }

  /** `{ groups: [{ kind, total, items }] }`, with the newest few of each kind. */
  async groups(viewer) {
    const kinds = await this.repository.ofEachKind(viewer, GROUP_SIZE);
    const lists = await this.summaries.describeLists(
      viewer,
      kinds.map(({ ids }) => ids.map(id => ({ id }))),
    );
    return {
      groups: kinds.map(({ kind, total }, index) => ({
        kind,
        total,
        items: lists[index],
      })),
    };
  }

  /** `[{ id }]` of the newest favorites. */
  async newest(viewer, limit) {
    const rows = await this.repository.page(viewer, { limit });
    return rows.map(row => ({ id: row.id }));
  }

  async add(viewer, itemId, createdAt) {
    const item = await this.access.requireItem(viewer, itemId, {
      mayBeMissing: true,
    });
    await this.repository.add(
      viewer.profile.id,
      item.id,
      dateOfAct({ updatedAt: createdAt }, this.clock.now().getTime()),
    );
  }

  async remove(viewer, itemId) {
    await this.repository.remove(viewer.profile.id, itemId);
  }
}
