export const fetchRevision = (client, { signal }) =>
  client.get('channels/revision', { signal });
