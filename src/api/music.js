/** `{ addresses: [{ itemId, url }] }` for `{ itemIds, device }`. What is gone has a null `url`. */
export const fetchTrackAddresses = (client, body) =>
  client.post('music/addresses', { body, isRepeatable: true });

/** `{ items }` in a random order, for `{ artistId, genre, mood }` or for all music. */
export const fetchShuffle = (client, params) =>
  client.get('music/shuffle', { params });

/** The `{ genres, moods }` that can be shuffled. */
export const fetchMusicLabels = (client, { signal }) =>
  client.get('music/labels', { signal });

export const fetchArtistTracks = (client, artistId, { signal } = {}) =>
  client.get(`music/artists/${artistId}/tracks`, { signal });

/** `{ isTimed, lines: [{ startSec, text }] }`, with no lines where there are none. */
export const fetchLyrics = (client, itemId, { signal }) =>
  client.get(`items/${itemId}/lyrics`, { signal });

/** The artists on a track or an album. */
export const fetchArtistsOf = (client, itemId, { signal }) =>
  client.get(`items/${itemId}/artists`, { signal });
