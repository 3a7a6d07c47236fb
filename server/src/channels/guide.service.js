import { BadRequestException, Dependencies, Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import keyBy from 'lodash/keyBy';
import { Clock } from '../core/clock';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { LineupService } from './lineup.service';
import { ListingsService } from './listings.service';
import { LogosService } from './logos/logos.service';
import { identityOf, summaryOf } from './presentChannel';
import { guideCellsOf } from './schedule/guideCells';
import { runsOnAirOf, SLOTS_ON_AIR, slotsOnAir } from './schedule/onAir';
import { slotsOf } from './schedule/runs';
import { SETTLED_MS } from './schedule/schedule';
import { UpkeepService } from './upkeep.service';

const GUIDE_HOURS = 24;
const MAX_GRID_HOURS = 72;
const MAX_GUIDE_SLOTS = 100_000;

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
@Dependencies(
  LineupService,
  ListingsService,
  UpkeepService,
  ItemSummariesService,
  LogosService,
  Clock,
)
export class GuideService {
  constructor(lineup, listings, upkeep, summaries, logos, clock) {
    this.lineup = lineup;
    this.listings = listings;
    this.upkeep = upkeep;
    this.summaries = summaries;
    this.logos = logos;
    this.clock = clock;
  }

  /** A page of channels, each with what is on now and next. An owner gets the parked ones too. */
  async onNow(viewer, query) {
    const now = this.clock.now();
    const hasParked = viewer.profile.isOwner;
    const page = await this.lineup.page(viewer, { ...query, hasParked });
    const items = await this.#onAir(viewer, page.items, now, channel =>
      summaryOf(viewer, channel),
    );
    return { ...page, now, items };
  }

  revision() {
    return this.lineup.revision();
  }

  /** What watching a channel needs: its slots at `from`, and its neighbours'. */
  async airing(viewer, id, { from }) {
    const [channel, up = null, down = null] = await this.#onAir(
      viewer,
      await this.lineup.withNeighbours(viewer, id),
      from ?? this.clock.now(),
      identityOf,
    );
    return { now: this.clock.now(), channel, up, down };
  }

  /** A page of channels, with the cells of their rows as `slots`. */
  async grid(viewer, query) {
    const now = this.clock.now();
    const window = windowOf(now, query);
    if (dayjs(window.toMs).diff(window.fromMs, 'hour', true) > MAX_GRID_HOURS) {
      throw new BadRequestException(
        `Ask for at most ${MAX_GRID_HOURS} hours of the guide at a time.`,
      );
    }
    const page = await this.lineup.page(viewer, query);
    const rows = await this.listings.of(viewer, page.items, {
      ...window,
      slotsIn: runs => guideCellsOf(slotsOf(runs, window), now.getTime()),
    });
    const items = page.items.map((channel, at) => ({
      ...identityOf(channel),
      logoUrl: this.logos.addressOf(viewer, channel),
      slots: rows[at],
    }));
    return { ...page, now, items };
  }

  /** Every slot in a window. If there are too many, the rest start at `nextFrom`. */
  async ofChannel(viewer, id, query) {
    const now = this.clock.now();
    const window = windowOf(now, query);
    const channel = await this.lineup.require(viewer, id);
    if (window.toMs > now.getTime() + SETTLED_MS) {
      await this.upkeep.followLibrary([channel]);
    }
    const [slots] = await this.listings.of(viewer, [channel], {
      ...window,
      slotsIn: runs => slotsOf(runs, { ...window, limit: MAX_GUIDE_SLOTS + 1 }),
    });
    return {
      now,
      slots: slots.slice(0, MAX_GUIDE_SLOTS),
      nextFrom: slots[MAX_GUIDE_SLOTS]?.start ?? null,
    };
  }

  /**
   * Each channel's next `slots` that have an item, so a pause is the time before one starts.
   * `upNext` is the next programme, if those are all bumpers.
   */
  async #onAir(viewer, channels, from, present) {
    const fromMs = dayjs(from).valueOf();
    const lists = await this.listings.of(viewer, channels, {
      fromMs,
      toMs: Number.MAX_SAFE_INTEGER,
      runLimitOf: runsOnAirOf,
      slotsIn: runs => slotsOnAir(runs, fromMs),
    });
    const ids = lists.flat().flatMap(slot => slot.itemId ?? []);
    const items = keyBy(await this.summaries.byIds(viewer, ids), 'id');
    return channels.map((channel, at) => {
      const slots = lists[at]
        .map(slot => ({ ...slot, item: items[slot.itemId] }))
        .filter(slot => slot.item);
      return {
        ...present(channel),
        logoUrl: this.logos.addressOf(viewer, channel),
        slots: slots.slice(0, SLOTS_ON_AIR),
        upNext: slots[SLOTS_ON_AIR],
        isOffAir: lists[at][0]?.isOffAir,
      };
    });
  }
}
