import { z } from 'zod';

const IMDB_ID = /(?<![a-z\d])tt\d{7,9}(?![a-z\d])/gi;

/** The ids, such as "tt0000417", in a file's name or a link. */
export const imdbIdsIn = text => text.toLowerCase().match(IMDB_ID) ?? [];

const NOT_AN_ID = 'Give an IMDb id such as tt0000417, or null for no match.';

/** A null `workId` says that the catalogue does not have this film or series. */
export const matchPick = z.object({
  workId: z
    .string(NOT_AN_ID)
    .regex(/^tt\d{7,9}$/, NOT_AN_ID)
    .nullable(),
});

export const workSearch = z.object({
  q: z.string().trim().max(500, 'Search for fewer words.').default(''),
});
