/** Lets one phone in by the `code` that this gives or, unless it `isForAway`, by a tap at home. */
export async function inviteDevice(client, choices) {
  // The code is made first, since a phone that joins with a tap gets the code's
  // profiles.
  const invitation = await client.post('pairing-codes', { body: choices });
  if (!invitation.isForAway) {
    await client.post('pairing-window');
  }
  return invitation;
}

export const fetchInvitations = (client, { signal }) =>
  client.get('pairing-codes', { signal });

export const fetchInvitation = (client, invitationId, { signal }) =>
  client.get(`pairing-codes/${invitationId}`, { signal });

export const tieInvitation = (client, invitationId, profileIds) =>
  client.patch(`pairing-codes/${invitationId}`, { body: { profileIds } });

export const withdrawInvitation = (client, invitationId) =>
  client.delete(`pairing-codes/${invitationId}`);
