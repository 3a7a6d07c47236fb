import sql, { join } from 'sql-template-tag';
import { z } from 'zod';
import { id } from '../../../contract/fields';

function sortOn(columns, { newestFirst = false, values }) {
  const keys = [...columns, sql`i.id`];
  const beyond = newestFirst ? sql`<` : sql`>`;
  return {
    /** Checks a place that came back in a cursor. */
    placeSchema: z.tuple([...values, id]),
    // JSON keeps the microseconds that a JavaScript date would drop.
    place: sql`json_build_array(${join(keys)})`,
    order: join(keys.map(key => (newestFirst ? sql`${key} desc` : key))),
    isAfter: place => sql`(${join(keys)}) ${beyond} (${join(place)})`,
  };
}

/** Ascends from the newest year to the undated, as `items_by_year` does. */
export const YEAR_KEY = sql`(-coalesce(i.year, 0))`;

/** The library's orders. Each one has an index with the same columns. */
export const SORTS = {
  title: sortOn([sql`i.sort_title`], { values: [z.string()] }),
  year: sortOn([YEAR_KEY, sql`i.sort_title`], {
    values: [z.int32(), z.string()],
  }),
  added: sortOn([sql`i.added_at`], {
    newestFirst: true,
    values: [z.iso.datetime({ offset: true })],
  }),
  taken: sortOn([sql`coalesce(i.taken_at, i.added_at at time zone 'UTC')`], {
    newestFirst: true,
    values: [z.iso.datetime({ local: true })],
  }),
};
