import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { keepLeavingOut } from '../items/channelRules.sql';
import { handOverImportedMarks } from '../items/importedMarks.sql';
import { PICKS_OF_PROFILE, savePicks } from './picks.sql';

const PROFILES = sql`select p.*, ${PICKS_OF_PROFILE} as picks from profiles p`;

const findProfile = (db, id) => db.one(sql`${PROFILES} where p.id = ${id}`);

@Injectable()
export class ProfilesRepository extends Repository {
  list() {
    return this.db.many(sql`${PROFILES} order by created_at`);
  }

  find(id) {
    return findProfile(this.db, id);
  }

  owners() {
    return this.db.many(
      sql`select * from profiles where is_owner order by created_at`,
    );
  }

  lastOpenOn(deviceId) {
    return this.db.one(sql`
      ${PROFILES} join devices d on p.id = d.last_profile_id
      where d.id = ${deviceId}`);
  }

  idsOpenedOn(deviceId) {
    return this.db.column(sql`
      select unnest(opened_profile_ids) as id from devices where id = ${deviceId}`);
  }

  add(profile) {
    return this.db.transaction(async db => {
      const id = await db.value(sql`
        insert into profiles
          (name, avatar, is_owner, pin_hash, age_limit, allow_unrated, source_ids)
        values (
          ${profile.name}, ${profile.avatar}, ${profile.isOwner}, ${profile.pinHash},
          ${profile.ageLimit}, ${profile.allowUnrated}, ${profile.sourceIds}
        )
        returning id`);
      await savePicks(db, { ...profile, id });
      await handOverImportedMarks(db);
      return findProfile(db, id);
    });
  }

  save(profile) {
    return this.db.transaction(async db => {
      await savePicks(db, profile);
      await db.run(sql`
        update profiles set
          name = ${profile.name},
          avatar = ${profile.avatar},
          is_owner = ${profile.isOwner},
          pin_hash = ${profile.pinHash},
          age_limit = ${profile.ageLimit},
          allow_unrated = ${profile.allowUnrated},
          source_ids = ${profile.sourceIds}
        where id = ${profile.id}`);
      return findProfile(db, profile.id);
    });
  }

  remove(id) {
    return this.db.transaction(async db => {
      const playlists = await db.many(sql`
        select id, to_json(item_ids) as item_ids from playlists where profile_id = ${id}`);
      const count = await db.run(sql`delete from profiles where id = ${id}`);
      // Channels come last here as in a merge of items, so that the two can't deadlock.
      await keepLeavingOut(db, playlists);
      return count;
    });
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
