import { Injectable } from '@nestjs/common';
import sql, { empty, join } from 'sql-template-tag';
import { PLAYLIST_KINDS } from '../../../contract/playlists';
import { currentIdOf, currentIdsOf } from '../access/currentIds.sql';
import { allowedFor, visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { keepLeavingOut } from '../items/channelRules.sql';

const COVER_COUNT = 4;
const COVERS_FROM_ENTRIES = 200;

/**
 * Playlist `p` as the viewer's limits leave it: its length, its running time, its
 * live items, those that cannot play, and those that are hidden. One that is deleted
 * has no title.
 */
const seenBy = viewer => sql`lateral (
  select count(*) filter (where is_seen) as item_count,
    coalesce(sum(duration_sec) filter (where is_seen and not missing), 0)
      as duration_sec,
    coalesce(
      jsonb_agg(distinct jsonb_build_object(
        'id', id, 'title', (select title from items where id = entries.id)
      )) filter (where is_seen and missing is not false),
      '[]') as unavailable,
    coalesce(jsonb_agg(distinct id) filter (where is_seen and is_live), '[]')
      as live_ids,
    coalesce(json_agg(id) filter (where not is_seen), '[]') as hidden_ids
  from (
    select entry.id, i.missing, i.is_live, i.duration_sec,
      ${allowedFor(viewer)} is not false as is_seen
    from unnest(p.item_ids) entry (id) left join items i on i.id = entry.id
  ) entries
) seen`;

/** The first entries of `p` that are visible, no two from one album or series. */
const coverIds = viewer => sql`array(
  select id from (
    select distinct on (coalesce(parent_id, id)) id, place from (
      select entry.id, entry.place, i.parent_id,
        ${visibleTo(viewer)} as is_visible
      from unnest(p.item_ids) with ordinality entry (id, place)
      left join items i on i.id = entry.id
      where ${allowedFor(viewer)} is not false
      order by entry.place limit ${COVERS_FROM_ENTRIES}
    ) first_entries
    where is_visible
    order by coalesce(parent_id, id), place
  ) covers order by place limit ${COVER_COUNT})`;

/** Whether `p` has this item, and not hidden from the viewer. */
function hasItem(viewer, itemId) {
  const id = currentIdOf(itemId);
  return sql`(${id} = any(p.item_ids) and not exists (
    select from items i where i.id = ${id} and not ${allowedFor(viewer)}))`;
}

/** Entries are selected as JSON, since pg reads its own array syntax many times slower. */
@Injectable()
export class PlaylistsRepository extends Repository {
  page(viewer, { itemId, after, limit }) {
    return this.db.many(sql`
      select p.id, p.name, p.updated_at, seen.item_count,
        seen.duration_sec, ${coverIds(viewer)} as cover_ids,
        ${itemId ? sql`${hasItem(viewer, itemId)} as has_item,` : empty}
        json_build_array(p.updated_at, p.id) as place
      from (
        select * from playlists
        where profile_id = ${viewer.profile.id}
          ${after ? sql`and (updated_at, id) < (${join(after)})` : empty}
        order by updated_at desc, id desc limit ${limit}
      ) p, ${seenBy(viewer)}
      order by p.updated_at desc, p.id desc`);
  }

  count(profileId) {
    return this.db.value(
      sql`select count(*) from playlists where profile_id = ${profileId}`,
    );
  }

  /** All of a playlist's entries, hidden or not. */
  itemIdsOf(profileId, id) {
    return this.db.value(sql`
      select to_json(item_ids) from playlists
      where id = ${id} and profile_id = ${profileId}`);
  }

  /** The viewer must be given none of the `itemIds` that are `hiddenIds`. */
  find(viewer, id) {
    return this.db.one(sql`
      select p.id, p.profile_id, p.name, p.updated_at,
        to_json(p.item_ids) as item_ids, seen.hidden_ids,
        seen.duration_sec, seen.unavailable, seen.live_ids,
        ${coverIds(viewer)} as cover_ids
      from playlists p, ${seenBy(viewer)}
      where p.id = ${id} and p.profile_id = ${viewer.profile.id}`);
  }

  currentIdsOf(itemIds) {
    return currentIdsOf(this.db, itemIds);
  }

  /** Those of `itemIds` that are past the viewer's limits. */
  hiddenAmong(viewer, itemIds) {
    return this.db.column(sql`
      select id from items i
      where id = any(${itemIds}) and not ${allowedFor(viewer)}`);
  }

  /** How many of these items the viewer may put in a playlist. */
  countAddable(viewer, itemIds) {
    return this.db.value(sql`
      select count(*) from unnest(${itemIds}::uuid[]) entry (id)
      join items i on i.id = entry.id
      where i.kind = any(${PLAYLIST_KINDS}) and ${allowedFor(viewer)}`);
  }

  add(profileId, { name, itemIds }, now) {
    return this.db.one(sql`
      insert into playlists (profile_id, name, item_ids, updated_at)
      values (${profileId}, ${name}, ${itemIds}, ${now}) returning id`);
  }

  /** Resolves to null where `updatedAt` is given and is not the stored one. */
  change(id, { name, itemIds, updatedAt }, now) {
    // The stamp always moves on, even within a millisecond or if the clock is set back.
    return this.db.one(sql`
      update playlists set
        name = coalesce(${name}, name),
        item_ids = coalesce(${itemIds}, item_ids),
        updated_at = greatest(${now}, updated_at + interval '1 millisecond')
      where id = ${id}
        ${updatedAt ? sql`and updated_at = ${new Date(updatedAt)}` : empty}
      returning id`);
  }

  remove(profileId, id) {
    return this.db.transaction(async db => {
      const removed = await db.many(sql`
        delete from playlists where id = ${id} and profile_id = ${profileId}
        returning id, to_json(item_ids) as item_ids`);
      await keepLeavingOut(db, removed);
      return removed[0] ?? null;
    });
  }
}
