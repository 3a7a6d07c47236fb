import sql, { join } from 'sql-template-tag';
import { kindsWhere } from '../../../contract/kinds';
import { visibleTo } from '../access/visibility';
import { holds } from '../search/holds.sql';
import { readQuery } from '../search/readQuery';
import { itemsMatching } from '../search/search.sql';
import { tiersOf } from '../search/tiers';
import { anyOf, exactly, startingWith } from '../search/tsquery';

// A library can hold half a million credits, so names come from only so many items.
const ITEMS_READ = 1000;

const WORKS = kindsWhere(kind => kind.hasCredits && !kind.isEpisode);
const PARTS = ['episode', 'track'];
const FIELDS_WITH_NAMES = ['actor', 'artist', 'other'];

// Ids are random, so the first of them are a fair sample.
const sampled = viewer => sql`
  select i.* from unnest(${WORKS}::text[]) wanted, lateral (
    select people, artists from items i
    where i.kind = wanted and ${visibleTo(viewer)}
    order by i.id limit ${ITEMS_READ / 2}
  ) i`;

/** Works come before episodes and tracks, of which one person can have hundreds. */
function found(viewer, q) {
  const query = readQuery(q, 'actor');
  const ways = [
    kind => [exactly(kind, 'person', query.whole)],
    kind => [startingWith(kind, 'person', query.whole)],
    kind => FIELDS_WITH_NAMES.flatMap(field => tiersOf(kind, query, field)),
  ];
  const tiers = [WORKS, PARTS]
    .flatMap(kinds => ways.map(way => kinds.flatMap(way)))
    .filter(queries => queries.length > 0);
  return itemsMatching(viewer, tiers.map(anyOf), ITEMS_READ);
}

const hasEachWordOf = q =>
  join(
    q.split(/\s+/).map(word => holds(sql`name`, word)),
    ' and ',
  );

/** Actors, directors and artists, with their roles as the hint. The most credited come first. */
export const people = (viewer, { q, limit }) => sql`
  with credits as materialized (
    select name, array_agg(distinct role) as roles, count(*) as uses
    from (${q ? found(viewer, q) : sampled(viewer)}) i, lateral (
      select name, role from jsonb_to_recordset(i.people) as (name text, role text)
      union all select unnest(i.artists), 'artist'
    ) credit
    group by name
  )
  select name as value, name as label,
    initcap(array_to_string(roles, ', ')) as hint, 'person' as kind
  from credits where ${hasEachWordOf(q)}
  order by lower(name) = lower(${q}) desc, uses desc, name limit ${limit}`;
