import {
  createProfile,
  deleteProfile,
  fetchProfiles,
  updateProfile,
} from '../api/profiles';

/**
 * The household's profiles, which are listed in the session. The server takes
 * `add`, `update` and `remove` once the owner is open or has been authorized.
 */
export function createProfiles({ session, access, deviceClient, ownerClient }) {
  const listed = () => session.get().profiles ?? [];

  return {
    open: access.open,
    /** Returns to the Profile picker. */
    close: access.close,
    authorize: access.authorize,

    async refresh() {
      const serverId = session.get().server?.id;
      const profiles = await fetchProfiles(deviceClient);
      if (serverId === session.get().server?.id) {
        session.setProfiles(profiles);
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
