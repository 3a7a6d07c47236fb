import { KEYS } from '../storage/keys';

export const IDLE_LIMIT_MS = 30 * 60_000;
const CHECK_EVERY_MS = 60_000;

/** Closes a profile that has a PIN once the phone has been left alone. */
export function createIdleLock({ storage, session, closeProfile }) {
  const holds = new Set();
  let lastActiveAtMs = storage.read(KEYS.lastActiveAt) ?? 0;

  // A clock that was turned back counts as time away too.
  const idleMs = () => Math.abs(Date.now() - lastActiveAtMs);

  function markActive() {
    lastActiveAtMs = Date.now();
    storage.write(KEYS.lastActiveAt, lastActiveAtMs);
  }

  function check() {
    if (holds.size > 0) {
      markActive();
    } else if (session.get().profile?.hasPin && idleMs() >= IDLE_LIMIT_MS) {
      closeProfile();
    }
  }

  function noteTouch() {
    if (idleMs() >= CHECK_EVERY_MS) {
      check();
      markActive();
    }
  }

  /** Keeps the profile open while something plays. Returns the release. */
  function hold() {
    function release() {
      if (holds.delete(release)) {
        markActive();
      }
    }
    holds.add(release);
    return release;
  }

  check();
  session.onReset(markActive);
  const timer = setInterval(check, CHECK_EVERY_MS);

  return { check, noteTouch, hold, stop: () => clearInterval(timer) };
}
