import { z } from 'zod';
import { AVATARS } from '../../../contract/avatars';
import { newProfile, NO_LIMITS } from '../../../contract/profiles';

/**
 * The profile sheet's rules. It gives the fields to send: blank cells keep the
 * PIN that a profile already has, and switching the PIN off clears it. An owner
 * has no limits.
 */
export function profileFormSchema(profile) {
  return newProfile
    .extend({ hasPin: z.boolean(), pin: z.string() })
    .transform(({ hasPin, pin, ...fields }) => {
      if (!hasPin && !fields.isOwner) {
        return { ...fields, pin: null };
      }
      return profile.hasPin && pin === '' ? fields : { ...fields, pin };
    })
    .transform(fields =>
      fields.isOwner
        ? { ...fields, ...NO_LIMITS, newPicks: undefined }
        : fields,
    )
    .pipe(newProfile);
}

/** What a new profile starts as, with a picture that nobody has yet. */
export function blankProfile(household) {
  const isFree = avatar => !household.some(other => other.avatar === avatar);
  const avatar = AVATARS.find(isFree) ?? AVATARS[0];
  return { name: '', avatar, hasPin: false, isOwner: false, ...NO_LIMITS };
}

export function isLastOwner(profile, household) {
  const owners = household.filter(other => other.isOwner);
  return Boolean(profile?.isOwner) && owners.length === 1;
}
