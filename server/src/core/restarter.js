import pLimit from 'p-limit';

/** Runs the server's API, console and jobs, and can stop them while a backup is restored. */
export class Restarter {
  /** What the latest start gave. */
  running = null;
  /** The error of the latest `restartAround` work, which the restarted console shows. */
  failure = null;
  #inTurn = pLimit(1);
  #isStopped = false;

  /** `startParts()` resolves to something with a `stop`. `onFailure(error)` hears that they could not start again. */
  constructor(startParts, onFailure) {
    this.startParts = startParts;
    this.onFailure = onFailure;
  }

  async start() {
    this.running = await this.startParts();
  }

  stop() {
    this.#isStopped = true;
    return this.#inTurn(() => this.running.stop());
  }

  /** The server starts again whether or not `work` succeeds. */
  restartAround(work) {
    this.#inTurn(async () => {
      if (!this.#isStopped) {
        await this.running.stop();
        const [{ reason = null }] = await Promise.allSettled([work()]);
        this.failure = reason;
        await this.start();
      }
    }).catch(this.onFailure);
  }
}
