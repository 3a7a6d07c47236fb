import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { TIMELINE_KINDS, WORK_KINDS } from '../../../contract/kinds';
import { recommendableTo, visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { worksPlayedSince } from '../items/items.sql';
import { sampleOf } from '../items/sample.sql';
import { IS_LIVE_PHOTO_VIDEO } from '../photos/photos.sql';

const MEMORIES_PER_YEAR = 2;

@Injectable()
export class RediscoverRepository extends Repository {
  /** `[{ id, year }]` of photos and home videos from earlier years. `today` is a dayjs. */
  onThisDay(viewer, today, limit) {
    return this.db.many(sql`
      select id, year from (
        select i.id, date_part('year', i.taken_at) as year,
          row_number() over (
            partition by date_part('year', i.taken_at) order by i.kind, i.id
          ) as place
        from items i
        where date_part('month', i.taken_at) = ${today.month() + 1}
          and date_part('day', i.taken_at) = ${today.date()}
          and i.kind = any(${TIMELINE_KINDS}) and not ${IS_LIVE_PHOTO_VIDEO}
          and ${visibleTo(viewer)}
      ) memories
      where year < ${today.year()} and place <= ${MEMORIES_PER_YEAR}
      order by place, year desc limit ${limit}`);
  }

  /** A sample of the older works that the viewer has not played lately. */
  forgotten(viewer, { addedBefore, madeBefore, idleSince, pivot, limit }) {
    const condition = sql`
      i.kind = wanted and ${recommendableTo(viewer)}
      and (i.added_at < ${addedBefore} or i.year < ${madeBefore})
      and i.id not in (${worksPlayedSince(viewer, idleSince)})`;
    return this.db.many(sql`
      select i.id, i.kind, i.year, i.added_at, p.watched_at
      from unnest(${WORK_KINDS}::text[]) wanted
      cross join lateral ${sampleOf(condition, { pivot, limit })} drawn
      join items i using (id)
      left join progress p
        on p.profile_id = ${viewer.profile.id} and p.item_id = i.id`);
  }
}
