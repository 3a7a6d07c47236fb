import { isRunning, isWaiting } from './playerState';

const CHECK_EVERY_MS = 10_000;
const CHECK_STALL_AFTER_MS = 3000;
const GIVE_UP_STALL_AFTER_MS = 30_000;

const isStalled = now => isRunning(now) && isWaiting(now);

/**
 * Asks how the stream is doing every ten seconds, and soon after it stalls.
 * Returns a function that stops.
 */
export function monitorStream({ state, recovery, quality }) {
  let timer;
  let stalledSinceMs = null;

  function checkIn(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(check, delayMs);
  }

  async function check() {
    checkIn(CHECK_EVERY_MS);
    const { source, stream } = state.get();
    const isOn = () => state.get().stream === stream && isRunning(state.get());
    const status =
      isOn() && (await source.statusOf?.(stream).catch(() => null));
    if (!isOn()) {
      return;
    }
    if (stalledSinceMs && status?.problem) {
      recovery.fail(status.problem);
    } else if (
      stalledSinceMs &&
      Date.now() - stalledSinceMs > GIVE_UP_STALL_AFTER_MS
    ) {
      // A player can wait for ever on a connection that died silently.
      recovery.onError({ kind: 'network' });
    } else {
      quality.review(status);
    }
  }

  state.watch(isStalled, hasStalled => {
    stalledSinceMs = hasStalled ? Date.now() : null;
    if (hasStalled) {
      checkIn(CHECK_STALL_AFTER_MS);
    }
  });
  checkIn(CHECK_EVERY_MS);

  return () => clearTimeout(timer);
}
