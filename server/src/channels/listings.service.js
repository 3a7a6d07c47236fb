import { Dependencies, Injectable } from '@nestjs/common';
import groupBy from 'lodash/groupBy';
import { Clock } from '../core/clock';
import { PoolsRepository } from './pools.repository';
import { leavesAnythingOut } from './rules.sql';
import { isPause } from './schedule/runs';
import { SchedulesRepository } from './schedules.repository';
import { UpkeepService } from './upkeep.service';

const SOON_MS = 10 * 60_000;
const REMOVED = { missing: true, title: 'No longer in the library' };
const PAUSE = { title: 'Break' };
const OFF_AIR = { title: 'Off air' };

// JSON leaves out what is undefined, which keeps a long guide small.
const present = (
  { entry, itemId, startMs, endMs, count, namedUntilMs },
  item,
) => ({
  itemId,
  title: item.title,
  start: new Date(startMs).toISOString(),
  end: new Date(endMs).toISOString(),
  count,
  namedUntil: namedUntilMs && new Date(namedUntilMs).toISOString(),
  isFiller: entry.isFiller,
  isOffAir: entry.isOffAir,
  isNew: entry.isNew,
  blockId: entry.blockId,
  kind: item.kind,
  seriesTitle: item.seriesTitle ?? undefined,
  season: item.season ?? undefined,
  episode: item.episode ?? undefined,
  airedAt: item.kind === 'episode' && item.takenAt ? item.takenAt : undefined,
  artist: item.artist ?? undefined,
  albumId: item.albumId ?? undefined,
});

const itemIdsOf = slots =>
  [...new Set(slots.map(slot => slot.itemId))].filter(Boolean);

/** Slots as the API gives them, from schedules that are first brought up to date. */
@Injectable()
@Dependencies(SchedulesRepository, PoolsRepository, UpkeepService, Clock)
export class ListingsService {
  constructor(schedules, pools, upkeep, clock) {
    this.schedules = schedules;
    this.pools = pools;
    this.upkeep = upkeep;
    this.clock = clock;
  }

  /**
   * The slots of each channel, as `slotsIn(runs)` chooses them from its runs between
   * `fromMs` and `toMs`. `runLimitOf(channel)` may say how many runs will be enough.
   */
  async of(viewer, channels, reading) {
    await this.upkeep.extendDue({ ids: channels.map(({ id }) => id) });
    let lists = await this.#read(viewer, channels, reading);
    const broken = channels.filter((_, at) => lists[at].hasHoles);
    const cutOff = channels.filter((_, at) => lists[at].needsOfflineSoon);
    if (broken.length + cutOff.length > 0) {
      await this.upkeep.repair(broken.map(({ id }) => id));
      await this.upkeep.carryOnWithoutOffline(cutOff);
      lists = await this.#read(viewer, channels, reading);
    }
    return lists.map(list => list.slots);
  }

  /**
   * `{ slots, hasHoles, needsOfflineSoon }` for each list of a schedule's slots.
   * One that has yet to end is left out if its item has gone, which makes a hole.
   */
  async describe(viewer, lists) {
    const nowMs = this.clock.now().getTime();
    const rows = await this.pools.listings(viewer, itemIdsOf(lists.flat()));
    const items = new Map(rows.map(row => [row.id, row]));
    const pauseOf = ({ entry }) => (entry.isOffAir ? OFF_AIR : PAUSE);
    const itemOf = slot =>
      isPause(slot) ? pauseOf(slot) : items.get(slot.itemId) ?? REMOVED;
    const isGone = slot => slot.isLeftOut || itemOf(slot).missing;
    const isSoon = slot => slot.endMs > nowMs && slot.startMs < nowMs + SOON_MS;
    return lists.map(list => {
      const slots = list
        .filter(slot => slot.endMs <= nowMs || !isGone(slot))
        .map(slot => present(slot, itemOf(slot)));
      return {
        slots,
        hasHoles: slots.length < list.length,
        needsOfflineSoon: list.some(
          one => isSoon(one) && itemOf(one).isOffline,
        ),
      };
    });
  }

  async #read(viewer, channels, { slotsIn, runLimitOf, ...window }) {
    const wanted = channels.map(channel => ({
      id: channel.id,
      limit: runLimitOf?.(channel),
    }));
    const runs = await this.schedules.runsIn(wanted, window);
    const runsById = groupBy(runs, 'channelId');
    const lists = [];
    for (const channel of channels) {
      const slots = slotsIn(runsById[channel.id] ?? []);
      lists.push(await this.#markLeftOut(channel, slots));
    }
    return this.describe(viewer, lists);
  }

  /** An item can get a rating or a genre after it was scheduled. */
  async #markLeftOut(channel, slots) {
    if (!leavesAnythingOut(channel)) {
      return slots;
    }
    const ids = await this.pools.leftOutAmong(channel, itemIdsOf(slots));
    return slots.map(slot =>
      ids.has(slot.itemId) && slot.startMs >= channel.editedAtMs
        ? { ...slot, isLeftOut: true }
        : slot,
    );
  }
}
