import { Dependencies, Injectable } from '@nestjs/common';
import { Logger, parseCronItems, run, runMigrations } from 'graphile-worker';
import { Database } from '../core/database';
import { Log } from '../core/log';
import { JobsRepository } from './jobs.repository';

const CONCURRENCY = 4;

/** Background work that outlives a restart, on graphile-worker. */
@Injectable()
@Dependencies(Database, JobsRepository, Log)
export class Jobs {
  #tasks = {};
  #schedule = [];
  #stopping = new AbortController();
  #runner;

  constructor(db, repository, log) {
    this.db = db;
    this.repository = repository;
    this.log = log;
  }

  /**
   * Call from `onModuleInit`. `handler(payload, signal)` must end soon after
   * the signal aborts. `cron` is a crontab pattern in UTC.
   */
  define(name, handler, { cron } = {}) {
    this.#tasks[name] = payload => handler(payload, this.#stopping.signal);
    if (cron) {
      this.#schedule.push({ task: name, match: cron });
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

  async start() {
    await this.repository.freeLocks();
    this.#runner = await run({
      ...this.#options(),
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      taskList: this.#tasks,
      parsedCronItems: parseCronItems(this.#schedule),
    });
    this.#runner.promise.catch(err =>
      this.log.error({ err }, 'Background jobs stopped'),
    );
  }

  async stop() {
    this.#stopping.abort();
    await this.#runner?.stop();
  }

  #options() {
    const logger = new Logger(() => (level, message) => {
      const isFault = level === 'error' && !this.#stopping.signal.aborted;
      this.log[isFault ? 'warn' : 'debug'](message);
    });
    return { pgPool: this.db.pool, logger };
  }
}
