import { Dependencies, Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { Database } from '../core/database';

const isUnder = topNames => sql`split_part(path, '/', 1) = any(${topNames})`;

/** Whether a walk `within` these top folders covers the row's path. */
const isCovered = within =>
  within ? sql`(strpos(path, '/') = 0 or ${isUnder(within)})` : sql`true`;

/** The running scan's list of work, which is too long to keep in memory. */
@Injectable()
@Dependencies(Database)
export class ChangesRepository {
  constructor(db) {
    this.db = db;
  }

  clear(sourceId) {
    return this.db.run(
      sql`delete from scan_changes where source_id = ${sourceId}`,
    );
  }

  /**
   * Notes how `files` differ from the known files with a path after `after`, up
   * to `through` or else to the end.
   */
  compare(sourceId, files, { after, through, within }) {
    return this.db.run(sql`
      insert into scan_changes (source_id, path, found)
      select ${sourceId}, path, seen.found::json
      from unnest(
        ${files.map(file => file.path)}::text[],
        ${files.map(file => file.fingerprint)}::text[],
        ${files.map(file => JSON.stringify(file))}::text[]
      ) seen (path, fingerprint, found)
      full join (
        select path, fingerprint from files
        where source_id = ${sourceId} and not missing and ${isCovered(within)}
          and path > ${after} ${through ? sql`and path <= ${through}` : empty}
      ) known using (path)
      where (seen.fingerprint = known.fingerprint) is not true`);
  }

  /** Files in a place that could not be listed do not count as gone. */
  spare(sourceId, paths) {
    const isSpared = paths.includes('')
      ? sql`spared = ''`
      : sql`c.path >= spared and c.path < spared || '0'
          and starts_with(c.path || '/', spared || '/')`;
    return this.db.run(sql`
      delete from scan_changes c using unnest(${paths}::text[]) spared
      where c.source_id = ${sourceId} and c.found is null and ${isSpared}`);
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
      where source_id = ${sourceId} and path = any(array(select path from gone))`);
  }

  /** What the walk found, for the next files to read, with `isOpened`. */
  async nextToRead(sourceId, after, limit) {
    const rows = await this.db.many(sql`
      select found, (
        select is_opened from files f where (f.source_id, f.path) = (c.source_id, c.path)
      ) as is_opened
      from scan_changes c
      where source_id = ${sourceId} and path > ${after}
      order by path limit ${limit}`);
    return rows.map(({ found, isOpened }) => ({ ...found, isOpened }));
  }
}
