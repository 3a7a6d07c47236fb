import { Dependencies, Injectable } from '@nestjs/common';
import { allGroupsOf } from '../../../contract/channelRules';
import { Clock } from '../core/clock';
import { JobsService } from '../jobs/jobs.service';
import { ChannelsRepository } from './channels.repository';
import { ChannelsService } from './channels.service';
import { LibraryChangesRepository } from './libraryChanges.repository';
import { OncePerChange } from './oncePerChange';
import { PlanningService } from './planning.service';
import { PoolsRepository } from './pools.repository';
import { hasNothingToPlay } from './schedule/plan';
import { slotAt } from './schedule/runs';
import {
  comingItemIds,
  coverOffline,
  extendSchedule,
  isRunningShort,
  mendSchedule,
  renewSchedule,
  reopenVacancies,
  spanOf,
} from './schedule/schedule';
import { HOUR_MS } from './schedule/time';
import { SchedulesRepository } from './schedules.repository';

const EXTEND_JOB = 'extendChannels';

const hasStamp = (channel, { poolDigest, poolSize }) =>
  channel.poolDigest === poolDigest && channel.poolSize === poolSize;

/** Files that only went missing get stand-ins, and a channel with no stamp keeps its guide. */
const hasOtherItems = (channel, { poolDigest, poolSize }) =>
  channel.poolDigest !== null &&
  (channel.poolDigest !== poolDigest || channel.poolSize < poolSize);

const goesByWatching = channel =>
  allGroupsOf(channel).some(
    ({ seenBy, unseenBy }) => seenBy.length + unseenBy.length > 0,
  );

/** What was on when a channel was edited plays to its end, even if the edit leaves it out. */
function rulesHoldFromMs({ editedAtMs }, { runs }, nowMs) {
  const onNow = slotAt(runs, nowMs);
  return onNow?.startMs < editedAtMs ? onNow.endMs : nowMs;
}

/** Keeps schedules in step with the time and with the library. */
@Injectable()
@Dependencies(
  ChannelsRepository,
  SchedulesRepository,
  PoolsRepository,
  LibraryChangesRepository,
  PlanningService,
  ChannelsService,
  Clock,
  JobsService,
)
export class UpkeepService {
  // Each of these reads the whole library, and may find nothing that helps.
  #comparisons = new OncePerChange();
  #repairs = new OncePerChange();
  #offlineCovers = new OncePerChange();

  constructor(
    channels,
    schedules,
    pools,
    library,
    planning,
    changes,
    clock,
    jobs,
  ) {
    this.channels = channels;
    this.schedules = schedules;
    this.pools = pools;
    this.library = library;
    this.planning = planning;
    this.inTurn = changes.inTurn;
    this.clock = clock;
    this.jobs = jobs;
  }

  async onModuleInit() {
    // Each schedule is due once a day, but the computer may be asleep at any hour.
    this.jobs.define(EXTEND_JOB, (_, signal) => this.lookAfterAll(signal), {
      isHourly: true,
    });
    await this.jobs.add(EXTEND_JOB, {}, { jobKey: EXTEND_JOB });
  }

  async lookAfterAll(signal) {
    await this.extendDue({ signal });
    await this.followLibrary(await this.channels.all(), signal);
  }

  /** Extends the schedules, of `ids` or of all, that no longer cover a week. */
  async extendDue({ ids, signal }) {
    const nowMs = this.clock.now().getTime();
    const dueIds = (await this.schedules.spans())
      .filter(
        span => (ids?.includes(span.id) ?? true) && isRunningShort(span, nowMs),
      )
      .map(span => span.id);
    await this.repair(dueIds, signal);
  }

  /** Refreshes channels that run short or have holes, as one with nothing to play always does. */
  async repair(ids, signal) {
    if (ids.length === 0) {
      return;
    }
    const conditions = [await this.library.versions(), this.#hourNo()];
    for (const id of ids) {
      if (!signal?.aborted) {
        await this.#repairs.run(id, conditions, () => this.#refresh(id));
      }
    }
  }

  /** Refreshes the channels whose rules now match other items. */
  async followLibrary(channels, signal) {
    const { library, watching } = await this.library.versions();
    for (const channel of channels) {
      if (!channel.isParked && !signal?.aborted) {
        const conditions = [library, goesByWatching(channel) && watching];
        await this.#comparisons.run(channel.id, conditions, () =>
          this.#follow(channel),
        );
      }
    }
  }

  /** Keeps channels on the air with what is on their other drives, if anything is. */
  async carryOnWithoutOffline(channels) {
    if (channels.length === 0) {
      return;
    }
    const offlineIds = await this.library.offlineSourceIds();
    for (const channel of channels) {
      const conditions = [channel, offlineIds, this.#hourNo()];
      await this.#offlineCovers.run(channel.id, conditions, () =>
        this.#coverOffline(channel.id),
      );
    }
  }

  #hourNo() {
    return Math.floor(this.clock.now().getTime() / HOUR_MS);
  }

  async #follow(channel) {
    if (!hasStamp(channel, await this.planning.stampOf(channel))) {
      await this.#refresh(channel.id);
    }
  }

  /**
   * Replaces the items that have gone or are now left out, brings in the new ones after
   * the coming day, and extends the schedule if it is due.
   */
  #refresh(id) {
    return this.inTurn(async () => {
      const channel = await this.channels.find(id);
      const stamp = channel && (await this.planning.stampOf(channel));
      const schedule = channel && (await this.#refreshed(channel, stamp));
      if (schedule) {
        await this.channels.transaction(async queries => {
          await this.channels.saveStamp(queries, id, stamp);
          await this.schedules.store(queries, id, schedule);
        });
      }
    });
  }

  #coverOffline(id) {
    return this.inTurn(async () => {
      const channel = await this.channels.find(id);
      const plan =
        channel &&
        (await this.planning.planFor(channel, { skipsOffline: true }));
      if (plan && !hasNothingToPlay(plan)) {
        const stored = await this.schedules.load(id);
        const offlineIds = await this.pools.offlineAmong(
          comingItemIds(stored, plan.nowMs),
        );
        const covered = coverOffline(stored, offlineIds, plan);
        await this.channels.transaction(queries =>
          this.schedules.store(queries, id, covered),
        );
      }
    });
  }

  /** Null where there is nothing to do, or nothing to do it with. */
  async #refreshed(channel, stamp) {
    const nowMs = this.clock.now().getTime();
    const isRenewed = hasOtherItems(channel, stamp);
    const loaded = await this.schedules.load(channel.id);
    const stored = isRenewed ? reopenVacancies(loaded, nowMs) : loaded;
    const rulesFromMs = rulesHoldFromMs(channel, stored, nowMs);
    const goneIds = await this.pools.goneAmong(comingItemIds(stored, nowMs));
    const leftOutIds = await this.pools.leftOutAmong(
      channel,
      comingItemIds(stored, rulesFromMs),
    );
    const isDue = isRunningShort(spanOf(stored), nowMs);
    if (!isDue && !isRenewed && goneIds.size + leftOutIds.size === 0) {
      return hasStamp(channel, stamp) ? null : stored;
    }
    const plan = await this.planning.planFor(channel);
    if (hasNothingToPlay(plan)) {
      return null;
    }
    const whole = mendSchedule(stored, goneIds, plan, nowMs);
    const mended = mendSchedule(whole, leftOutIds, plan, rulesFromMs);
    if (isRenewed) {
      return renewSchedule(mended, plan);
    }
    return isDue ? extendSchedule(mended, plan) : mended;
  }
}
