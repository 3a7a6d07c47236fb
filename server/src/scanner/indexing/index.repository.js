import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../../core/repository';
import { storableJson } from '../../core/storableJson';
import { lockOwnDetails } from '../../details/details.sql';
import { handOverImportedMarks } from '../../items/importedMarks.sql';
import { keepHidden } from './keepHidden.sql';
import { KnownRowsRepository } from './knownRows.repository';
import { rateCopies } from './rateCopies.sql';
import { saveItems } from './saveItems.sql';

const recordsOf = rows => sql`json_to_recordset(${storableJson(rows)})`;

/** Writes one batch of a source's files, a statement for each table. */
class BatchWriter {
  constructor(db, sourceId) {
    this.db = db;
    this.sourceId = sourceId;
  }

  saveItems(rows, foundAt) {
    return saveItems(this.db, rows, { sourceId: this.sourceId, foundAt });
  }

  rateCopies(paths, foundAt) {
    return rateCopies(this.db, paths, { sourceId: this.sourceId, foundAt });
  }

  keepHidden(batch, foundAt) {
    return keepHidden(this.db, batch, { sourceId: this.sourceId, foundAt });
  }

  noteSuccessors(successorOf) {
    return this.db.run(sql`
      update items set successor_id = moved.successor_id
      from unnest(
        ${[...successorOf.keys()]}::uuid[], ${[...successorOf.values()]}::uuid[]
      ) moved (id, successor_id)
      where items.id = moved.id`);
  }

  saveVersions(rows) {
    return this.db.run(sql`
      insert into versions (id, item_id, key, label, duration_sec)
      select * from ${recordsOf(rows)} as (
        id uuid, "itemId" uuid, key text, label text, "durationSec" float8)
      on conflict (id) do update set (key, label, duration_sec)
        = (excluded.key, excluded.label, excluded.duration_sec)`);
  }

  forgetMarkers(versionIds) {
    return this.db.run(sql`
      with prints as (
        delete from soundprints where version_id = any(${versionIds}::uuid[]))
      update versions
      set intro_start_sec = null, intro_end_sec = null, credits_start_sec = null
      where id = any(${versionIds}::uuid[])`);
  }

  removeFiles(ids) {
    return this.db.run(sql`delete from files where id = any(${ids}::uuid[])`);
  }

  saveFiles(rows) {
    return this.db.run(sql`
      insert into files (source_id, path, version_id, part_no, size, modified_ms,
        partial_hash, fingerprint, revision, duration_sec, companions, pending,
        warnings, header_format, awaited_paths)
      select ${this.sourceId}, * from ${recordsOf(rows)} as (
        path text, "versionId" uuid, "partNo" integer, size bigint,
        "modifiedMs" bigint, "partialHash" text, fingerprint text, revision text,
        "durationSec" float8, companions jsonb, pending text[], warnings jsonb,
        "headerFormat" jsonb, "awaitedPaths" jsonb)
      on conflict (source_id, path) do update set
        version_id = excluded.version_id, part_no = excluded.part_no,
        size = excluded.size, modified_ms = excluded.modified_ms,
        partial_hash = excluded.partial_hash, fingerprint = excluded.fingerprint,
        revision = excluded.revision, duration_sec = excluded.duration_sec,
        companions = excluded.companions, awaited_paths = excluded.awaited_paths,
        -- A file whose sidecar still can't be read need not be enriched again.
        pending = case when (files.fingerprint, files.awaited_paths)
            = (excluded.fingerprint, excluded.awaited_paths)
          then files.pending else excluded.pending end,
        header_format = excluded.header_format,
        warnings = excluded.warnings, problem = null, missing = false,
        probe = case when files.revision = excluded.revision then files.probe end`);
  }

  /** A file that can't be read leaves its item as it was, whether listed or missing. */
  saveProblems(rows) {
    return this.db.run(sql`
      insert into files
        (source_id, path, size, modified_ms, fingerprint, revision, problem)
      select ${this.sourceId}, * from ${recordsOf(rows)} as (
        path text, size bigint, "modifiedMs" bigint, fingerprint text,
        revision text, problem text)
      on conflict (source_id, path) do update set
        size = excluded.size, modified_ms = excluded.modified_ms,
        fingerprint = excluded.fingerprint, revision = excluded.revision,
        problem = excluded.problem, probe = null, header_format = null,
        pending = '{}', awaited_paths = null,
        version_id = case when not files.missing then files.version_id end,
        missing = false`);
  }

  async importMarks(rows) {
    await this.db.run(sql`
      insert into imported_marks (item_id, watched_at)
      select "itemId", least("watchedAt", now())
      from ${recordsOf(rows)} as ("itemId" uuid, "watchedAt" timestamptz)
      on conflict do nothing`);
    await handOverImportedMarks(this.db);
  }

  markAsRead(paths) {
    return this.db.run(sql`
      delete from scan_changes
      where source_id = ${this.sourceId} and path = any(${paths})`);
  }
}

@Injectable()
export class IndexRepository extends Repository {
  /** Runs `work(known, writer)` in one transaction. */
  writeBatch(sourceId, work) {
    return this.db.transaction(async db => {
      // A batch that a power cut loses is read again, so none waits for the disk.
      await db.run(sql`set local synchronous_commit = off`);
      await lockOwnDetails(db);
      await work(new KnownRowsRepository(db), new BatchWriter(db, sourceId));
    });
  }
}
