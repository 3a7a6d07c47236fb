export const saveProgress = (client, entry) =>
  client.put('progress', { body: entry });

/** For a profile that this phone has opened before, and need not have open now. */
export const handInProgress = (client, profileId, entry) =>
  client.put(`profiles/${profileId}/progress`, { body: entry });
