function setMark(client, path, isSet, body) {
  return isSet ? client.put(path, { body }) : client.delete(path);
}

export function saveFavorite(client, itemId, { isFavorite, createdAt }) {
  return setMark(client, `favorites/${itemId}`, isFavorite, { createdAt });
}

export function saveWatched(client, itemId, isWatched) {
  return setMark(client, `watched/${itemId}`, isWatched);
}

/** Takes an item out of Continue watching. */
export function deleteProgress(client, itemId) {
  return client.delete(`progress/${itemId}`);
}
