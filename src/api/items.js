export const fetchItem = (client, itemId, { signal } = {}) =>
  client.get(`items/${itemId}`, { signal });
