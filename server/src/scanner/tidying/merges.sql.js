import sql from 'sql-template-tag';
import { retireItems } from '../../items/references.sql';
import {
  itemColumns,
  itemColumnsOf,
  uncorrected,
} from '../indexing/itemColumns.sql';

// Two items become one in either of two ways. In each `{ oldId, newId }`, the old
// item has lost its files and the new one has them. Call these in a transaction.

/** The scans of two sources could otherwise both act on one pair. */
export const lockMerges = db =>
  db.run(sql`select pg_advisory_xact_lock(hashtext('succession'))`);

const tableOf = found => sql`unnest(
  ${found.map(pair => pair.oldId)}::uuid[],
  ${found.map(pair => pair.newId)}::uuid[]) pair (old_id, new_id)`;

/** The old item lives on, with the new one's files and details. */
export async function takeOver(db, found) {
  const pairs = tableOf(found);
  await db.run(sql`
    update items parent set successor_id = new.parent_id
    from ${pairs}, items old, items new
    where old.id = old_id and new.id = new_id and old.kind <> 'extra'
      and parent.id = old.parent_id and parent.id <> new.parent_id`);
  await db.run(sql`
    update items i
    set (source_id, missing, successor_id, thumbhash, thumbhash_of, ${itemColumns})
      = (new.source_id, new.missing, null, new.thumbhash, new.thumbhash_of,
        ${itemColumnsOf('new')}),
      edits = i.edits || new.edits,
      chosen_artwork = i.chosen_artwork || new.chosen_artwork
    from ${pairs}, items stored, ${uncorrected('stored')} new
    where i.id = old_id and stored.id = new_id`);
  await db.run(sql`delete from versions using ${pairs} where item_id = old_id`);
  await retireItems(
    db,
    found.map(({ oldId, newId }) => ({ fromId: newId, toId: oldId })),
  );
}

/** The new item lives on. It takes the corrections that it lacks, but no lower rating. */
export async function giveWay(db, found) {
  const pairs = tableOf(found);
  await db.run(sql`
    update items i set chosen_artwork = old.chosen_artwork || i.chosen_artwork,
      edits = case when coalesce(old.min_age, -1) < i.min_age
        then old.edits - 'age_rating' - 'min_age' else old.edits end || i.edits
    from ${pairs}, items old where i.id = new_id and old.id = old_id`);
  await db.run(sql`delete from versions using ${pairs} where item_id = old_id`);
  await retireItems(
    db,
    found.map(({ oldId, newId }) => ({ fromId: oldId, toId: newId })),
  );
}
