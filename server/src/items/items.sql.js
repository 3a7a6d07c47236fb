import sql, { raw } from 'sql-template-tag';
import { BEGUN_AFTER_SEC } from '../../../contract/progressRules';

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

/**
 * Whether the viewer has ever seen the item named `alias` to its end. "is true"
 * keeps it from becoming a join, which stale statistics can make quadratic.
 */
export const watchedBy = (viewer, alias = 'i') => sql`(
  exists (
    select from progress seen
    where seen.profile_id = ${viewer.profile.id}
      and seen.item_id = ${raw(alias)}.id and seen.watched_at is not null
  ) is true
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

/**
 * Joins an item by its key, row by row. "offset 0" keeps the planner from
 * reading the whole table instead, as it would with stale statistics.
 */
export const itemWithId = (id, alias = 'i') =>
  sql`lateral (select * from items where id = ${id} offset 0) ${raw(alias)}`;

/** Whether progress `p` says more than that the item was opened. */
export const IS_BEGUN = sql`
  (p.watched_at is not null or p.dismissed or p.position_sec > ${BEGUN_AFTER_SEC})`;

/**
 * Whether `p` is the viewer's progress in an item. The subquery hides the profile
 * from the planner, which expects no rows for one that is newer than the statistics,
 * and would read all of its progress for each item.
 */
export const isProgressIn = (viewer, itemId) => sql`
  p.profile_id = (select ${viewer.profile.id}::uuid) and p.item_id = ${itemId}`;

/** Whether the viewer has played item `i`, or any part of it, since `moment`. */
export function playedSince(viewer, moment) {
  const played = id => sql`exists (
    select from progress p
    where ${isProgressIn(viewer, id)}
      and ${IS_BEGUN} and p.updated_at > ${moment}
    offset 0
  )`;
  return sql`(${played(sql`i.id`)} or exists (
    select from items part
    where part.parent_id = i.id and part.kind <> 'extra'
      and ${played(sql`part.id`)}
    offset 0
  ))`;
}

/** As much of an episode's show notes as its row in a list can show. */
export const EPISODE_TEASER = sql`left(i.description, 240)`;
