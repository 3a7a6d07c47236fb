export const pairDevice = (client, { deviceName, code }) =>
  client.post('pair', { body: { deviceName, code } });

/** Asks a relay for the `{ remoteId }` of the home that gave out `code`. */
export const findHome = (relayClient, code) =>
  relayClient.post('find-home', { body: { code } });

export const unpairDevice = (client, options) => client.delete('pair', options);

export const fetchDevices = (client, { signal }) =>
  client.get('devices', { signal });

export const updateDevice = (client, deviceId, changes) =>
  client.patch(`devices/${deviceId}`, { body: changes });

export const confirmDevice = (client, deviceId) =>
  client.post(`devices/${deviceId}/confirmation`, { isRepeatable: true });

export const removeDevice = (client, deviceId) =>
  client.delete(`devices/${deviceId}`);
