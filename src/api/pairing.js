export const pairDevice = (client, { deviceName, code }) =>
  client.post('pair', { body: { deviceName, code } });

/** Asks a relay for the `{ remoteId }` of the home that gave out `code`. */
export const findHome = (relayClient, code) =>
  relayClient.post('find-home', { body: { code } });

export const unpairDevice = (client, pin, options) =>
  client.delete('pair', { ...options, body: pin && { pin } });

export const fetchDevices = (client, { signal }) =>
  client.get('devices', { signal });

export const removeDevice = (client, deviceId) =>
  client.delete(`devices/${deviceId}`);

/** Lets one phone in, by a tap at home or by the `code` that this gives. */
export async function inviteDevice(client) {
  await client.post('pairing-window');
  return client.post('pairing-codes');
}
