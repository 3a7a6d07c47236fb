import isEqual from 'lodash/isEqual';
import sql from 'sql-template-tag';
import {
  layAgain,
  withDetails,
  withSurroundings,
} from '../../details/details.sql';
import { carryFolderEdits } from '../../details/folderEdits.sql';
import { columnsOf, tableOfItems } from '../../details/itemColumns.sql';
import { seasonRatingOf } from '../../details/seasonRatings';
import { DETAIL_FIELDS } from '../../reading/statedDetails';
import { holdsBackNewItems } from '../returning/removed.sql';
import { SCANNED_FACTS } from '../../reading/describe/toItem';

const SAVED = [
  ...SCANNED_FACTS,
  ...DETAIL_FIELDS,
  'origins',
  'edits',
  'carriedEdits',
];

const COLUMNS = columnsOf(SAVED);
const STAYS_UNLISTED = sql`excluded.missing and (i.missing or excluded.kind = 'extra')`;
const OLD_VALUES = sql`(i.missing, ${columnsOf(SAVED, 'i.')})`;
const NEW_VALUES = sql`(${STAYS_UNLISTED}, ${columnsOf(SAVED, 'excluded.')})`;

/** An item that is known keeps its dates. */
const upsert = (db, items, { sourceId, foundAt }) =>
  db.run(sql`
    insert into items as i (id, source_id, added_at, found_at, missing, ${COLUMNS})
    select id, ${sourceId}, least(added_at, ${foundAt}), ${foundAt},
      -- An extra is not shown until it has the age rating of its film or series.
      kind = 'extra' or (kind <> 'artist' and ${holdsBackNewItems(sourceId)}),
      ${COLUMNS}
    from ${tableOfItems(items, ['id', 'addedAt', ...SAVED])}
    on conflict (id) do update set (missing, ${COLUMNS}) = ${NEW_VALUES}
    where ${OLD_VALUES} is distinct from ${NEW_VALUES}`);

/**
 * Writes the rows that a batch describes, with the details that `layDetails` gives. A
 * row's `stored` is the item as it was, whose corrections and other origins it keeps.
 */
export async function saveItems(db, rows, { sourceId, foundAt }) {
  const items = await withSurroundings(
    db,
    rows.map(row => ({ ...row, sourceId })),
  );
  const moves = items
    .filter(({ stored, folder }) => stored && stored.folder !== folder)
    .map(item => ({ from: item.stored, to: item }));
  const carriedOf = await carryFolderEdits(db, moves);
  const laid = items.map(item =>
    withDetails({
      ...item,
      origins: { ...item.stored?.origins, ...item.origins },
      edits: item.stored?.edits ?? seasonRatingOf(item.parent, item.folders),
      carriedEdits: carriedOf.get(item.id) ?? item.stored?.carriedEdits ?? {},
    }),
  );
  await upsert(db, laid, { sourceId, foundAt });

  const changedIds = laid
    .filter(
      ({ stored, origins }) => stored && !isEqual(stored.origins, origins),
    )
    .map(item => item.id);
  if (changedIds.length > 0) {
    await layAgain(db, sql`parent_id = any(${changedIds})`);
  }
}
