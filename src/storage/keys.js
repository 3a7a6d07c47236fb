/** What the names of all keys of `{ serverId, profileId? }` start with. */
export const keyFolderOf = ({ serverId, profileId }) =>
  `servers/${serverId}/${profileId ? `profiles/${profileId}/` : ''}`;

const onPhone = (name, version) => ({ name, version });

const inProfile = (owner, name, version) => ({
  name: keyFolderOf(owner) + name,
  version,
});

/**
 * Everything that the app keeps in key-value storage. Raise a key's version
 * when its shape changes: what an older version wrote then reads as absent.
 * An `owner` is `{ serverId, profileId }`.
 */
export const KEYS = {
  settings: onPhone('settings', 1),
  session: onPhone('session', 1),
  lastActiveAt: onPhone('lastActiveAt', 1),
  viewSizes: onPhone('viewSizes', 1),
  downloadBin: onPhone('downloadBin', 1),
  download: (owner, itemId) => inProfile(owner, `downloads/${itemId}`, 1),
  downloadDetails: (owner, id) => inProfile(owner, `downloadDetails/${id}`, 1),
  view: (owner, viewKey) => inProfile(owner, `views/${viewKey}`, 1),
  profileValues: owner => inProfile(owner, 'values', 1),
  musicQueue: owner => inProfile(owner, 'musicQueue', 1),
  musicPlace: owner => inProfile(owner, 'musicPlace', 1),
  progressQueue: owner => inProfile(owner, 'progressQueue', 1),
};

/** Everything that the app keeps in the keychain. */
export const SECRETS = {
  token: 'deviceToken',
  pinVerifiers: 'pinVerifiers',
};
