// A work is `{ id, type, title, year, endYear, runtimeMin, isAdult, directors, cast }`.
// A match is `{ id, kind, title, fileName, durationSec, episodeCount, workId, work,
// isPicked, candidates }`, with the id of our film or series.

// The server describes every episode of a series before it answers.
const SLOW = { timeoutMs: 120_000 };

/** `{ isInUse }`: whether the library has details from the catalogue. */
export function fetchCatalogueUse(client, { signal }) {
  return client.get('catalogue', { signal });
}

/** A page of the matches that wait for the owner's pick. */
export function fetchDoubtfulMatches(client, { cursor, limit, signal }) {
  return client.get('doubtful-matches', { params: { cursor, limit }, signal });
}

/** The match, with `hasCatalogue`. Without a catalogue it has a `workId` at most. */
export function fetchMatch(client, itemId, { signal }) {
  return client.get(`items/${itemId}/match`, { signal });
}

/** A null `workId` leaves the item without a match. */
export function pickMatch(client, itemId, workId) {
  return client.put(`items/${itemId}/match`, { body: { workId }, ...SLOW });
}

export function forgetPick(client, itemId) {
  return client.delete(`items/${itemId}/match`, SLOW);
}

export function searchWorks(client, q, { signal }) {
  return client.get('catalogue/works', { params: { q }, signal });
}
