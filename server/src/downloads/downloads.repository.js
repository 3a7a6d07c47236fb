import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { allowedFor } from '../access/visibility';
import { Database } from '../core/database';

@Injectable()
@Dependencies(Database)
export class DownloadsRepository {
  constructor(db) {
    this.db = db;
  }

  /** Only the profile's own limits count: a source that is hidden from everyone may return. */
  async forbiddenAmong({ profile }, itemIds) {
    const viewer = { profile, hiddenSourceIds: [] };
    const rows = await this.db.many(sql`
      select i.id from items i
      where i.id = any(${itemIds}) and not ${allowedFor(viewer)}`);
    return rows.map(row => row.id);
  }
}
