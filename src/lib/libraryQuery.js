export const SORTS = [
  { value: 'title', label: 'Title', reason: 'A to Z' },
  { value: 'added', label: 'Date added', reason: 'Latest first' },
  { value: 'year', label: 'Year', reason: 'Newest first' },
];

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
