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

  async forbiddenAmong(viewer, itemIds) {
    const rows = await this.db.many(sql`
      select i.id from items i
      where i.id = any(${itemIds}) and not ${allowedFor(viewer)}`);
    return rows.map(row => row.id);
  }
}
