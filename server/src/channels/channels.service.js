import {
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import pLimit from 'p-limit';
import { fieldsAfter, NO_MATCHES } from '../../../contract/channels';
import { Clock } from '../core/clock';
import { JobsService } from '../jobs/jobs.service';
import { ChannelsRepository } from './channels.repository';
import { NoSuchChannelException } from './noSuchChannel';
import {
  comingItemIds,
  coverOffline,
  EMPTY_SCHEDULE,
  extendSchedule,
  isRunningShort,
  mendSchedule,
  replanSchedule,
  spanOf,
} from './schedule/schedule';
import { SchedulesRepository } from './schedules.repository';

const MAX_CHANNELS = 200;
const EXTEND_JOB = 'extendChannels';

const isOnlyRenamed = (before, { name, rules, order }) =>
  name !== before.name &&
  order === before.order &&
  isEqual(rules, before.rules);

/** Makes every change to channels and their schedules, one at a time. */
@Injectable()
@Dependencies(ChannelsRepository, SchedulesRepository, Clock, JobsService)
export class ChannelsService {
  #inTurn = pLimit(1);

  constructor(channels, schedules, clock, jobs) {
    this.channels = channels;
    this.schedules = schedules;
    this.clock = clock;
    this.jobs = jobs;
  }

  async onModuleInit() {
    // Each schedule is due once a day, but the computer may be asleep at any hour.
    this.jobs.define(EXTEND_JOB, (_, signal) => this.extendDue({ signal }), {
      isHourly: true,
    });
    await this.jobs.add(EXTEND_JOB, {}, { jobKey: EXTEND_JOB });
  }

  create(given) {
    return this.#inTurn(async () => {
      if ((await this.channels.all()).length >= MAX_CHANNELS) {
        throw new UnprocessableEntityException(
          `A server has room for ${MAX_CHANNELS} channels. Delete one first.`,
        );
      }
      const fields = await this.withCurrentIds(given);
      const plan = await this.#requirePlan(fields);
      return this.#save(extendSchedule(EMPTY_SCHEDULE, plan), queries =>
        this.channels.insert(queries, fields, new Date(plan.nowMs)),
      );
    });
  }

  /** A new name alone leaves the schedule as it is. */
  change(id, changes) {
    return this.#inTurn(async () => {
      const before = await this.channels.find(id);
      if (!before) {
        throw new NoSuchChannelException();
      }
      const fields = await this.withCurrentIds(fieldsAfter(before, changes));
      const stored = await this.schedules.load(id);
      const schedule = isOnlyRenamed(before, fields)
        ? stored
        : replanSchedule(stored, await this.#requirePlan(fields));
      return this.#save(schedule, queries =>
        this.channels.update(queries, id, fields),
      );
    });
  }

  async remove(id) {
    if (!(await this.#inTurn(() => this.channels.remove(id)))) {
      throw new NoSuchChannelException();
    }
  }

  /** Extends the schedules, of `ids` or of all, that no longer cover a week. */
  async extendDue({ ids, signal }) {
    const nowMs = this.clock.now().getTime();
    for (const { id, ...span } of await this.schedules.spans()) {
      const isWanted = (ids?.includes(id) ?? true) && !signal?.aborted;
      if (isWanted && isRunningShort(span, nowMs)) {
        await this.refresh(id);
      }
    }
  }

  /** Replaces the items that have gone, and extends the schedule if it is due. */
  refresh(id) {
    return this.#inTurn(async () => {
      const channel = await this.channels.find(id);
      const schedule = channel && (await this.#refreshed(channel));
      if (schedule) {
        await this.#save(schedule, () => channel);
      }
    });
  }

  /** Keeps a channel on the air with what is on its other drives, if anything is. */
  carryOnWithoutOffline(id) {
    return this.#inTurn(async () => {
      const channel = await this.channels.find(id);
      const plan =
        channel && (await this.planFor(channel, { skipsOffline: true }));
      if (plan?.pool.length > 0) {
        const stored = await this.schedules.load(id);
        const offlineIds = await this.schedules.offlineAmong(
          comingItemIds(stored, plan.nowMs),
        );
        await this.#save(coverOffline(stored, offlineIds, plan), () => channel);
      }
    });
  }

  /** Null where there is nothing to do. */
  async #refreshed(channel) {
    const nowMs = this.clock.now().getTime();
    const stored = await this.schedules.load(channel.id);
    const goneIds = await this.schedules.goneAmong(
      comingItemIds(stored, nowMs),
    );
    const isDue = isRunningShort(spanOf(stored), nowMs);
    const plan = (isDue || goneIds.size > 0) && (await this.planFor(channel));
    if (!plan || plan.pool.length === 0) {
      return null;
    }
    const mended = mendSchedule(stored, goneIds, plan);
    return isDue ? extendSchedule(mended, plan) : mended;
  }

  /** A phone's rules may name an item that has since been merged into another. */
  async withCurrentIds({ rules, ...fields }) {
    const seriesIds = uniq(await this.channels.currentIdsOf(rules.seriesIds));
    const itemIds = uniq(await this.channels.currentIdsOf(rules.itemIds));
    return { ...fields, rules: { ...rules, seriesIds, itemIds } };
  }

  /** What the functions in schedule/schedule.js take. */
  async planFor({ rules, order }, poolOptions) {
    const pool = await this.schedules.pool({ rules, order }, poolOptions);
    const nowMs = this.clock.now().getTime();
    return { pool, order, nowMs, random: Math.random };
  }

  async #requirePlan(fields) {
    const plan = await this.planFor(fields);
    if (plan.pool.length === 0) {
      throw new UnprocessableEntityException(NO_MATCHES);
    }
    return plan;
  }

  #save(schedule, saveChannel) {
    return this.channels.transaction(async queries => {
      const channel = await saveChannel(queries);
      await this.schedules.store(queries, channel.id, schedule);
      return channel;
    });
  }
}
