import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { ApiError } from '../api/ApiError';
import { SECRETS } from '../storage/keys';

const SALT_BYTES = 16;
const TRIES_BEFORE_LOCKOUT = 5;
const MINUTE_MS = 60_000;
const LONGEST_LOCKOUT_MS = 60 * MINUTE_MS;

// No hash is slow enough to protect four digits. The keychain and the lockout
// do that; hashing only keeps the PIN itself from being stored.
const digestOf = (pin, salt) =>
  bytesToHex(hmac(sha256, hexToBytes(salt), utf8ToBytes(pin)));

const matches = (verifier, pin) =>
  digestOf(pin, verifier.salt) === verifier.digest;

function lockoutMsAfter(failures) {
  const extra = failures - TRIES_BEFORE_LOCKOUT;
  return extra < 0 ? 0 : Math.min(MINUTE_MS * 2 ** extra, LONGEST_LOCKOUT_MS);
}

function refuseIfLockedOut({ failures, failedAtMs }) {
  const lockoutMs = lockoutMsAfter(failures);
  const leftMs = failedAtMs + lockoutMs - Date.now();
  if (lockoutMs > 0 && leftMs > 0) {
    const minutes = Math.ceil(leftMs / MINUTE_MS);
    throw new ApiError(`Too many wrong PINs. Try again in ${minutes} min.`, {
      status: 429,
    });
  }
}

/** Checks a PIN with no server, against one that the server once accepted. */
export function createOfflinePins({ secrets, randomBytes }) {
  const readAll = async () =>
    JSON.parse((await secrets.get(SECRETS.pinVerifiers)) ?? '{}');

  async function save(profileId, verifier) {
    const all = { ...(await readAll()), [profileId]: verifier };
    await secrets.set(SECRETS.pinVerifiers, JSON.stringify(all));
  }

  return {
    async remember(profileId, pin) {
      const salt = bytesToHex(randomBytes(SALT_BYTES));
      await save(profileId, { salt, digest: digestOf(pin, salt), failures: 0 });
    },

    /** For a PIN that the server refused: it has been changed since. */
    async forgetIfMatching(profileId, pin) {
      const verifier = (await readAll())[profileId];
      if (verifier && matches(verifier, pin)) {
        await save(profileId, undefined);
      }
    },

    /** Throws as the server would: 403 when wrong, 429 when locked out. */
    async check(profileId, pin) {
      const verifier = (await readAll())[profileId];
      if (!verifier) {
        throw new ApiError(
          'Open this profile once while your server is in reach. After that it opens offline too.',
          { reason: 'offline' },
        );
      }
      refuseIfLockedOut(verifier);
      const failures = matches(verifier, pin) ? 0 : verifier.failures + 1;
      await save(profileId, { ...verifier, failures, failedAtMs: Date.now() });
      if (failures > 0) {
        throw new ApiError("That PIN isn't right. Try again.", { status: 403 });
      }
    },
  };
}
