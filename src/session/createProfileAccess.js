import { ApiError } from '../api/ApiError';
import { closeProfileSession, openProfileSession } from '../api/profiles';
import { createTurns } from '../lib/createTurns';

// Being able to open offline later is never a reason to fail online now.
const ignoreKeychainFailure = () => {};

/**
 * Opens and closes profiles, with the server or without it. A profile that was
 * opened offline gets its session before its first call to the server.
 */
export function createProfileAccess({ session, deviceClient, offlinePins }) {
  // Held in memory only, until the server has seen it.
  let offlinePin;
  let claim = null;
  let isAuthorized = false;
  // A close that overtook the next opening would shut the wrong profile.
  const inTurn = createTurns();

  session.onReset(() => {
    claim = null;
    isAuthorized = false;
  });

  async function requestGrant(profile, pin) {
    try {
      await openProfileSession(deviceClient, profile.id, pin);
    } catch (error) {
      if (pin && error.status === 403) {
        await offlinePins
          .forgetIfMatching(profile.id, pin)
          .catch(ignoreKeychainFailure);
      }
      throw error;
    }
    await rememberPin(profile.id, pin);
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

  async function rememberPin(profileId, pin) {
    if (pin) {
      await offlinePins.remember(profileId, pin).catch(ignoreKeychainFailure);
    }
  }

  async function open(profile, pin) {
    try {
      await authorize(profile, pin);
    } catch (error) {
      const isVerdict = error.status >= 400 && error.status < 500;
      if (isVerdict || error.isCancelled) {
        throw error;
      }
      if (profile.hasPin) {
        await offlinePins.check(profile.id, pin);
      }
      offlinePin = pin;
    }
    session.setProfile(profile);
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

  // A restart has lost the PIN that the server still has to see.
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
    rememberPin,
    identify,
    onRefusal,
  };
}
