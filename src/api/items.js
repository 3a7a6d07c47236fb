/** An item in full. A podcast or YouTube channel brings only its newest child. */
export const fetchItem = (client, itemId, { signal } = {}) =>
  client.get(`items/${itemId}`, { params: { maxEpisodes: 1 }, signal });
