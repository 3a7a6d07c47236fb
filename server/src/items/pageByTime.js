import { z } from 'zod';
import { id } from '../../../contract/fields';
import { readCursor, writeCursor } from './cursors';

const placeSchema = z.tuple([z.iso.datetime({ offset: true }), id]);

/**
 * `{ rows, nextCursor }` of a list that runs from newest to oldest.
 * `read({ after, limit })` gives rows that each have a `place`, `[time, id]`.
 */
export async function pageByTime({ cursor, limit }, read) {
  const after = cursor && readCursor(cursor, placeSchema);
  const found = await read({ after, limit: limit + 1 });
  const rows = found.slice(0, limit);
  return {
    rows,
    nextCursor: found.length > limit ? writeCursor(rows.at(-1).place) : null,
  };
}
