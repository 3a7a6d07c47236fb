// The server answers once it has read the source, and a large playlist takes minutes.
const READING = { timeoutMs: 15 * 60_000 };

export const fetchSubscriptions = (client, { signal }) =>
  client.get('subscriptions', { signal });

export const previewSubscription = (client, body) =>
  client.post('subscriptions/preview', { body, ...READING });

export const addSubscription = (client, body) =>
  client.post('subscriptions', { body, ...READING });

export const refreshSubscription = (client, id) =>
  client.post(`subscriptions/${id}/refresh`, READING);

export const removeSubscription = (client, id) =>
  client.delete(`subscriptions/${id}`, READING);

/** `{ url }`, which is null until the owner has chosen a directory. */
export const fetchDirectory = (client, { signal }) =>
  client.get('podcasts/directory', { signal });

export const chooseDirectory = (client, body) =>
  client.put('podcasts/directory', { body });

export const searchDirectory = (client, params) =>
  client.get('podcasts/directory/search', { params });

export const subscribeFromDirectory = (client, feedUrl) =>
  client.post('podcasts/directory/subscriptions', {
    body: { feedUrl },
    ...READING,
  });

export const importOpml = (client, body) =>
  client.post('podcasts/import', { body, ...READING });

/** A page of a podcast's episodes or a YouTube channel's videos. */
export const fetchEpisodes = (client, showId, { signal, ...params }) =>
  client.get(`items/${showId}/episodes`, { params, signal });
