import { Dependencies, Injectable } from '@nestjs/common';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { LISTED_KINDS } from '../../../contract/kinds';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { matchedText } from './matchedText';
import { readQuery } from './readQuery';
import { SearchRepository } from './search.repository';
import { SearchIndexerService } from './searchIndexer.service';
import { isCorrectable } from './terms';
import { tiersOf } from './tiers';
import { typosOf } from './typos';

/** Rows by kind, the kind with the best match first. */
const inGroups = rows =>
  sortBy(Object.values(groupBy(rows, 'kind')), [
    ([best]) => best.tier,
    ([best]) => LISTED_KINDS.indexOf(best.kind),
  ]);

@Injectable()
@Dependencies(SearchRepository, SearchIndexerService, ItemSummariesService)
export class SearchService {
  constructor(repository, indexer, summaries) {
    this.repository = repository;
    this.indexer = indexer;
    this.summaries = summaries;
  }

  /** `isComplete` is false while a big scan's items are still being indexed. */
  async search(viewer, { q, field, kind, limit }) {
    const typed = readQuery(q, field);
    if (!typed.whole) {
      return { groups: [], isComplete: true };
    }
    const [isComplete, kinds] = await Promise.all([
      this.indexer.catchUp(),
      this.repository.kindsInUse(kind ? [kind] : LISTED_KINDS),
    ]);
    for await (const query of this.#variantsOf(typed)) {
      const searches = kinds.map(each =>
        this.repository.best(viewer, tiersOf(each, query, field), limit),
      );
      const rows = (await Promise.all(searches)).flat();
      if (rows.length > 0) {
        const matchedIn = row => matchedText(row, query, field);
        const groups = await this.#present(viewer, rows, matchedIn);
        return { groups, isComplete };
      }
    }
    return { groups: [], isComplete };
  }

  /** Yields the query as typed, then allows typos in its unknown words, then in all. */
  async *#variantsOf(query) {
    yield query;
    const words = query.chunks.map(chunk => chunk.joined);
    const unknown = difference(words, await this.repository.knownAmong(words));
    if (unknown.length > 0 && unknown.length < words.length) {
      yield this.#loosened(query, unknown);
    }
    yield this.#loosened(query, words);
  }

  /** The query with each of `words` free to be cut short, or to have one typo. */
  async #loosened(query, words) {
    const loosen = async chunk => ({
      ...chunk,
      isWhole: false,
      corrections: isCorrectable(chunk.joined)
        ? await this.repository.wordsLike(typosOf(chunk.joined))
        : [],
    });
    const chunks = query.chunks.map(chunk =>
      words.includes(chunk.joined) ? loosen(chunk) : chunk,
    );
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
