import { Dependencies, Injectable } from '@nestjs/common';
import { allGroupsOf } from '../../../contract/channelRules';
import { Clock } from '../core/clock';
import { JobsService } from '../jobs/jobs.service';
import { ChannelsRepository } from './channels.repository';
import { ChannelsService } from './channels.service';
import { LibraryChangesRepository } from './libraryChanges.repository';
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
  spanOf,
} from './schedule/schedule';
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
  /** By a channel's id, the version of the library that it was last compared with. */
  #followedVersions = new Map();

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
    for (const { id, ...span } of await this.schedules.spans()) {
      const isWanted = (ids?.includes(id) ?? true) && !signal?.aborted;
      if (isWanted && isRunningShort(span, nowMs)) {
        await this.refresh(id);
      }
    }
  }

  /**
   * Refreshes the channels whose rules now match other items. Finding that out reads the
   * whole library for each, so it is skipped while the library stays as it was.
   */
  async followLibrary(channels, signal) {
    const { library, watching } = await this.library.versions();
    for (const channel of channels.filter(one => !one.isParked)) {
      const version = goesByWatching(channel) ? library + watching : library;
      const isFollowed = this.#followedVersions.get(channel.id) === version;
      if (!isFollowed && !signal?.aborted) {
        if (!hasStamp(channel, await this.planning.stampOf(channel))) {
          await this.refresh(channel.id);
        }
        this.#followedVersions.set(channel.id, version);
      }
    }
  }

  /**
   * Replaces the items that have gone or are now left out, brings in the new ones after
   * the coming day, and extends the schedule if it is due.
   */
  refresh(id) {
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

  /** Keeps a channel on the air with what is on its other drives, if anything is. */
  carryOnWithoutOffline(id) {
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
    const stored = await this.schedules.load(channel.id);
    const rulesFromMs = rulesHoldFromMs(channel, stored, nowMs);
    const goneIds = await this.pools.goneAmong(comingItemIds(stored, nowMs));
    const leftOutIds = await this.pools.leftOutAmong(
      channel,
      comingItemIds(stored, rulesFromMs),
    );
    const isDue = isRunningShort(spanOf(stored), nowMs);
    const isRenewed = hasOtherItems(channel, stamp);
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
