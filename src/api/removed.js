// A subscription is read as it returns, and a large source takes a while to erase.
const SLOW = { timeoutMs: 15 * 60_000 };

/** `what` is 'sources' or 'subscriptions'. */
export const fetchRemoved = (client, what, { signal }) =>
  client.get(`removed-${what}`, { signal });

export const addAgain = (client, { route }) =>
  client.post(`${route}/restore`, SLOW);

export const erase = (client, { route }) => client.delete(route, SLOW);
