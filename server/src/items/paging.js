import { z } from 'zod';
import { id } from '../../../contract/fields';
import { readCursor, writeCursor } from './cursors';

/** The order of a list whose places are `[time, id]`. */
export const BY_TIME = {
  sort: 'time',
  placeSchema: z.tuple([z.iso.datetime({ offset: true }), id]),
};

/**
 * `{ rows, total, nextCursor }` of a list that may change between two pages.
 * `read({ after, limit })` gives rows that each have a `place`. A cursor carries
 * the total, so that only the first page has to `count()`.
 */
export async function pageByPlace(
  { cursor, limit },
  { sort, placeSchema, read, count },
) {
  const start = cursor
    ? readCursor(
        cursor,
        z.object({ sort: z.literal(sort), after: placeSchema, total: z.int() }),
      )
    : {};
  const [found, total] = await Promise.all([
    read({ after: start.after, limit: limit + 1 }),
    start.total ?? count(),
  ]);
  const rows = found.slice(0, limit);
  const after = found.length > limit && rows.at(-1).place;
  const nextCursor = after ? writeCursor({ sort, after, total }) : null;
  return { rows, total, nextCursor };
}

/** The same for a short list. `read({ offset, limit })` gives rows that each have the `total`. */
export async function pageByOffset({ cursor, limit }, read) {
  const offset = cursor ? readCursor(cursor, z.int32().min(0)) : 0;
  const rows = await read({ offset, limit });
  const total = rows[0]?.total ?? 0;
  const next = offset + limit;
  return { rows, total, nextCursor: next < total ? writeCursor(next) : null };
}
