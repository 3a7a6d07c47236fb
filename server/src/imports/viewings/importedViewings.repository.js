import { Injectable } from '@nestjs/common';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import sql from 'sql-template-tag';
import { Repository } from '../../core/repository';
import { analyzeAfter } from '../../core/statistics';
import { changeProgress, lockProgress } from '../../progress/progress.sql';
import { listChanges, withViewings } from './layViewings';
import { changeFavorites, changeHistory } from './lists.sql';

// An `account` is `{ importId, accountId, profileId }`.

const viewingsIn = rows => rows.map(row => row.viewing);

/** `rows` are those of every import for one item and profile. */
function planChange(account, itemId, rows, viewingAfter) {
  const [[own], others] = partition(
    rows,
    row =>
      row.importId === account.importId && row.accountId === account.accountId,
  );
  const earlier = own?.viewing ?? null;
  const viewing = viewingAfter(earlier, itemId);
  return {
    itemId,
    viewing,
    isNeeded: !isEqual(viewing, earlier),
    ownProgress: rows[0]?.ownProgress,
    earlierViewings: viewingsIn(rows),
    viewings: compact([...viewingsIn(others), viewing]),
  };
}

async function saveViewings(db, { importId, accountId, profileId }, changes) {
  const rows = changes.map(({ itemId, viewing, ownProgress }) => ({
    id: itemId,
    viewing,
    own: ownProgress,
  }));
  await db.run(sql`
    delete from imported_viewings
    where item_id = any(${rows.map(
      row => row.id,
    )}) and profile_id = ${profileId}
      and import_id = ${importId} and account_id = ${accountId}`);
  await db.run(sql`
    insert into imported_viewings
    select ${importId}, ${accountId}, ${profileId}, *
    from json_to_recordset(${JSON.stringify(rows)})
      as changed (id uuid, viewing jsonb, own jsonb)
    where viewing is not null`);
}

/** The profile or an item may have been deleted since the run was planned. */
async function withoutDeleted(db, profileId, changes) {
  const changeOf = keyBy(changes, 'itemId');
  const itemIds = await db.column(sql`
    select i.id from items i, profiles p
    where i.id = any(${Object.keys(changeOf)}) and p.id = ${profileId}
    for key share`);
  return itemIds.map(id => changeOf[id]);
}

@Injectable()
export class ImportedViewingsRepository extends Repository {
  /** Each account that an import has brought anything from, with its `itemIds`. */
  broughtBy(importId) {
    return this.db.many(sql`
      select import_id, account_id, profile_id, json_agg(item_id) as item_ids
      from imported_viewings where import_id = ${importId} group by 1, 2, 3`);
  }

  /**
   * Makes `viewingAfter(earlier, itemId)` the account's viewing of each item, and
   * brings the profile's progress, History and Favorites in line. Null stands for no
   * viewing, both ways.
   */
  change(account, itemIds, viewingAfter, nowMs) {
    const { profileId } = account;
    return this.db.transaction(async db => {
      await lockProgress(db, profileId);
      const rowsOf = groupBy(
        await db.many(sql`
          select * from imported_viewings
          where item_id = any(${itemIds}) and profile_id = ${profileId}`),
        'itemId',
      );
      const needed = itemIds
        .map(id => planChange(account, id, rowsOf[id] ?? [], viewingAfter))
        .filter(change => change.isNeeded);
      const changes = await withoutDeleted(db, profileId, needed);
      if (changes.length > 0) {
        await this.#apply(db, account, changes, nowMs);
      }
    });
  }

  /** Call it as the count of viewings brought rises from `earlierCount` to `count`. */
  refreshStatistics(count, earlierCount) {
    const tables = ['imported_viewings', 'progress', 'history', 'favorites'];
    return analyzeAfter(this.db, tables, count, earlierCount);
  }

  async #apply(db, account, changes, nowMs) {
    const { profileId } = account;
    const changeOf = keyBy(changes, 'itemId');
    await changeProgress(db, profileId, Object.keys(changeOf), (stored, id) => {
      const change = changeOf[id];
      if (change.earlierViewings.length === 0) {
        change.ownProgress = stored;
      }
      const isTakenBack = change.viewing === null;
      const beneath = isTakenBack ? change.ownProgress : stored;
      return withViewings(beneath, change.viewings, nowMs);
    });
    await saveViewings(db, account, changes);
    const lists = changes.map(({ itemId, earlierViewings, viewings }) => ({
      itemId,
      ...listChanges(earlierViewings, viewings),
    }));
    await changeHistory(db, profileId, lists);
    await changeFavorites(db, profileId, lists);
  }
}
