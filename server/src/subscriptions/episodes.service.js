import { Dependencies, Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { EpisodesRepository } from './episodes.repository';

/** A podcast's episodes or a YouTube channel's videos, a page at a time. */
@Injectable()
@Dependencies(EpisodesRepository, AccessService, ItemSummariesService)
export class EpisodesService {
  constructor(repository, access, summaries) {
    this.repository = repository;
    this.access = access;
    this.summaries = summaries;
  }

  async page(viewer, showId, query) {
    await this.access.requireItem(viewer, showId);
    const { limit } = query;
    const [rows, total] = await Promise.all([
      this.repository.page(viewer, showId, { ...query, limit: limit + 1 }),
      this.repository.count(viewer, showId, query),
    ]);
    return {
      items: await this.summaries.describe(viewer, rows.slice(0, limit)),
      total,
      nextCursor: rows.length > limit ? rows[limit - 1].id : null,
    };
  }
}
