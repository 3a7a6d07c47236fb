import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { FILM_AND_TV_VIDEOS, FILM_AND_TV_WORKS } from '../../../contract/kinds';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { labelsOf } from '../items/labels.sql';
import { playableFor } from './rules.sql';

@Injectable()
export class SuggestionsRepository extends Repository {
  /** A series counts once, so that one long show does not decide the ranking. */
  topGenres(viewer, limit) {
    const isWork = sql`i.kind = any(${FILM_AND_TV_WORKS}) and ${visibleTo(
      viewer,
    )}`;
    return this.db.many(sql`
      select name, (
        select count(*) from items i
        where ${playableFor(viewer)} and i.kind = any(${FILM_AND_TV_VIDEOS})
          and i.genre_keys @> top.keys
      ) as item_count
      from (
        select name, lower_each(array[name]) as keys, item_count as work_count
        from ${labelsOf('genres', isWork)}
        order by item_count desc, name limit ${limit}
      ) top
      order by work_count desc, name`);
  }

  topDecades(viewer, limit) {
    return this.db.many(sql`
      select i.year / 10 * 10 as year, count(*) as item_count from items i
      where ${playableFor(viewer)} and i.kind = 'movie' and i.year is not null
      group by 1 order by 2 desc, 1 limit ${limit}`);
  }

  longestSeries(viewer, limit) {
    return this.db.many(sql`
      select i.parent_id as id, min(i.series_title) as title, count(*) as item_count
      from items i where ${playableFor(viewer)} and i.kind = 'episode'
      group by 1 order by 3 desc, 2 limit ${limit}`);
  }

  kindCounts(viewer, kinds) {
    return this.db.many(sql`
      select i.kind, count(*) as item_count from items i
      where ${playableFor(viewer)} and i.kind = any(${kinds})
      group by 1 order by 2 desc`);
  }
}
