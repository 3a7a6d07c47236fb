import { ApiError } from '../api/ApiError';
import { createPublicClient } from '../api/createClient';
import { pairDevice, unpairDevice } from '../api/pairing';
import { fetchServer } from '../api/server';
import { hostOf, isRelayBase } from '../lib/serverAddress';

const BRIEF = { timeoutMs: 8000 };

/** Pairing with a server, keeping its record fresh, and signing out. */
export function createPairing({ http, session, deviceClient, deviceName }) {
  async function identify(base) {
    const host = hostOf(base);
    const client = createPublicClient({ http, base, name: host });
    const found = await fetchServer(client, BRIEF).catch(error => {
      if (error.isOffline || error.body?.statusCode >= 429) {
        throw error;
      }
    });
    if (!found?.id || !found.edition) {
      throw new ApiError(
        `${host} answered, but it isn't a Porchlight server. Check the address and port.`,
      );
    }
    return { base, id: found.id, name: found.name };
  }

  /** `{ base, id, name }` of the server at the first of `bases` that has one. */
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

  /** Throws a 403 where the server wants a code, or another code. */
  async function pair({ base, name }, code) {
    const client = createPublicClient({ http, base, name });
    const { token, server } = await pairDevice(client, { deviceName, code });
    const route = isRelayBase(base) ? { remoteUrl: base } : { homeUrl: base };
    const { now, ...details } = server;
    const clockOffsetMs = Date.parse(now) - Date.now();
    await session.begin(
      { homeUrl: null, ...details, ...route, lastSeen: now },
      token,
    );
    session.setClockOffset(clockOffsetMs);
  }

  /** Learns the server's name, edition, remote address and clock. */
  async function refreshServer() {
    const { now, ...details } = await fetchServer(deviceClient);
    const { server } = session.get();
    if (server?.id === details.id) {
      const { publicKey, homeUrl } = server;
      session.setClockOffset(Date.parse(now) - Date.now());
      session.updateServer({ ...details, publicKey, homeUrl, lastSeen: now });
    }
  }

  /** Works offline too; the server then lists the device until it is removed. */
  async function signOut() {
    await Promise.allSettled([unpairDevice(deviceClient, BRIEF)]);
    await session.end();
  }

  return { lookUp, pair, refreshServer, signOut };
}
