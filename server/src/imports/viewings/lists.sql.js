import sql from 'sql-template-tag';
import { SITTING_GAP_MS } from '../../../../contract/progressRules';

// Each of the `changes` is an `itemId` with what `listChanges` gives for it.

const dateOf = ms => ms && new Date(ms);

function tableOfPlays(changes, field) {
  const plays = changes.flatMap(change =>
    change[field].map(ms => ({ id: change.itemId, at: dateOf(ms) })),
  );
  return sql`json_to_recordset(${JSON.stringify(
    plays,
  )}) as play (id uuid, at timestamptz)`;
}

export async function changeHistory(db, profileId, changes) {
  const gap = sql`${`${SITTING_GAP_MS} milliseconds`}::interval`;
  await db.run(sql`
    delete from history using ${tableOfPlays(changes, 'removedPlays')}
    where profile_id = ${profileId} and item_id = play.id and played_at = play.at`);
  await db.run(sql`
    insert into history (profile_id, item_id, played_at)
    select ${profileId}, play.id, play.at from ${tableOfPlays(
    changes,
    'addedPlays',
  )}
    where not exists (
      select from history
      where profile_id = ${profileId} and item_id = play.id
        and played_at between play.at - ${gap} and play.at + ${gap})`);
}

/** A favorite that the viewer made here has another date, and so is left alone. */
export async function changeFavorites(db, profileId, changes) {
  const rows = changes
    .filter(change => change.favoritedBefore !== change.favoritedAfter)
    .map(change => ({
      id: change.itemId,
      before: dateOf(change.favoritedBefore),
      after: dateOf(change.favoritedAfter),
    }));
  const dates = sql`json_to_recordset(${JSON.stringify(rows)})
    as dates (id uuid, before timestamptz, after timestamptz)`;
  const wasImported = sql`
    profile_id = ${profileId} and item_id = dates.id and created_at = dates.before`;
  await db.run(sql`
    delete from favorites using ${dates} where ${wasImported} and after is null`);
  await db.run(sql`
    update favorites set created_at = after from ${dates} where ${wasImported}`);
  await db.run(sql`
    insert into favorites (profile_id, item_id, created_at)
    select ${profileId}, id, after from ${dates} where before is null
    on conflict do nothing`);
}
