import { Dependencies, Injectable } from '@nestjs/common';
import groupBy from 'lodash/groupBy';
import { Clock } from '../core/clock';
import { ChannelsService } from './channels.service';
import { groupShortSlots } from './schedule/groupShortSlots';
import { slotsOf } from './schedule/runs';
import { SchedulesRepository } from './schedules.repository';

const SOON_MS = 10 * 60_000;
const REMOVED = { missing: true, title: 'No longer in the library' };

// JSON leaves out what is undefined, which keeps a long guide small.
const present = ({ itemId, startMs, endMs, count }, item) => ({
  itemId,
  title: item.title,
  start: new Date(startMs).toISOString(),
  end: new Date(endMs).toISOString(),
  count,
  kind: item.kind,
  seriesTitle: item.seriesTitle ?? undefined,
  season: item.season ?? undefined,
  episode: item.episode ?? undefined,
  airedAt: item.kind === 'episode' && item.takenAt ? item.takenAt : undefined,
  artist: item.artist ?? undefined,
  albumId: item.albumId ?? undefined,
});

/** Slots as the API gives them, from schedules that are first brought up to date. */
@Injectable()
@Dependencies(SchedulesRepository, ChannelsService, Clock)
export class ListingsService {
  constructor(schedules, channels, clock) {
    this.schedules = schedules;
    this.channels = channels;
    this.clock = clock;
  }

  /** Each channel with its `slots` in `{ fromMs, toMs, limit?, isGrouped? }`. */
  async of(viewer, channels, window) {
    await this.channels.extendDue({ ids: channels.map(({ id }) => id) });
    let lists = await this.#read(viewer, channels, window);
    const broken = channels.filter((_, at) => lists[at].hasHoles);
    const cutOff = channels.filter((_, at) => lists[at].needsOfflineSoon);
    if (broken.length + cutOff.length > 0) {
      await Promise.all([
        ...broken.map(({ id }) => this.channels.refresh(id)),
        ...cutOff.map(({ id }) => this.channels.carryOnWithoutOffline(id)),
      ]);
      lists = await this.#read(viewer, channels, window);
    }
    return channels.map((channel, at) => ({
      ...channel,
      slots: lists[at].slots,
    }));
  }

  /**
   * `{ slots, hasHoles, needsOfflineSoon }` for each list of a schedule's slots.
   * One that has yet to end is left out if its item has gone, which makes a hole.
   */
  async describe(viewer, lists) {
    const nowMs = this.clock.now().getTime();
    const ids = new Set(lists.flat().map(slot => slot.itemId));
    const rows = await this.schedules.listings(viewer, [...ids]);
    const items = new Map(rows.map(row => [row.id, row]));
    const itemOf = slot => items.get(slot.itemId) ?? REMOVED;
    const isSoon = slot => slot.endMs > nowMs && slot.startMs < nowMs + SOON_MS;
    return lists.map(list => {
      const slots = list
        .filter(slot => slot.endMs <= nowMs || !itemOf(slot).missing)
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

  async #read(viewer, channels, window) {
    const nowMs = this.clock.now().getTime();
    const ids = channels.map(({ id }) => id);
    const runs = groupBy(await this.schedules.runsIn(ids, window), 'channelId');
    const lists = ids.map(id => {
      const slots = slotsOf(runs[id] ?? [], window);
      return window.isGrouped ? groupShortSlots(slots, nowMs) : slots;
    });
    return this.describe(viewer, lists);
  }
}
