import { Dependencies, Injectable } from '@nestjs/common';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { LISTED_KINDS } from '../../../contract/library';
import { ItemSummaries } from '../items/itemSummaries';
import { matchedText } from './matchedText';
import { readQuery } from './readQuery';
import { SearchRepository } from './search.repository';
import { SearchIndexer } from './searchIndexer';
import { isSpelled } from './terms';
import { tiersOf } from './tiers';
import { slipsOf } from './typos';

/** Rows by kind, the kind with the best match first. */
const inGroups = rows =>
  sortBy(Object.values(groupBy(rows, 'kind')), [
    ([best]) => best.tier,
    ([best]) => LISTED_KINDS.indexOf(best.kind),
  ]);

@Injectable()
@Dependencies(SearchRepository, SearchIndexer, ItemSummaries)
export class SearchService {
  constructor(repository, indexer, summaries) {
    this.repository = repository;
    this.indexer = indexer;
    this.summaries = summaries;
  }

  /** `isComplete` is false while a big scan's items are still being indexed. */
  async search(viewer, { q, field, kind, limit }) {
    let query = readQuery(q, field);
    if (!query.whole) {
      return { groups: [], isComplete: true };
    }
    const [isComplete, kinds] = await Promise.all([
      this.indexer.catchUp(),
      this.repository.kindsInUse(kind ? [kind] : LISTED_KINDS),
    ]);
    const find = wanted =>
      this.repository.best(
        viewer,
        kinds.map(each => tiersOf(each, wanted, field)),
        limit,
      );

    let rows = await find(query);
    if (rows.length === 0) {
      query = await this.#loosened(query);
      rows = await find(query);
    }
    const groups = await this.#present(viewer, rows, row =>
      matchedText(row, query, field),
    );
    return { groups, isComplete };
  }

  /** The query with every word free to be cut short, or to have one typo. */
  async #loosened(query) {
    const chunks = query.chunks.map(async chunk => ({
      ...chunk,
      isWhole: false,
      corrections: isSpelled(chunk.joined)
        ? await this.repository.wordsLike(slipsOf(chunk.joined))
        : [],
    }));
    return { ...query, chunks: await Promise.all(chunks) };
  }

  async #present(viewer, rows, matchedIn) {
    const lists = await this.summaries.describeLists(
      viewer,
      inGroups(rows).map(group =>
        group.map(row => ({ id: row.id, matched: matchedIn(row) })),
      ),
    );
    return lists
      .filter(items => items.length > 0)
      .map(items => ({ kind: items[0].kind, items }));
  }
}
