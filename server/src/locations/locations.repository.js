import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';

@Injectable()
export class LocationsRepository extends Repository {
  find(sourceId) {
    return this.db.one(sql`
      select id, type, name, location from sources
      where id = ${sourceId} and removed_at is null`);
  }
}
