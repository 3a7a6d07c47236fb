import crypto from 'node:crypto';
import { AWAY_CODE_LENGTH, CODE_LENGTH } from '../../../contract/pairing';

const MINUTE_MS = 60_000;
const HOME_LIFETIME_MS = 10 * MINUTE_MS;
const AWAY_LIFETIME_MS = 7 * 24 * 60 * MINUTE_MS;
// Computers set their clocks back a little now and then.
const CLOCK_SLACK_MS = MINUTE_MS;
// Without 0, 1, I, L and O, which people mistake for each other.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomCode = ({ isForAway }) =>
  Array.from(
    { length: isForAway ? AWAY_CODE_LENGTH : CODE_LENGTH },
    () => CODE_ALPHABET[crypto.randomInt(CODE_ALPHABET.length)],
  ).join('');

/** The `{ createdAt, expiresAt }` of a code or a tap window that starts `now`. */
export function termFrom(now, { isForAway } = {}) {
  const lifetimeMs = isForAway ? AWAY_LIFETIME_MS : HOME_LIFETIME_MS;
  return { createdAt: now, expiresAt: new Date(now.getTime() + lifetimeMs) };
}

/** A term that starts in the future was made while the clock was ahead, and does not count. */
export const isRunning = ({ createdAt, expiresAt }, now) =>
  createdAt - now < CLOCK_SLACK_MS && now < expiresAt;

function stateOf(invitation, now) {
  if (invitation.deviceName) {
    return 'used';
  }
  return isRunning(invitation, now) ? 'open' : 'ended';
}

export const describeInvitation = (invitation, now) => ({
  id: invitation.id,
  state: stateOf(invitation, now),
  expiresAt: invitation.expiresAt,
  isForAway: invitation.isForAway,
  label: invitation.label,
  profileIds: invitation.profileIds,
  deviceName: invitation.deviceName,
});
