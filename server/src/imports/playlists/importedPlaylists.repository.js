import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../../core/repository';
import { keepLeavingOut } from '../../items/channelRules.sql';

// An `account` is `{ importId, accountId, profileId }`. Once a viewer has changed or
// deleted a playlist here, it is theirs, and no import writes or removes it.

const isFrom = ({ importId, accountId }) =>
  sql`import_id = ${importId} and account_id = ${accountId}`;

const IS_AS_WRITTEN = sql`p.id = playlist_id and p.updated_at = written_at`;

@Injectable()
export class ImportedPlaylistsRepository extends Repository {
  /** Each account that an import has brought playlists from. */
  broughtBy(importId) {
    return this.db.many(sql`
      select distinct import_id, account_id, profile_id
      from imported_playlists where import_id = ${importId}`);
  }

  async save(account, playlist, now) {
    const wasBrought = await this.db.one(sql`
      select from imported_playlists
      where ${isFrom(account)} and key = ${playlist.key}`);
    await (wasBrought
      ? this.#update(account, playlist, now)
      : this.#add(account, playlist, now));
  }

  remove(account) {
    const removing = sql`
      with brought as (
        delete from imported_playlists where ${isFrom(account)} returning *
      )
      delete from playlists p using brought where ${IS_AS_WRITTEN}
      returning p.id, to_json(p.item_ids) as item_ids`;
    return this.db.transaction(async db =>
      keepLeavingOut(db, await db.many(removing)),
    );
  }

  /** A playlist that the profile has already, as from a second server, is not doubled. */
  #add({ importId, accountId, profileId }, { key, name, itemIds }, now) {
    return this.db.run(sql`
      with added as (
        insert into playlists (profile_id, name, item_ids, updated_at)
        select ${profileId}, ${name}, ${itemIds}, ${now} from profiles
        where id = ${profileId} and not exists (
          select from playlists p
          where profile_id = ${profileId} and p.name = ${name} and item_ids = ${itemIds})
        for key share
        returning id, updated_at
      )
      insert into imported_playlists
      select ${importId}, ${accountId}, ${key}, ${profileId}, id, updated_at from added`);
  }

  #update(account, { key, name, itemIds }, now) {
    return this.db.run(sql`
      with changed as (
        update playlists p set name = ${name}, item_ids = ${itemIds},
          updated_at = greatest(${now}, updated_at + interval '1 millisecond')
        from imported_playlists
        where ${isFrom(account)} and key = ${key} and ${IS_AS_WRITTEN}
          and (name <> ${name} or item_ids <> ${itemIds})
        returning p.id, p.updated_at
      )
      update imported_playlists set written_at = changed.updated_at
      from changed where playlist_id = changed.id`);
  }
}
