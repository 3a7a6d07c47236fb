import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../../core/database';
import { byIndex } from '../byIndex.sql';
import {
  itemColumns,
  itemColumnsOf,
  uncorrected,
} from '../indexing/itemColumns.sql';
import { possibleSuccessors } from './successors.sql';

/**
 * A copy that arrives while the original is still there, or in another source,
 * becomes an item of its own. Once the original is gone, its item takes over the
 * newcomer's files and details, so that its id and history live on.
 */
@Injectable()
@Dependencies(Database)
export class SuccessionRepository {
  constructor(db) {
    this.db = byIndex(db);
  }

  reuniteCopies(sourceType, since) {
    return this.#reunite(
      since,
      sql`
        old.kind not in ('series', 'album', 'artist')
        and old.source_id in (select id from sources where type = ${sourceType})`,
      possibleSuccessors,
    );
  }

  /** For a series or an album whose children have all moved on. */
  reuniteParents(since) {
    return this.#reunite(
      since,
      sql`old.successor_id is not null and not exists (
        select from items where parent_id = old.id and kind <> 'extra' offset 0)`,
      sql`select old.successor_id as id`,
    );
  }

  #reunite(since, isEligible, candidates) {
    return this.db.transaction(async db => {
      // The scans of two sources could otherwise both act on one pair.
      await db.run(sql`select pg_advisory_xact_lock(hashtext('succession'))`);
      const found = await db.many(sql`
        select old_id, new_id from (
          select old.id as old_id, new.id as new_id,
            count(*) over (partition by old.id) as newcomers,
            count(*) over (partition by new.id) as originals
          from items old, lateral (${candidates}) candidate, lateral (
            select id from items
            where id = candidate.id and kind = old.kind and not missing
              and found_at > greatest(old.found_at, ${since}) offset 0
          ) new
          where old.missing and old.match_key is not null and ${isEligible}
        ) pairs
        where newcomers = 1 and originals = 1`);
      if (found.length > 0) {
        const pairs = sql`unnest(
          ${found.map(pair => pair.oldId)}::uuid[],
          ${found.map(pair => pair.newId)}::uuid[]) pair (old_id, new_id)`;
        await takeOverItems(db, pairs);
        await takeOverHistory(db, pairs);
        await takeOverLists(db, pairs);
      }
    });
  }
}

async function takeOverItems(db, pairs) {
  await db.run(sql`
    update items parent set successor_id = new.parent_id
    from ${pairs}, items old, items new
    where old.id = old_id and new.id = new_id and old.kind <> 'extra'
      and parent.id = old.parent_id and parent.id <> new.parent_id`);
  await db.run(sql`
    update items i set (source_id, missing, successor_id, thumbhash, ${itemColumns})
      = (new.source_id, false, null, new.thumbhash, ${itemColumnsOf('new')}),
      edits = i.edits || new.edits,
      chosen_artwork = i.chosen_artwork || new.chosen_artwork
    from ${pairs}, items stored, ${uncorrected('stored')} new
    where i.id = old_id and stored.id = new_id`);
  await db.run(sql`
    update items
    set missing = true, match_key = null, parent_id = null, chosen_artwork = '{}'
    from ${pairs} where id = new_id`);
  await db.run(sql`
    update items set parent_id = old_id from ${pairs} where parent_id = new_id`);
  await db.run(sql`delete from versions using ${pairs} where item_id = old_id`);
  await db.run(sql`
    update versions set item_id = old_id from ${pairs} where item_id = new_id`);
}

/** The newcomer's places in playlists and in the lists of what was played. */
async function takeOverLists(db, pairs) {
  await db.run(sql`
    update history set item_id = old_id from ${pairs} where item_id = new_id`);
  await db.run(sql`
    update playlists set updated_at = updated_at + interval '1 millisecond',
      item_ids = array(
        select coalesce((swap.old_ids ->> entry.id::text)::uuid, entry.id)
        from unnest(item_ids) with ordinality entry (id, place) order by place)
    from (
      select array_agg(new_id) as new_ids, jsonb_object_agg(new_id, old_id) as old_ids
      from ${pairs}
    ) swap
    where item_ids && swap.new_ids`);
}

/** What viewers did with the newcomer while both were listed. */
async function takeOverHistory(db, pairs) {
  await db.run(sql`
    insert into favorites (profile_id, item_id, created_at)
    select profile_id, old_id, created_at
    from favorites, ${pairs} where item_id = new_id
    on conflict do nothing`);
  await db.run(sql`
    insert into progress as kept
      (profile_id, item_id, position_sec, finished, watched_at, updated_at)
    select profile_id, old_id, position_sec, finished, watched_at, updated_at
    from progress, ${pairs} where item_id = new_id
    on conflict (profile_id, item_id) do update set
      position_sec = excluded.position_sec, finished = excluded.finished,
      watched_at = greatest(kept.watched_at, excluded.watched_at),
      updated_at = excluded.updated_at
    where kept.updated_at < excluded.updated_at`);
}
