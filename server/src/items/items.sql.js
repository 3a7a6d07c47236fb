import sql, { raw } from 'sql-template-tag';
import { BEGUN_AFTER_SEC } from '../../../contract/progressRules';
import { visibleTo } from '../access/visibility';

/**
 * The columns that put episodes and tracks in playing order. What has no number
 * follows what has.
 */
export function playingOrder(alias = 'i') {
  const item = raw(alias);
  return sql`
    coalesce(${item}.season, ${item}.disc_no, 1),
    coalesce(${item}.episode, ${item}.track_no, 2147483647),
    ${item}.sort_title,
    ${item}.id`;
}

/** Whether the viewer has ever seen the item named `alias` to its end. */
export const watchedBy = (viewer, alias = 'i') => sql`(
  ${raw(alias)}.id in (
    select item_id from progress
    where profile_id = ${viewer.profile.id} and watched_at is not null
  )
)`;

/** Whether the viewer has watched all of item `i`'s children. Null if it has none. */
export const allChildrenWatchedBy = viewer => sql`(
  select bool_and(${watchedBy(viewer, 'child')}) from items child
  where child.parent_id = i.id and child.kind <> 'extra'
    and ${visibleTo(viewer, 'child')}
)`;

/** Whether episode `i` comes after `alias`. Seasons and specials never mix. */
export function followsEpisode(alias) {
  const earlier = raw(alias);
  return sql`(
    i.parent_id = ${earlier}.parent_id and i.kind <> 'extra'
    and (i.season is distinct from 0) = (${earlier}.season is distinct from 0)
    and (${playingOrder()}) > (${playingOrder(alias)})
  )`;
}

/** Whether progress `p` says more than that the item was opened. */
export const IS_BEGUN = sql`
  (p.watched_at is not null or p.dismissed or p.position_sec > ${BEGUN_AFTER_SEC})`;

/** The ids of the movies, series and albums that the viewer has played since `moment`. */
export const worksPlayedSince = (viewer, moment) => sql`
  select coalesce(played.parent_id, played.id) as id
  from progress p join items played on played.id = p.item_id
  where p.profile_id = ${viewer.profile.id} and played.kind <> 'extra'
    and ${IS_BEGUN} and p.updated_at > ${moment}`;

/** As much of an episode's show notes as its row in a list can show. */
export const EPISODE_TEASER = sql`left(i.description, 240)`;
