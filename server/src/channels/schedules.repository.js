import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';

@Injectable()
export class SchedulesRepository extends Repository {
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

  /** The runs in a window, for each `{ id, limit? }` up to that many of its channel's. */
  runsIn(channels, { fromMs, toMs }) {
    return this.db.many(sql`
      select run.*
      from json_to_recordset(${JSON.stringify(
        channels,
      )}) c (id uuid, "limit" integer),
      lateral (
        select channel_id, start_ms, end_ms, entries from channel_runs
        where channel_id = c.id and end_ms > ${fromMs} and start_ms < ${toMs}
        order by start_ms limit c."limit"
      ) run
      order by channel_id, start_ms`);
  }

  async load(id) {
    const stored = await this.db.one(sql`
      select rounds_at_ms, (
        select coalesce(json_object_agg(mix, json_build_object(
          'playedIds', played_ids, 'earlierIds', earlier_ids, 'skippedIds', skipped_ids
        )), '{}')
        from channel_rounds where channel_id = c.id
      ) as rounds
      from channels c where id = ${id}`);
    const always = { fromMs: 0, toMs: Number.MAX_SAFE_INTEGER };
    return { ...stored, runs: await this.runsIn([{ id }], always) };
  }

  /** Call inside a transaction, whose `queries` these are. */
  async store(queries, id, { runs, rounds, roundsAtMs }) {
    const runRows = runs.map(run => ({
      ...run,
      ids: [...new Set(run.entries.map(entry => entry.itemId))].filter(Boolean),
    }));
    const roundRows = Object.entries(rounds).map(([mix, round]) => ({
      mix,
      ...round,
    }));
    await queries.run(sql`
      update channels set rounds_at_ms = ${roundsAtMs} where id = ${id}`);
    await queries.run(sql`delete from channel_runs where channel_id = ${id}`);
    await queries.run(sql`
      insert into channel_runs (channel_id, start_ms, end_ms, entries, item_ids)
      select ${id}, * from json_to_recordset(${JSON.stringify(runRows)})
        as ("startMs" bigint, "endMs" bigint, entries json, ids uuid[])`);
    await queries.run(sql`delete from channel_rounds where channel_id = ${id}`);
    await queries.run(sql`
      insert into channel_rounds (channel_id, mix, played_ids, earlier_ids, skipped_ids)
      select ${id}, * from json_to_recordset(${JSON.stringify(roundRows)})
        as (mix text, "playedIds" uuid[], "earlierIds" uuid[], "skippedIds" uuid[])`);
  }
}
