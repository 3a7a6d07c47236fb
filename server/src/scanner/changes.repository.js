import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { analyzeAfter } from '../core/statistics';

const isUnder = topNames => sql`split_part(path, '/', 1) = any(${topNames})`;

/** Whether a walk `within` these top folders covers the row's path. */
const isCovered = within =>
  within ? sql`(strpos(path, '/') = 0 or ${isUnder(within)})` : sql`true`;

const MOST_LOOKALIKES = 20;

const nameIn = path => sql`substring(${path} from '[^/]*$')`;

// What an earlier scan read from the file of the change `c`, in case it can't be opened
// now. That is the known file with the same size and date: the one at the same path, or
// else a missing one, which may have moved here.
const lastSeen = sql`
  select json_build_object('partialHash', f.partial_hash,
    'fingerprint', f.fingerprint, 'durationSec', f.duration_sec,
    'headerFormat', f.header_format)
  from json_to_record(c.found) seen (size bigint, "modifiedMs" bigint), lateral (
    select * from files where (source_id, path, size, modified_ms)
      = (c.source_id, c.path, seen.size, seen."modifiedMs")
    union all (
      select * from files where missing and (source_id, size, modified_ms)
        = (c.source_id, seen.size, seen."modifiedMs")
      limit ${MOST_LOOKALIKES})
  ) f
  where f.problem is null
  order by f.path <> c.path, ${nameIn(sql`f.path`)} <> ${nameIn(sql`c.path`)}
  limit 1`;

/** The running scan's list of work, which is too long to keep in memory. */
@Injectable()
export class ChangesRepository extends Repository {
  clear(sourceId) {
    return this.db.run(
      sql`delete from scan_changes where source_id = ${sourceId}`,
    );
  }

  /**
   * Notes how one page of the walk differs from the known files in the same range of
   * paths: after `after`, and up to `through` or the end. A file also counts as changed
   * once it or a sidecar that was only online has been downloaded.
   */
  compare(sourceId, files, { after, through, within }) {
    return this.db.run(sql`
      insert into scan_changes (source_id, path, found)
      select ${sourceId}, path, seen.found::json
      from unnest(
        ${files.map(file => file.path)}::text[],
        ${files.map(file => file.fingerprint)}::text[],
        ${files.map(file => JSON.stringify(file.awaitedPaths ?? []))}::jsonb[],
        ${files.map(file => JSON.stringify(file))}::text[]
      ) seen (path, fingerprint, awaited_paths, found)
      full join (
        select path, fingerprint, awaited_paths from files
        where source_id = ${sourceId} and not missing and ${isCovered(within)}
          and path > ${after} and (path <= ${through} or ${through === null})
      ) known using (path)
      where (seen.fingerprint = known.fingerprint) is not true
        or not known.awaited_paths <@ seen.awaited_paths`);
  }

  /** A file that is now only online is not read again, so it keeps all of its details. */
  async noteOnlineOnly(sourceId, files) {
    const rows = files
      .filter(file => file.awaitedPaths)
      .map(({ path, awaitedPaths }) => ({ path, awaited: awaitedPaths }));
    if (rows.length === 0) {
      return;
    }
    await this.db.run(sql`
      update files f set awaited_paths = seen.awaited
      from json_to_recordset(${JSON.stringify(rows)})
        as seen (path text, awaited jsonb)
      where f.source_id = ${sourceId} and f.path = seen.path
        and coalesce(f.awaited_paths, '[]') <@ seen.awaited
        and f.awaited_paths is distinct from seen.awaited`);
  }

  /** Files in a place that could not be listed do not count as gone. */
  keepFilesIn(sourceId, paths) {
    // '0' is the character after '/', so this range holds the paths in a folder.
    const isInPlace = paths.includes('')
      ? sql`place = ''`
      : sql`(c.path = place
          or (c.path > place || '/' and c.path < place || '0'))`;
    return this.db.run(sql`
      delete from scan_changes c using unnest(${paths}::text[]) place
      where c.source_id = ${sourceId} and c.found is null and ${isInPlace}`);
  }

  replaceUnreadable(sourceId, unreadable, within) {
    const wasWalked = within ? isUnder(within) : sql`true`;
    return this.db.transaction(async db => {
      await db.run(sql`
        delete from unreadable_paths
        where source_id = ${sourceId} and ${wasWalked}`);
      await db.run(sql`
        insert into unreadable_paths (source_id, path, reason)
        select ${sourceId}, path, reason
        from json_to_recordset(${JSON.stringify(unreadable)})
          as (path text, reason text)
        where reason is not null
        on conflict do nothing`);
    });
  }

  /** A file that is still there keeps its row, and so its id. */
  replacePlaylistFiles(sourceId, paths, within) {
    return this.db.run(sql`
      with gone as (
        delete from playlist_files
        where source_id = ${sourceId} and ${isCovered(within)}
          and path <> all(${paths})
      )
      insert into playlist_files (source_id, path)
      select ${sourceId}, unnest(${paths}::text[])
      on conflict do nothing`);
  }

  /** `{ toRead, gone }` */
  count(sourceId) {
    return this.db.one(sql`
      select count(found) as to_read, count(*) - count(found) as gone
      from scan_changes where source_id = ${sourceId}`);
  }

  /** Their items stay listed until the scan knows which of them only moved. */
  markGoneFilesMissing(sourceId) {
    return this.db.run(sql`
      with gone as (
        delete from scan_changes
        where source_id = ${sourceId} and found is null returning path
      )
      update files set missing = true
      where source_id = ${sourceId} and path in (select path from gone)`);
  }

  refreshStatistics(changeCount) {
    return analyzeAfter(this.db, ['files', 'scan_changes'], changeCount);
  }

  /** The next files to read, as the walk found them. One `isOpened` once it was played. */
  async nextToRead(sourceId, after, limit) {
    const rows = await this.db.many(sql`
      select found, (
        select is_opened from files f where (f.source_id, f.path) = (c.source_id, c.path)
      ) as is_opened, (${lastSeen}) as last_seen
      from scan_changes c
      where source_id = ${sourceId} and path > ${after}
      order by path limit ${limit}`);
    return rows.map(({ found, ...known }) => ({ ...found, ...known }));
  }
}
