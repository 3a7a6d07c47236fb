import { Dependencies, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { id } from '../../../contract/fields';
import { AccessService } from '../access/access.service';
import { Clock } from '../core/clock';
import { readCursor, writeCursor } from '../items/cursors';
import { ItemSummaries } from '../items/itemSummaries';
import { notAfter } from '../progress/notAfter';
import { FavoritesRepository } from './favorites.repository';

const placeSchema = z.tuple([z.iso.datetime({ offset: true }), id]);

@Injectable()
@Dependencies(FavoritesRepository, ItemSummaries, AccessService, Clock)
export class FavoritesService {
  constructor(repository, summaries, access, clock) {
    this.repository = repository;
    this.summaries = summaries;
    this.access = access;
    this.clock = clock;
  }

  async page(viewer, { kind, cursor, limit }) {
    const after = cursor && readCursor(cursor, placeSchema);
    const [rows, total] = await Promise.all([
      this.repository.page(viewer, { kind, after, limit: limit + 1 }),
      this.repository.count(viewer, kind),
    ]);
    const shown = rows.slice(0, limit);
    return {
      items: await this.summaries.byIds(
        viewer,
        shown.map(row => row.id),
      ),
      total,
      nextCursor: rows.length > limit ? writeCursor(shown.at(-1).place) : null,
    };
  }

  /** `[{ id }]` of the newest favorites. */
  async newest(viewer, limit) {
    const rows = await this.repository.page(viewer, { limit });
    return rows.map(row => ({ id: row.id }));
  }

  async add(viewer, itemId, createdAt) {
    await this.access.requireItem(viewer, itemId, { mayBeMissing: true });
    await this.repository.add(
      viewer.profile.id,
      itemId,
      notAfter(this.clock.now(), createdAt),
    );
  }

  async remove(viewer, itemId) {
    await this.repository.remove(viewer.profile.id, itemId);
  }
}
