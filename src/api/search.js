/** `{ groups: [{ kind, items }], isComplete }` for `{ query, field, kind?, limit? }`. */
export function fetchSearch(client, { query, ...scope }, { signal }) {
  return client.get('search', { params: { q: query, ...scope }, signal });
}
