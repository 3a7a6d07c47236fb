import { Dependencies, Injectable } from '@nestjs/common';
import { Log } from '../core/log';
import { repeatEvery } from '../core/repeatEvery';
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
export class StatisticsKeeperService {
  #writesAtLastCheck;
  #writesAtRefresh = 0;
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
    const { known, writes } = await this.repository.counts();
    const changed = writes - this.#writesAtRefresh;
    const hasSettled = writes === this.#writesAtLastCheck;
    this.#writesAtLastCheck = writes;
    if (
      changed >= FEWEST_CHANGES &&
      (hasSettled || changed > known * GROWTH_SHARE)
    ) {
      await this.repository.refresh();
      this.#writesAtRefresh = writes;
    }
  }
}
