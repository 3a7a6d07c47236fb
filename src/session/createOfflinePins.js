import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { isLockoutRunning } from '../../contract/lockouts';
import { SECRETS } from '../storage/keys';
import { createTurns } from '../utils/createTurns';

const SALT_BYTES = 16;
const TRIES_BEFORE_LOCKOUT = 5;
// Lockouts follow the phone's clock, which a guesser can set ahead.
const TRIES_BEFORE_SERVER_IS_NEEDED = 20;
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

/** How much longer a verifier is locked after wrong PINs that were typed offline. */
function waitMsOf({ failures, failedAtMs }) {
  const lockoutMs = lockoutMsAfter(failures);
  return lockoutMs > 0 ? failedAtMs + lockoutMs - Date.now() : 0;
}

/**
 * Checks a PIN with no server, against one that the server once accepted. A
 * verifier is stored under its `lockId`, so a changed PIN finds none. Version
 * 0.1 stored them under profile ids, where they count until `upgrade` has run.
 */
export function createOfflinePins({ secrets, randomBytes }) {
  const inTurn = createTurns();

  /** `edit` changes the verifiers in place, and its result is passed on. */
  const editVerifiers = edit =>
    inTurn(async () => {
      const stored = (await secrets.get(SECRETS.pinVerifiers)) ?? '{}';
      const verifiers = JSON.parse(stored);
      const result = edit(verifiers);
      if (JSON.stringify(verifiers) !== stored) {
        await secrets.set(SECRETS.pinVerifiers, JSON.stringify(verifiers));
      }
      return result;
    });

  const remember = (lockId, pin) =>
    editVerifiers(verifiers => {
      const salt = bytesToHex(randomBytes(SALT_BYTES));
      verifiers[lockId] = { salt, digest: digestOf(pin, salt), failures: 0 };
    });

  /** `openedProfileIds` are those that this phone has opened with their present PIN. */
  const upgrade = (profiles, openedProfileIds) =>
    editVerifiers(verifiers => {
      for (const { id, lockId } of profiles) {
        if (lockId && openedProfileIds.includes(id)) {
          verifiers[lockId] ??= verifiers[id];
        }
        delete verifiers[id];
      }
    });

  /**
   * Tries `pin` on `locks`, each `{ lockId, lockedUntil }`. The `verdict` is
   * 'right', 'wrong', 'lockedOut' for `waitMs`, or 'unknown' where it may be a
   * PIN that this phone has never seen.
   */
  const check = (locks, pin, serverNowMs) =>
    editVerifiers(verifiers => {
      const all = locks.map(({ id, lockId, lockedUntil }) => {
        const verifier = verifiers[lockId] ?? verifiers[id];
        const waitMs = Math.max(
          lockedUntil ? Date.parse(lockedUntil) - serverNowMs : 0,
          verifier ? waitMsOf(verifier) : 0,
        );
        return { verifier, waitMs };
      });
      const free = all.filter(({ waitMs }) => !isLockoutRunning(waitMs));
      if (all.length > 0 && free.length === 0) {
        const waitMs = Math.min(...all.map(one => one.waitMs));
        return { verdict: 'lockedOut', waitMs };
      }

      const tried = free
        .map(({ verifier }) => verifier)
        .filter(verifier => verifier?.failures < TRIES_BEFORE_SERVER_IS_NEEDED);
      const isRight = tried.some(verifier => matches(verifier, pin));
      for (const verifier of tried) {
        verifier.failures = isRight ? 0 : verifier.failures + 1;
        verifier.failedAtMs = Date.now();
      }
      if (isRight) {
        return { verdict: 'right' };
      }
      const triedAll = tried.length > 0 && tried.length === all.length;
      return { verdict: triedAll ? 'wrong' : 'unknown' };
    });

  return { remember, upgrade, check };
}
