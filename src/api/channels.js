export const fetchChannels = (client, { cursor, signal }) =>
  client.get('channels', { params: { cursor }, signal });

export const fetchGuide = (client, { signal, ...params }) =>
  client.get('channels/guide', { params, signal });

export const fetchChannel = (client, id, { signal }) =>
  client.get(`channels/${id}`, { signal });

export const fetchChannelGuide = (client, id, { signal, ...params }) =>
  client.get(`channels/${id}/guide`, { params, signal });

export const fetchAiring = (client, id, { signal, ...params }) =>
  client.get(`channels/${id}/airing`, { params, signal });

export const fetchChoices = (client, { signal, ...params }) =>
  client.get('channels/choices', { params, signal });

export const previewChannel = (client, body, { signal }) =>
  client.post('channels/preview', { body, signal, isRepeatable: true });

export const createChannel = (client, body) =>
  client.post('channels', { body });

export const changeChannel = (client, id, body) =>
  client.patch(`channels/${id}`, { body });

export const deleteChannel = (client, id) => client.delete(`channels/${id}`);
