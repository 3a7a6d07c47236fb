import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import sql from 'sql-template-tag';
import { saveOwnProgress } from './ownProgress.sql';

// When two items become one, so do the records of what imports brought for them.
// Otherwise taking an import back would leave some of it, or take too much.

const msOf = moment => new Date(moment ?? 0).getTime();

/** The latest stands, with the latest watched mark that it has not taken away. */
function mergedProgress(all) {
  const latest = maxBy(all, each => msOf(each.updatedAt)) ?? null;
  const watchedAt = maxBy(map(all, 'watchedAt'), msOf);
  return msOf(watchedAt) > msOf(latest?.unwatchedAt)
    ? { ...latest, watchedAt }
    : latest;
}

const mergedViewing = all => ({
  watchedAt: max(map(all, 'watchedAt')) ?? null,
  place: maxBy(map(all, 'place'), 'at') ?? null,
  plays: union(...map(all, 'plays')),
  favoritedAt: min(map(all, 'favoritedAt')) ?? null,
});

/** What `saveMergedViewings` stores once each `{ fromId, toId }` has been made one. */
export async function planMergedViewings(db, moves) {
  const toIdOf = new Map(moves.map(move => [move.fromId, move.toId]));
  const itemIds = [...toIdOf].flat();
  const imported = await db.many(
    sql`select * from imported_viewings where item_id = any(${itemIds})`,
  );
  const progress = await db.many(sql`
    select * from progress where item_id = any(${itemIds})
      and profile_id = any(${union(map(imported, 'profileId'))})`);

  const keptIdOf = row => toIdOf.get(row.itemId) ?? row.itemId;
  const merged = (rows, sharedFields, field, merge) => {
    const keyOf = row => [keptIdOf(row), ...sharedFields.map(key => row[key])];
    return Object.values(groupBy(rows, keyOf)).map(group => ({
      ...group[0],
      itemId: keptIdOf(group[0]),
      [field]: merge(compact(map(group, field))),
    }));
  };
  // Where no import has brought anything, all of the progress is the profile's own.
  const own = uniqBy(
    [
      ...imported,
      ...progress.map(({ itemId, profileId, ...ownProgress }) => ({
        itemId,
        profileId,
        ownProgress,
      })),
    ],
    row => row.itemId + row.profileId,
  );
  const account = ['profileId', 'importId', 'accountId'];
  return {
    own: merged(own, ['profileId'], 'ownProgress', mergedProgress),
    viewings: merged(imported, account, 'viewing', mergedViewing),
  };
}

export async function saveMergedViewings(db, { own, viewings }) {
  await saveOwnProgress(db, own);
  await db.run(sql`
    update imported_viewings set viewing = merged.viewing
    from json_to_recordset(${JSON.stringify(viewings)}) as merged (
      "itemId" uuid, "profileId" uuid, "importId" uuid, "accountId" text, viewing jsonb)
    where (item_id, profile_id, import_id, account_id)
      = ("itemId", "profileId", "importId", "accountId")`);
}
