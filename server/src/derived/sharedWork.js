import { inBackgroundUntil } from './inBackgroundUntil';

/**
 * Runs a piece of work once for all who want it, and stops it only when every
 * one of them has given up. So background work that gives way to playback does
 * not take with it what a viewer is waiting for.
 */
export class SharedWork {
  #runs = new Map();

  /** `work(signal, { isBackground })` runs in the background only while every caller does. */
  async join(key, work, signal, { isBackground = false } = {}) {
    while (this.#runs.get(key)?.controller.signal.aborted) {
      await this.#runs.get(key).result.catch(() => {});
    }
    signal?.throwIfAborted();

    const run = this.#runs.get(key) ?? this.#add(key);
    if (!isBackground) {
      run.awaited.abort();
    }
    run.result ??= inBackgroundUntil(
      run.awaited.signal,
      work,
      run.controller.signal,
    ).finally(() => this.#runs.delete(key));
    return this.#waitFor(run, signal);
  }

  stop() {
    this.#runs.forEach(run => run.controller.abort());
  }

  #add(key) {
    const run = {
      controller: new AbortController(),
      awaited: new AbortController(),
      waiting: 0,
    };
    this.#runs.set(key, run);
    return run;
  }

  /** Whoever gives up leaves at once, but the last stays until the work has stopped. */
  #waitFor(run, signal) {
    return new Promise((resolve, reject) => {
      const leave = () => {
        run.waiting -= 1;
        if (run.waiting === 0) {
          run.controller.abort();
        } else {
          reject(signal.reason);
        }
      };
      run.waiting += 1;
      signal?.addEventListener('abort', leave);
      run.result
        .finally(() => signal?.removeEventListener('abort', leave))
        .then(resolve, reject);
    });
  }
}
