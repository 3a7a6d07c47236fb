import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs `work(signal)` again and again, with a pause before each run. Gives a
 * function that stops it, and resolves once a run under way has ended.
 */
export function repeatEvery(pauseMs, work, onError) {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function repeat() {
    while (await sleep(pauseMs, true, { signal }).catch(() => false)) {
      await work(signal).catch(onError);
    }
  }
  const repeating = repeat();
  return () => {
    stopping.abort();
    return repeating;
  };
}
