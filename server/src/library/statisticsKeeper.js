import { Dependencies, Injectable } from '@nestjs/common';
import { Log } from '../core/log';
import { repeatEvery } from './repeatEvery';
import { StatisticsRepository } from './statistics.repository';

const CHECK_EVERY_MS = 2000;
const FEWEST_CHANGES = 3000;
const GROWTH_SHARE = 0.25;

/**
 * Keeps PostgreSQL's picture of the library close behind a big scan. Autovacuum
 * would take a minute or more, and browsing is several times slower until then.
 */
@Injectable()
@Dependencies(StatisticsRepository, Log)
export class StatisticsKeeper {
  #changedAtLastCheck;
  #stop;

  constructor(repository, log) {
    this.repository = repository;
    this.log = log;
  }

  onModuleInit() {
    this.#stop = repeatEvery(
      CHECK_EVERY_MS,
      () => this.#check(),
      err =>
        this.log.warn({ err }, "Could not refresh the database's statistics"),
    );
  }

  onModuleDestroy() {
    return this.#stop?.();
  }

  async #check() {
    const { known, changed } = await this.repository.drift();
    const hasSettled = changed === this.#changedAtLastCheck;
    this.#changedAtLastCheck = changed;
    if (
      changed >= FEWEST_CHANGES &&
      (hasSettled || changed > known * GROWTH_SHARE)
    ) {
      await this.repository.refresh();
    }
  }
}
