import { Injectable } from '@nestjs/common';
import sql, { join } from 'sql-template-tag';
import { allowedFor } from '../access/visibility';
import { Repository } from '../core/repository';
import { belongsTo, isLeftOutBy, matchesAny, SCHEDULABLE } from './rules.sql';

// Specials come after the last season. A subscription's items go by their dates.
const SEQUENCE = sql`
  case when i.subscription_id is not null then i.added_at end,
  coalesce(i.season = 0, false), i.season, i.episode,
  coalesce(i.disc_no, 1), i.track_no,
  i.year, i.taken_at, i.sort_title, i.id`;

const PARENTS_TITLE = sql`(select sort_title from items where id = family.parent_id)`;

const IS_OFFLINE = sql`exists (
  select from sources s where s.id = i.source_id and s.state = 'offline')`;

/** A number with a bit for each list of groups, which is set if that list takes the item `i` in. */
const marksOf = groupLists =>
  join(
    [
      sql`0`,
      ...groupLists.map(
        (groups, at) =>
          sql`case when ${matchesAny(groups)} then ${
            2 ** at
          }::bigint else 0 end`,
      ),
    ],
    ' + ',
  );

const hashOf = marks =>
  sql`uuid_hash(id) # hashfloat8(duration_sec) # hashint8(${marks})`;

const digestOf = (hash, playlistIds) => sql`md5(concat(sum(${hash}), (
  select string_agg(item_ids::text, '' order by id)
  from playlists where id = any(${playlistIds})
)))`;

function itemsIn(families) {
  const items = [];
  for (const { kind, parentId, ids, lengthsMs, recent, marks } of families) {
    ids.forEach((id, at) =>
      items.push({
        id,
        kind,
        parentId,
        lengthMs: lengthsMs[at],
        isRecent: recent[at],
        marks: marks[at],
      }),
    );
  }
  return items;
}

/** What channels need to know of the library. */
@Injectable()
export class PoolsRepository extends Repository {
  /**
   * All the `items` that a channel can play, each with its `marks` for `groupLists`, and
   * the `stamp` that goes with them. They travel as lists, one for each series or album,
   * since a row for each item takes several times as long to read.
   */
  async itemsOf(channel, groupLists, options) {
    const { playlistIds, isInSequence, newSince, skipsOffline } = options;
    const canPlay = skipsOffline
      ? sql`${SCHEDULABLE} and not ${IS_OFFLINE}`
      : SCHEDULABLE;
    const { families, ...stamp } = await this.db.one(sql`
      with matched as (
        select i.id, i.kind, i.parent_id, i.duration_sec, ${canPlay} as can_play,
          i.found_at > ${newSince} as is_recent, ${marksOf(groupLists)} as marks
        from items i where ${belongsTo(channel)}
        order by i.parent_id, i.kind, can_play, ${
          isInSequence ? SEQUENCE : sql`i.id`
        }
      ), family as (
        select parent_id, kind, can_play, count(*) as size, sum(${hashOf(
          sql`marks`,
        )}) as hash,
          json_build_object(
            'kind', kind, 'parentId', parent_id, 'ids', array_agg(id),
            'lengthsMs', array_agg(round(duration_sec * 1000)),
            'recent', array_agg(is_recent), 'marks', array_agg(marks)
          ) as lists
        from matched group by parent_id, kind, can_play
      )
      select coalesce(sum(size) filter (where can_play), 0) as pool_size,
        ${digestOf(sql`hash`, playlistIds)} as pool_digest,
        json_agg(lists order by ${PARENTS_TITLE}, parent_id, kind)
          filter (where can_play) as families
      from family`);
    return { items: itemsIn(families ?? []), stamp };
  }

  /**
   * `{ poolDigest, poolSize }`. The digest changes with what a channel's rules match, but
   * not when a file goes missing. The size counts what can play.
   */
  stampOf(channel, groupLists, playlistIds) {
    return this.db.one(sql`
      select count(*) filter (where ${SCHEDULABLE}) as pool_size,
        ${digestOf(hashOf(marksOf(groupLists)), playlistIds)} as pool_digest
      from items i where ${belongsTo(channel)}`);
  }

  /** The ids in each of these playlists, by its id. */
  async playlists(ids) {
    const rows = await this.db.many(sql`
      select id, to_json(item_ids) as item_ids from playlists where id = any(${ids})`);
    return Object.fromEntries(rows.map(row => [row.id, row.itemIds]));
  }

  /** Those of `ids` that are missing, deleted, or not part of this edition. */
  goneAmong(ids) {
    return this.#setOf(sql`
      select id from unnest(${ids}::uuid[]) id
      except select id from items i where id = any(${ids}) and ${SCHEDULABLE}`);
  }

  /** Those of `ids` that a channel's `without` or `maxAge` keeps off it. */
  leftOutAmong(channel, ids) {
    return this.#setOf(sql`
      select id from items i where id = any(${ids}) and ${isLeftOutBy(
      channel,
    )}`);
  }

  /** Those of `ids` whose drive or share is away. */
  offlineAmong(ids) {
    return this.#setOf(sql`
      select id from items i where id = any(${ids}) and ${IS_OFFLINE}`);
  }

  /** What a guide says of each item, missing ones too. */
  listings(viewer, ids) {
    return this.db.many(sql`
      select i.id, i.missing, i.kind, i.title, i.series_title, i.season, i.episode,
        i.taken_at, i.artist,
        case when i.kind = 'track' then i.parent_id end as album_id,
        ${IS_OFFLINE} as is_offline
      from items i where i.id = any(${ids}) and ${allowedFor(viewer)}`);
  }

  async #setOf(query) {
    return new Set(await this.db.column(query));
  }
}
