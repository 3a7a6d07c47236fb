import sql from 'sql-template-tag';
import { visibleTo } from '../access/visibility';

/** What the index is made from. The `queue_changed_item` trigger watches these. */
export const SEARCHED_COLUMNS = sql`
  i.id, i.kind, i.title, i.original_title, i.year, i.description, i.genres,
  i.moods, i.people, i.collection, i.series_title, i.artist, i.artists, i.album,
  i.folder, i.studios`;

/**
 * Visible items with their `tier`: the position of the first tsquery that they
 * match in `tiers`. Once `limit` is reached, PostgreSQL has no need to
 * look up the later tiers. `isShown` may be a narrower rule than `visibleTo`.
 */
export const itemsMatching = (viewer, tiers, limit, isShown = visibleTo) => sql`
  select tier.position as tier, i.*
  from (
    select position, query::tsquery,
      array_agg(query::tsquery) over (
        order by position rows between unbounded preceding and 1 preceding
      ) as earlier
    from jsonb_array_elements_text(${JSON.stringify(tiers)})
      with ordinality tiers (query, position)
  ) tier
  join search_entries e on e.terms @@ tier.query
  join items i on i.id = e.item_id
  where (e.terms @@ any(tier.earlier)) is not true and ${isShown(viewer)}
  order by tier.position limit ${limit}`;
