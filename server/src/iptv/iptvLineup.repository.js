import { Injectable } from '@nestjs/common';
import sql, { join } from 'sql-template-tag';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';

// `feed_entry` holds the provider's password, so only the number is taken from it.
const NUMBER = sql`coalesce(i.feed_entry->>'number', i.track_no::text)`;
const CHANNEL = sql`i.id, i.title as name, ${NUMBER} as number`;

const SORT_KEYS = {
  playlist: [sql`i.subscription_id`, sql`i.track_no`],
  // Part by part, so that 5.2 comes before 5.10.
  number: [sql`string_to_array(${NUMBER}, '.')::int[]`, sql`i.id`],
  name: [sql`i.sort_title`, sql`i.id`],
};

function inLineup(viewer, { group, favorites } = {}) {
  const conditions = [
    sql`i.kind = 'iptv'`,
    visibleTo(viewer),
    group && sql`i.genre_keys @> lower_each(${[group]})`,
    favorites &&
      sql`i.id in (select item_id from favorites where profile_id = ${viewer.profile.id})`,
  ];
  return join(conditions.filter(Boolean), ' and ');
}

const countIn = (viewer, filters) =>
  sql`select count(*) from items i where ${inLineup(viewer, filters)}`;

/** IPTV channels, as `{ id, name, number }`. */
@Injectable()
export class IptvLineupRepository extends Repository {
  page(viewer, filters, { offset, limit }) {
    return this.db.many(sql`
      select ${CHANNEL}, (${countIn(viewer, filters)}) as total
      from items i where ${inLineup(viewer, filters)}
      order by ${join(SORT_KEYS[filters.sort])}
      offset ${offset} limit ${limit}`);
  }

  count(viewer) {
    return this.db.value(countIn(viewer));
  }

  find(viewer, id) {
    return this.db.one(sql`
      select ${CHANNEL} from items i
      where i.id = ${id} and ${inLineup(viewer)}`);
  }

  /** `[up, down]` from a channel, going round at the ends; null where it is alone. */
  neighboursOf(viewer, id, filters) {
    const keys = SORT_KEYS[filters.sort];
    const forwards = join(keys);
    const backwards = join(keys.map(key => sql`${key} desc`));
    const place = sql`(select ${forwards} from items i where i.id = ${id})`;
    const first = (condition, order) =>
      this.db.one(sql`
        select ${CHANNEL} from items i
        where ${inLineup(viewer, filters)} and ${condition}
        order by ${order} limit 1`);
    const step = async (beyond, order) =>
      (await first(beyond, order)) ?? first(sql`i.id <> ${id}`, order);
    return Promise.all([
      step(sql`(${forwards}) > ${place}`, forwards),
      step(sql`(${forwards}) < ${place}`, backwards),
    ]);
  }

  /** `[{ name, count }]` */
  groups(viewer) {
    return this.db.many(sql`
      select min(name) as name, count(*)
      from items i, unnest(i.genres, i.genre_keys) as genre (name, key)
      where ${inLineup(viewer)}
      group by key order by min(i.subscription_id::text), min(i.track_no), key`);
  }
}
