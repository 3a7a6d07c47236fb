import { Injectable } from '@nestjs/common';
import sql, { empty, join } from 'sql-template-tag';
import { allowedFor } from '../access/visibility';
import { Repository } from '../core/repository';
import { belongsTo, isLeftOutBy, matchesAny, SCHEDULABLE } from './rules.sql';

// Specials come after the last season. A subscription's items go by their dates.
const SEQUENCE = sql`
  parent.sort_title, i.parent_id, i.kind,
  case when i.subscription_id is not null then i.added_at end,
  coalesce(i.season = 0, false), i.season, i.episode,
  coalesce(i.disc_no, 1), i.track_no,
  i.year, i.taken_at, i.sort_title, i.id`;

const IS_OFFLINE = sql`exists (
  select from sources s where s.id = i.source_id and s.state = 'offline')`;

/** A text with a 1 or a 0 for each list of groups, as it takes the item `i` in or not. */
const marksOf = groupLists =>
  join(
    groupLists.map(
      groups => sql`case when ${matchesAny(groups)} then '1' else '0' end`,
    ),
    ' || ',
  );

/** What channels need to know of the library. */
@Injectable()
export class PoolsRepository extends Repository {
  /** All that a channel can play, in one pass, each with its `marks` for `groupLists`. */
  itemsOf(channel, groupLists, { isInSequence, newSince, skipsOffline }) {
    return this.db.many(sql`
      select i.id, i.kind, i.parent_id, round(i.duration_sec * 1000) as length_ms,
        i.found_at > ${newSince} as is_recent, ${marksOf(groupLists)} as marks
      from items i left join items parent on parent.id = i.parent_id
      where ${belongsTo(channel)} and ${SCHEDULABLE}
        ${skipsOffline ? sql`and not ${IS_OFFLINE}` : empty}
      order by ${isInSequence ? SEQUENCE : sql`i.id`}`);
  }

  /**
   * `{ poolDigest, poolSize }`. The digest changes with what a channel's rules match, but
   * not when a file goes missing. The size counts what can play.
   */
  stampOf(channel, groupLists, playlistIds) {
    return this.db.one(sql`
      select count(*) filter (where ${SCHEDULABLE}) as pool_size, md5(concat(
        sum(uuid_hash(i.id) # hashfloat8(i.duration_sec)
          # hashtext(${marksOf(groupLists)})),
        (
          select string_agg(item_ids::text, '' order by id)
          from playlists where id = any(${playlistIds})
        )
      )) as pool_digest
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
