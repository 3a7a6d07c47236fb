import { randomUUID } from 'node:crypto';
import { newProfile, NO_LIMITS, profileChanges } from '../../contract/profiles';
import { parseOrRefuse, refuse } from './refuse';

const WRONG_PINS_BEFORE_LOCKOUT = 5;

function present(profile) {
  const { id, name, avatar, pin, isOwner } = profile;
  const { ageLimit, allowUnrated, sourceIds } = { ...NO_LIMITS, ...profile };
  return {
    id,
    name,
    avatar,
    hasPin: Boolean(pin),
    isOwner,
    ageLimit,
    allowUnrated,
    sourceIds,
  };
}

function checkPin(profile, pin) {
  if (profile.wrongPins >= WRONG_PINS_BEFORE_LOCKOUT) {
    refuse(429, 'Too many wrong PINs. Try again in 1 minute.');
  }
  if (profile.pin && profile.pin !== pin) {
    profile.wrongPins = (profile.wrongPins ?? 0) + 1;
    refuse(403, "That PIN isn't right.");
  }
  profile.wrongPins = 0;
}

export function profileRoutes({ route, state }) {
  const find = id =>
    state.profiles.find(profile => profile.id === id) ??
    refuse(404, 'That profile no longer exists.');

  route('GET /profiles', 'device', () => state.profiles.map(present));

  route('POST /profiles', 'device', ({ body, profile }) => {
    const isOwner = state.profiles.length === 0;
    if (!isOwner && !profile?.isOwner) {
      refuse(403, 'Only the owner can do that.');
    }
    const fields = parseOrRefuse(newProfile, body);
    if (isOwner && !fields.pin) {
      refuse(400, 'An owner needs a PIN.');
    }
    const added = { id: randomUUID(), avatar: 'lamp', ...fields, isOwner };
    state.profiles.push(added);
    return present(added);
  });

  route('PATCH /profiles/:id', 'owner', ({ params, body }) =>
    present(
      Object.assign(find(params.id), parseOrRefuse(profileChanges, body)),
    ),
  );

  route('DELETE /profiles/:id', 'owner', ({ params }) => {
    if (find(params.id).isOwner) {
      refuse(409, "The owner's profile can't be deleted.");
    }
    state.profiles = state.profiles.filter(({ id }) => id !== params.id);
  });

  route('POST /profiles/:id/session', 'device', ({ params, body, device }) => {
    const profile = find(params.id);
    checkPin(profile, body?.pin);
    device.profileId = profile.id;
    device.openedProfileIds = [...(device.openedProfileIds ?? []), profile.id];
    return present(profile);
  });

  route('DELETE /session', 'device', ({ device }) => {
    device.profileId = null;
  });
}
