import zip from 'lodash/zip';
import sql from 'sql-template-tag';
import { aboutKind, kindsWhere } from '../../../contract/kinds';
import { visibleTo } from '../access/visibility';
import { labelsOf } from '../items/labels.sql';
import { holds } from '../search/holds.sql';
import { readQuery } from '../search/readQuery';
import { itemsMatching } from '../search/search.sql';
import { tiersOf } from '../search/tiers';
import { anyOf } from '../search/tsquery';
import { playableFor } from './rules.sql';

const genres = (viewer, { q, limit }) => sql`
  select name as value, name as label, null as hint, null as kind
  from ${labelsOf('genres', playableFor(viewer))}
  where ${holds(sql`name`, q)} order by sort_key(name), name limit ${limit}`;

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

/** For each rule, `(viewer, { q, limit })` selects its `(value, label, hint, kind)`. */
export const CHOICES = {
  genres,
  folders,
  seriesIds: (viewer, wanted) => titled(viewer, SHOW_KINDS, wanted),
  itemIds: (viewer, wanted) => titled(viewer, SINGLE_KINDS, wanted),
};
