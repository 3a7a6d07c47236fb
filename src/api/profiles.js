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
