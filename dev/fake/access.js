import { refuse } from './refuse';

export function requireHome({ isRelayed }) {
  if (isRelayed) {
    refuse(403, 'That needs this phone to be at home.', { code: 'notAtHome' });
  }
}

/** Who is calling, as `{ device, profile }`, if a route's `access` lets them. */
export function admit(state, access, headers) {
  const token = headers.authorization?.replace('Bearer ', '');
  const device = state.devices.find(candidate => candidate.token === token);
  const profile = state.profiles.find(
    ({ id }) => id === headers['x-profile-id'] && id === device?.profileId,
  );
  if (access !== 'public' && !device) {
    refuse(401, 'This device is signed out. Connect to the server again.');
  }
  if (access !== 'public' && device.isWaiting) {
    refuse(503, 'The owner has yet to confirm this phone.', {
      code: 'deviceWaiting',
    });
  }
  if (['profile', 'owner'].includes(access) && !profile) {
    refuse(403, 'Choose a profile first.', { code: 'profileNotOpen' });
  }
  if (access === 'owner' && !profile.isOwner) {
    refuse(403, 'Only the owner can do that.');
  }
  return { device, profile };
}
