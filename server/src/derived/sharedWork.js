/**
 * Runs a piece of work once for all who want it, and stops it only when every
 * one of them has given up. So background work that gives way to playback does
 * not take with it what a viewer is waiting for.
 */
export class SharedWork {
  #runs = new Map();

  async join(key, work, signal) {
    while (this.#runs.get(key)?.controller.signal.aborted) {
      await this.#runs.get(key).result.catch(() => {});
    }
    signal?.throwIfAborted();

    const run = this.#runs.get(key) ?? this.#start(key, work);
    const leave = () => {
      run.waiting -= 1;
      if (run.waiting === 0) {
        run.controller.abort();
      }
    };
    run.waiting += 1;
    signal?.addEventListener('abort', leave);
    return run.result.finally(() =>
      signal?.removeEventListener('abort', leave),
    );
  }

  stop() {
    this.#runs.forEach(run => run.controller.abort());
  }

  #start(key, work) {
    const controller = new AbortController();
    const result = work(controller.signal).finally(() =>
      this.#runs.delete(key),
    );
    const run = { controller, result, waiting: 0 };
    this.#runs.set(key, run);
    return run;
  }
}
