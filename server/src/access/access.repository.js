import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { currentIdOf } from './currentIds.sql';
import { allowedFor } from './visibility';

const EDITION_LIMITS = sql`
  s.edition,
  array(select id from sources where needs_studio and s.edition <> 'studio') as hidden_source_ids`;

const IS_WITHIN_TIE = sql`(d.tied_profile_ids is null or p.id = any(d.tied_profile_ids))`;
const WAS_OPENED = sql`p.id = any(d.opened_profile_ids)`;

const selectViewer = (isDevice, isProfile, isAllowed = IS_WITHIN_TIE) => sql`
  select d.id as device_id, d.is_waiting, d.tied_profile_ids, ${EDITION_LIMITS},
    d.last_seen_at < now() - interval '1 minute' as was_away,
    (
      select json_build_object(
        'id', p.id, 'isOwner', p.is_owner, 'ageLimit', p.age_limit,
        'allowUnrated', p.allow_unrated, 'sourceIds', p.source_ids,
        'hasPicks', exists (select from picks where profile_id = p.id)
      )
      from profiles p where ${isProfile} and ${isAllowed}
    ) as profile
  from devices d, server_settings s
  where ${isDevice}`;

@Injectable()
export class AccessRepository extends Repository {
  /** The profile counts only where it is the one that is open on the device. */
  viewerByToken(tokenHash, profileId) {
    return this.db.one(
      selectViewer(
        sql`d.token_hash = ${tokenHash}`,
        sql`p.id = d.profile_id and p.id::text = ${profileId}`,
      ),
    );
  }

  viewerByIds(deviceId, profileId) {
    return this.db.one(
      selectViewer(sql`d.id = ${deviceId}`, sql`p.id = ${profileId}`),
    );
  }

  viewerIfOnceOpened(deviceId, profileId) {
    return this.db.one(
      selectViewer(
        sql`d.id = ${deviceId}`,
        sql`p.id = ${profileId} and ${WAS_OPENED}`,
      ),
    );
  }

  /** The same, also where the profile has since been taken off the device. */
  formerViewer(deviceId, profileId) {
    return this.db.one(
      selectViewer(
        sql`d.id = ${deviceId}`,
        sql`p.id = ${profileId}`,
        WAS_OPENED,
      ),
    );
  }

  /** The part of every viewer that comes from the server: `{ edition, hiddenSourceIds }`. */
  editionLimits() {
    return this.db.one(sql`select ${EDITION_LIMITS} from server_settings s`);
  }

  markSeen(deviceId) {
    return this.db.run(
      sql`update devices set last_seen_at = now() where id = ${deviceId}`,
    );
  }

  /** The newest first. */
  unusedTenMinuteCodes() {
    return this.db.many(sql`
      select code_hash, created_at, expires_at from pairing_codes
      where joined_device_id is null and not is_for_away order by expires_at desc`);
  }

  allowedItem(viewer, itemId, { followsMerge }) {
    const id = followsMerge ? currentIdOf(itemId) : itemId;
    return this.db.one(sql`
      select i.id, i.kind, i.title, i.parent_id, i.duration_sec, i.missing,
        i.is_live
      from items i where i.id = ${id} and ${allowedFor(viewer)}`);
  }
}
