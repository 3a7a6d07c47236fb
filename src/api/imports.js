// The server may have to wake a drive, and then search its folders.
const SEARCH_TIMEOUT_MS = 120_000;

/** `{ movieCount, seriesCount }` of the titles that have nothing but a name. */
export const fetchMissingDetails = (client, { signal }) =>
  client.get('missing-details', { signal });

/**
 * `[{ product, path, problem }]` for the data folders at or below `path`. With
 * no path, they are those in the usual places.
 */
export const fetchPlaces = (client, { path, signal }) =>
  client.get('import-places', {
    params: { path },
    signal,
    timeoutMs: SEARCH_TIMEOUT_MS,
  });

export const fetchImports = (client, { signal }) =>
  client.get('imports', { signal });

/** Starts reading a folder for its preview, which changes nothing in the library. */
export const addImport = (client, path) =>
  client.post('imports', { body: { path }, timeoutMs: SEARCH_TIMEOUT_MS });

/** A page of `{ kind, title, path, reason }`. */
export const fetchUnmatched = (client, importId, { cursor, signal }) =>
  client.get(`imports/${importId}/unmatched`, { params: { cursor }, signal });

export const runImport = (client, importId, body) =>
  client.post(`imports/${importId}/run`, { body });

export const changeImport = (client, importId, changes) =>
  client.patch(`imports/${importId}`, { body: changes });

export const takeBackImport = (client, importId) =>
  client.delete(`imports/${importId}`);
