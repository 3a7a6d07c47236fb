import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { analyzeAfter } from '../core/statistics';
import {
  chosenPictures,
  dropPreparedDownloads,
  keptWith,
  untickEverywhere,
} from '../items/removal.sql';
import { lockMerges } from '../scanner/tidying/merges.sql';
import {
  FORGET_SPENT_LOGINS,
  isAwaitingReturn,
} from '../scanner/returning/removed.sql';

const fileCountOf = sourceId =>
  sql`(select count(*) from files where source_id = ${sourceId} and not missing)`;

const FOUND_FILES = sql`
  files f join versions v on v.id = f.version_id join items i on i.id = v.item_id`;

@Injectable()
export class RemovedSourcesRepository extends Repository {
  list() {
    const kept = keptWith(
      sql`i.source_id = s.id`,
      sql`(select count(*) from folder_edits where source_id = s.id)`,
    );
    return this.db.many(sql`
      select id, type, name, location, removed_at, ${kept} as kept
      from sources s where ${isAwaitingReturn} order by removed_at desc`);
  }

  find(id) {
    return this.db.one(sql`
      select id, type, name, location from sources s
      where id = ${id} and ${isAwaitingReturn}`);
  }

  /** Removed sources, the latest first, including those whose items have all returned. */
  ofType(type) {
    return this.db.many(sql`
      select id, name, location from sources
      where type = ${type} and removed_at is not null order by removed_at desc`);
  }

  /**
   * The ids of the sources that this one was copied to. A source counts if the
   * copies, which were found later, make up over half of the smaller of the two.
   */
  copiesOf(id) {
    const ownCount = fileCountOf(id);
    const otherCount = fileCountOf(sql`f.source_id`);
    return this.db.column(sql`
      select f.source_id from ${FOUND_FILES}
      join (
        select partial_hash, min(found_at) as found_at from ${FOUND_FILES}
        where f.source_id = ${id} group by partial_hash
      ) own on own.partial_hash = f.partial_hash and own.found_at < i.found_at
      where not f.missing and f.source_id in (
        select id from sources where id <> ${id} and removed_at is null)
      group by f.source_id
      having count(*) * 2 > least(${ownCount}, ${otherCount})`);
  }

  /** The next scan of each copy counts as its first, which takes the items over. */
  remove(id, copyIds) {
    return this.db.transaction(async db => {
      await lockMerges(db);
      await db.run(sql`
        update sources set removed_at = now(), needs_tidying = true where id = ${id}`);
      const itemCount = await db.run(sql`
        update items set missing = true where source_id = ${id} and not missing`);
      await db.run(dropPreparedDownloads(sql`i.source_id = ${id}`));
      await db.run(sql`delete from scan_changes where source_id = ${id}`);
      await db.run(sql`
        update sources set scanned_at = null, needs_tidying = true
        where id = any(${copyIds})`);
      await db.run(FORGET_SPENT_LOGINS);
      await analyzeAfter(db, ['items'], itemCount);
    });
  }

  /**
   * Resolves to `{ pictures }` with those that the owner chose for its items, or to
   * null where no such source is removed.
   */
  async erase(id) {
    const erased = await this.db.one(sql`
      with erased as (
        delete from sources s where id = ${id} and removed_at is not null
        returning id, ${chosenPictures(sql`i.source_id = s.id`)} as pictures
      ), unticked as (${untickEverywhere(sql`(select id from erased)`)})
      select pictures, (select count(*) from items where source_id = ${id})
      from erased`);
    const tables = ['items', 'versions', 'files'];
    await analyzeAfter(this.db, tables, erased?.count ?? 0);
    return erased;
  }
}
