import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';

@Injectable()
export class DerivedRepository extends Repository {
  /** Those of the names that are no version's id. */
  withoutVersion(names) {
    return this.db.column(sql`
      select unnest(${names}::text[]) as name
      except select id::text from versions`);
  }
}
