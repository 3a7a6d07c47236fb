export const fetchSong = (client, stationId, { signal }) =>
  client.get(`radio/${stationId}/song`, { signal });

export const fetchIptvGroups = (client, { signal }) =>
  client.get('iptv/groups', { signal });

export const fetchIptvChannels = (client, { signal, ...params }) =>
  client.get('iptv/channels', { params, signal });

export const fetchIptvGuide = (client, { signal, ...params }) =>
  client.get('iptv/guide', { params, signal });

export const fetchIptvAiring = (client, id, params) =>
  client.get(`iptv/channels/${id}/airing`, { params });

export const fetchProgrammes = (client, id, { signal, ...params }) =>
  client.get(`iptv/channels/${id}/guide`, { params, signal });
