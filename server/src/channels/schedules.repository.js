import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { allowedFor } from '../access/visibility';
import { Repository } from '../core/repository';
import { matching, SCHEDULABLE } from './rules.sql';

// Specials come after the last season. A subscription's items go by their dates.
const SEQUENCE = sql`
  order by parent.sort_title, i.parent_id, i.kind,
    case when i.subscription_id is not null then i.added_at end,
    coalesce(i.season = 0, false), i.season, i.episode,
    coalesce(i.disc_no, 1), i.track_no,
    i.year, i.taken_at, i.sort_title, i.id`;

const IS_OFFLINE = sql`exists (
  select from sources s where s.id = i.source_id and s.state = 'offline')`;

@Injectable()
export class SchedulesRepository extends Repository {
  pool({ rules, order }, { skipsOffline = false } = {}) {
    return this.db.many(sql`
      select i.id, i.kind, i.parent_id, round(i.duration_sec * 1000) as length_ms
      from items i left join items parent on parent.id = i.parent_id
      where ${matching(rules)}
        ${skipsOffline ? sql`and not ${IS_OFFLINE}` : empty}
      ${order === 'sequential' ? SEQUENCE : empty}`);
  }

  /** Those of `ids` that are missing, deleted, or not part of this edition. */
  async goneAmong(ids) {
    const rows = await this.db.many(sql`
      select id from unnest(${ids}::uuid[]) id
      except select id from items i where id = any(${ids}) and ${SCHEDULABLE}`);
    return new Set(rows.map(row => row.id));
  }

  /** Those of `ids` whose drive or share is away. */
  async offlineAmong(ids) {
    const rows = await this.db.many(sql`
      select id from items i where id = any(${ids}) and ${IS_OFFLINE}`);
    return new Set(rows.map(row => row.id));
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

  /** `{ id, startMs, endMs }` of every channel's schedule. */
  spans() {
    return this.db.many(sql`
      select id,
        (select min(start_ms) from channel_runs where channel_id = c.id) as start_ms,
        (
          select end_ms from channel_runs where channel_id = c.id
          order by start_ms desc limit 1
        )
      from channels c`);
  }

  /** The runs in a window. Each has at least one slot, so `limit` runs are enough for `limit` slots. */
  runsIn(channelIds, { fromMs, toMs, limit = null }) {
    return this.db.many(sql`
      select run.* from channels c, lateral (
        select channel_id, start_ms, end_ms, entries from channel_runs
        where channel_id = c.id and end_ms > ${fromMs} and start_ms < ${toMs}
        order by start_ms limit ${limit}
      ) run
      where c.id = any(${channelIds})
      order by channel_id, start_ms`);
  }

  async load(channelId) {
    const { playedIds } = await this.db.one(sql`
      select to_json(played_ids) as played_ids from channels where id = ${channelId}`);
    const always = { fromMs: 0, toMs: Number.MAX_SAFE_INTEGER };
    return { playedIds, runs: await this.runsIn([channelId], always) };
  }

  /** Call inside a transaction, whose `queries` these are. */
  async store(queries, channelId, { runs, playedIds }) {
    const rows = runs.map(run => ({
      ...run,
      ids: [...new Set(run.entries.map(entry => entry.itemId))],
    }));
    await queries.run(sql`
      update channels set played_ids = ${playedIds} where id = ${channelId}`);
    await queries.run(
      sql`delete from channel_runs where channel_id = ${channelId}`,
    );
    await queries.run(sql`
      insert into channel_runs (channel_id, start_ms, end_ms, entries, item_ids)
      select ${channelId}, * from json_to_recordset(${JSON.stringify(rows)})
        as ("startMs" bigint, "endMs" bigint, entries json, ids uuid[])`);
  }
}
