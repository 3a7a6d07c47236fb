import { randomUUID } from 'node:crypto';
import { needsOwnersPinToOpen } from '../../contract/profileLimits';
import { newProfile, NO_LIMITS, profileChanges } from '../../contract/profiles';
import { requireUntied, seesProfile } from './devices';
import { checkOwnersPin, checkPin, describeLock, lastProfileOn } from './locks';
import { describePicks, limitRoutes, withChanges } from './picks';
import { parseOrRefuse, refuse } from './refuse';

function presentProfile(state, profile) {
  const { id, name, avatar, pin, isOwner } = profile;
  const { ageLimit, allowUnrated, sourceIds } = { ...NO_LIMITS, ...profile };
  return {
    id,
    name,
    avatar,
    hasPin: Boolean(pin),
    ...describeLock(profile),
    isOwner,
    ageLimit,
    allowUnrated,
    sourceIds,
    picks: describePicks(state, profile),
  };
}

export function profileRoutes({ route, state }) {
  const present = profile => presentProfile(state, profile);
  const seenBy = device =>
    state.profiles.filter(({ id }) => seesProfile(device, id));
  const find = (id, device) =>
    seenBy(device).find(profile => profile.id === id) ??
    refuse(404, 'That profile no longer exists.');

  route('GET /profiles', 'device', ({ device }) => seenBy(device).map(present));

  route('POST /profiles', 'device', ({ body, device, profile }) => {
    requireUntied(device);
    const isOwner = state.profiles.length === 0;
    if (!isOwner && !profile?.isOwner) {
      refuse(403, 'Only the owner can do that.');
    }
    const fields = parseOrRefuse(newProfile, body);
    if (isOwner && !fields.pin) {
      refuse(400, 'An owner needs a PIN.');
    }
    const blank = { id: randomUUID(), avatar: 'lamp' };
    const added = { ...withChanges(blank, fields), isOwner };
    state.profiles.push(added);
    return present(added);
  });

  route('PATCH /profiles/:id', 'owner', ({ params, body, device }) => {
    const changes = parseOrRefuse(profileChanges, body);
    for (const other of state.devices) {
      if (changes.pin && other !== device) {
        other.openedProfileIds = other.openedProfileIds?.filter(
          id => id !== params.id,
        );
      }
    }
    const profile = find(params.id, device);
    return present(Object.assign(profile, withChanges(profile, changes)));
  });

  route('DELETE /profiles/:id', 'owner', ({ params, device }) => {
    if (find(params.id, device).isOwner) {
      refuse(409, "The owner's profile can't be deleted.");
    }
    state.profiles = state.profiles.filter(({ id }) => id !== params.id);
  });

  route('POST /profiles/:id/session', 'device', request => {
    const { params, device } = request;
    const profile = find(params.id, device);
    const last = lastProfileOn(state, device);
    if (profile.pin) {
      checkPin(profile, request);
    } else if (needsOwnersPinToOpen(present(profile), last && present(last))) {
      checkOwnersPin(state, request);
    }
    device.profileId = profile.id;
    device.lastProfileId = profile.id;
    device.openedProfileIds = [...(device.openedProfileIds ?? []), profile.id];
    return present(profile);
  });

  route('DELETE /session', 'device', ({ device }) => {
    device.profileId = null;
  });

  limitRoutes({ route, state });
}
