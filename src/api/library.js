/** A page of `{ items, total }` for `{ kind, sort, genre, year, unwatched, offset, limit }`. */
export function fetchLibrary(client, params, { signal }) {
  return client.get('library', { params, signal });
}

/** `{ hasSources, genres, years, letters }` for `{ kind, genre, year, unwatched }`. */
export function fetchLibraryFacets(client, params, { signal }) {
  return client.get('library/facets', { params, signal });
}
