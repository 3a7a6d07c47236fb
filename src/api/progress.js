export const saveProgress = (client, entry) =>
  client.put('progress', { body: entry });
