/** `{ groups: [{ kind, total, items }] }`, with the newest few of each kind. */
export function fetchFavoriteGroups(client, { signal }) {
  return client.get('favorites/groups', { signal });
}

export function fetchFavorites(client, { kind, cursor, signal }) {
  return client.get('favorites', { params: { kind, cursor }, signal });
}

export function saveFavorite(client, itemId, { isFavorite, createdAt }) {
  return isFavorite
    ? client.put(`favorites/${itemId}`, { body: { createdAt } })
    : client.delete(`favorites/${itemId}`);
}
