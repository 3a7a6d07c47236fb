import sql from 'sql-template-tag';
import { FILM_AND_TV_WORKS } from '../../../../contract/kinds';
import { twinsOf } from './twins.sql';

// A moved or renamed title can be a new item until a later phase or scan merges the
// two, and a copy stays one. Whoever the old item is hidden from must not see the new
// one meanwhile.

/** For rows of `(old_id, new_id)`. Only an item that this scan has made counts as new. */
const hideAlike = (db, pairs, foundAt) =>
  db.run(sql`
    insert into picks (profile_id, item_id, is_allowed, up_to_age)
    select profile_id, new_id, false, 0
    from (${pairs}) pair (old_id, new_id)
    join picks on item_id = old_id and not is_allowed
    join items i on i.id = new_id and i.found_at = ${foundAt}
    where i.kind = any(${FILM_AND_TV_WORKS})
      and exists (select from picks where not is_allowed)
    on conflict do nothing`);

/** For the copies among the files at these `paths`. */
export function hideCopies(db, paths, { sourceId, foundAt }) {
  const pairs = sql`
    select coalesce(twin.parent_id, twin.id), coalesce(own.parent_id, own.id)
    from (${twinsOf(sourceId, paths)}) twins
    join items own on own.id = twins.item_id and own.kind <> 'extra'
    join items twin on twin.id = twins.twin_id`;
  return hideAlike(db, pairs, foundAt);
}

/** For the series to which episodes of those with `formerIds` have just moved. */
export function hideSuccessors(db, formerIds, foundAt) {
  const pairs = sql`select id, successor_id from items where id = any(${formerIds})`;
  return hideAlike(db, pairs, foundAt);
}
