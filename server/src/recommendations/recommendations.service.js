import { Dependencies, Injectable } from '@nestjs/common';
import unionBy from 'lodash/unionBy';
import uniq from 'lodash/uniq';
import { WORK_KINDS } from '../../../contract/kinds';
import { AccessService } from '../access/access.service';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { SearchIndexerService } from '../search/searchIndexer.service';
import { chooseRecommendations } from './chooseRecommendations';
import { mostLike } from './likeness';
import { RecommendationsRepository } from './recommendations.repository';
import { kindsLike, linksOf, withTraits } from './traits';

const LINKED_CANDIDATES = 60;
const SAMPLED_PER_KIND = 30;
const SIMILAR_COUNT = 12;
const SAME_KIND_BOOST = 1.3;

/** For each kind, the genres of the seeds that it can be like. */
const interestsFor = (kinds, seeds) =>
  kinds.map(kind => ({
    kind,
    genreKeys: uniq(
      seeds
        .filter(seed => kindsLike(seed).includes(kind))
        .flatMap(seed => seed.genreKeys),
    ),
  }));

@Injectable()
@Dependencies(
  RecommendationsRepository,
  SearchIndexerService,
  ItemSummariesService,
  AccessService,
)
export class RecommendationsService {
  constructor(repository, indexer, summaries, access) {
    this.repository = repository;
    this.indexer = indexer;
    this.summaries = summaries;
    this.access = access;
  }

  /** `[{ id, reason }]` from the profile's own history and favorites. */
  async forViewer(viewer, { pivot, limit }) {
    const [works, skippedIds] = await Promise.all([
      this.repository.seeds(viewer),
      this.repository.familiarIds(viewer),
    ]);
    const seeds = works.map(withTraits);
    const scope = { kinds: WORK_KINDS, skippedIds, pivot };
    let candidates = await this.#candidates(viewer, seeds, scope);
    const isNarrow = seeds.length > 0 && candidates.length < limit * 2;
    if (isNarrow) {
      const others = await this.#candidates(viewer, [], scope);
      candidates = unionBy(candidates, others, 'id');
    }
    return chooseRecommendations({ seeds, candidates, pivot, limit });
  }

  /** More like this. For an episode or a track, like its series or album. */
  async similarTo(viewer, itemId) {
    const item = await this.access.requireItem(viewer, itemId);
    const work = await this.repository.workOf(viewer, item);
    if (!work) {
      return { items: [] };
    }
    await this.indexer.catchUp();
    const seed = withTraits(work);
    const scope = { kinds: kindsLike(seed), skippedIds: [], pivot: seed.id };
    const candidates = await this.#candidates(viewer, [seed], scope);
    const ids = mostLike(seed, candidates, other =>
      other.kind === seed.kind ? SAME_KIND_BOOST : 1,
    )
      .slice(0, SIMILAR_COUNT)
      .map(match => match.work.id);
    return { items: await this.summaries.byIds(viewer, ids) };
  }

  async #candidates(viewer, seeds, { kinds, skippedIds, pivot }) {
    const found = await Promise.all([
      this.repository.linked(viewer, linksOf(seeds), {
        skippedIds,
        limit: LINKED_CANDIDATES,
      }),
      this.repository.sampled(viewer, interestsFor(kinds, seeds), {
        skippedIds,
        pivot,
        limit: SAMPLED_PER_KIND,
      }),
    ]);
    return unionBy(...found, 'id').map(withTraits);
  }
}
