import { BadRequestException, Dependencies, Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import keyBy from 'lodash/keyBy';
import { Clock } from '../core/clock';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { LineupService } from './lineup.service';
import { ListingsService } from './listings.service';

const GUIDE_HOURS = 24;
const MAX_GRID_HOURS = 72;
const MAX_GUIDE_SLOTS = 100_000;
// What is on, and still a next one for a viewer who joins as it ends.
const SLOTS_ON_AIR = 3;

const identityOf = ({ id, number, name }) => ({ id, number, name });

function windowOf(now, { from = now, to }) {
  const fromMs = dayjs(from).valueOf();
  const toMs = dayjs(to ?? dayjs(from).add(GUIDE_HOURS, 'hour')).valueOf();
  if (toMs < fromMs) {
    throw new BadRequestException('A guide cannot end before it starts.');
  }
  return { fromMs, toMs: Math.max(toMs, fromMs + 1) };
}

/** What is on. Every answer has the server's `now`, by which a channel is joined. */
@Injectable()
@Dependencies(LineupService, ListingsService, ItemSummariesService, Clock)
export class GuideService {
  constructor(lineup, listings, summaries, clock) {
    this.lineup = lineup;
    this.listings = listings;
    this.summaries = summaries;
    this.clock = clock;
  }

  /** A page of channels, each with the slots that are on now and next. */
  async onNow(viewer, query) {
    const now = this.clock.now();
    const page = await this.lineup.page(viewer, query);
    return { ...page, now, items: await this.#onAir(viewer, page.items, now) };
  }

  /** What watching a channel needs: its slots at `from`, and its neighbours'. */
  async airing(viewer, id, { from }) {
    const channels = await this.lineup.withNeighbours(viewer, id);
    const [channel, up = null, down = null] = await this.#onAir(
      viewer,
      channels.map(identityOf),
      from ?? this.clock.now(),
    );
    return { now: this.clock.now(), channel, up, down };
  }

  /** A page of channels with their slots, short ones grouped. */
  async grid(viewer, query) {
    const now = this.clock.now();
    const window = { ...windowOf(now, query), isGrouped: true };
    if (dayjs(window.toMs).diff(window.fromMs, 'hour', true) > MAX_GRID_HOURS) {
      throw new BadRequestException(
        `Ask for at most ${MAX_GRID_HOURS} hours of the guide at a time.`,
      );
    }
    const page = await this.lineup.page(viewer, query);
    const channels = page.items.map(identityOf);
    const items = await this.listings.of(viewer, channels, window);
    return { ...page, now, items };
  }

  /** Every slot in a window. If there are too many, the rest start at `nextFrom`. */
  async ofChannel(viewer, id, query) {
    const now = this.clock.now();
    const window = { ...windowOf(now, query), limit: MAX_GUIDE_SLOTS + 1 };
    const channel = await this.lineup.require(viewer, id);
    const [{ slots }] = await this.listings.of(viewer, [channel], window);
    return {
      now,
      slots: slots.slice(0, MAX_GUIDE_SLOTS),
      nextFrom: slots[MAX_GUIDE_SLOTS]?.start ?? null,
    };
  }

  async #onAir(viewer, channels, from) {
    const window = { ...windowOf(from, {}), limit: SLOTS_ON_AIR };
    const listed = await this.listings.of(viewer, channels, window);
    const ids = listed.flatMap(({ slots }) => slots.map(slot => slot.itemId));
    const items = keyBy(await this.summaries.byIds(viewer, ids), 'id');
    return listed.map(channel => ({
      ...channel,
      slots: channel.slots
        .map(slot => ({ ...slot, item: items[slot.itemId] }))
        .filter(slot => slot.item),
    }));
  }
}
