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

/** `{ movies, series, ratedSinceCount }` for unsaved limits. Each kind has `{ seenCount, total }`. */
export const previewLimits = (client, body, { signal }) =>
  client.post('limits-preview', { body, signal, isRepeatable: true });

/** A page of movies and series, each with its rating, its `minAges` and its saved `pick`. */
export const previewTitles = (client, body, { signal }) =>
  client.post('limits-preview/titles', { body, signal, isRepeatable: true });
