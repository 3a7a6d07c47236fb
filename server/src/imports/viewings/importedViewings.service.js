import { Dependencies, Injectable } from '@nestjs/common';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import pLimit from 'p-limit';
import { Clock } from '../../core/clock';
import { inBatches } from '../inBatches';
import { ImportedViewingsRepository } from './importedViewings.repository';
import { joinViewings } from './viewings';

const ITEMS_A_BATCH = 1000;
const ACCOUNTS_AT_ONCE = 2;

/** Brings watched marks, resume points, History and Favorites, and takes them back. */
@Injectable()
@Dependencies(ImportedViewingsRepository, Clock)
export class ImportedViewingsService {
  constructor(repository, clock) {
    this.repository = repository;
    this.clock = clock;
  }

  /** Each row is `{ accountId, itemId, viewing }`, for one of the `accounts`. */
  bring(run, accounts, rows) {
    const accountOf = keyBy(accounts, 'accountId');
    const progress = { run, step: 'history', size: ITEMS_A_BATCH };
    return inBatches(rows, progress, async (batch, doneCount) => {
      await pLimit(ACCOUNTS_AT_ONCE).map(
        Object.entries(groupBy(batch, 'accountId')),
        ([id, own]) => this.#join(accountOf[id], keyBy(own, 'itemId')),
      );
      await this.repository.refreshStatistics(
        doneCount + batch.length,
        doneCount,
      );
    });
  }

  /** Takes back what came from each `{ accountId, profileId }` that `isUnwanted`. */
  async takeBack(run, isUnwanted) {
    const brought = await this.repository.broughtBy(run.id);
    const batches = brought
      .filter(isUnwanted)
      .flatMap(({ itemIds, ...account }) =>
        chunk(itemIds, ITEMS_A_BATCH).map(ids => ({ account, ids })),
      );
    const progress = { run, step: 'takingBack', size: 1 };
    await inBatches(batches, progress, ([{ account, ids }]) =>
      this.#change(account, ids, () => null),
    );
  }

  #join(account, rowOfItem) {
    return this.#change(account, Object.keys(rowOfItem), (earlier, id) => {
      const { viewing } = rowOfItem[id];
      return earlier ? joinViewings(earlier, viewing) : viewing;
    });
  }

  #change(account, itemIds, viewingAfter) {
    const nowMs = this.clock.now().getTime();
    return this.repository.change(account, itemIds, viewingAfter, nowMs);
  }
}
