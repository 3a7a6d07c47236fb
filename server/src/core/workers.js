import workerpool, { TerminateError } from 'workerpool';

const DEFAULT_IDLE_MS = 20_000;
const DEFAULT_TIMEOUT_MS = 120_000;

/** The pool learns that an idle worker was killed only by giving it a job. */
async function execute(pool, job, retries) {
  try {
    return await pool
      .exec(job.method, job.args, { on: job.onEvent })
      .timeout(job.timeoutMs);
  } catch (error) {
    if (error instanceof TerminateError && retries > 0) {
      return execute(pool, job, retries - 1);
    }
    throw error;
  }
}

/**
 * Runs a workerpool script's methods off the main thread, and ends idle workers
 * to get their memory back. Ending a 'process' frees all of it, and ending a
 * 'thread' only most. `onEvent` is given whatever a method passes to `workerEmit`.
 * A process is killed at once when the `signal` aborts, even if it is busy.
 */
export class Workers {
  #pool = null;
  #idleTimer = null;

  constructor(
    script,
    {
      type = 'thread',
      count = 1,
      idleMs = DEFAULT_IDLE_MS,
      timeoutMs = DEFAULT_TIMEOUT_MS,
      onEvent,
      signal,
    } = {},
  ) {
    this.script = script;
    this.type = type;
    this.count = count;
    this.idleMs = idleMs;
    this.timeoutMs = timeoutMs;
    this.onEvent = onEvent;
    this.signal = signal;
  }

  async run(method, ...args) {
    this.#pool ??= workerpool.pool(this.script, {
      workerType: this.type,
      maxWorkers: this.count,
      workerThreadOpts: { execArgv: [] },
      forkOpts: { serialization: 'advanced', signal: this.signal },
    });
    try {
      const { timeoutMs, onEvent } = this;
      const job = { method, args, timeoutMs, onEvent };
      return await execute(this.#pool, job, this.count);
    } finally {
      clearTimeout(this.#idleTimer);
      this.#idleTimer = setTimeout(
        () => this.#endIfIdle(),
        this.idleMs,
      ).unref();
    }
  }

  /** Starts a worker ahead of a `run`. If it fails to start, that `run` reports it. */
  warmUp() {
    // Every workerpool script answers to this.
    this.run('methods').catch(() => {});
  }

  /** Does not wait, since the pool would wait for ever for a process that Ctrl-C has ended. */
  end() {
    clearTimeout(this.#idleTimer);
    this.#pool?.terminate(true).catch(() => {});
    this.#pool = null;
  }

  #endIfIdle() {
    if (this.#pool?.stats().activeTasks === 0) {
      this.end();
    }
  }
}
