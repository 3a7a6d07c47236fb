import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { Repository } from '../core/repository';
import {
  isInUse,
  isOnlineOnly,
  isHosted,
  isUnreadInCloud,
} from '../access/sources.sql';

const waitsToBeOpened = sql`(${isOnlineOnly} or (${isHosted} and not f.is_opened))`;

const waitsFor = stepNames => sql`
  f.pending <> '{}' and not f.missing and f.pending && ${stepNames}::text[]
  and exists (
    select from sources s where s.id = f.source_id and s.state = 'online'
      and ${isInUse} and not ${waitsToBeOpened})`;

@Injectable()
export class EnrichRepository extends Repository {
  /** The files after the file `after` that wait for the step, by folder. */
  nextBatch(stepName, after, limit) {
    const isLater = after
      ? sql`and (f.source_id, f.path) > (${after.sourceId}, ${after.path})`
      : empty;
    return this.db.many(sql`
      select f.id, f.source_id, f.path, f.size, f.revision, f.version_id,
        f.duration_sec, v.item_id, i.kind, array(
          select path from files where version_id = v.id and not missing
        ) as part_paths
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

  /** Its steps wait until a scan finds it on the disk again. */
  markOnlineOnly({ id }) {
    return this.db.run(sql`
      update files set awaited_paths = coalesce(awaited_paths, '[]') || to_jsonb(path)
      where id = ${id}`);
  }

  /**
   * Resolves to `{ isUnread }` if the file was waiting to be opened, or to null. A cloud
   * folder's unread file loses its fingerprint, so that a scan reads it.
   */
  markOpened({ sourceId, path }) {
    return this.db.one(sql`
      update files f set is_opened = true,
        fingerprint = case when not ${isUnreadInCloud} then fingerprint end
      from sources s
      where s.id = f.source_id and f.source_id = ${sourceId} and f.path = ${path}
        and ${waitsToBeOpened}
      returning fingerprint is null or ${isOnlineOnly} as is_unread`);
  }

  countWaiting(stepNames) {
    return this.db.value(
      sql`select count(*) from files f where ${waitsFor(stepNames)}`,
    );
  }
}
