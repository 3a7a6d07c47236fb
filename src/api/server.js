export const fetchServer = (client, options) => client.get('server', options);

export const updateServer = (client, changes) =>
  client.patch('server', { body: changes });
