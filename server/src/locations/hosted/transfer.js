import { setTimeout as sleep } from 'node:timers/promises';
import { isPassing } from './hostFailures';

// A sleeping NAS needs about 15 s to wake its disks.
const SILENCE_MS = 20_000;
const RETRY_DELAYS_MS = [100, 1000];

/** A run of requests that is given up once the host has been silent for too long. */
export class Transfer {
  #controller = new AbortController();

  constructor(silenceMs = SILENCE_MS) {
    this.silenceMs = silenceMs;
  }

  /** What `request(signal)` gives, after a passing failure or two if need be. */
  async ask(request) {
    const { signal } = this.#controller;
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await this.waitFor(request(signal));
      } catch (error) {
        if (!isPassing(error)) {
          throw error;
        }
        await sleep(delayMs, null, { signal });
      }
    }
    return this.waitFor(request(signal));
  }

  /** Only waiting counts as silence, so a paused player loses nothing. */
  async waitFor(answer) {
    const giveUp = () =>
      this.#controller.abort(new DOMException('Too slow', 'TimeoutError'));
    const timer = setTimeout(giveUp, this.silenceMs);
    try {
      return await answer;
    } catch (error) {
      throw this.#controller.signal.reason ?? error;
    } finally {
      clearTimeout(timer);
    }
  }

  stop() {
    this.#controller.abort();
  }
}
