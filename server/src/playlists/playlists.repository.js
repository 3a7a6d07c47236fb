import { Dependencies, Injectable } from '@nestjs/common';
import sql, { empty, join } from 'sql-template-tag';
import { PLAYLIST_KINDS } from '../../../contract/playlists';
import { allowedFor, visibleTo } from '../access/visibility';
import { Database } from '../core/database';
import { itemWithId } from '../items/items.sql';

const COVER_COUNT = 4;
const COVERS_FROM_ENTRIES = 200;

// As JSON, since pg reads its own array syntax many times slower.
const STORED = sql`
  p.id, p.profile_id, p.name, to_json(p.item_ids) as item_ids, p.updated_at`;

/** The items of playlist `p` that are past the viewer's limits. */
const hiddenIds = viewer => sql`
  select id from items i
  where id = any(p.item_ids) and not ${allowedFor(viewer)}`;

const shownIds = viewer => sql`array(
  select entry.id from unnest(p.item_ids) with ordinality entry (id, place)
  where entry.id not in (${hiddenIds(viewer)}) order by entry.place)`;

/** The columns of playlist `p` as the viewer sees it. */
const asSeenBy = viewer => sql`
  p.id, p.profile_id, p.name, p.updated_at, ${shownIds(viewer)} as item_ids`;

/** The viewer's own playlist with this id, as `p`. */
const seenWithId = (viewer, id) => sql`(
  select ${asSeenBy(viewer)} from playlists p
  where id = ${id} and profile_id = ${viewer.profile.id} limit 1
) p`;

const ENTRY_ITEM = itemWithId(sql`entry.id`);

/** The first entries of playlist `p`, no two from one album or series. */
const coverIds = viewer => sql`array(
  select id from (
    select distinct on (coalesce(i.parent_id, i.id)) i.id, entry.place
    from unnest(p.item_ids[1:${COVERS_FROM_ENTRIES}])
      with ordinality entry (id, place), ${ENTRY_ITEM}
    where ${visibleTo(viewer)}
    order by coalesce(i.parent_id, i.id), entry.place
  ) firsts order by place limit ${COVER_COUNT})`;

/**
 * The running time of playlist `p`, and its items that cannot play. One that is
 * deleted has no title. A full join is never run as a nested loop, which the
 * planner would pick, taking any array for short.
 */
const contents = viewer => sql`lateral (
  select coalesce(sum(i.duration_sec) filter (where not i.missing), 0) as duration_sec,
    coalesce(
      jsonb_agg(distinct jsonb_build_object('id', entry.id, 'title', i.title))
        filter (where i.missing is not false),
      '[]') as unavailable
  from unnest(p.item_ids) entry (id)
  full join (
    select id, title, missing, duration_sec from items i
    where id = any(p.item_ids) and ${allowedFor(viewer)} offset 0
  ) i on i.id = entry.id
) contents`;

@Injectable()
@Dependencies(Database)
export class PlaylistsRepository {
  constructor(db) {
    this.db = db;
  }

  page(viewer, { itemId, after, limit }) {
    return this.db.many(sql`
      select p.id, p.name, p.updated_at, cardinality(p.item_ids) as item_count,
        contents.duration_sec, ${coverIds(viewer)} as cover_ids,
        ${itemId ? sql`${itemId} = any(p.item_ids) as has_item,` : empty}
        json_build_array(p.updated_at, p.id) as place
      from (
        select ${asSeenBy(viewer)} from playlists p
        where profile_id = ${viewer.profile.id}
          ${after ? sql`and (updated_at, id) < (${join(after)})` : empty}
        order by updated_at desc, id desc limit ${limit}
      ) p, ${contents(viewer)}
      order by p.updated_at desc, p.id desc`);
  }

  async count(profileId) {
    const { count } = await this.db.one(
      sql`select count(*) from playlists where profile_id = ${profileId}`,
    );
    return count;
  }

  /** With every entry in `itemIds`, and those past the viewer's limits in `hiddenIds`. */
  find(viewer, id) {
    return this.db.one(sql`
      select ${STORED}, to_json(array(${hiddenIds(viewer)})) as hidden_ids
      from playlists p
      where p.id = ${id} and p.profile_id = ${viewer.profile.id}`);
  }

  findAsSeen(viewer, id) {
    return this.db.one(sql`
      select ${STORED}, ${coverIds(viewer)} as cover_ids
      from ${seenWithId(viewer, id)}`);
  }

  contentsOf(viewer, id) {
    return this.db.one(sql`
      select contents.* from ${seenWithId(viewer, id)}, ${contents(viewer)}`);
  }

  /** How many of these items the viewer may put in a playlist. */
  async countAddable(viewer, itemIds) {
    const { count } = await this.db.one(sql`
      select count(*) from unnest(${itemIds}::uuid[]) entry (id), ${ENTRY_ITEM}
      where i.kind = any(${PLAYLIST_KINDS}) and ${allowedFor(viewer)}`);
    return count;
  }

  add(profileId, { name, itemIds }, now) {
    return this.db.one(sql`
      insert into playlists (profile_id, name, item_ids, updated_at)
      values (${profileId}, ${name}, ${itemIds}, ${now}) returning id`);
  }

  /** Resolves to false where `updatedAt` is given and is not the stored one. */
  async change(id, { name, itemIds, updatedAt }, now) {
    // The stamp always moves on, even within a millisecond or if the clock is set back.
    const changed = await this.db.run(sql`
      update playlists set
        name = coalesce(${name}, name),
        item_ids = coalesce(${itemIds}, item_ids),
        updated_at = greatest(${now}, updated_at + interval '1 millisecond')
      where id = ${id}
        ${updatedAt ? sql`and updated_at = ${new Date(updatedAt)}` : empty}`);
    return changed > 0;
  }

  remove(profileId, id) {
    return this.db.one(sql`
      delete from playlists where id = ${id} and profile_id = ${profileId}
      returning id`);
  }
}
