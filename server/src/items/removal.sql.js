import sql from 'sql-template-tag';
import { kindsWhere } from '../../../contract/kinds';

// What removed sources and subscriptions share. `isOwn` is the condition for an
// item `i` of theirs.

const COUNTED_KINDS = kindsWhere(kind => kind.media && kind.isListed);

/** A conversion that is under way for a download stops once its row is gone. */
export const dropPreparedDownloads = isOwn => sql`
  delete from prepared_downloads using items i where i.id = item_id and ${isOwn}`;

export const untickEverywhere = id => sql`
  update profiles set source_ids = array_remove(source_ids, ${id})
  where ${id} = any(source_ids)`;

/** What erasing would lose, as counts. */
export function keptWith(isOwn, folderCorrections = 0) {
  const ownIds = sql`(select id from items i where ${isOwn})`;
  return sql`(
    select json_build_object(
      'items', count(*) filter (where kind = any(${COUNTED_KINDS})),
      'played', (
        select count(*) from (select item_id from progress union select item_id from history) played
        where item_id in ${ownIds}),
      'favorites', (select count(*) from favorites where item_id in ${ownIds}),
      'playlistEntries', (
        select count(*) from playlists, unnest(item_ids) item_id where item_id in ${ownIds}),
      'corrections', count(*) filter (where edits <> '{}') + ${folderCorrections},
      'pictures', count(*) filter (where chosen_artwork <> '{}'))
    from items i where ${isOwn} and match_key is not null)`;
}

/** The pictures that the owner chose for those items, as a list. */
export const chosenPictures = isOwn => sql`(
  select coalesce(jsonb_agg(value), '[]') from items i, jsonb_each(chosen_artwork)
  where ${isOwn})`;
