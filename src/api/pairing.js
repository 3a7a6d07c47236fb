export const pairDevice = (client, { deviceName, code }) =>
  client.post('pair', { body: { deviceName, code } });

export const unpairDevice = (client, options) => client.delete('pair', options);
