import { Dependencies, Injectable } from '@nestjs/common';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import { Clock } from '../../core/clock';
import { inBatches } from '../inBatches';
import { ImportedViewingsRepository } from './importedViewings.repository';
import { isBlank, joinViewings, viewingFrom } from './viewings';

const ITEMS_A_BATCH = 1000;

/** One account's viewings, by the ids of our items. */
function viewingsByItem(readViewings, oursOfKey, nowMs) {
  const pairs = readViewings.flatMap(read =>
    oursOfKey(read.itemKey).map(ours => ({ read, ours })),
  );
  const viewings = mapValues(groupBy(pairs, 'ours.id'), ofOneItem =>
    viewingFrom(
      ofOneItem.map(pair => pair.read),
      ofOneItem[0].ours,
      nowMs,
    ),
  );
  return omitBy(viewings, isBlank);
}

/** Brings watched marks, resume points, History and Favorites, and takes them back. */
@Injectable()
@Dependencies(ImportedViewingsRepository, Clock)
export class ImportedViewingsService {
  constructor(repository, clock) {
    this.repository = repository;
    this.clock = clock;
  }

  /** `oursOfKey(key)` gives our items for one of the other server's. */
  bring(run, accounts, { viewings, oursOfKey }) {
    const readOf = groupBy(viewings, 'accountId');
    const work = accounts.map(account => {
      const read = readOf[account.accountId] ?? [];
      const fresh = viewingsByItem(read, oursOfKey, this.#nowMs());
      const viewingAfter = (earlier, id) =>
        earlier ? joinViewings(earlier, fresh[id]) : fresh[id];
      return { account, itemIds: Object.keys(fresh), viewingAfter };
    });
    return this.#change(work, { run, step: 'history' });
  }

  /** Takes back what came from each `{ accountId, profileId }` that `isUnwanted`. */
  async takeBack(run, isUnwanted) {
    const brought = await this.repository.broughtBy(run.id);
    const work = brought.filter(isUnwanted).map(({ itemIds, ...account }) => ({
      account,
      itemIds,
      viewingAfter: () => null,
    }));
    await this.#change(work, { run, step: 'takingBack' });
  }

  #change(work, progress) {
    const batches = work.flatMap(each =>
      chunk(each.itemIds, ITEMS_A_BATCH).map(itemIds => ({ ...each, itemIds })),
    );
    return inBatches(batches, { ...progress, size: 1 }, ([batch]) => {
      const { account, itemIds, viewingAfter } = batch;
      return this.repository.change(
        account,
        itemIds,
        viewingAfter,
        this.#nowMs(),
      );
    });
  }

  #nowMs() {
    return this.clock.now().getTime();
  }
}
