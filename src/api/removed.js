// A subscription is read as it returns, and a large source takes a while to remove or erase.
const SLOW = { timeoutMs: 15 * 60_000 };

export const removeSource = (client, sourceId) =>
  client.delete(`sources/${sourceId}`, SLOW);

/** `what` is 'sources' or 'subscriptions'. */
export const fetchRemoved = (client, what, { signal }) =>
  client.get(`removed-${what}`, { signal });

export const addAgain = (client, { route }) =>
  client.post(`${route}/restore`, SLOW);

export const erase = (client, { route }) => client.delete(route, SLOW);
