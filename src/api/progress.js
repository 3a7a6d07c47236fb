const CALLS = {
  played: (client, body) =>
    client.put('progress', { body, isRepeatable: true }),
  watched: (client, { itemId, ...params }) =>
    client.put(`watched/${itemId}`, { params }),
  unwatched: (client, { itemId, ...params }) =>
    client.delete(`watched/${itemId}`, { params }),
  dismissed: (client, { itemId, ...params }) =>
    client.delete(`progress/${itemId}`, { params }),
  undone: (client, { itemId, markId }) =>
    client.delete(`progress/${itemId}/marks/${markId}`),
};

/** Sends an act of contract/progressAfter.js for the open profile. */
export const saveAct = (client, { type, ...act }) => CALLS[type](client, act);

/** For a profile that this phone has opened before, and need not have open now. */
export const handInAct = (client, profileId, act) =>
  client.put(`profiles/${profileId}/progress`, {
    body: act,
    isRepeatable: true,
  });
