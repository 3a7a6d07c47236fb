import {
  createProfile,
  deleteProfile,
  fetchProfiles,
  updateProfile,
} from '../api/profiles';
import { fetchSources } from '../api/sources';
import { fetchSubscriptions } from '../api/subscriptions';

/**
 * The household's profiles, which are listed in the session. The server takes
 * `add`, `update` and `remove` once the owner is open or has been authorized.
 */
export function createProfiles({ session, access, deviceClient, ownerClient }) {
  const listed = () => session.get().profiles ?? [];

  async function refresh() {
    const serverId = session.get().server?.id;
    const profiles = await fetchProfiles(deviceClient);
    if (serverId === session.get().server?.id) {
      session.setProfiles(profiles);
    }
  }

  return {
    open: access.open,
    /** Returns to the Profile picker. */
    close: access.close,
    authorize: access.authorize,
    isGrantUnused: access.isGrantUnused,
    releaseGrant: access.releaseGrant,
    refresh,

    /** What a profile's sources are chosen from. */
    async listSources() {
      const [folders, { items }] = await Promise.all([
        fetchSources(ownerClient, {}),
        fetchSubscriptions(ownerClient, {}),
      ]);
      return { folders, subscriptions: items };
    },

    /** Makes a new server's first profile, and enters it. */
    async addOwner(fields) {
      try {
        const owner = await createProfile(deviceClient, fields);
        await access.authorize(owner, fields.pin);
        session.setProfiles([owner]);
        session.setProfile(owner);
      } catch (error) {
        // Another phone may have been first; its owner then shows in the picker.
        await Promise.allSettled([refresh()]);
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
      await access.rememberPin(profileId, changes.pin);
      session.setProfiles(
        listed().map(profile => (profile.id === profileId ? updated : profile)),
      );
    },

    async remove(profileId) {
      await deleteProfile(ownerClient, profileId);
      session.setProfiles(listed().filter(({ id }) => id !== profileId));
    },
  };
}
