import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import omit from 'lodash/omit';
import { NO_LIMITS } from '../../../contract/profiles';
import { seesProfile } from '../access/ties';
import { withLimits } from '../access/visibility';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { pageByPlace } from '../items/paging';
import { SORTS } from '../library/sorts.sql';
import { LimitsPreviewRepository } from './limitsPreview.repository';
import { picksOnceSaved } from './picks.sql';

/** Tells an owner which movies and series a profile would see, before its limits are saved. */
@Injectable()
@Dependencies(LimitsPreviewRepository, ItemSummariesService)
export class LimitsPreviewService {
  constructor(repository, summaries) {
    this.repository = repository;
    this.summaries = summaries;
  }

  async count(owner, changes) {
    return this.repository.count(owner, await this.#viewerWith(owner, changes));
  }

  /** A page of the titles in the profile's sources, whether it would see them or not. */
  async titles(owner, { kind, only, q, cursor, limit, ...changes }) {
    const viewer = await this.#viewerWith(owner, changes);
    const filters = { kind, only, q };
    const { rows, ...page } = await pageByPlace(
      { cursor, limit },
      {
        sort: 'title',
        placeSchema: SORTS.title.placeSchema,
        read: range => this.repository.titles(viewer, filters, range),
        count: () => this.repository.countTitles(viewer, filters),
      },
    );
    const entries = rows.map(row => omit(row, 'place'));
    return { items: await this.summaries.describe(owner, entries), ...page };
  }

  async #viewerWith(owner, { profileId, ...changes }) {
    const saved = profileId
      ? await this.#savedLimits(owner, profileId)
      : { id: null, ...NO_LIMITS };
    const limits = { ...saved, ...changes };
    return withLimits(owner, {
      ...limits,
      hasPicks: true,
      unsavedPicks: picksOnceSaved(limits),
    });
  }

  async #savedLimits(owner, profileId) {
    const limits = await this.repository.limitsOf(profileId);
    if (!limits || !seesProfile(owner, profileId)) {
      throw new NotFoundException('That profile no longer exists.');
    }
    return limits;
  }
}
