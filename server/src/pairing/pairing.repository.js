import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';

@Injectable()
export class PairingRepository extends Repository {
  /** `firstArrival` is a first phone that the console has not vouched for, or null. */
  async firstPairing() {
    const { hasEverPaired, ...arrival } = await this.db.one(sql`
      select has_paired as has_ever_paired,
        first_arrival_name as device_name, first_arrival_at as at
      from server_settings`);
    return { hasEverPaired, firstArrival: arrival.deviceName ? arrival : null };
  }

  /** True only the first time that it is asked of a new server. */
  async takeFirstStart() {
    const changed = await this.db.run(sql`
      update server_settings set has_started = true
      where not has_started and not has_paired`);
    return changed === 1;
  }

  /** Adds the device and uses up its invitation, if it has one, in one step. */
  addDevice({ name, tokenHash, profileIds, invitationId, isByTap }) {
    return this.db.transaction(async queries => {
      const { id } = await queries.one(sql`
        insert into devices (name, token_hash, tied_profile_ids)
        values (${name}, ${tokenHash}, ${profileIds})
        returning id`);
      await queries.run(sql`
        update pairing_codes set joined_device_id = ${id} where id = ${invitationId}`);
      await queries.run(sql`
        update server_settings set first_arrival_name = ${name}, first_arrival_at = now()
        where ${isByTap} and not has_paired`);
      await queries.run(sql`update server_settings set has_paired = true`);
    });
  }
}
