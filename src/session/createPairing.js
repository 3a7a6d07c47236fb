import { needsOwnersPinToSignOut } from '../../contract/profileLimits';
import { ApiError } from '../api/ApiError';
import { createPublicClient } from '../api/createClient';
import { findHome, pairDevice, unpairDevice } from '../api/pairing';
import { fetchServer, updateServer } from '../api/server';
import {
  baseOfFound,
  baseThroughRelay,
  hostOf,
  isRelayBase,
} from '../lib/serverAddress';

const BRIEF = { timeoutMs: 8000 };

/** Pairing with a server, keeping its record fresh, and signing out. */
export function createPairing({
  http,
  session,
  deviceClient,
  profileClient,
  locks,
  deviceName,
}) {
  // The server that the user has agreed to join, even though that deletes
  // another server's downloads.
  let agreedServerId = null;

  async function identify(base) {
    const host = hostOf(base);
    const client = createPublicClient({ http, base, name: host });
    const found = await fetchServer(client, BRIEF).catch(error => {
      if (error.isOffline || error.body?.statusCode >= 429) {
        throw error;
      }
    });
    if (found?.isRelay) {
      return { base, name: host, isRelay: true };
    }
    if (!found?.id || !found.edition) {
      throw new ApiError(
        `${host} answered, but it isn't a Porchlight server. Check the address and port.`,
      );
    }
    return { base, id: found.id, name: found.name };
  }

  /**
   * `{ base, id, name }` of the server at the first of `bases` that has one.
   * A relay gives `{ base, name, isRelay }`, and the code then picks its server.
   */
  async function lookUp(bases) {
    const errors = [];
    for (const base of bases) {
      try {
        return await identify(base);
      } catch (error) {
        errors.push(error);
      }
    }
    throw errors[0];
  }

  async function baseOfInviter({ base, name }, code) {
    if (!code) {
      throw new ApiError('Enter the pairing code.', { status: 403 });
    }
    const relay = createPublicClient({ http, base, name });
    const { remoteId } = await findHome(relay, code);
    return baseThroughRelay(base, remoteId);
  }

  async function mayJoin({ id, name }, askToDiscard) {
    const { leftBehind } = session.get();
    if (!leftBehind || [leftBehind.serverId, agreedServerId].includes(id)) {
      return true;
    }
    agreedServerId = (await askToDiscard?.(name)) ? id : null;
    return agreedServerId !== null;
  }

  /**
   * Throws a 403 where the server wants a code, or another code. A phone that
   * holds another server's things pairs only if `askToDiscard(serverName)`
   * resolves to true.
   */
  async function pair(found, code, askToDiscard) {
    const base = found.isRelay ? await baseOfInviter(found, code) : found.base;
    // This comes first, so that declining spends no invitation.
    if (
      session.get().leftBehind &&
      !(await mayJoin(await identify(base), askToDiscard))
    ) {
      return;
    }
    const client = createPublicClient({ http, base, name: found.name });
    const { token, server, reachedAt } = await pairDevice(client, {
      deviceName,
      code,
    });
    // It may not be the server that answered a moment ago.
    if (!(await mayJoin(server, askToDiscard))) {
      return;
    }
    agreedServerId = null;
    const { lanHost: host, port } = server;
    const routes = isRelayBase(base)
      ? {
          remoteUrl: base,
          homeUrl: baseOfFound({ host, port }),
          isHomeDirect: true,
        }
      : { homeUrl: base, isHomeDirect: base === reachedAt };
    const { now, ...details } = server;
    const clockOffsetMs = Date.parse(now) - Date.now();
    await session.begin({ ...details, ...routes, lastSeen: now }, token);
    session.setClockOffset(clockOffsetMs);
  }

  function storeServer({ now, ...details }) {
    const { server } = session.get();
    if (server?.id === details.id) {
      const { publicKey, homeUrl } = server;
      session.setClockOffset(Date.parse(now) - Date.now());
      session.updateServer({ ...details, publicKey, homeUrl, lastSeen: now });
    }
  }

  /** Learns the server's name, edition, remote address and clock. */
  const refreshServer = () => fetchServer(deviceClient).then(storeServer);

  /** Changes the server's settings, as the owner. */
  const changeServer = changes =>
    updateServer(profileClient, changes).then(storeServer);

  /** Works offline too; the server then lists the device until it is removed. */
  async function signOut(ownersPin) {
    if (needsOwnersPinToSignOut(session.lastProfile())) {
      await locks.checkOwnersPin(ownersPin);
    }
    await Promise.allSettled([unpairDevice(deviceClient, BRIEF)]);
    await session.end();
  }

  return { lookUp, pair, refreshServer, changeServer, signOut };
}
