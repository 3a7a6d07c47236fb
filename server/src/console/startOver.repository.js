import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';

@Injectable()
export class StartOverRepository extends Repository {
  forgetFirstArrival() {
    return this.db.run(sql`
      update server_settings set first_arrival_name = null, first_arrival_at = null`);
  }

  /** `{ foundedAt, hasHistory }`. It was founded when its oldest profile was made. */
  household() {
    return this.db.one(sql`
      select (select min(created_at) from profiles) as founded_at,
        exists (select from progress) or exists (select from history)
          or exists (select from favorites) or exists (select from playlists) as has_history`);
  }

  /** PostgreSQL runs the statements of one query in one transaction. */
  removeDevicesAndProfiles() {
    return this.db.run(sql`
      delete from devices;
      delete from pairing_codes;
      delete from profiles;
      update server_settings
      set has_paired = false, first_arrival_name = null, first_arrival_at = null`);
  }
}
