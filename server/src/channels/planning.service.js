import { randomInt, randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import pick from 'lodash/pick';
import zip from 'lodash/zip';
import {
  groupsOnAir,
  itemIdsIn,
  withItemIds,
} from '../../../contract/channelRules';
import { OPTION_NAMES, usesClock } from '../../../contract/channels';
import { Clock } from '../core/clock';
import { ChannelsRepository } from './channels.repository';
import { PoolsRepository } from './pools.repository';
import { planOf, withBlockIds } from './schedule/plan';
import { poolRulesOf, poolsOf } from './schedule/pools';
import { problemWithFields, problemWithPlan } from './schedule/problems';
import { EMPTY_SCHEDULE, replanSchedule } from './schedule/schedule';
import { SchedulesRepository } from './schedules.repository';

// What the library gained after a channel was made counts as new there for so long.
const NEW_FOR_DAYS = 14;
const WHAT_PLAYS = ['rules', 'order', ...OPTION_NAMES];
const LABELS = ['name', 'number', 'logo'];

const isOnlyRenamed = (before, channel) =>
  !isEqual(pick(channel, LABELS), pick(before, LABELS)) &&
  isEqual(pick(channel, WHAT_PLAYS), pick(before, WHAT_PLAYS));

const groupListsOf = channel => poolRulesOf(channel).map(pool => pool.groups);

const playlistIdsIn = channel =>
  groupsOnAir(channel).flatMap(rules => rules.playlistIds);

const serversTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Works out what a channel would play. It stores nothing. */
@Injectable()
@Dependencies(ChannelsRepository, SchedulesRepository, PoolsRepository, Clock)
export class PlanningService {
  constructor(channels, schedules, pools, clock) {
    this.channels = channels;
    this.schedules = schedules;
    this.pools = pools;
    this.clock = clock;
  }

  /**
   * What saving `given` as a new channel, or in place of the one `before`, comes to:
   * `{ channel, plan, stamp, schedule }`, or `{ channel, problem, plan? }` if it would be refused.
   * `isKept` says that the schedule is the stored one, as after a new name or number.
   */
  async draft({ seed, ...given }, before = null) {
    const channel = await this.#completed(given, before);
    const problemAtOnce = problemWithFields(channel);
    if (problemAtOnce) {
      return { channel, problem: problemAtOnce };
    }
    const stored = before
      ? await this.schedules.load(before.id)
      : EMPTY_SCHEDULE;
    const { plan, stamp } = await this.#survey(channel, { seed, before });
    if (before && isOnlyRenamed(before, channel)) {
      return { channel, plan, schedule: stored, isKept: true };
    }
    const problem = problemWithPlan(channel, plan);
    if (problem) {
      return { channel, plan, problem };
    }
    const scheduleEpoch = channel.scheduleEpoch ?? new Date(plan.nowMs);
    return {
      channel: { ...channel, scheduleEpoch, editedAtMs: plan.nowMs },
      plan,
      stamp,
      schedule: replanSchedule(stored, plan),
    };
  }

  /** What the functions in schedule/schedule.js take. */
  async planFor(channel, options = {}) {
    return (await this.#survey(channel, options)).plan;
  }

  /** See PoolsRepository. Take it before the plan, so that no change falls between them unseen. */
  stampOf(channel) {
    const playlistIds = playlistIdsIn(channel);
    return this.pools.stampOf(channel, groupListsOf(channel), playlistIds);
  }

  /** `{ plan, stamp }`, from one look at the library. */
  async #survey(channel, { seed, before, skipsOffline }) {
    const now = this.clock.now();
    const lately = dayjs(now).subtract(NEW_FOR_DAYS, 'day').toDate();
    const { items, absentItems, playlists, stamp } = await this.pools.itemsOf(
      channel,
      groupListsOf(channel),
      {
        playlistIds: playlistIdsIn(channel),
        isInSequence: poolRulesOf(channel).some(
          pool => pool.order === 'sequential',
        ),
        newSince: max([lately, channel.scheduleEpoch ?? now]),
        skipsOffline,
      },
    );
    const plan = planOf(channel, {
      pools: poolsOf(channel, items, playlists, absentItems),
      nowMs: this.clock.now().getTime(),
      seed: seed ?? randomInt(2 ** 31),
      before,
    });
    return { plan, stamp };
  }

  async #completed(given, before) {
    // A phone's rules may name an item that has since been merged into another.
    const ids = itemIdsIn(given);
    const current = new Map(zip(ids, await this.channels.currentIdsOf(ids)));
    const channel = withItemIds(given, id => current.get(id));
    return {
      ...channel,
      id: before?.id ?? randomUUID(),
      blocks: withBlockIds(channel.blocks, before?.blocks ?? [], randomUUID),
      timeZone:
        channel.timeZone ?? (usesClock(channel) ? serversTimeZone() : null),
    };
  }
}
