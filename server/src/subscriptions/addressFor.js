import { withoutSecrets } from '../fetching/addresses';

/** A private feed's key can be any part of its path, so only an owner at home gets more than the site. */
export const addressFor = ({ profile, isAway }, address) =>
  address &&
  (profile.isOwner && !isAway
    ? withoutSecrets(address)
    : new URL(address).origin);
