import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { channelPlan } from '../../../contract/channels';
import { FILM_AND_TV_VIDEOS, FILM_AND_TV_WORKS } from '../../../contract/kinds';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { labelsOf } from '../items/labels.sql';
import { belongsTo, playableFor } from './rules.sql';

const HALF_HOUR_SEC = 30 * 60;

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

  /** The ids of the longest series that have one of `genres`, none of `notGenres`, and half-hour episodes. */
  halfHourSeries(viewer, { genres, notGenres, limit }) {
    return this.db.column(sql`
      select i.parent_id from items i
      where ${playableFor(viewer)} and i.kind = 'episode'
        and i.genre_keys && lower_each(${genres})
        and not i.genre_keys && lower_each(${notGenres})
      group by 1
      having percentile_disc(0.5) within group (order by i.duration_sec) <= ${HALF_HOUR_SEC}
      order by count(*) desc, min(i.series_title) limit ${limit}`);
  }

  /** How many items a channel with these fields would play. */
  async countItems(viewer, fields) {
    const { itemCount } = await this.db.one(sql`
      select count(*) as item_count from items i
      where ${belongsTo(channelPlan.parse(fields))} and ${visibleTo(viewer)}`);
    return itemCount;
  }

  kindCounts(viewer, kinds) {
    return this.db.many(sql`
      select i.kind, count(*) as item_count from items i
      where ${playableFor(viewer)} and i.kind = any(${kinds})
      group by 1 order by 2 desc`);
  }
}
