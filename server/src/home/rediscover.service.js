import { Dependencies, Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import groupBy from 'lodash/groupBy';
import { inTurns } from '../recommendations/chooseRecommendations';
import { UNDATED_MS } from '../../../contract/progressRules';
import { RediscoverRepository } from './rediscover.repository';

const MAX_MEMORIES = 6;
const OLD_AFTER_DAYS_HERE = 30;
const OLD_AFTER_YEARS = 10;
const FORGOTTEN_AFTER_DAYS = 180;

function captionOf({ watchedAt, addedAt, year }, addedBefore) {
  if (watchedAt) {
    return watchedAt > UNDATED_MS
      ? `Watched ${dayjs(watchedAt).format('MMM YYYY')}`
      : 'Watched before';
  }
  return addedAt < addedBefore
    ? `Added ${dayjs(addedAt).format('MMM YYYY')}`
    : `From ${year}`;
}

@Injectable()
@Dependencies(RediscoverRepository)
export class RediscoverService {
  constructor(repository) {
    this.repository = repository;
  }

  /** `[{ id, caption }]`: this day in earlier years, then older works. */
  async forViewer(viewer, { today, pivot, limit }) {
    const lists = await Promise.all([
      this.#memories(viewer, dayjs(today)),
      this.#forgotten(viewer, dayjs(today), { pivot, limit }),
    ]);
    return lists.flat().slice(0, limit);
  }

  async #memories(viewer, today) {
    const memories = await this.repository.onThisDay(
      viewer,
      today,
      MAX_MEMORIES,
    );
    return memories.map(({ id, year }) => ({
      id,
      caption: `On this day in ${year}`,
      isMemory: true,
    }));
  }

  async #forgotten(viewer, today, sample) {
    const addedBefore = today.subtract(OLD_AFTER_DAYS_HERE, 'day').toDate();
    const works = await this.repository.forgotten(viewer, {
      ...sample,
      addedBefore,
      madeBefore: today.year() - OLD_AFTER_YEARS,
      idleSince: today.subtract(FORGOTTEN_AFTER_DAYS, 'day').toDate(),
    });
    const mixed = inTurns(Object.values(groupBy(works, 'kind')));
    return mixed.slice(0, sample.limit).map(work => ({
      id: work.id,
      caption: captionOf(work, addedBefore),
    }));
  }
}
