import sql from 'sql-template-tag';
import { FILM_AND_TV_WORKS } from '../../../../contract/kinds';
import { twinsOf } from './twins.sql';

// Each of these three gives rows of an old movie or series and a new one.

const moved = titles => sql`
  select * from unnest(
    ${titles.map(title => title.formerId)}::uuid[],
    ${titles.map(title => title.id)}::uuid[])`;

const copied = (sourceId, paths) => sql`
  select coalesce(twin.parent_id, twin.id), coalesce(own.parent_id, own.id)
  from (${twinsOf(sourceId, paths)}) twins
  join items own on own.id = twins.item_id and own.kind <> 'extra'
  join items twin on twin.id = twins.twin_id`;

const namedAlike = titles => sql`
  select namesake.id, own.id
  from items own cross join sources s
  join items namesake on (namesake.source_id, namesake.kind, namesake.match_key)
    = (s.id, own.kind, own.match_key)
  where own.id = any(${titles.map(title => title.id)})`;

/**
 * A movie or series becomes a second item when some of its files move, when they are
 * copied, or when another source has it too. This hides each such item that the scan of
 * `foundAt` has made from the profiles that have the first one unticked. `paths` are a
 * batch's files, and `titles` are those of `planItems`.
 */
export const keepHidden = (db, { paths, titles }, { sourceId, foundAt }) =>
  db.run(sql`
    insert into picks (profile_id, item_id, is_allowed, up_to_age)
    select profile_id, new_id, false, 0
    from (
      ${moved(titles)}
      union ${copied(sourceId, paths)}
      union ${namedAlike(titles)}
    ) pair (old_id, new_id)
    join picks on item_id = old_id and not is_allowed
    join items i on i.id = new_id and i.found_at = ${foundAt}
    where i.kind = any(${FILM_AND_TV_WORKS})
      -- With nothing unticked, PostgreSQL skips the rest.
      and exists (select from picks where not is_allowed)
    on conflict do nothing`);
