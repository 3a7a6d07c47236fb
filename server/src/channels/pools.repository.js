import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import flatMap from 'lodash/flatMap';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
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
  sql`coalesce(sum(uuid_hash(id) # hashfloat8(duration_sec) # hashint8(${marks})), 0)`;

const stampFrom = ({ hash, size }, playlists) => ({
  poolDigest: createHash('sha1')
    .update(JSON.stringify([hash, playlists]))
    .digest('hex'),
  poolSize: size,
});

/** A family is the items of one kind that share a series or an album, or that have none. */
function itemsIn(family) {
  const { kind, parentId } = family;
  const recentIds = new Set(family.recentIds?.split(' '));
  const lengthsMs = family.lengthsMs.split(' ');
  const marks = family.marks.split(' ');
  return family.ids.split(' ').map((id, at) => ({
    id,
    kind,
    parentId,
    lengthMs: Number(lengthsMs[at]),
    isRecent: recentIds.size > 0 && recentIds.has(id),
    marks: Number(marks[at]),
  }));
}

/** What channels need to know of the library. */
@Injectable()
export class PoolsRepository extends Repository {
  /**
   * All the `items` that a channel can play, each with its `marks` for `groupLists`, the
   * `absentItems` that it can't just now, the item ids of its `playlists` by their own,
   * and the `stamp` that goes with these.
   */
  async itemsOf(channel, groupLists, { playlistIds, ...options }) {
    const playlists = await this.#playlists(playlistIds);
    const families = await this.#familiesOf(channel, groupLists, options);
    const [playable, absent] = partition(families, 'canPlay');
    const totals = {
      hash: sumBy(families, 'hash'),
      size: sumBy(playable, 'size'),
    };
    return {
      items: flatMap(sortBy(playable, 'title', 'parentId', 'kind'), itemsIn),
      absentItems: flatMap(absent, itemsIn),
      playlists,
      stamp: stampFrom(totals, playlists),
    };
  }

  /**
   * `{ poolDigest, poolSize }`. The digest changes with what a channel's rules match, but
   * not when a file goes missing. The size counts what can play.
   */
  async stampOf(channel, groupLists, playlistIds) {
    const hash = hashOf(marksOf(groupLists));
    const totals = await this.db.one(sql`
      select ${hash} as hash, count(*) filter (where ${SCHEDULABLE}) as size
      from items i where ${belongsTo(channel)}`);
    return stampFrom(totals, await this.#playlists(playlistIds));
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

  /** A row for each item takes several times as long to read, and so do arrays and JSON. */
  #familiesOf(channel, groupLists, { isInSequence, newSince, skipsOffline }) {
    const canPlay = skipsOffline
      ? sql`${SCHEDULABLE} and not ${IS_OFFLINE}`
      : SCHEDULABLE;
    const marks = marksOf(groupLists);
    const order = isInSequence ? SEQUENCE : sql`i.id`;
    return this.db.many(sql`
      with matched as (
        select i.id, i.kind, i.parent_id, i.duration_sec, ${canPlay} as can_play,
          i.found_at > ${newSince} as is_recent, ${marks} as marks
        from items i where ${belongsTo(channel)}
        order by i.parent_id, i.kind, can_play, ${order}
      )
      select parent_id, kind, can_play,
        (select sort_title from items where id = matched.parent_id) as title,
        string_agg(id::text, ' ') as ids,
        string_agg(id::text, ' ') filter (where is_recent) as recent_ids,
        string_agg(round(duration_sec * 1000)::text, ' ') as lengths_ms,
        string_agg(marks::text, ' ') as marks,
        count(*) as size, ${hashOf(sql`marks`)} as hash
      from matched group by parent_id, kind, can_play`);
  }

  async #playlists(ids) {
    const rows = await this.db.many(sql`
      select id, to_json(item_ids) as item_ids from playlists
      where id = any(${ids}) order by id`);
    return Object.fromEntries(rows.map(row => [row.id, row.itemIds]));
  }

  async #setOf(query) {
    return new Set(await this.db.column(query));
  }
}
