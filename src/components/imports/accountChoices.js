import { newProfile } from '../../../contract/profiles';
import {
  LEFT_OUT,
  NEW_PROFILE,
  suggestProfiles,
} from '../../../contract/wording/describeImport';
import { formatCount } from '../../../contract/wording/formatText';

const MAX_NAME_LENGTH = newProfile.shape.name.maxLength;

/**
 * `{ account, goesTo, fields }` for each account, with the owner's `changes` (by the
 * account's id) over the suggestions. An account goes to a profile's id, to
 * `LEFT_OUT` or to `NEW_PROFILE`, which is then made from the `fields`.
 */
export function choicesFor(found, { profiles, server }, changes) {
  const suggested = suggestProfiles(found, profiles);
  // A phone that is tied to some profiles may not add one.
  const allowed = goesTo =>
    server.isTied && goesTo === NEW_PROFILE ? LEFT_OUT : goesTo;
  return found.accounts.map(account => ({
    account,
    goesTo: allowed(suggested[account.id]),
    fields: { name: account.name.slice(0, MAX_NAME_LENGTH), ageLimit: null },
    ...changes[account.id],
  }));
}

/** What the server is sent to run an import with these choices. */
export function runBodyOf(choices) {
  const body = { profiles: {}, newProfiles: {} };
  for (const { account, goesTo, fields } of choices) {
    if (goesTo === NEW_PROFILE) {
      body.newProfiles[account.id] = fields;
    } else if (goesTo !== LEFT_OUT) {
      body.profiles[account.id] = goesTo;
    }
  }
  return body;
}

/** Warns of new profiles that would see everything, since one may be a child's. */
export function describeUnlimited(choices) {
  const { length } = choices.filter(
    ({ goesTo, fields }) => goesTo === NEW_PROFILE && fields.ageLimit === null,
  );
  return length > 0
    ? `This adds ${formatCount(length, 'profile')} with no age limit.`
    : null;
}
