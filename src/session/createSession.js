import { isStricter } from '../../contract/profileLimits';
import { ApiError } from '../api/ApiError';
import { keyFolderOf, KEYS } from '../storage/keys';
import { createEmitter } from '../utils/createEmitter';
import { createStore } from '../utils/createStore';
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
  // Those that have left `profiles`. Their unsent progress is still handed in.
  formerProfileIds: [],
  // `{ lockId, lockedUntil }` of each owner, whether or not it is listed here.
  ownerLocks: [],
  clockOffsetMs: 0,
  // The name of a server that signed this phone out, for Connect to explain.
  revokedBy: null,
  // `{ serverId, profiles, formerProfileIds }` of that server, whose things are still on the phone.
  leftBehind: null,
};

/**
 * Which server this phone is paired with, and who is using it. It is loaded
 * before the first frame and makes no calls; `pairing` and `profiles` change
 * it.
 */
export function createSession({ storage, secrets }) {
  const store = createStore({ ...UNPAIRED, ...storage.read(KEYS.session) });
  const token = createTokenKeeper(secrets);
  const resets = createEmitter();
  const forgettings = createEmitter();
  const restrictions = createEmitter();

  const findProfile = profileId =>
    store.get().profiles?.find(({ id }) => id === profileId);

  /** The profile that is open, or else the last one that was. */
  function lastProfile() {
    const { profile, lastProfile: last } = store.get();
    return profile ?? findProfile(last?.id) ?? last;
  }

  function change(changes) {
    const before = store.get();
    const after = {
      ...before,
      // The whole profile is stored, so that its limits outlast its deletion.
      lastProfile: changes.profile ?? lastProfile(),
      ...changes,
    };
    storage.write(KEYS.session, after);
    store.set(after);
    if (before.profile?.id !== after.profile?.id) {
      resets.emit();
    }
  }

  const ownerOf = ({ id }) => ({
    serverId: store.get().server.id,
    profileId: id,
  });
  const owner = () => store.get().profile && ownerOf(store.get().profile);

  function forget(scope, keptKey) {
    storage.removeFolder(keyFolderOf(scope), keptKey);
    forgettings.emit(scope);
  }

  function setProfiles(profiles) {
    const { profile, formerProfileIds } = store.get();
    const before = store.get().profiles ?? [];
    const find = id => profiles.find(candidate => candidate.id === id);
    const gone = before.filter(old => !find(old.id));
    const restricted = before.filter(
      old => find(old.id) && isStricter(find(old.id), old),
    );

    // Closing takes away whatever is on screen or playing past the new limits.
    const mustClose = restricted.some(({ id }) => id === profile?.id);
    change({
      profiles,
      profile: mustClose ? null : find(profile?.id) ?? null,
      formerProfileIds: [
        ...formerProfileIds.filter(id => !find(id)),
        ...gone.map(({ id }) => id),
      ],
    });
    gone.map(ownerOf).forEach(one => forget(one, KEYS.progressQueue(one)));
    restricted.map(ownerOf).forEach(restrictions.emit);
  }

  function updateProfile(updated) {
    if (findProfile(updated.id)) {
      const { profiles } = store.get();
      setProfiles(profiles.map(old => (old.id === updated.id ? updated : old)));
    }
  }

  /** Returns to Connect and keeps all else, for when the phone pairs again. */
  async function revoke(refusedToken) {
    const isCurrent = refusedToken === (await token.read());
    const { server, profiles, formerProfileIds } = store.get();
    if (isCurrent && server) {
      const leftBehind = { serverId: server.id, profiles, formerProfileIds };
      change({ ...UNPAIRED, revokedBy: server.name, leftBehind });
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
    updateProfile,
    findProfile,
    lastProfile,

    /** `{ serverId, profileId }` of the open profile, or null. */
    owner,
    /** The same for every profile. */
    owners: () => (store.get().profiles ?? []).map(ownerOf),
    /** The same for profiles that were deleted, or taken off this device. */
    formerOwners: () => store.get().formerProfileIds.map(id => ownerOf({ id })),
    isOpenFor: other =>
      Boolean(other) && other.profileId === owner()?.profileId,

    /** The time on the server's clock, in milliseconds. */
    serverNow: () => Date.now() + store.get().clockOffsetMs,

    /** The open profile changed or closed: personal stores start afresh. */
    onReset: resets.subscribe,

    /**
     * What the phone holds for `{ serverId, profileId? }` must go, because the
     * user signed out or paired elsewhere, or the profile was deleted or taken
     * off this device. A 401 is not such a case.
     */
    onForget: forgettings.subscribe,

    /** `{ serverId, profileId }` has stricter limits, so what is stored for it may be past them. */
    onRestrict: restrictions.subscribe,

    setProfile: profile => change({ profile }),
    setGrantedProfileId: grantedProfileId => change({ grantedProfileId }),
    setOwnerLocks: ownerLocks => change({ ownerLocks }),
    setClockOffset: clockOffsetMs => change({ clockOffsetMs }),
    updateServer: changes =>
      change({ server: { ...store.get().server, ...changes } }),

    async begin(server, deviceToken) {
      await token.save(deviceToken);
      const { serverId, ...oldLists } = store.get().leftBehind ?? {};
      const isSameServer = serverId === server.id;
      if (serverId && !isSameServer) {
        forget({ serverId });
      }
      // The old lists show which profiles were deleted or limited meanwhile.
      const known = isSameServer ? oldLists : { lastProfile: null };
      change({ ...UNPAIRED, ...known, server });
    },

    async end() {
      const { server } = store.get();
      change({ ...UNPAIRED, lastProfile: null });
      if (server) {
        forget({ serverId: server.id });
      }
      await token.discard();
    },
  };
}
