import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { currentIdOf } from '../access/currentIds.sql';
import { allowedFor } from '../access/visibility';
import { Repository } from '../core/repository';

@Injectable()
export class DownloadsRepository extends Repository {
  /** Only the profile's own limits count: a source that is hidden from everyone may return. */
  forbiddenAmong({ profile }, itemIds) {
    const viewer = { profile, hiddenSourceIds: [] };
    return this.db.column(sql`
      select held.id from unnest(${itemIds}::uuid[]) held (id)
      join items i on i.id = ${currentIdOf(sql`held.id`)}
      where not ${allowedFor(viewer)}`);
  }
}
