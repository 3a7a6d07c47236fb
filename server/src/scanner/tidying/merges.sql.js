import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import sql from 'sql-template-tag';
import {
  layAgain,
  lockAllDetails,
  rateAtLeast,
  reviseItems,
} from '../../details/details.sql';
import { carryFolderEdits } from '../../details/folderEdits.sql';
import { layImports } from '../../details/imports.sql';
import { columnsOf } from '../../details/itemColumns.sql';
import { layDetails } from '../../details/layDetails';
import { retireItems } from '../../items/references.sql';
import { isLaxer, RATING } from '../../reading/ageRatings';
import { SCANNED_FACTS } from '../../reading/describe/toItem';

const TAKEN_OVER = [
  ...SCANNED_FACTS,
  'sourceId',
  'missing',
  'thumbhash',
  'thumbhashOf',
  'blankFrames',
];

// Two items become one in either of two ways. In each `{ oldId, newId }`, the old
// item has lost its files and the new one has them. Call these in a transaction.

/** The scans of two sources could otherwise both act on one pair. */
export const lockMerges = db =>
  db.run(sql`select pg_advisory_xact_lock(hashtext('succession'))`);

export const tableOfPairs = found => sql`unnest(
  ${found.map(pair => pair.oldId)}::uuid[],
  ${found.map(pair => pair.newId)}::uuid[]) pair (old_id, new_id)`;

/** The old item lives on, with the new one's files and details. */
export async function mergeIntoOld(db, found) {
  await lockAllDetails(db);
  const pairs = tableOfPairs(found);
  await db.run(sql`
    update items parent set successor_id = new.parent_id
    from ${pairs}, items old, items new
    where old.id = old_id and new.id = new_id and old.kind <> 'extra'
      and parent.id = old.parent_id and parent.id <> new.parent_id`);
  const moves = await db.many(sql`
    select old.id, old.source_id, old.folder, old.carried_edits,
      json_build_object('sourceId', new.source_id, 'folder', new.folder) as new_place
    from ${pairs}, items old, items new where old.id = old_id and new.id = new_id`);
  // An extra that stays in the old source keeps its rating, which the new item may lack.
  const extrasLeftBehind = await db.many(sql`
    select extra.id, extra.age_rating, extra.min_age
    from ${pairs}, items extra, items new
    where extra.parent_id = old_id and new.id = new_id and extra.kind = 'extra'
      and not extra.missing and extra.source_id <> new.source_id`);
  const carriedOf = await carryFolderEdits(
    db,
    moves.map(old => ({ from: old, to: old.newPlace })),
  );
  await db.run(sql`
    update items i
    set (${columnsOf(TAKEN_OVER)}) = (${columnsOf(TAKEN_OVER, 'new.')}),
      successor_id = null, origins = i.origins || new.origins,
      edits = i.edits || new.edits,
      chosen_artwork = i.chosen_artwork || new.chosen_artwork
    from ${pairs}, items new where i.id = old_id and new.id = new_id`);
  await db.run(sql`delete from versions using ${pairs} where item_id = old_id`);
  await retire(
    db,
    found.map(({ oldId, newId }) => ({ fromId: newId, toId: oldId })),
    item => ({ carriedEdits: carriedOf.get(item.id) }),
  );
  await rateAtLeast(db, extrasLeftBehind);
}

/** The new item lives on. It takes the corrections that it lacks, but no lower rating. */
export async function mergeIntoNew(db, found) {
  await lockAllDetails(db);
  const pairs = tableOfPairs(found);
  const olds = await db.many(sql`
    update items i set chosen_artwork = old.chosen_artwork || i.chosen_artwork
    from ${pairs}, items old where i.id = new_id and old.id = old_id
    returning new_id, old.edits, old.min_age`);
  const oldOfId = keyBy(olds, 'newId');
  await db.run(sql`delete from versions using ${pairs} where item_id = old_id`);
  await retire(
    db,
    found.map(({ oldId, newId }) => ({ fromId: oldId, toId: newId })),
    item => {
      const old = oldOfId[item.id];
      const leftOut = isLaxer(old, layDetails(item)) ? RATING : [];
      return { edits: { ...omit(old.edits, leftOut), ...item.edits } };
    },
  );
}

/** Each item that lives on gets `changesOf(item)`, and its children inherit anew. */
async function retire(db, moves, changesOf) {
  const keptIds = moves.map(move => move.toId);
  await retireItems(db, moves);
  await layImports(db, keptIds);
  await reviseItems(db, sql`id = any(${keptIds})`, changesOf);
  await layAgain(db, sql`parent_id = any(${keptIds})`);
}
