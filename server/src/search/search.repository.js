import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { playingOrder } from '../items/items.sql';
import { itemsMatching, SEARCHED_COLUMNS } from './search.sql';

// However common a word is, only this many matches are ranked besides those shown.
const RANKED_BEYOND_SHOWN = 60;
const MAX_CORRECTIONS = 12;

@Injectable()
export class SearchRepository extends Repository {
  /** Those of `kinds` that the library has at all. */
  kindsInUse(kinds) {
    return this.db.column(sql`
      select wanted as kind from unnest(${kinds}::text[]) wanted
      where exists (select from items i where i.kind = wanted)`);
  }

  /** The best `limit` items that match one of `tiers`. */
  best(viewer, tiers, limit) {
    const matches = itemsMatching(viewer, tiers, limit + RANKED_BEYOND_SHOWN);
    return this.db.many(sql`
      select i.tier, ${SEARCHED_COLUMNS} from (${matches}) i
      order by i.tier, i.series_title, i.parent_id, ${playingOrder()}
      limit ${limit}`);
  }

  /** What a person is credited in, newest first. A series stands for its episodes. */
  credits(viewer, tiers, limit) {
    const matches = itemsMatching(viewer, tiers, limit);
    return this.db.many(sql`
      with credited as (
        select i.id, i.parent_id, i.year, i.sort_title, i.people from (${matches}) i
      )
      select i.id, i.people from credited i
      where not exists (select from credited parent where parent.id = i.parent_id)
      order by i.year desc nulls last, i.sort_title`);
  }

  /** Those of `words` that stand in some title or name. */
  knownAmong(words) {
    return this.db.column(
      sql`select word from search_words where word = any(${words})`,
    );
  }

  wordsLike({ patterns, start, end }) {
    return this.db.column(sql`
      select word from (
        select word from search_words where word like ${start} || '%'
        union
        select word from search_words where reverse(word) like reverse(${end}) || '%'
      ) near
      where word like any(${patterns})
      order by length(word), word limit ${MAX_CORRECTIONS}`);
  }
}
