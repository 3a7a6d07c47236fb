import { fetchForbiddenIds } from '../api/downloads';
import {
  createProfile,
  deleteProfile,
  previewLimits,
  previewTitles,
  updateProfile,
} from '../api/profiles';
import { fetchSources } from '../api/sources';
import { fetchSubscriptions } from '../api/subscriptions';

/**
 * The household's profiles, which are listed in the session. The server takes
 * `add`, `update` and `remove` once the owner is open or has been authorized.
 */
export function createProfiles({
  session,
  access,
  locks,
  deviceClient,
  ownerClient,
}) {
  const listed = () => session.get().profiles ?? [];

  return {
    open: access.open,
    /** Returns to the Profile picker. */
    close: access.close,
    authorize: access.authorize,
    isGrantUnused: access.isGrantUnused,
    releaseGrant: access.releaseGrant,
    refresh: locks.refresh,

    /** Those of `itemIds` that are past a profile's limits. It need not be open. */
    forbiddenAmong: (profileId, itemIds) =>
      fetchForbiddenIds(deviceClient, { profileId, itemIds }),

    /** What a profile's sources are chosen from. */
    async listSources() {
      const [folders, { items }] = await Promise.all([
        fetchSources(ownerClient, {}),
        fetchSubscriptions(ownerClient, {}),
      ]);
      return { folders, subscriptions: items };
    },

    previewLimits: (limits, options) =>
      previewLimits(ownerClient, limits, options),
    previewTitles: (request, options) =>
      previewTitles(ownerClient, request, options),

    /** Makes a new server's first profile, and enters it. */
    async addOwner(fields) {
      try {
        const owner = await createProfile(deviceClient, fields);
        await access.authorize(owner, fields.pin);
        session.setProfiles([owner]);
        session.setProfile(owner);
      } catch (error) {
        // Another phone may have been first; its owner then shows in the picker.
        await Promise.allSettled([locks.refresh()]);
        throw error;
      }
    },

    async add(fields) {
      const profile = await createProfile(ownerClient, fields);
      const others = listed().filter(({ id }) => id !== profile.id);
      session.setProfiles([...others, profile]);
      return profile;
    },

    async update(profileId, changes) {
      const updated = await updateProfile(ownerClient, profileId, changes);
      session.updateProfile(updated);
      await locks.remember(updated, changes.pin);
    },

    async remove(profileId) {
      await deleteProfile(ownerClient, profileId);
      session.setProfiles(listed().filter(({ id }) => id !== profileId));
    },
  };
}
