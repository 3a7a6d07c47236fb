import { Injectable } from '@nestjs/common';
import sql, { raw } from 'sql-template-tag';
import { Repository } from '../core/repository';

/** The columns that say when something happened, by table. */
const DATES = {
  progress: ['updated_at', 'watched_at', 'unwatched_at'],
  history: ['played_at'],
  favorites: ['created_at'],
  playlists: ['updated_at'],
  items: ['added_at', 'found_at'],
  sources: ['scanned_at'],
  subscriptions: ['refreshed_at'],
  devices: ['created_at', 'last_seen_at'],
  download_claims: ['asked_at'],
};

@Injectable()
export class ClockRepository extends Repository {
  /** The last span that began by `now`, or null. */
  lastSpanBy(now) {
    return this.db.one(sql`
      select * from clock_spans where started_at <= ${now}
      order by started_at desc limit 1`);
  }

  /** All spans that began at `from` or later as one, or null. */
  spansFrom(from) {
    return this.db.one(sql`
      select min(started_at) as started_at, max(ended_at) as ended_at
      from clock_spans where started_at >= ${from} having count(*) > 0`);
  }

  saveSpan(startedAt, endedAt) {
    return this.db.run(sql`
      insert into clock_spans as span values (${startedAt}, ${endedAt})
      on conflict (started_at) do update
      set ended_at = greatest(span.ended_at, excluded.ended_at)`);
  }

  /** When a viewer last did something by `now`, or `since` if that is later. */
  async lastActAt(since, now) {
    const { at } = await this.db.one(sql`
      select greatest(
        ${since},
        (select max(updated_at) from progress where updated_at <= ${now}),
        (select max(created_at) from favorites where created_at <= ${now}),
        (select max(updated_at) from playlists where updated_at <= ${now})
      ) as at`);
    return at;
  }

  /**
   * Moves every date from `from` on back by `shiftMs`, to between `earliest` and
   * `latest`, and forgets the spans of that time.
   */
  moveDatesBack({ from, shiftMs, earliest, latest }) {
    const shift = sql`${shiftMs} * interval '1 millisecond'`;
    return this.db.transaction(async db => {
      for (const [table, names] of Object.entries(DATES)) {
        for (const column of names.map(name => raw(name))) {
          await db.run(sql`
            update ${raw(table)} set ${column} =
              least(${latest}, greatest(${earliest}, ${column} - ${shift}))
            where ${column} >= ${from}`);
        }
      }
      await db.run(sql`delete from clock_spans where started_at >= ${from}`);
    });
  }
}
