import { createHash } from 'node:crypto';
import { OWNERS_PIN_NEEDED } from '../../contract/profileLimits';
import { NO_LIMITS } from '../../contract/profiles';
import { refuse } from './refuse';

const WRONG_PINS_BEFORE_LOCKOUT = 5;
const LOCKOUT_MS = 60_000;

const digestOf = value =>
  createHash('md5').update(JSON.stringify(value)).digest('hex');

/** Its id follows the PIN, so that a test can change a PIN in place. */
export const describeLock = ({ id, pin, lockedUntil = null }) => ({
  lockId: pin ? digestOf([id, pin]) : null,
  lockedUntil,
});

/** It too follows whatever a test changes in place. */
export const limitsStampOf = ({ profiles, items }) =>
  digestOf([
    profiles.map(profile => ({ ...profile, wrongPins: undefined })),
    items.filter(item => item.isForbidden).map(item => item.id),
  ]);

export function lastProfileOn(state, device) {
  const profile = state.profiles.find(({ id }) => id === device.lastProfileId);
  return profile && { ...NO_LIMITS, ...profile };
}

export function checkPin(profile, { body, now }, code) {
  if (Date.parse(profile.lockedUntil) > now) {
    refuse(429, 'Too many wrong PINs. Try again in 1 minute.');
  }
  if (!body?.pin) {
    refuse(403, 'This needs a PIN.', { code });
  }
  if (profile.pin !== body.pin) {
    profile.wrongPins = (profile.wrongPins ?? 0) + 1;
    if (profile.wrongPins >= WRONG_PINS_BEFORE_LOCKOUT) {
      profile.lockedUntil = new Date(now + LOCKOUT_MS).toISOString();
    }
    refuse(403, "That PIN isn't right.");
  }
  profile.wrongPins = 0;
}

const ownersOf = state => state.profiles.filter(({ isOwner }) => isOwner);

/** The owner whose PIN the request holds. */
export function checkOwnersPin(state, request) {
  const owners = ownersOf(state);
  const owner = owners.find(({ pin }) => pin === request.body?.pin);
  checkPin(owner ?? owners[0], request, OWNERS_PIN_NEEDED);
  return owner;
}

export function lockRoutes({ route, state }) {
  route('GET /locks', 'device', ({ device }) => ({
    ownerLocks: ownersOf(state).map(describeLock),
    openedProfileIds: device.openedProfileIds ?? [],
  }));

  route('POST /locks/owners-pin', 'device', request => {
    const { lockId } = describeLock(checkOwnersPin(state, request));
    return { lockId };
  });
}
