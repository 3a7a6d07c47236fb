import { setTimeout as sleep } from 'node:timers/promises';

/** Asks `check` again until it gives something truthy, and resolves to that. */
export async function waitFor(
  check,
  { timeoutMs = 180_000, everyMs = 50 } = {},
) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await check();
    if (result) {
      return result;
    }
    await sleep(everyMs);
  }
  throw new Error(`Gave up waiting for ${check}`);
}
