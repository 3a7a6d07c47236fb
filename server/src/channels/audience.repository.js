import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { CHANNEL_KINDS } from '../../../contract/channelRules';
import { allowedFor } from '../access/visibility';
import { Repository } from '../core/repository';
import { belongsTo, SCHEDULABLE } from './rules.sql';

const TITLE = sql`coalesce(i.series_title, i.title)`;
const STRICTEST_FIRST = sql`i.min_age desc nulls last, i.sort_title, i.id`;

const forbiddenMatches = (viewer, channel, kinds) => sql`
  from items i
  where i.kind = any(${kinds}) and not ${allowedFor(viewer)}
    and ${belongsTo(channel)} and ${SCHEDULABLE}`;

/** Finds what is forbidden on a channel, which is what the viewer may not see. */
@Injectable()
export class AudienceRepository extends Repository {
  /** Each profile's name, and what `allowedFor` needs of it. */
  profiles() {
    return this.db.many(sql`
      select id, name, age_limit, allow_unrated, source_ids,
        exists (select from picks where profile_id = p.id) as has_picks
      from profiles p order by created_at`);
  }

  /** The kinds of which the library holds something forbidden. */
  forbiddenKinds(viewer) {
    return this.db.column(sql`
      select distinct kind from items i
      where kind = any(${CHANNEL_KINDS}) and not ${allowedFor(viewer)}`);
  }

  /**
   * Of the channels in `spans`, each `{ id, fromMs, toMs }`, the ids of those whose
   * runs then hold something forbidden.
   */
  async schedulingForbidden(viewer, spans) {
    const rows = await this.db.many(sql`
      select span.id, exists (
        select from channel_runs, unnest(item_ids) entry (id)
        join items i on i.id = entry.id
        where channel_id = span.id and end_ms > "fromMs" and start_ms <= "toMs"
          and not ${allowedFor(viewer)}
      ) as is_forbidden
      from json_to_recordset(${JSON.stringify(spans)})
        span (id uuid, "fromMs" bigint, "toMs" bigint)`);
    return rows.filter(row => row.isForbidden).map(row => row.id);
  }

  /** Whether a channel's rules take in something forbidden of these `kinds`. */
  matchesForbidden(viewer, channel, kinds) {
    return this.db.value(
      sql`select exists (select ${forbiddenMatches(viewer, channel, kinds)})`,
    );
  }

  /** Whether a channel's rules take in anything at all. */
  matchesAnything(channel) {
    return this.db.value(sql`
      select exists (
        select from items i where ${belongsTo(channel)} and ${SCHEDULABLE})`);
  }

  /** The `{ title }` of the most strictly rated of those, if there are any. */
  worstMatch(viewer, channel, kinds) {
    return this.db.one(sql`
      select ${TITLE} as title ${forbiddenMatches(viewer, channel, kinds)}
      order by ${STRICTEST_FIRST} limit 1`);
  }

  /** `{ id, title }` of each of `ids` that is forbidden, the most strictly rated first. */
  forbiddenAmong(viewer, ids) {
    return this.db.many(sql`
      select id, ${TITLE} as title from items i
      where id = any(${ids}) and not ${allowedFor(viewer)}
      order by ${STRICTEST_FIRST}`);
  }
}
