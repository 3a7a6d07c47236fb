import sql, { join } from 'sql-template-tag';
import { z } from 'zod';
import { id } from '../../../contract/fields';

/**
 * An order for a list with cursors. A row's `place` is its sort keys and its id, and
 * the next page starts after that place. `values` are the schemas of those keys.
 */
export function sortOn(expressions, { columns, newestFirst = false, values }) {
  const keys = [...expressions, sql`i.id`];
  const beyond = newestFirst ? sql`<` : sql`>`;
  return {
    /** What the order is worked out from. */
    columns: columns ?? join(expressions),
    /** Checks a place that came back in a cursor. */
    placeSchema: z.tuple([...values, id]),
    // JSON keeps the microseconds that a JavaScript date would drop.
    place: sql`json_build_array(${join(keys)})`,
    order: join(keys.map(key => (newestFirst ? sql`${key} desc` : key))),
    isAfter: place => sql`(${join(keys)}) ${beyond} (${join(place)})`,
  };
}

/** The library's orders. Each one has an index with the same columns. */
export const SORTS = {
  title: sortOn([sql`i.sort_title`], { values: [z.string()] }),
  year: sortOn([sql`i.year_key`, sql`i.sort_title`], {
    values: [z.int32(), z.string()],
  }),
  added: sortOn([sql`i.added_at`], {
    newestFirst: true,
    values: [z.iso.datetime({ offset: true })],
  }),
  taken: sortOn([sql`coalesce(i.taken_at, i.added_at at time zone 'UTC')`], {
    newestFirst: true,
    columns: sql`i.taken_at, i.added_at`,
    values: [z.iso.datetime({ local: true })],
  }),
};
