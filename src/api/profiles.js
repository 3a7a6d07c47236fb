export const fetchProfiles = client => client.get('profiles');

export const createProfile = (client, fields) =>
  client.post('profiles', { body: fields });

export const updateProfile = (client, profileId, changes) =>
  client.patch(`profiles/${profileId}`, { body: changes });

export const deleteProfile = (client, profileId) =>
  client.delete(`profiles/${profileId}`);

export const openProfileSession = (client, profileId, pin) =>
  client.post(`profiles/${profileId}/session`, { body: { pin } });

export const closeProfileSession = client => client.delete('session');

/** `{ ownerLocks: [{ lockId, lockedUntil }], openedProfileIds }` */
export const fetchLocks = client => client.get('locks');

/** The `{ lockId }` of the owner whose PIN it is. It opens no profile. */
export const verifyOwnersPin = (client, pin) =>
  client.post('locks/owners-pin', { body: { pin } });
