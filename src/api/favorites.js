/** `{ groups: [{ kind, total, items }] }`, with the newest few of each kind. */
export function fetchFavoriteGroups(client, { signal }) {
  return client.get('favorites/groups', { signal });
}

export function fetchFavorites(client, { kind, cursor, signal }) {
  return client.get('favorites', { params: { kind, cursor }, signal });
}
