/** `{ groups: [{ kind, items }] }` for the words in `query`, looked for in `field`. */
export function fetchSearch(client, { query, field }, { signal }) {
  return client.get('search', { params: { q: query, field }, signal });
}
