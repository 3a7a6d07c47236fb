import { ApiError } from '../api/ApiError';
import { createStore } from '../lib/createStore';
import { isStricter } from '../lib/profileLimits';
import { KEYS, profileFolder, serverFolder } from '../storage/keys';
import { createTokenKeeper } from './createTokenKeeper';

const UNPAIRED = {
  // { id, name, edition, publicKey, homeUrl, remoteId, remoteUrl, lastSeen },
  // and `isHomeDirect`: homeUrl is the server's own, and not a name or a proxy.
  server: null,
  // Null until the server has listed them once.
  profiles: null,
  profile: null,
  // The profile that the server holds open for this phone. It lags behind
  // `profile` when that was opened offline.
  grantedProfileId: null,
  clockOffsetMs: 0,
  // The name of a server that signed this phone out, for Connect to explain.
  revokedBy: null,
};

function listen(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Which server this phone is paired with, and who is using it. It is whole on
 * the first frame and makes no calls; `pairing` and `profiles` change it.
 */
export function createSession({ storage, secrets }) {
  const store = createStore({ ...UNPAIRED, ...storage.read(KEYS.session) });
  const token = createTokenKeeper(secrets);
  const resetListeners = new Set();
  const forgetListeners = new Set();
  const restrictListeners = new Set();

  function change(changes) {
    const before = store.get();
    const after = { ...before, ...changes };
    storage.write(KEYS.session, after);
    store.set(after);
    if (before.profile?.id !== after.profile?.id) {
      resetListeners.forEach(listener => listener());
    }
  }

  function owner() {
    const { server, profile } = store.get();
    return profile && { serverId: server.id, profileId: profile.id };
  }

  function forget(scope) {
    storage.removeFolder(
      scope.profileId ? profileFolder(scope) : serverFolder(scope.serverId),
    );
    forgetListeners.forEach(listener => listener(scope));
  }

  function setProfiles(profiles) {
    const { server, profile } = store.get();
    const before = store.get().profiles ?? [];
    const ownerOf = ({ id }) => ({ serverId: server.id, profileId: id });
    const find = id => profiles.find(candidate => candidate.id === id);
    const deleted = before.filter(old => !find(old.id));
    const restricted = before.filter(
      old => find(old.id) && isStricter(find(old.id), old),
    );

    // Closing takes away whatever is on screen or playing past the new limits.
    const mustClose = restricted.some(({ id }) => id === profile?.id);
    change({ profiles, profile: mustClose ? null : find(profile?.id) ?? null });
    deleted.map(ownerOf).forEach(forget);
    restricted
      .map(ownerOf)
      .forEach(scope => restrictListeners.forEach(listener => listener(scope)));
  }

  /** Returns to Connect and keeps all else, for when the phone pairs again. */
  async function revoke(refusedToken) {
    const isCurrent = refusedToken === (await token.read());
    const { server } = store.get();
    if (isCurrent && server) {
      change({ ...UNPAIRED, revokedBy: server.name });
      await token.discard();
    }
  }

  async function readToken() {
    const value = await token.read();
    if (!value) {
      // A phone restored from a backup has its storage but not its keychain.
      await revoke(value);
      throw new ApiError('Connect to your server again.', { status: 401 });
    }
    return value;
  }

  return {
    get: store.get,
    subscribe: store.subscribe,
    readToken,
    revoke,
    setProfiles,

    /** `{ serverId, profileId }` of the open profile, or null. */
    owner,
    isOpenFor: other =>
      Boolean(other) && other.profileId === owner()?.profileId,

    /** The time on the server's clock, in milliseconds. */
    serverNow: () => Date.now() + store.get().clockOffsetMs,

    /** The open profile changed or closed: personal stores start afresh. */
    onReset: listener => listen(resetListeners, listener),

    /**
     * What the phone holds for `{ serverId, profileId? }` must go, because the
     * user signed out or the profile was deleted. A 401 is not such a case.
     */
    onForget: listener => listen(forgetListeners, listener),

    /** `{ serverId, profileId }` has stricter limits, so what is stored for it may be past them. */
    onRestrict: listener => listen(restrictListeners, listener),

    setProfile: profile => change({ profile }),
    setGrantedProfileId: grantedProfileId => change({ grantedProfileId }),
    setClockOffset: clockOffsetMs => change({ clockOffsetMs }),
    updateServer: changes =>
      change({ server: { ...store.get().server, ...changes } }),

    async begin(server, deviceToken) {
      await token.save(deviceToken);
      change({ ...UNPAIRED, server });
    },

    async end() {
      const { server } = store.get();
      change(UNPAIRED);
      if (server) {
        forget({ serverId: server.id });
      }
      await token.discard();
    },
  };
}
