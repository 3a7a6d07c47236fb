import { Dependencies, Injectable } from '@nestjs/common';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import { readCursor, writeCursor } from '../items/cursors';
import { ItemSummaries } from '../items/itemSummaries';
import { lettersOf } from './letters';
import { LibraryRepository } from './library.repository';
import { SORTS } from './sorts.sql';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

// A cursor carries the total, so that only a list's first page has to count.
const cursorSchema = sort =>
  z.object({
    sort: z.literal(sort),
    after: SORTS[sort].placeSchema,
    total: z.int(),
  });

@Injectable()
@Dependencies(LibraryRepository, ItemSummaries)
export class LibraryService {
  constructor(repository, summaries) {
    this.repository = repository;
    this.summaries = summaries;
  }

  async page(viewer, { sort, cursor, offset, limit, ...filters }) {
    const start = cursor ? readCursor(cursor, cursorSchema(sort)) : {};
    const [rows, total, hasSources] = await Promise.all([
      this.repository.page(viewer, filters, {
        sort,
        after: start.after,
        offset: cursor ? 0 : offset,
        limit: limit + 1,
      }),
      start.total ?? this.repository.count(viewer, filters),
      this.hasSources(viewer),
    ]);
    const shown = rows.slice(0, limit);
    const items = await this.summaries.byIds(
      viewer,
      shown.map(row => row.id),
    );
    const nextCursor =
      rows.length > limit
        ? writeCursor({ sort, after: shown.at(-1).place, total })
        : null;
    return { items, total, nextCursor, hasSources };
  }

  /** Genres and years are the whole kind's; the letters follow the filters. */
  async facets(viewer, filters) {
    const [hasSources, genres, years, initials] = await Promise.all([
      this.hasSources(viewer),
      this.repository.genres(viewer, filters.kind),
      this.repository.years(viewer, filters.kind),
      this.repository.initials(viewer, filters),
    ]);
    const total = sumBy(initials, 'count');
    const letters = lettersOf(initials).map(({ initial, ...letter }) => ({
      ...letter,
      cursor: writeCursor({
        sort: 'title',
        after: [initial, LOWEST_ID],
        total,
      }),
    }));
    return { hasSources, genres, years, letters };
  }

  hasSources(viewer) {
    return this.repository.hasSources(viewer);
  }
}
