import sql from 'sql-template-tag';
import { FILM_AND_TV_WORKS } from '../../../contract/kinds';
import { currentIdOf } from '../access/currentIds.sql';
import { savedPicksOf } from '../access/visibility';
import { lockOwnDetails } from '../details/details.sql';

/** The different ages that the title `i` and its parts are rated for. Null is for unrated. */
export const MIN_AGES = sql`array(
  select i.min_age union select min_age from items where parent_id = i.id order by 1)`;

/** The picks of the profile `p`, as a list. */
export const PICKS_OF_PROFILE = sql`(
  select coalesce(json_agg(json_build_object(
    'itemId', item_id, 'isAllowed', is_allowed, 'upToAge', up_to_age,
    'minAges', ${MIN_AGES}
  ) order by item_id), '[]')
  from picks join items i on i.id = item_id where picks.profile_id = p.id)`;

/**
 * One row for each movie or series that `newPicks` name. If two that were picked have
 * been merged meanwhile, the stricter pick counts.
 */
const rowsOf = newPicks => sql`(
  select distinct on (i.id)
    i.id as item_id, "isAllowed" as is_allowed, "upToAge" as up_to_age
  from json_to_recordset(${JSON.stringify(newPicks)})
    sent ("itemId" uuid, "isAllowed" boolean, "upToAge" integer)
  join items i on i.id = ${currentIdOf(sql`"itemId"`)}
  where i.kind = any(${FILM_AND_TV_WORKS})
  order by i.id, "isAllowed", "upToAge"
) changed`;

/** The picks that `savePicks` would leave a profile with. */
export function picksOnceSaved({ id, newPicks = [], clearsPicks = false }) {
  const changed = rowsOf(newPicks);
  return sql`
    select * from (${savedPicksOf(id)}) saved
    where not ${clearsPicks} and item_id not in (select item_id from ${changed})
    union all
    select * from ${changed} where is_allowed is not null`;
}

/** Call it inside a transaction, whose queries `db` runs. */
export async function savePicks(
  db,
  { id, newPicks = [], clearsPicks = false },
) {
  if (newPicks.length === 0 && !clearsPicks) {
    return;
  }
  // A merge that ran meanwhile would leave a new pick with the retired item.
  await lockOwnDetails(db);
  const changed = rowsOf(newPicks);
  await db.run(sql`
    delete from picks where profile_id = ${id}
      and (${clearsPicks} or item_id in (select item_id from ${changed}))`);
  await db.run(sql`
    insert into picks (profile_id, item_id, is_allowed, up_to_age)
    select ${id}, * from ${changed} where is_allowed is not null`);
}
