// The server's console loads this file unbundled, so it can import no package.

const MAX_NAMES = 3;

/** Which of `profiles` a device or an invitation is tied to: "Only Kit and Sam". */
export function describeTies({ profileIds }, profiles) {
  if (!profileIds) {
    return 'All profiles';
  }
  const names = profiles
    .filter(profile => profileIds.includes(profile.id))
    .map(profile => profile.name);
  if (names.length === 0) {
    return 'No profiles';
  }
  if (names.length > MAX_NAMES) {
    return `${names.length} profiles`;
  }
  const last = names.pop();
  return names.length > 0
    ? `Only ${names.join(', ')} and ${last}`
    : `Only ${last}`;
}

export const describeLastUser = ({ lastProfileName }) =>
  lastProfileName && `Last used by ${lastProfileName}`;

export function nameInvitation({ isForAway, label }) {
  if (!isForAway) {
    return 'Ten-minute code';
  }
  return `Link for ${label ?? 'someone away'}`;
}

/** What the owner is told before a device loses any of its profiles. */
export const NARROWING_NOTE =
  'The other profiles leave this device, and so do their downloads.';

/** What the owner is asked about a device that has waited since a restore. */
export function confirmationQuestion(device, profiles) {
  const ties = describeTies(device, profiles);
  const seen = ties[0].toLowerCase() + ties.slice(1);
  return {
    title: `Confirm ${device.name}?`,
    message: `It will see ${seen}, with the PINs and limits of the backup's day. For a child's device, set any later ones again first. If it has been lost since, sign it out instead.`,
    confirmLabel: 'Confirm device',
  };
}
