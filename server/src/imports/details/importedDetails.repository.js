import { Injectable } from '@nestjs/common';
import at from 'lodash/at';
import keyBy from 'lodash/keyBy';
import pLimit from 'p-limit';
import sql from 'sql-template-tag';
import { Repository } from '../../core/repository';
import { analyzeAfter } from '../../core/statistics';
import { storableJson } from '../../core/storableJson';
import { lockAllDetails } from '../../details/details.sql';
import { layImports } from '../../details/imports.sql';
import { allEnded } from '../allEnded';
import { picturesInUse } from './importedPictures.sql';
import { shareOut } from './shareOut';

const SHARES_AT_ONCE = 2;

@Injectable()
export class ImportedDetailsRepository extends Repository {
  // Changes that waited inside PostgreSQL could take the connections that a share needs.
  #inTurn = pLimit(1);

  /**
   * Stores each `{ itemId, details, artwork, addedAt }`, and lays it over its item. A
   * picture stays until another takes its place.
   */
  save(importId, rows) {
    const rowOf = keyBy(rows, 'itemId');
    const jsonOf = ids => storableJson(at(rowOf, ids));
    const saving = ids => sql`
      insert into imported_details as d
      select ${importId}, said.* from json_to_recordset(${jsonOf(ids)})
        as said ("itemId" uuid, details jsonb, artwork jsonb, "addedAt" timestamptz)
      where exists (select from items where id = said."itemId")
      on conflict (item_id, import_id) do update
      set details = excluded.details, added_at = excluded.added_at,
        artwork = d.artwork || excluded.artwork
      where not d.artwork @> excluded.artwork
        or (d.details, d.added_at) is distinct from (excluded.details, excluded.added_at)
      returning item_id`;
    return this.#change(Object.keys(rowOf), saving);
  }

  /** `{ itemId, title, ageRating, minAge }` of each of these items that the import has rated. */
  ratingsOf(importId, itemIds) {
    return this.db.many(sql`
      select item_id, details -> 'title' as title,
        details -> 'ageRating' as age_rating, details -> 'minAge' as min_age
      from imported_details
      where import_id = ${importId} and item_id = any(${itemIds}) and details ? 'minAge'`);
  }

  /** Call it as the count of rows saved rises from `earlierCount` to `count`. */
  refreshStatistics(count, earlierCount) {
    return analyzeAfter(
      this.db,
      ['imported_details', 'items'],
      count,
      earlierCount,
    );
  }

  /** A series' episodes come right after it, so that they are written only once. */
  itemIdsOf(importId) {
    return this.db.column(sql`
      select id from imported_details join items on id = item_id
      where import_id = ${importId}
      order by coalesce(parent_id, id), parent_id nulls first`);
  }

  remove(importId, itemIds) {
    const removing = ids => sql`
      delete from imported_details
      where import_id = ${importId} and item_id = any(${ids})
      returning item_id`;
    return this.#change(itemIds, removing);
  }

  revisionsInUse() {
    return picturesInUse(this.db);
  }

  hasProfiles() {
    return this.db.value(sql`select exists (select from profiles)`);
  }

  /**
   * Runs `queryFor(ids)` for each share of the items. A transaction can keep only one
   * core busy, so each share has its own, and one more holds the lock for them all.
   */
  #change(itemIds, queryFor) {
    const change = async holder => {
      await lockAllDetails(holder);
      const items = await holder.many(
        sql`select id, parent_id from items where id = any(${itemIds})`,
      );
      const shares = shareOut(items, SHARES_AT_ONCE);
      await allEnded(shares.map(ids => this.#write(queryFor(ids))));
    };
    return this.#inTurn(() => this.db.transaction(change));
  }

  #write(query) {
    return this.db.transaction(async db => {
      // If PostgreSQL crashes, the run does this again, so it need not wait for the disk.
      await db.run(sql`set local synchronous_commit = off`);
      // PostgreSQL can't see a deadlock that runs through the transaction with the lock.
      await db.run(sql`set local lock_timeout = '2min'`);
      const changedIds = await db.column(query);
      if (changedIds.length > 0) {
        await layImports(db, changedIds);
      }
    });
  }
}
