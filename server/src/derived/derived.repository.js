import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../core/database';

@Injectable()
@Dependencies(Database)
export class DerivedRepository {
  constructor(db) {
    this.db = db;
  }

  /** Those of the names that are no version's id. */
  async withoutVersion(names) {
    const rows = await this.db.many(sql`
      select unnest(${names}::text[]) as name
      except select id::text from versions`);
    return rows.map(row => row.name);
  }
}
