import { Dependencies, Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { Database } from '../core/database';

const waitsFor = stepNames => sql`
  f.pending <> '{}' and not f.missing and f.pending && ${stepNames}::text[]
  and f.source_id in (select id from sources where state = 'online')`;

@Injectable()
@Dependencies(Database)
export class EnrichRepository {
  constructor(db) {
    this.db = db;
  }

  /** The files after the file `after` that wait for the step, by folder. */
  nextBatch(stepName, after, limit) {
    const isLater = after
      ? sql`and (f.source_id, f.path) > (${after.sourceId}, ${after.path})`
      : empty;
    return this.db.many(sql`
      select f.id, f.source_id, f.path, f.size, f.revision, f.version_id,
        f.duration_sec, v.item_id, i.kind
      from (
        select * from files f where ${waitsFor([stepName])} ${isLater}
        order by f.source_id, f.path limit ${limit}
      ) f
      join versions v on v.id = f.version_id
      join items i on i.id = v.item_id
      order by f.source_id, f.path`);
  }

  /** A file that changed while the step ran still needs it. */
  markDone(stepName, { id, revision }) {
    return this.db.run(sql`
      update files set pending = array_remove(pending, ${stepName})
      where id = ${id} and revision = ${revision}`);
  }

  async countWaiting(stepNames) {
    const { count } = await this.db.one(
      sql`select count(*) from files f where ${waitsFor(stepNames)}`,
    );
    return count;
  }
}
