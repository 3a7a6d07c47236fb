import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import { Logger, run, runMigrations } from 'graphile-worker';
import { Clock } from '../core/clock';
import { Database } from '../core/database';
import { Log } from '../core/log';
import { repeatEvery } from '../core/repeatEvery';
import { JobsRepository } from './jobs.repository';

const CONCURRENCY = 4;
const RECONNECT_MS = 1000;
const KEEP_TIME_EVERY_MS = 60_000;

/** Background work that outlives a restart, on graphile-worker. */
@Injectable()
@Dependencies(Database, JobsRepository, Clock, Log)
export class JobsService {
  #tasks = {};
  #hourlyNames = [];
  #lastTickAt;
  #stopKeepingTime;
  #stopping = new AbortController();
  #interrupt = new AbortController();
  #running;

  constructor(db, repository, clock, log) {
    this.db = db;
    this.repository = repository;
    this.clock = clock;
    this.log = log;
  }

  /**
   * Call from `onModuleInit`. `handler(payload, signal)` must end soon after
   * the signal aborts, and is then run again later.
   */
  define(name, handler, { isHourly = false } = {}) {
    this.#tasks[name] = payload => this.#runJob(handler, payload);
    if (isHourly) {
      this.#hourlyNames.push(name);
    }
  }

  /**
   * A waiting job with the same `jobKey` is replaced, jobs in one `queueName`
   * run one at a time, and a lower `priority` runs sooner.
   */
  async add(name, payload = {}, options = {}) {
    await this.repository.add(name, payload, options);
  }

  migrate() {
    return runMigrations(this.#options());
  }

  /**
   * Queues the hourly jobs when the hour has changed, forwards or back. The
   * library's own cron waits for a clock that was set back to catch up.
   */
  async keepTime() {
    const now = dayjs(this.clock.now());
    await this.repository.bringForward();
    if (!now.isSame(this.#lastTickAt ?? now, 'hour')) {
      for (const name of this.#hourlyNames) {
        await this.add(name, {}, { jobKey: name });
      }
    }
    this.#lastTickAt = now;
  }

  async start() {
    await this.keepTime();
    this.#stopKeepingTime = repeatEvery(
      KEEP_TIME_EVERY_MS,
      () => this.keepTime(),
      err => this.log.warn({ err }, 'Could not queue the hourly jobs'),
    );
    this.#running = this.#keepRunning(await this.#startRunner());
  }

  async stop() {
    this.#stopping.abort();
    await Promise.all([this.#running, this.#stopKeepingTime?.()]);
  }

  async #startRunner() {
    await this.repository.freeLocks();
    this.#interrupt = new AbortController();
    return run({
      ...this.#options(),
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      taskList: this.#tasks,
      parsedCronItems: [],
    });
  }

  /** Replaces a runner that has lost the database, since it may have left jobs locked. */
  async #keepRunning(runner) {
    const { signal } = this.#stopping;
    while (runner) {
      await once(runner.events, 'pool:listen:error', { signal }).then(
        () => this.log.warn('Background jobs wait for the database'),
        () => {},
      );
      this.#interrupt.abort();
      await runner.stop();
      runner = await this.#untilItWorks(() => this.#startRunner());
    }
  }

  async #runJob(handler, payload) {
    const { signal } = this.#interrupt;
    await handler(payload, signal);
    signal.throwIfAborted();
  }

  /** Resolves to null if the server stops first. */
  async #untilItWorks(attempt) {
    while (!this.#stopping.signal.aborted) {
      try {
        return await attempt();
      } catch {
        await sleep(RECONNECT_MS);
      }
    }
    return null;
  }

  #options() {
    const logger = new Logger(() => (level, message) => {
      const isFault = level === 'error' && !this.#interrupt.signal.aborted;
      this.log[isFault ? 'warn' : 'debug'](message);
    });
    return { pgPool: this.db.pool, logger };
  }
}
