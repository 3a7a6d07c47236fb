import { z } from 'zod';
import { pageQuery } from './fields';
import { LISTED_KINDS } from './kinds';

export const SEARCH_FIELDS = [
  'all',
  'title',
  'actor',
  'artist',
  'album',
  'genre',
  'year',
  'mood',
];

/** A query parameter that counts as left out when it is sent empty. */
const unlessBlank = schema =>
  z.preprocess(value => (value === '' ? undefined : value), schema);

export const libraryFilters = z.object({
  kind: unlessBlank(z.enum(LISTED_KINDS).optional()),
  genre: unlessBlank(z.string().max(200).optional()),
  year: unlessBlank(z.coerce.number().int().min(0).max(9999).optional()),
  unwatched: unlessBlank(z.stringbool().optional()),
});

export const kindQuery = libraryFilters.pick({ kind: true });

export const libraryQuery = z.object({
  ...libraryFilters.shape,
  ...pageQuery.shape,
  sort: unlessBlank(
    z.enum(['title', 'added', 'year', 'taken']).default('title'),
  ),
  offset: z.coerce.number().int().min(0).max(10_000_000).default(0),
});

export const searchQuery = z.object({
  q: z.string().max(500, 'Search for fewer words.').default(''),
  field: unlessBlank(z.enum(SEARCH_FIELDS).default('all')),
  kind: libraryFilters.shape.kind,
  limit: pageQuery.shape.limit.unwrap().default(20),
});

export const personQuery = z.object({
  name: z.string('Give a name.').trim().min(1, 'Give a name.').max(300),
});

/** `today` is the date on the phone, for "On this day". */
export const homeQuery = z.object({ today: z.iso.date().optional() });

export const favoritesQuery = pageQuery.extend({
  kind: libraryFilters.shape.kind,
});
