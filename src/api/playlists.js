import { MAX_PAGE_SIZE } from '../../contract/fields';
import { MAX_LOOKUP_IDS } from '../../contract/playlists';

/** With an `itemId`, each playlist says whether it `hasItem`. */
export function fetchPlaylists(client, { itemId, cursor, signal }) {
  return client.get('playlists', { params: { itemId, cursor }, signal });
}

export function fetchPlaylist(client, id, { signal } = {}) {
  return client.get(`playlists/${id}`, { signal });
}

export function createPlaylist(client, { name, itemIds }) {
  return client.post('playlists', { body: { name, itemIds } });
}

/** Fails with 409 if the playlist has changed since its `updatedAt`. */
export function savePlaylist(client, { id, name, itemIds, updatedAt }) {
  return client.put(`playlists/${id}`, {
    body: { name, itemIds, updatedAt },
  });
}

export function deletePlaylist(client, id) {
  return client.delete(`playlists/${id}`);
}

/** List items in the order of `ids`, without those that cannot play. */
export async function lookUpItems(client, ids, { signal } = {}) {
  const lookups = [];
  for (let start = 0; start < ids.length; start += MAX_LOOKUP_IDS) {
    const body = { itemIds: ids.slice(start, start + MAX_LOOKUP_IDS) };
    lookups.push(
      client.post('items/lookup', { body, signal, isRepeatable: true }),
    );
  }
  return (await Promise.all(lookups)).flat();
}

export function fetchPlaylistFiles(client, { cursor, signal }) {
  const params = { cursor, limit: MAX_PAGE_SIZE };
  return client.get('playlist-files', { params, signal });
}

/** Resolves to `{ playlist, leftOutCount, leftOut }`. */
export function importPlaylistFile(client, fileId) {
  return client.post(`playlist-files/${fileId}/import`);
}
