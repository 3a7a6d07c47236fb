import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { kindsWhere } from '../../../contract/kinds';
import { BEGUN_AFTER_SEC } from '../../../contract/progressRules';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import {
  followsEpisode,
  IS_BEGUN,
  playingOrder,
  watchedBy,
} from '../items/items.sql';

// A song or a live stream is not worth coming back to in the middle.
const RESUMABLE_KINDS = kindsWhere(
  kind => kind.plays && !kind.isMusic && !kind.isStation,
);

const RECENT_PLAYS = 1500;

const IS_UNDER_WAY = sql`(not p.finished and p.position_sec > ${BEGUN_AFTER_SEC})`;

/** The rows of Home that follow what a profile is in the middle of. */
@Injectable()
export class WatchingRepository extends Repository {
  underWay(viewer, limit) {
    return this.db.many(sql`
      select i.id from progress p join items i on i.id = p.item_id
      where p.profile_id = ${viewer.profile.id} and ${IS_UNDER_WAY}
        and i.kind = any(${RESUMABLE_KINDS}) and ${visibleTo(viewer)}
      order by p.updated_at desc limit ${limit}`);
  }

  /**
   * For each series, the first unwatched episode after the one last played,
   * unless either is still under way or the series was taken off Home.
   */
  nextUp(viewer, limit) {
    return this.db.many(sql`
      with plays as (
        select p.item_id, p.dismissed or ${IS_UNDER_WAY} as holds_back,
          case when p.dismissed or ${IS_UNDER_WAY}
            then p.updated_at else p.watched_at end as at
        from progress p
        where p.profile_id = ${viewer.profile.id} and ${IS_BEGUN}
        order by p.updated_at desc limit ${RECENT_PLAYS}
      ), latest as (
        select distinct on (i.parent_id) plays.*
        from plays join items i on i.id = plays.item_id
        where i.kind = 'episode' and (i.season is distinct from 0 or plays.holds_back)
        order by i.parent_id, plays.at desc, i.season desc, i.episode desc
      )
      select following.id
      from latest join items played on played.id = latest.item_id,
        lateral (
          select i.id from items i
          where ${followsEpisode('played')} and ${visibleTo(viewer)}
            and not ${watchedBy(viewer)}
          order by ${playingOrder()} limit 1
        ) following
      where not latest.holds_back and not exists (
        select from progress p
        where p.profile_id = ${viewer.profile.id} and p.item_id = following.id
          and ${IS_UNDER_WAY}
      )
      order by latest.at desc limit ${limit}`);
  }
}
