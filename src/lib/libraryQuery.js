import { aboutKind } from '../../contract/kinds';

const SORTS = [
  { value: 'title', label: 'Title', reason: 'A to Z' },
  { value: 'added', label: 'Date added', reason: 'Latest first' },
  { value: 'year', label: 'Year', reason: 'Newest first' },
];

const BY_DATE_SHOT = {
  value: 'taken',
  label: 'Date shot',
  reason: 'Latest first',
};

/** The orders that a kind of item can be listed in. */
export const sortsOf = kind =>
  aboutKind(kind).isShot ? [BY_DATE_SHOT, ...SORTS] : SORTS;

export const NO_FILTERS = {
  genre: undefined,
  year: undefined,
  unwatched: undefined,
};

/** The `{ name, label }` of each filter that is on. */
export function activeFiltersOf({ genre, year, unwatched }) {
  return [
    genre && { name: 'genre', label: genre },
    year && { name: 'year', label: String(year) },
    unwatched && { name: 'unwatched', label: 'Unwatched' },
  ].filter(Boolean);
}
