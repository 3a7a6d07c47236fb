import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';

@Injectable()
export class NowPlayingRepository extends Repository {
  /** Null once the device, the profile or the item is gone. */
  namesOf({ deviceId, profileId, itemId }) {
    return this.db.one(sql`
      select d.name as device_name, p.name as profile_name,
        i.kind, i.title, i.series_title
      from devices d, profiles p, items i
      where d.id = ${deviceId} and p.id = ${profileId} and i.id = ${itemId}`);
  }
}
