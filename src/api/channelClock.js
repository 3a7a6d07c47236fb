export const fetchTimeZones = (client, { signal }) =>
  client.get('channels/time-zones', { signal });

/** Ready-made channels. Those with a clock keep the time of `timeZone`. */
export const fetchReadyMade = (client, { timeZone, signal }) =>
  client.get('channels/suggestions', { params: { timeZone }, signal });
