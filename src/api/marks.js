function setMark(client, path, isSet) {
  return isSet ? client.put(path) : client.delete(path);
}

export function saveFavorite(client, itemId, isFavorite) {
  return setMark(client, `favorites/${itemId}`, isFavorite);
}

export function saveWatched(client, itemId, isWatched) {
  return setMark(client, `watched/${itemId}`, isWatched);
}

/** Takes an item out of Continue watching. */
export function deleteProgress(client, itemId) {
  return client.delete(`progress/${itemId}`);
}
