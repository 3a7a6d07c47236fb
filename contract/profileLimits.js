import { NO_LIMITS } from './profiles';

const seesUnrated = ({ ageLimit, allowUnrated }) =>
  ageLimit === null || allowUnrated;

/**
 * Whether a profile's age limit and its `pick` of a title, if any, let through a
 * part of that title which is rated `minAge`. The server's access/visibility.js
 * decides what is shown. This lets a phone compare two profiles offline.
 */
export function letsThrough(limits, pick, minAge) {
  if (pick && !pick.isAllowed) {
    return false;
  }
  if (minAge === null) {
    return Boolean(pick) || seesUnrated(limits);
  }
  return minAge <= Math.max(limits.ageLimit ?? Infinity, pick?.upToAge ?? 0);
}

// A profile's `picks` hold `{ isAllowed, upToAge, minAges }` under a key for each
// title. A profile that an earlier version stored on the phone has none.
function hidesPickedTitle(limits, others) {
  const picked = [limits, others].flatMap(({ picks = {} }) =>
    Object.entries(picks),
  );
  return picked.some(([key, { minAges }]) =>
    minAges.some(
      minAge =>
        letsThrough(others, others.picks?.[key], minAge) &&
        !letsThrough(limits, limits.picks?.[key], minAge),
    ),
  );
}

/** Whether `limits` hide anything that the `others` let through. */
export function isStricter(limits, others) {
  const isYounger =
    (limits.ageLimit ?? Infinity) < (others.ageLimit ?? Infinity);
  const lacksSource =
    limits.sourceIds !== null &&
    !others.sourceIds?.every(id => limits.sourceIds.includes(id));
  return (
    isYounger ||
    lacksSource ||
    (seesUnrated(others) && !seesUnrated(limits)) ||
    hidesPickedTitle(limits, others)
  );
}

export const isLimited = profile => isStricter(profile, NO_LIMITS);

/**
 * A header on every answer to a paired device. Its value means nothing, but
 * changes whenever a PIN, a lockout, a limit or a rating may have changed.
 */
export const LIMITS_STAMP = 'x-limits-stamp';

/** The `code` of a refusal that an owner's PIN would lift. */
export const OWNERS_PIN_NEEDED = 'ownersPinNeeded';

// In both rules, `lastProfile` is the one that the device last had open, if any.

/**
 * Moving to a less limited profile needs an owner's PIN, unless that profile
 * has a PIN of its own.
 */
export const needsOwnersPinToOpen = (profile, lastProfile) =>
  Boolean(lastProfile) && !profile.hasPin && isStricter(lastProfile, profile);

export const needsOwnersPinToSignOut = lastProfile =>
  Boolean(lastProfile) && isLimited(lastProfile);
