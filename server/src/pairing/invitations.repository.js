import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { tiedProfileIdsOf } from './devices.repository';

const selectInvitations = condition => sql`
  select c.id, c.code_hash, c.created_at, c.expires_at, c.is_for_away, c.label,
    c.inviting_device_id, d.name as device_name,
    ${tiedProfileIdsOf('c')} as profile_ids
  from pairing_codes c left join devices d on d.id = c.joined_device_id
  where ${condition}
  order by c.expires_at desc`;

@Injectable()
export class InvitationsRepository extends Repository {
  find(id) {
    return this.db.one(selectInvitations(sql`c.id = ${id}`));
  }

  findUnused(codeHash) {
    return this.db.one(
      selectInvitations(sql`c.code_hash = ${codeHash} and d.id is null`),
    );
  }

  /** Those that end last come first. Some may have run out. */
  listUnused() {
    return this.db.many(selectInvitations(sql`d.id is null`));
  }

  /** Also clears away those that ran out over a day before. */
  async add(invitation) {
    const { id } = await this.db.one(sql`
      with old as (
        delete from pairing_codes
        where expires_at + interval '1 day' < ${invitation.createdAt}
      )
      insert into pairing_codes (
        code_hash, created_at, expires_at, is_for_away, label,
        tied_profile_ids, inviting_device_id
      )
      values (
        ${invitation.codeHash}, ${invitation.createdAt}, ${invitation.expiresAt},
        ${invitation.isForAway}, ${invitation.label},
        ${invitation.profileIds}, ${invitation.invitingDeviceId}
      )
      returning id`);
    return id;
  }

  tie(id, profileIds) {
    return this.db.run(
      sql`update pairing_codes set tied_profile_ids = ${profileIds} where id = ${id}`,
    );
  }

  remove(ids) {
    return this.db.run(sql`delete from pairing_codes where id = any(${ids})`);
  }
}
