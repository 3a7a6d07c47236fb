import partition from 'lodash/partition';
import sql from 'sql-template-tag';

// `db` runs the queries of one transaction, which takes `lockProgress` first.

const COLUMNS = sql`position_sec, finished, watched_at, unwatched_at, dismissed,
  set_aside_sec, last_mark, updated_at`;

/** A row that does not exist yet cannot be locked by itself. */
export const lockProgress = (db, profileId) =>
  db.run(sql`select pg_advisory_xact_lock(hashtext(${profileId}))`);

/** Stores `rule(progress, itemId)` for each item. Null stands for no progress, both ways. */
export async function changeProgress(db, profileId, itemIds, rule) {
  const stored = await readProgress(db, profileId, itemIds);
  const [kept, cleared] = partition(
    itemIds.map(itemId => ({
      itemId,
      ...rule(stored.get(itemId) ?? null, itemId),
    })),
    row => row.updatedAt,
  );
  await writeProgress(db, profileId, kept);
  if (cleared.length > 0) {
    await db.run(sql`
      delete from progress where profile_id = ${profileId}
        and item_id = any(${cleared.map(row => row.itemId)})`);
  }
}

async function readProgress(db, profileId, itemIds) {
  const rows = await db.many(sql`
    select item_id, ${COLUMNS} from progress
    where profile_id = ${profileId} and item_id = any(${itemIds})`);
  return new Map(rows.map(({ itemId, ...progress }) => [itemId, progress]));
}

function writeProgress(db, profileId, rows) {
  return db.run(sql`
    insert into progress (profile_id, item_id, ${COLUMNS})
    select ${profileId}, * from json_to_recordset(${JSON.stringify(rows)}) as (
      "itemId" uuid, "positionSec" double precision, finished boolean,
      "watchedAt" timestamptz, "unwatchedAt" timestamptz, dismissed boolean,
      "setAsideSec" double precision, "lastMark" jsonb, "updatedAt" timestamptz)
    on conflict (profile_id, item_id) do update set (${COLUMNS}) = (
      excluded.position_sec, excluded.finished, excluded.watched_at,
      excluded.unwatched_at, excluded.dismissed, excluded.set_aside_sec,
      excluded.last_mark, excluded.updated_at)`);
}
