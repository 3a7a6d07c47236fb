import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import sql from 'sql-template-tag';
import {
  AGE_UNTIL_READ,
  isLaxer,
  strictestRating,
} from '../reading/ageRatings';
import { DETAIL_FIELDS } from '../reading/statedDetails';
import { loadFolderEdits } from './folderEdits.sql';
import { columnsOf, tableOfItems } from './itemColumns.sql';
import { layDetails } from './layDetails';

// `db` runs the queries of one transaction. Whatever changes something that
// `layDetails` reads writes the details in that same transaction, so that no list
// ever shows a rating that is out of date. It takes one of these two locks first.

/** For a scan or a refresh, which writes only the items of its own source. */
export const lockOwnDetails = db =>
  db.run(sql`select pg_advisory_xact_lock_shared(hashtext('details'))`);

/** For a correction or a merge, which may reach any item, and so works alone. */
export const lockAllDetails = db =>
  db.run(sql`select pg_advisory_xact_lock(hashtext('details'))`);

const ITEMS_A_BATCH = 500;
const REVISED = [...DETAIL_FIELDS, 'origins', 'edits', 'carriedEdits'];

/** Gives items the `folders` and the `parent` that `layDetails` needs. */
export async function withSurroundings(db, items) {
  const foldersAround = await loadFolderEdits(db);
  const parents = await db.many(sql`
    select id, folder, origins, edits from items
    where id = any(${uniq(items.map(item => item.parentId))})`);
  const parentOfId = keyBy(parents, 'id');
  return items.map(item => ({
    ...item,
    folders: foldersAround(item),
    parent: parentOfId[item.parentId],
  }));
}

/** The items with these ids, as `layDetails` takes them. */
export async function findItems(db, ids, moreFields = []) {
  const items = await db.many(sql`
    select id, kind, source_id, subscription_id, folder, parent_id, found_at,
      ${columnsOf(['origins', 'edits', 'carriedEdits', ...moreFields])}
    from items where id = any(${ids})`);
  return withSurroundings(db, items);
}

// With this many fields, spreading takes eight times as long as Object.assign.
export const withDetails = item => Object.assign({}, item, layDetails(item));

/** A cast is most of an imported item, so one that its `origins` hold is sent only there. */
function tableOfRevised(items, fields) {
  const rows = items.map(withDetails);
  for (const row of rows) {
    if (row.people === row.origins.import?.people) {
      row.people = null;
    }
  }
  return sql`(
    select id, ${columnsOf(without(fields, 'people'))},
      coalesce(people, origins #> '{import,people}') as people
    from ${tableOfItems(rows, ['id', ...fields])})`;
}

function saveRevised(db, items, moreFields) {
  const fields = [...REVISED, ...moreFields];
  const values = sql`(${columnsOf(fields, 'laid.')})`;
  return db.run(sql`
    update items i set (${columnsOf(fields)}) = ${values}
    from ${tableOfRevised(items, fields)} laid
    where i.id = laid.id
      and (${columnsOf(fields, 'i.')}) is distinct from ${values}`);
}

const affectsChildren = (before, after) =>
  !isEqual([before.origins, before.edits], [after.origins, after.edits]);

/** Resolves to the ids of the items whose change may show in their children. */
async function reviseInBatches(db, ids, changesOf, moreFields = []) {
  const changedIds = [];
  for (const batch of chunk(ids, ITEMS_A_BATCH)) {
    const items = await findItems(db, batch, moreFields);
    const revised = items.map(item => ({ ...item, ...changesOf(item) }));
    await saveRevised(db, revised, moreFields);
    const changed = revised.filter((item, n) =>
      affectsChildren(items[n], item),
    );
    changedIds.push(...changed.map(item => item.id));
  }
  return changedIds;
}

/**
 * Gives each item that meets the condition the `origins`, `edits` or `carriedEdits`
 * that `changesOf(item)` returns, and lays its details and its children's again.
 * It may read and change `moreFields` too, which spares writing each row twice.
 * Resolves to the number of items that met the condition.
 */
export async function reviseItems(db, condition, changesOf, moreFields) {
  const rows = await db.many(
    sql`select id, parent_id from items where ${condition}`,
  );
  // Children have none of their own. They go last, so that each is laid only once.
  const [children, others] = partition(rows, 'parentId');
  const revise = some =>
    reviseInBatches(db, map(some, 'id'), changesOf, moreFields);
  const changedIds = await revise(others);
  await revise(children);
  if (changedIds.length > 0) {
    const affectedIds = await db.column(
      sql`select id from items where parent_id = any(${changedIds})`,
    );
    await reviseInBatches(
      db,
      difference(affectedIds, map(children, 'id')),
      () => ({}),
    );
  }
  return rows.length;
}

/** For items whose origins, folders or parent have just been changed in SQL. */
export const layAgain = (db, condition) =>
  reviseItems(db, condition, () => ({}));

/** AGE_UNTIL_READ only hides an item until its NFO file is read, so it is never carried. */
export const isLastingRating = ({ minAge }) =>
  minAge !== null && minAge !== AGE_UNTIL_READ;

/** For each `{ id, ageRating, minAge }`, an item whose rating is laxer carries this one. */
export function rateAtLeast(db, ratings) {
  const ratingsOfId = groupBy(ratings.filter(isLastingRating), 'id');
  return reviseItems(db, sql`id = any(${Object.keys(ratingsOfId)})`, item => {
    const rating = strictestRating(ratingsOfId[item.id]);
    return isLaxer(layDetails(item), rating)
      ? { carriedEdits: { ...item.carriedEdits, ...rating } }
      : {};
  });
}
