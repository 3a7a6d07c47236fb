import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { allowedFor, visibleTo } from '../../access/visibility';
import { Repository } from '../../core/repository';

/** The playlist files in the sources of which the viewer may see something. */
const filesFor = viewer => sql`
  playlist_files f join sources s on s.id = f.source_id
  where s.type = 'music' and exists (
    select from items i where i.source_id = s.id and ${visibleTo(viewer)})`;

@Injectable()
export class ImportRepository extends Repository {
  /** Shallow ones first: those that rippers leave lie deep in album folders. */
  page(viewer, { offset, limit }) {
    return this.db.many(sql`
      select f.id, f.path, count(*) over () as total from ${filesFor(viewer)}
      order by cardinality(string_to_array(f.path, '/')), lower(f.path), f.id
      offset ${offset} limit ${limit}`);
  }

  find(viewer, id) {
    return this.db.one(
      sql`select f.source_id, f.path from ${filesFor(viewer)} and f.id = ${id}`,
    );
  }

  /** The files of the viewer's tracks. A missing one may yet come back. */
  trackFiles(viewer) {
    return this.db.many(sql`
      select f.source_id, f.path, f.missing, i.id as item_id
      from items i
      join versions v on v.item_id = i.id
      join files f on f.version_id = v.id
      where i.kind = 'track' and ${allowedFor(viewer)}`);
  }
}
