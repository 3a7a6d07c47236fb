import { needsOwnersPinToOpen } from '../../contract/profileLimits';
import { ApiError } from '../api/ApiError';
import { closeProfileSession, openProfileSession } from '../api/profiles';
import { createTurns } from '../utils/createTurns';
import { isUnanswered } from './createLocks';

/**
 * Opens and closes profiles, with the server or without it. A profile that was
 * opened offline is opened on the server before its first call. The server's
 * holding a profile open for this phone is called a grant.
 */
export function createProfileAccess({ session, deviceClient, locks }) {
  // Held in memory only, until the server has seen it.
  let offlinePin;
  let claim = null;
  let isAuthorized = false;
  // Calls run in order, since a late close would close the profile that was
  // opened after it.
  const inTurn = createTurns();

  session.onReset(() => {
    claim = null;
    isAuthorized = false;
  });

  async function requestGrant(profile, pin) {
    const opened = await locks.refreshIfRefused(
      openProfileSession(deviceClient, profile.id, pin),
    );
    session.updateProfile(opened);
    await locks.remember(opened, pin);
  }

  /** Has the server check the PIN, without entering the profile. It holds until `close`. */
  const authorize = (profile, pin) =>
    inTurn(async () => {
      await requestGrant(profile, pin);
      isAuthorized = true;
      session.setGrantedProfileId(profile.id);
    });

  /** Whether the server holds a profile open that nobody on this phone is in. */
  function isGrantUnused() {
    const { profile, grantedProfileId } = session.get();
    return Boolean(grantedProfileId) && !profile && !isAuthorized;
  }

  const releaseGrant = () =>
    inTurn(async () => {
      if (isGrantUnused()) {
        await closeProfileSession(deviceClient);
        session.setGrantedProfileId(null);
      }
    });

  // A PIN sheet may have stood open while the profile changed.
  const latest = profile => session.findProfile(profile.id) ?? profile;

  /** `pin` is the profile's own, or an owner's where that is needed. */
  async function open(profile, pin) {
    // The server may not know who was last here, so it is asked to check in any case.
    if (needsOwnersPinToOpen(latest(profile), session.lastProfile())) {
      await locks.checkOwnersPin(pin);
    }
    try {
      await authorize(profile, pin);
    } catch (error) {
      if (!isUnanswered(error)) {
        throw error;
      }
      if (latest(profile).hasPin) {
        await locks.checkOwnPinOffline(latest(profile), pin);
      }
      offlinePin = pin;
    }
    session.setProfile(latest(profile));
  }

  function close() {
    offlinePin = undefined;
    isAuthorized = false;
    session.setProfile(null);
  }

  function closeIfOpen(profileId) {
    if (session.get().profile?.id === profileId) {
      close();
    }
  }

  async function claimSession(profile) {
    try {
      await inTurn(() => requestGrant(profile, offlinePin));
      session.setGrantedProfileId(profile.id);
      offlinePin = undefined;
    } catch (error) {
      if (![403, 404, 429].includes(error.status)) {
        throw error;
      }
      closeIfOpen(profile.id);
      throw new ApiError('Choose your profile again.', { status: 403 });
    } finally {
      claim = null;
    }
  }

  /** The id of the open profile, once the server holds it open too. */
  async function identify() {
    const { profile, grantedProfileId } = session.get();
    if (profile && profile.id !== grantedProfileId) {
      claim ??= claimSession(profile);
      await claim;
    }
    return profile?.id;
  }

  function onRefusal(error, profileId) {
    if (error.body?.code === 'profileNotOpen') {
      closeIfOpen(profileId);
    }
  }

  // A profile that was opened offline is closed after a restart, since the PIN
  // that the server has yet to check is lost.
  const restored = session.get();
  if (
    restored.profile?.hasPin &&
    restored.profile.id !== restored.grantedProfileId
  ) {
    close();
  }

  return {
    open,
    close,
    authorize,
    isGrantUnused,
    releaseGrant,
    identify,
    onRefusal,
  };
}
