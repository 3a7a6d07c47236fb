import zip from 'lodash/zip';
import sql from 'sql-template-tag';
import { aboutKind, kindsWhere } from '../../../contract/kinds';
import { currentIdOf } from '../access/currentIds.sql';
import { visibleTo } from '../access/visibility';
import { playingOrder } from '../items/items.sql';
import { labelsOf } from '../items/labels.sql';
import { holds } from '../search/holds.sql';
import { readQuery } from '../search/readQuery';
import { itemsMatching } from '../search/search.sql';
import { tiersOf } from '../search/tiers';
import { anyOf } from '../search/tsquery';
import { people } from './people.sql';
import { collectionsOf, playableFor } from './rules.sql';

const labelled = (labels, { q, limit }) => sql`
  select name as value, name as label, null as hint, null as kind from ${labels}
  where ${holds(sql`name`, q)} order by sort_key(name), name limit ${limit}`;

const inColumn = column => (viewer, wanted) =>
  labelled(labelsOf(column, playableFor(viewer)), wanted);

const collectionNames = viewer => sql`(
  select mode() within group (order by name) as name
  from items i, unnest(${collectionsOf(sql`i`)}) name
  where i.collection is not null and ${visibleTo(viewer)}
  group by lower_each(array[name])
) names`;

const named = (rows, { q, limit }) => sql`
  select id as value, name as label, null as hint, null as kind from (${rows}) named
  where ${holds(sql`name`, q)} order by sort_key(name), id limit ${limit}`;

const EPISODE_NUMBER = sql`
  nullif(concat_ws(' ', 'S' || i.season, 'E' || i.episode), '')`;

// "s2e5", "S2 E5" and "S02E05" all find that episode, and "s2" finds its season.
function isEpisodeFound(q) {
  const [, season, episode] = q.match(/^s(\d{1,4})(?:\s*e(\d{1,5})?)?$/i) ?? [];
  return season
    ? sql`i.season = ${season} and coalesce(i.episode = ${
        episode ?? null
      }, ${!episode})`
    : holds(sql`concat_ws(' ', ${EPISODE_NUMBER}, i.title)`, q);
}

// They come as a channel plays them, so specials are last.
const episodes = (viewer, { seriesId, q, limit }) => sql`
  select i.id as value, i.title as label, ${EPISODE_NUMBER} as hint, i.kind
  from items i
  where i.parent_id = ${currentIdOf(seriesId)} and ${playableFor(viewer)}
    and ${isEpisodeFound(q)}
  order by case when i.subscription_id is not null then i.added_at end,
    coalesce(i.season = 0, false), ${playingOrder()}
  limit ${limit}`;

const ABOVE_PATH = sql`left(path, -strpos(reverse('/' || path), '/'))`;

// Every folder that holds something, and those above it, the topmost first.
const folders = (viewer, { q, limit }) => sql`
  with recursive paths (source_id, path) as (
    select source_id, folder from items i
    where ${playableFor(viewer)} and folder is not null
    union
    select source_id, ${ABOVE_PATH} from paths
  ), labelled as (
    select source_id, path, concat_ws('/', s.name, nullif(path, '')) as label,
      cardinality(string_to_array(path, '/')) as depth
    from paths join sources s on s.id = source_id
  ), offered as (
    select * from labelled
    where ${holds(sql`label`, q)} order by depth, label limit ${limit}
  )
  select json_build_object('sourceId', source_id, 'path', path) as value, label,
    null as hint, null as kind
  from offered order by depth, label`;

const allOfKinds = (viewer, kinds) => sql`
  select 1 as tier, i.* from items i
  where i.kind = any(${kinds}) and ${visibleTo(viewer)}`;

function foundByTitle(viewer, kinds, { q, limit }) {
  const query = readQuery(q, 'title');
  const tiers = zip(...kinds.map(kind => tiersOf(kind, query, 'title')));
  return itemsMatching(viewer, tiers.map(anyOf), limit);
}

function titled(viewer, kinds, wanted) {
  const find = wanted.q ? foundByTitle : allOfKinds;
  return sql`
    select i.id as value, i.title as label,
      coalesce(i.series_title, i.artist, i.year::text) as hint, i.kind
    from (${find(viewer, kinds, wanted)}) i
    order by i.tier, i.sort_title, i.title limit ${wanted.limit}`;
}

const fitsChannel = kind =>
  kind.playsInChannels || aboutKind(kind.holds).playsInChannels;
const SHOW_KINDS = kindsWhere(kind => fitsChannel(kind) && kind.isShow);
const SINGLE_KINDS = kindsWhere(kind => fitsChannel(kind) && !kind.isShow);

/** For each rule, `(viewer, { q, limit, seriesId })` selects its `(value, label, hint, kind)`. */
export const CHOICES = {
  genres: inColumn('genres'),
  moods: inColumn('moods'),
  collections: (viewer, wanted) => labelled(collectionNames(viewer), wanted),
  people,
  folders,
  episodes,
  profiles: (_, wanted) => named(sql`select id, name from profiles`, wanted),
  playlistIds: ({ profile }, wanted) =>
    named(
      sql`select id, name from playlists where profile_id = ${profile.id}`,
      wanted,
    ),
  seriesIds: (viewer, wanted) => titled(viewer, SHOW_KINDS, wanted),
  itemIds: (viewer, wanted) => titled(viewer, SINGLE_KINDS, wanted),
};
