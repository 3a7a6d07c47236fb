import { Injectable } from '@nestjs/common';
import sql, { empty, join } from 'sql-template-tag';
import { WORK_KINDS } from '../../../contract/kinds';
import { recommendableTo, visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { worksPlayedSince } from '../items/items.sql';
import { sampleOf } from '../items/sample.sql';
import { itemsMatching } from '../search/search.sql';

const RECENT_PLAYS = 300;
const RECENT_FAVORITES = 50;
const SEEDS_PER_KIND = 3;
// Less of an item than this says nothing about taste.
const TELLING_SHARE = 0.25;

const WORK_COLUMNS = sql`
  i.id, i.kind, i.title, i.year, i.genres, i.genre_keys, i.moods, i.collection,
  i.artists, i.folder`;

@Injectable()
export class RecommendationsRepository extends Repository {
  /** The movie, series or album that an item is, or is part of. */
  workOf(viewer, { id, parentId }) {
    return this.db.one(sql`
      select ${WORK_COLUMNS}, i.people from items i
      where i.id = ${parentId ?? id} and i.kind = any(${WORK_KINDS})
        and ${visibleTo(viewer)}`);
  }

  /** The works of each kind that were last played or made favorites. */
  seeds(viewer) {
    const profileId = viewer.profile.id;
    return this.db.many(sql`
      with marks as (
        (
          select item_id, updated_at as at, true as was_played,
            case when watched_at is null then position_sec end as stopped_at_sec
          from progress where profile_id = ${profileId}
          order by updated_at desc limit ${RECENT_PLAYS}
        ) union all (
          select item_id, created_at, false, null
          from favorites where profile_id = ${profileId}
          order by created_at desc limit ${RECENT_FAVORITES}
        )
      ), works as (
        select coalesce(i.parent_id, i.id) as id, max(marks.at) as at,
          bool_or(marks.was_played) as was_played
        from marks join items i on i.id = marks.item_id
        where i.kind <> 'extra'
          and coalesce(marks.stopped_at_sec > i.duration_sec * ${TELLING_SHARE}, true)
        group by 1
      )
      select * from (
        select ${WORK_COLUMNS}, i.people, works.at, works.was_played,
          row_number() over (partition by i.kind order by works.at desc, i.id) as place
        from works join items i on i.id = works.id
        where i.kind = any(${WORK_KINDS}) and ${visibleTo(viewer)}
      ) seeds
      where place <= ${SEEDS_PER_KIND} order by kind = 'album', at desc, id`);
  }

  /** The works that the viewer has begun, and the viewer's favorites. */
  familiarIds(viewer) {
    const profileId = viewer.profile.id;
    return this.db.column(sql`
      ${worksPlayedSince(viewer, '-infinity')}
      union select item_id from favorites where profile_id = ${profileId}`);
  }

  /** Works that match the tsqueries in `links`, the earlier ones first. */
  linked(viewer, links, { skippedIds, limit }) {
    return this.db.many(sql`
      select ${WORK_COLUMNS}, i.people
      from (${itemsMatching(viewer, links, limit, recommendableTo)}) i
      where i.id <> all(${skippedIds})`);
  }

  /**
   * A sample for each `{ kind, genreKeys }`, in any genre where none is given.
   * It leaves out the people, since `linked` finds all who share one.
   */
  sampled(viewer, interests, { skippedIds, pivot, limit }) {
    const conditionFor = ({ kind, genreKeys }) => sql`
      i.kind = ${kind} and ${recommendableTo(viewer)}
      and i.id <> all(${skippedIds})
      ${genreKeys.length > 0 ? sql`and i.genre_keys && ${genreKeys}` : empty}`;
    const samples = interests.map(interest =>
      sampleOf(conditionFor(interest), { pivot, limit }),
    );
    return this.db.many(sql`
      select ${WORK_COLUMNS}, '[]'::jsonb as people
      from (${join(samples, ' union all ')}) drawn join items i using (id)`);
  }
}
