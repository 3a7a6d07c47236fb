import { OWNERS_PIN_NEEDED } from '../../contract/profileLimits';
import { ApiError } from '../api/ApiError';
import { fetchLocks, fetchProfiles, verifyOwnersPin } from '../api/profiles';

const OWN_PIN_UNKNOWN =
  'Open this profile once while your server is in reach. After that it opens offline too, until its PIN changes.';
const OWNERS_PIN_UNKNOWN =
  "Offline, this phone takes only an owner's PIN that was once entered here with your server in reach.";

// If the keychain fails, only opening offline suffers, so the online call still
// succeeds.
const ignoreKeychainFailure = () => {};

const isPinRefusal = ({ status }) => [403, 429].includes(status);

/** Whether the server gave no verdict on a PIN, so that the phone has to check it. */
export const isUnanswered = ({ status, isCancelled }) =>
  !isCancelled && !(status >= 400 && status < 500);

/** A profile that version 0.1 stored has no `lockId` to compare. */
function hasNewPin(profile, freshProfiles) {
  const { lockId } = freshProfiles.find(({ id }) => id === profile?.id) ?? {};
  return Boolean(lockId) && 'lockId' in profile && lockId !== profile.lockId;
}

/** What this phone knows of the household's PINs and lockouts. */
export function createLocks({ session, deviceClient, offlinePins }) {
  /** Learns of the profiles with their limits, and of changed PINs and lockouts. */
  async function refresh() {
    const serverId = session.get().server?.id;
    const isSameServer = () => serverId === session.get().server?.id;
    const askedIn = session.get().profile;
    const profiles = await fetchProfiles(deviceClient);
    if (!isSameServer()) {
      return;
    }
    // Both are compared, since a slow answer may be older than a PIN just entered here.
    if (
      [askedIn, session.get().profile].every(one => hasNewPin(one, profiles))
    ) {
      session.setProfile(null);
    }
    session.setProfiles(profiles);
    const { ownerLocks, openedProfileIds } = await fetchLocks(deviceClient);
    if (isSameServer()) {
      session.setOwnerLocks(ownerLocks);
      await offlinePins
        .upgrade(profiles, openedProfileIds)
        .catch(ignoreKeychainFailure);
    }
  }

  /**
   * Waits for the server's answer to a PIN. A refusal may begin a lockout, so
   * the locks are then reloaded.
   */
  const refreshIfRefused = answer =>
    answer.catch(async error => {
      if (isPinRefusal(error)) {
        await Promise.allSettled([refresh()]);
      }
      throw error;
    });

  async function remember({ lockId }, pin) {
    if (lockId && pin) {
      await offlinePins.remember(lockId, pin).catch(ignoreKeychainFailure);
    }
  }

  /** Throws as the server would: 403 when wrong, 429 when locked out. */
  async function checkOffline(locks, pin, whenUnknown) {
    const { verdict, waitMs } = await offlinePins.check(
      locks,
      pin,
      session.serverNow(),
    );
    if (verdict === 'lockedOut') {
      const minutes = Math.ceil(waitMs / 60_000);
      throw new ApiError(`Too many wrong PINs. Try again in ${minutes} min.`, {
        status: 429,
      });
    }
    if (verdict === 'unknown') {
      throw new ApiError(whenUnknown, { reason: 'offline' });
    }
    if (verdict === 'wrong') {
      throw new ApiError("That PIN isn't right. Try again.", { status: 403 });
    }
  }

  /** A device that is tied to some profiles may list no owner. */
  function locksOfOwners() {
    const { profiles, ownerLocks } = session.get();
    const listed = (profiles ?? []).filter(profile => profile.isOwner);
    const isUnlisted = lock =>
      !listed.some(owner => owner.lockId === lock.lockId);
    return [...listed, ...ownerLocks.filter(isUnlisted)];
  }

  async function checkOwnersPin(pin) {
    if (!pin) {
      throw new ApiError("This needs an owner's PIN.", {
        status: 403,
        body: { code: OWNERS_PIN_NEEDED },
      });
    }
    try {
      await remember(
        await refreshIfRefused(verifyOwnersPin(deviceClient, pin)),
        pin,
      );
    } catch (error) {
      if (!isUnanswered(error)) {
        throw error;
      }
      await checkOffline(locksOfOwners(), pin, OWNERS_PIN_UNKNOWN);
    }
  }

  return {
    refresh,
    refreshIfRefused,
    remember,
    checkOwnersPin,
    checkOwnPinOffline: (profile, pin) =>
      checkOffline([profile], pin, OWN_PIN_UNKNOWN),
  };
}
