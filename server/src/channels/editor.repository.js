import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { CHANNEL_KINDS } from '../../../contract/channels';
import { allowedFor, visibleTo } from '../access/visibility';
import { Database } from '../core/database';
import { SCHEDULABLE } from './rules.sql';

const MAX_CHOICES = 50;

const playable = viewer => sql`${SCHEDULABLE} and ${visibleTo(viewer)}`;

const titled = kinds => viewer =>
  sql`
    select to_json(i.id) as value, i.title as label, i.sort_title as place,
      coalesce(i.series_title, i.artist, i.year::text) as hint, i.kind
    from items i where i.kind = any(${kinds}) and ${visibleTo(viewer)}`;

const genres = viewer => sql`
  select to_json(min(name)) as value, min(name) as label,
    sort_key(min(name)) as place, null as hint, null as kind
  from (select distinct i.genres from items i where ${playable(viewer)}) sets,
    unnest(sets.genres) name
  group by lower_each(array[name])`;

// Every folder that holds something, and those above it, the topmost first.
const folders = viewer => sql`
  select json_build_object('sourceId', s.id, 'path', path) as value,
    concat_ws('/', s.name, nullif(path, '')) as label,
    depth as place, null as hint, null as kind
  from sources s join (
    select distinct source_id, depth, array_to_string(names[1:depth], '/') as path
    from (select distinct source_id, folder from items i where ${playable(
      viewer,
    )}) used,
      string_to_array(folder, '/') names,
      generate_series(0, cardinality(names)) depth
  ) paths on paths.source_id = s.id`;

const CHOICES = {
  genres,
  folders,
  seriesIds: titled(['series']),
  itemIds: titled([...CHANNEL_KINDS, 'album']),
};

const folded = text => sql`lower(unaccent(${text}) collate "und-x-icu")`;

@Injectable()
@Dependencies(Database)
export class EditorRepository {
  constructor(db) {
    this.db = db;
  }

  async choices(viewer, { rule, q }) {
    const rows = await this.db.many(sql`
      select value, label, hint, kind from (${CHOICES[rule](viewer)}) choices
      where ${q} = '' or strpos(${folded(sql`label`)}, ${folded(q)}) > 0
      order by place, label limit ${MAX_CHOICES + 1}`);
    return {
      choices: rows.slice(0, MAX_CHOICES),
      hasMore: rows.length > MAX_CHOICES,
    };
  }

  /** The names of items and sources, by id. */
  async names(viewer, ids) {
    const rows = await this.db.many(sql`
      select id, title as name from items i
      where id = any(${ids}) and ${allowedFor(viewer)}
      union all select id, name from sources where id = any(${ids})`);
    return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
  }

  /** A series counts once, so that one long show does not decide the ranking. */
  topGenres(viewer, limit) {
    return this.db.many(sql`
      select min(name) as name, count(*) as item_count
      from items i, unnest(i.genres) name
      where ${playable(viewer)} and i.kind in ('movie', 'episode')
      group by lower_each(array[name])
      order by count(distinct coalesce(i.parent_id, i.id)) desc, 1 limit ${limit}`);
  }

  topDecades(viewer, limit) {
    return this.db.many(sql`
      select i.year / 10 * 10 as year, count(*) as item_count from items i
      where ${playable(viewer)} and i.kind = 'movie' and i.year is not null
      group by 1 order by 2 desc, 1 limit ${limit}`);
  }

  longestSeries(viewer, limit) {
    return this.db.many(sql`
      select i.parent_id as id, min(i.series_title) as title, count(*) as item_count
      from items i where ${playable(viewer)} and i.kind = 'episode'
      group by 1 order by 3 desc, 2 limit ${limit}`);
  }

  kindCounts(viewer, kinds) {
    return this.db.many(sql`
      select i.kind, count(*) as item_count from items i
      where ${playable(viewer)} and i.kind = any(${kinds})
      group by 1 order by 2 desc`);
  }
}
