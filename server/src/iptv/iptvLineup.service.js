import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import dayjs from 'dayjs';
import groupBy from 'lodash/groupBy';
import omit from 'lodash/omit';
import { Clock } from '../core/clock';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { pageByOffset } from '../items/paging';
import { GuidesRepository } from './guide/guides.repository';
import { IptvLineupRepository } from './iptvLineup.repository';

const GUIDE_HOURS = 24;
const SLOTS_ON_AIR = 3;
const MAX_SLOTS_OF_ONE = 500;

const windowOf = (now, { from = now, to }) => ({
  from,
  to: to ?? dayjs(from).add(GUIDE_HOURS, 'hour').toDate(),
  limit: MAX_SLOTS_OF_ONE,
});

const onAirAt = now => ({ ...windowOf(now, {}), limit: SLOTS_ON_AIR });

/** What is on the IPTV channels. Each is a list item with `name`, `number` and `slots`. */
@Injectable()
@Dependencies(
  IptvLineupRepository,
  GuidesRepository,
  ItemSummariesService,
  Clock,
)
export class IptvLineupService {
  constructor(repository, guides, summaries, clock) {
    this.repository = repository;
    this.guides = guides;
    this.summaries = summaries;
    this.clock = clock;
  }

  async groups(viewer) {
    const [groups, total] = await Promise.all([
      this.repository.groups(viewer),
      this.repository.count(viewer),
    ]);
    return { groups, total };
  }

  onNow(viewer, query) {
    return this.#page(viewer, query, onAirAt(this.clock.now()));
  }

  grid(viewer, query) {
    return this.#page(viewer, query, windowOf(this.clock.now(), query));
  }

  /** A channel with what is on it, and the channels up and down from it. */
  async airing(viewer, id, filters) {
    const now = this.clock.now();
    const watched = await this.#require(viewer, id);
    const neighbours = await this.repository.neighboursOf(viewer, id, filters);
    const [channel, up = null, down = null] = await this.#withSlots(
      viewer,
      [watched, ...neighbours.filter(Boolean)],
      onAirAt(now),
    );
    return { now, channel, up, down };
  }

  /** One channel's programmes, with their descriptions. */
  async guideOf(viewer, id, query) {
    const now = this.clock.now();
    await this.#require(viewer, id);
    const window = { ...windowOf(now, query), isDescribed: true };
    return { now, slots: await this.guides.slots([id], window) };
  }

  async #require(viewer, id) {
    const channel = await this.repository.find(viewer, id);
    if (!channel) {
      throw new NotFoundException('That channel is no longer in its playlist.');
    }
    return channel;
  }

  async #page(viewer, query, window) {
    const { rows, ...page } = await pageByOffset(query, range =>
      this.repository.page(viewer, query, range),
    );
    const channels = rows.map(row => omit(row, 'total'));
    const items = await this.#withSlots(viewer, channels, window);
    return { now: this.clock.now(), items, ...page };
  }

  async #withSlots(viewer, channels, window) {
    const [items, slots] = await Promise.all([
      this.summaries.describe(viewer, channels),
      this.guides.slots(
        channels.map(channel => channel.id),
        window,
      ),
    ]);
    const slotsById = groupBy(slots, 'itemId');
    return items.map(item => ({ ...item, slots: slotsById[item.id] ?? [] }));
  }
}
