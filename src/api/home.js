/** `{ rows: [{ id, title, items }], hasSources }` for the open profile. */
export function fetchHome(client, { signal }) {
  return client.get('home', { signal });
}
