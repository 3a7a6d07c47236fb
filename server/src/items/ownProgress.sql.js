import sql from 'sql-template-tag';
import { NO_PROGRESS } from '../../../contract/progressAfter';

// Where an import has changed a profile's progress, its rows also hold the profile's
// own progress, as it would be with no import. Taking the import back returns to that.

/** Stores each `{ itemId, profileId, ownProgress }`. */
export const saveOwnProgress = (db, rows) =>
  db.run(sql`
    update imported_viewings set own_progress = "ownProgress"
    from json_to_recordset(${JSON.stringify(rows)})
      as own ("itemId" uuid, "profileId" uuid, "ownProgress" jsonb)
    where item_id = "itemId" and profile_id = "profileId"`);

/** Applies a viewer's act, `rule(progress)`, to the own progress too. */
export async function changeOwnProgress(db, profileId, itemIds, rule) {
  const rows = await db.many(sql`
    select distinct on (item_id) item_id, profile_id, own_progress
    from imported_viewings
    where item_id = any(${itemIds}) and profile_id = ${profileId}`);
  if (rows.length > 0) {
    // Starting from null, the removal of an imported mark would leave no trace.
    const changed = rows.map(row => ({
      ...row,
      ownProgress: rule(row.ownProgress ?? NO_PROGRESS),
    }));
    await saveOwnProgress(db, changed);
  }
}
