/** `{ items }` that are like this one. */
export function fetchSimilar(client, itemId, { signal }) {
  return client.get(`items/${itemId}/similar`, { signal });
}

/** `{ name, roles, pictureUrl, items }` of someone in a cast or crew. */
export function fetchPerson(client, name, { signal }) {
  return client.get('people', { params: { name }, signal });
}
