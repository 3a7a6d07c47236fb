import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../core/database';

@Injectable()
@Dependencies(Database)
export class LocationsRepository {
  constructor(db) {
    this.db = db;
  }

  find(sourceId) {
    return this.db.one(
      sql`
      select id, type, name, location from sources
      where id = ${sourceId} and removed_at is null`,
    );
  }
}
