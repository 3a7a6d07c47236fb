// A sleeping drive has 40 s to answer.
const SLOW_TIMEOUT_MS = 120_000;

export function fetchSources(client, { signal }) {
  return client.get('sources', { signal });
}

export function addSource(client, { type, path }) {
  return client.post('sources', {
    body: { type, path },
    timeoutMs: SLOW_TIMEOUT_MS,
  });
}

export function moveSource(client, sourceId, path) {
  return client.patch(`sources/${sourceId}`, {
    body: { path },
    timeoutMs: SLOW_TIMEOUT_MS,
  });
}

export function scanSource(client, sourceId) {
  return client.post(`sources/${sourceId}/scan`);
}

export function scanAllSources(client) {
  return client.post('scan');
}

/** A page of `{ path, reason }` for the files that could not be read. */
export function fetchProblems(client, sourceId, { cursor, signal }) {
  return client.get(`sources/${sourceId}/problems`, {
    params: { cursor },
    signal,
  });
}

/** `{ path, parent, folders }`. An empty path gives the home folder and the drives. */
export function fetchFolders(client, path, { withHidden, signal }) {
  return client.get('folders', {
    params: { path, withHidden },
    signal,
    timeoutMs: SLOW_TIMEOUT_MS,
  });
}
