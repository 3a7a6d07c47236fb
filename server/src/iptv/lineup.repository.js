import { Dependencies, Injectable } from '@nestjs/common';
import sql, { join } from 'sql-template-tag';
import { visibleTo } from '../access/visibility';
import { Database } from '../core/database';

// `remote` holds the provider's password, so only the number is taken from it.
const CHANNEL = sql`i.id, i.title as name,
  coalesce(i.remote->>'number', i.track_no::text) as number`;

const FORWARDS = sql`i.subscription_id, i.track_no`;
const BACKWARDS = sql`i.subscription_id desc, i.track_no desc`;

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

/** IPTV channels, as `{ id, name, number }`, in their playlists' own order. */
@Injectable()
@Dependencies(Database)
export class LineupRepository {
  constructor(db) {
    this.db = db;
  }

  page(viewer, filters, { offset, limit }) {
    return this.db.many(sql`
      select ${CHANNEL} from items i where ${inLineup(viewer, filters)}
      order by ${FORWARDS} offset ${offset} limit ${limit}`);
  }

  async count(viewer, filters) {
    const { count } = await this.db.one(
      sql`select count(*) from items i where ${inLineup(viewer, filters)}`,
    );
    return count;
  }

  find(viewer, id) {
    return this.db.one(
      sql`select ${CHANNEL} from items i where i.id = ${id} and ${inLineup(
        viewer,
      )}`,
    );
  }

  /** `[up, down]` from a channel, going round at the ends; null where it is alone. */
  neighboursOf(viewer, id, filters) {
    const place = sql`(select subscription_id, track_no from items where id = ${id})`;
    const first = (condition, order) =>
      this.db.one(sql`
        select ${CHANNEL} from items i
        where ${inLineup(
          viewer,
          filters,
        )} and ${condition} order by ${order} limit 1`);
    const step = async (beyond, order) =>
      (await first(beyond, order)) ?? first(sql`i.id <> ${id}`, order);
    return Promise.all([
      step(sql`(${FORWARDS}) > ${place}`, FORWARDS),
      step(sql`(${FORWARDS}) < ${place}`, BACKWARDS),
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
