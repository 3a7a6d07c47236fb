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
import { layViewings, listChanges } from './layViewings';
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
    before: {
      ownProgress: rows[0]?.ownProgress ?? null,
      viewings: viewingsIn(rows),
    },
    viewings: compact([...viewingsIn(others), viewing]),
  };
}

/** The rows of all imports for an item and profile hold the same own progress. */
async function saveViewings(db, { importId, accountId, profileId }, changes) {
  const rows = changes.map(({ itemId, viewing, ownProgress }) => ({
    id: itemId,
    viewing,
    own: ownProgress,
  }));
  const changed = sql`json_to_recordset(${JSON.stringify(rows)})
    as changed (id uuid, viewing jsonb, own jsonb)`;
  const itemIds = rows.map(row => row.id);
  const isChanged = sql`item_id = any(${itemIds}) and profile_id = ${profileId}`;
  await db.run(sql`
    delete from imported_viewings where ${isChanged}
      and import_id = ${importId} and account_id = ${accountId}`);
  await db.run(sql`
    update imported_viewings set own_progress = own from ${changed}
    where ${isChanged} and item_id = changed.id`);
  await db.run(sql`
    insert into imported_viewings
    select ${importId}, ${accountId}, ${profileId}, id, viewing, own from ${changed}
    where viewing is not null`);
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
      const changes = itemIds
        .map(id => planChange(account, id, rowsOf[id] ?? [], viewingAfter))
        .filter(change => change.isNeeded);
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
      const { before, viewings } = changeOf[id];
      const laid = layViewings(stored, before, viewings, nowMs);
      changeOf[id].ownProgress = laid.ownProgress;
      return laid.progress;
    });
    await saveViewings(db, account, changes);
    const lists = changes.map(({ itemId, before, viewings }) => ({
      itemId,
      ...listChanges(before.viewings, viewings),
    }));
    await changeHistory(db, profileId, lists);
    await changeFavorites(db, profileId, lists);
  }
}
