import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';

@Injectable()
export class DerivedRepository extends Repository {
  /** Those of the names that are no version's id. */
  async withoutVersion(names) {
    const rows = await this.db.many(sql`
      select unnest(${names}::text[]) as name
      except select id::text from versions`);
    return rows.map(row => row.name);
  }
}
