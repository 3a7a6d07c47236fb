/** The key of the view that holds the answer to `fetchItem`. */
export const itemViewKey = itemId => `item:${itemId}`;

/** An item with all its details. A podcast or YouTube channel brings only its newest child. */
export const fetchItem = (client, itemId, { signal } = {}) =>
  client.get(`items/${itemId}`, { params: { maxEpisodes: 1 }, signal });
