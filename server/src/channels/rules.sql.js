import sql, { join } from 'sql-template-tag';
import { CHANNEL_KINDS, kindsPlayedBy } from '../../../contract/channels';
import { visibleTo } from '../access/visibility';

const FILLS_A_SLOT = sql`
  i.kind = any(${CHANNEL_KINDS}) and i.duration_sec >= 0.001 and not i.is_live`;

/** The item `i` is one that a channel can play, on this edition. */
export const SCHEDULABLE = sql`(
  ${FILLS_A_SLOT} and not i.missing
  and not exists (
    select from sources s, server_settings
    where s.id = i.source_id and s.needs_studio and edition <> 'studio'
  )
)`;

export const playableFor = viewer =>
  sql`${FILLS_A_SLOT} and ${visibleTo(viewer)}`;

function inFolder({ sourceId, path }) {
  const prefix = path === '' ? '' : `${path}/`;
  return sql`(i.source_id = ${sourceId} and starts_with(i.folder || '/', ${prefix}))`;
}

function isChosen({ seriesIds, folders, itemIds }) {
  const ids = [...seriesIds, ...itemIds];
  const ways = folders.map(inFolder);
  if (ids.length > 0) {
    ways.push(sql`i.id = any(${ids})`, sql`i.parent_id = any(${ids})`);
  }
  return ways.length > 0 && sql`(${join(ways, ' or ')})`;
}

const YEAR = sql`coalesce(i.year, (select year from items where id = i.parent_id))`;

/** A channel's rules, as a condition on the item `i`. */
export function matching(rules) {
  const { genres, yearFrom, yearTo } = rules;
  const conditions = [
    SCHEDULABLE,
    isChosen(rules),
    sql`i.kind = any(${kindsPlayedBy(rules)})`,
    genres.length > 0 && sql`i.genre_keys && lower_each(${genres})`,
    yearFrom !== null && sql`${YEAR} >= ${yearFrom}`,
    yearTo !== null && sql`${YEAR} <= ${yearTo}`,
  ];
  return join(conditions.filter(Boolean), ' and ');
}
