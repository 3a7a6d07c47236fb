import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { Log } from '../core/log';
import { repeatEvery } from '../core/repeatEvery';
import { SearchIndexRepository } from './searchIndex.repository';
import { entryOf } from './terms';

const POLL_EVERY_MS = 2000;
const BATCH_SIZE = 500;
const MAX_AWAITED_BACKLOG = 5000;

async function entriesOf(items) {
  const entries = [];
  for (const item of items) {
    entries.push(entryOf(item));
    await letOthersRun();
  }
  return entries;
}

/** Updates the search index a moment after each change to an item. */
@Injectable()
@Dependencies(SearchIndexRepository, Log)
export class SearchIndexerService {
  #inTurn = pLimit(1);
  #indexedCount = 0;
  #stop;

  constructor(repository, log) {
    this.repository = repository;
    this.log = log;
  }

  onModuleInit() {
    this.#stop = repeatEvery(
      POLL_EVERY_MS,
      signal => this.indexEverything(signal),
      err => this.log.warn({ err }, 'Could not update the search index'),
    );
  }

  onModuleDestroy() {
    return this.#stop?.();
  }

  /**
   * Call before reading the index. Resolves to true once it holds every change
   * so far, or at once to false where a big scan has run far ahead of it.
   */
  async catchUp() {
    const backlog = await this.repository.backlog(MAX_AWAITED_BACKLOG);
    if (backlog === MAX_AWAITED_BACKLOG) {
      return false;
    }
    for (let done = 0; done < backlog; done += BATCH_SIZE) {
      await this.#indexBatch();
    }
    return true;
  }

  /** Unlike `catchUp`, this works through a backlog of any length. */
  async indexEverything(signal) {
    while (!signal.aborted && (await this.repository.backlog(1)) > 0) {
      await this.#indexBatch();
    }
  }

  #indexBatch() {
    return this.#inTurn(async () => {
      const before = this.#indexedCount;
      const count = await this.repository.indexQueued(BATCH_SIZE, entriesOf);
      this.#indexedCount += count;
      await this.repository.refreshStatistics(this.#indexedCount, before);
    });
  }
}
