import { setTimeout as sleep } from 'node:timers/promises';
import clamp from 'lodash/clamp';

// Asking takes processor time from the work, so a long wait asks less often.
const pauseAfter = waitedMs => clamp(waitedMs / 8, 50, 250);

/** Asks `check` again until it gives something truthy, and resolves to that. */
export async function waitFor(check, { timeoutMs = 180_000, everyMs } = {}) {
  const startMs = Date.now();
  while (Date.now() < startMs + timeoutMs) {
    const result = await check();
    if (result) {
      return result;
    }
    await sleep(everyMs ?? pauseAfter(Date.now() - startMs));
  }
  throw new Error(`Gave up waiting for ${check}`);
}
