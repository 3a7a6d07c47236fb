import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs `work(version, signal)` for the video that was started last, ahead of
 * the background work. The delay leaves the disk free for its first seconds.
 */
export class EarlyWork {
  #current = null;

  constructor({ delayMs, work }) {
    this.delayMs = delayMs;
    this.work = work;
  }

  start(version) {
    if (this.#current?.versionId === version.id) {
      return;
    }
    this.stop();
    const controller = new AbortController();
    const { signal } = controller;
    this.#current = { versionId: version.id, controller };
    sleep(this.delayMs, null, { signal })
      .then(() => this.work(version, signal))
      // A viewer who needs the result tries again, and is told of any failure.
      .catch(() => {});
  }

  stop() {
    this.#current?.controller.abort();
  }
}
