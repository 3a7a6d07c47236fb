import { Dependencies, Injectable } from '@nestjs/common';
import sumBy from 'lodash/sumBy';
import { NO_LIMITS } from '../../../contract/profiles';
import { withLimits } from '../access/visibility';
import { writeCursor } from '../items/cursors';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { pageByPlace } from '../items/paging';
import { lettersOf } from './letters';
import { LibraryRepository } from './library.repository';
import { SORTS } from './sorts.sql';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

@Injectable()
@Dependencies(LibraryRepository, ItemSummariesService)
export class LibraryService {
  constructor(repository, summaries) {
    this.repository = repository;
    this.summaries = summaries;
  }

  async page(viewer, { sort, cursor, offset, limit, ...filters }) {
    const start = { sort, offset: cursor ? 0 : offset };
    const list = {
      sort,
      placeSchema: SORTS[sort].placeSchema,
      read: range =>
        this.repository.page(viewer, filters, { ...start, ...range }),
      count: () => this.repository.count(viewer, filters),
    };
    const [{ rows, ...page }, hasSources] = await Promise.all([
      pageByPlace({ cursor, limit }, list),
      this.hasSources(viewer),
    ]);
    const ids = rows.map(row => row.id);
    const items = await this.summaries.byIds(viewer, ids);
    return { items, ...page, hasSources };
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

  /**
   * Why a list may be empty for this profile alone. The `reason` is 'age' if its age
   * limit hides something, 'choice' if only the owner's choices do, and else null.
   */
  async explainHidden(viewer, kind) {
    const seesMoreWith = limits =>
      this.repository.seesMore(withLimits(viewer, limits), viewer, kind);
    if (await seesMoreWith({ ageLimit: null })) {
      return { reason: 'age' };
    }
    const hasHidden = await seesMoreWith({ ...NO_LIMITS, hasPicks: false });
    return { reason: hasHidden ? 'choice' : null };
  }

  hasSources(viewer) {
    return this.repository.hasSources(viewer);
  }
}
