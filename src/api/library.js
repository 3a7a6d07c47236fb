/** A page of `{ items, total }` for `{ kind, sort, genre, year, unwatched, offset, limit }`. */
export function fetchLibrary(client, params, { signal }) {
  return client.get('library', { params, signal });
}

/** `{ hasSources, genres, years, letters }` for `{ kind, genre, year, unwatched }`. */
export function fetchLibraryFacets(client, params, { signal }) {
  return client.get('library/facets', { params, signal });
}

/** `{ reason }` for which the profile's limits hide some of a `kind`: 'age', 'choice' or null. */
export function fetchWhyHidden(client, kind, { signal }) {
  return client.get('library/hidden', { params: { kind }, signal });
}
