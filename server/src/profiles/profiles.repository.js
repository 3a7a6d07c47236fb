import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { handOverImportedMarks } from '../items/importedMarks.sql';

@Injectable()
export class ProfilesRepository extends Repository {
  list() {
    return this.db.many(sql`select * from profiles order by created_at`);
  }

  find(id) {
    return this.db.one(sql`select * from profiles where id = ${id}`);
  }

  owners() {
    return this.db.many(
      sql`select * from profiles where is_owner order by created_at`,
    );
  }

  lastOpenOn(deviceId) {
    return this.db.one(sql`
      select p.* from devices d join profiles p on p.id = d.last_profile_id
      where d.id = ${deviceId}`);
  }

  idsOpenedOn(deviceId) {
    return this.db.column(sql`
      select unnest(opened_profile_ids) as id from devices where id = ${deviceId}`);
  }

  add({ name, avatar, isOwner, pinHash, ageLimit, allowUnrated, sourceIds }) {
    return this.db.transaction(async db => {
      const profile = await db.one(sql`
        insert into profiles
          (name, avatar, is_owner, pin_hash, age_limit, allow_unrated, source_ids)
        values (
          ${name}, ${avatar}, ${isOwner}, ${pinHash},
          ${ageLimit}, ${allowUnrated}, ${sourceIds}
        )
        returning *`);
      await handOverImportedMarks(db);
      return profile;
    });
  }

  save(profile) {
    return this.db.one(sql`
      update profiles set
        name = ${profile.name},
        avatar = ${profile.avatar},
        is_owner = ${profile.isOwner},
        pin_hash = ${profile.pinHash},
        age_limit = ${profile.ageLimit},
        allow_unrated = ${profile.allowUnrated},
        source_ids = ${profile.sourceIds}
      where id = ${profile.id}
      returning *`);
  }

  remove(id) {
    return this.db.run(sql`delete from profiles where id = ${id}`);
  }

  setPinFailures(id, failures, lockedUntil) {
    return this.db.run(sql`
      update profiles
      set pin_failures = ${failures}, pin_locked_until = ${lockedUntil}
      where id = ${id}`);
  }

  /** Opens a profile on a device, or with null closes the one that is open. */
  setOpenProfile(deviceId, profileId) {
    return this.db.run(sql`
      update devices set profile_id = ${profileId},
        last_profile_id = coalesce(${profileId}, last_profile_id),
        opened_profile_ids = array(
          select id from profiles where id = any(opened_profile_ids) or id = ${profileId})
      where id = ${deviceId}`);
  }

  closeOnOtherDevices(profileId, deviceId) {
    return this.db.run(sql`
      update devices set profile_id = nullif(profile_id, ${profileId}),
        opened_profile_ids = array_remove(opened_profile_ids, ${profileId})
      where id is distinct from ${deviceId}`);
  }
}
