import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { z } from 'zod';
import { Clock } from '../core/clock';
import { readCursor, writeCursor } from '../items/cursors';
import { ChannelsRepository } from './channels.repository';
import { NoSuchChannelException } from './noSuchChannel';

const CHECKS_AT_ONCE = 4;

/** The channels that a viewer may see: those with nothing that they may not. */
@Injectable()
@Dependencies(ChannelsRepository, Clock)
export class Lineup {
  constructor(repository, clock) {
    this.repository = repository;
    this.clock = clock;
  }

  async require(viewer, id) {
    const channel = await this.repository.find(id);
    if (!channel || (await this.#isHidden(viewer, channel))) {
      throw new NoSuchChannelException();
    }
    return channel;
  }

  async page(viewer, { cursor, limit }) {
    const afterNumber = cursor ? readCursor(cursor, z.int()) : 0;
    const all = await this.repository.all();
    const isHidden = await pLimit(CHECKS_AT_ONCE).map(all, channel =>
      this.#isHidden(viewer, channel),
    );
    const visible = all.filter((_, at) => !isHidden[at]);
    const rest = visible.filter(({ number }) => number > afterNumber);
    const items = rest.slice(0, limit);
    return {
      items,
      total: visible.length,
      nextCursor: rest.length > limit ? writeCursor(items.at(-1).number) : null,
    };
  }

  /** `[up, down]` from a channel, round the dial, or `[]` if it is the only one. */
  async neighboursOf(viewer, { number }) {
    const all = await this.repository.all();
    const upwards = [
      ...all.filter(other => other.number > number),
      ...all.filter(other => other.number < number),
    ];
    const neighbours = await Promise.all([
      this.#firstVisible(viewer, upwards),
      this.#firstVisible(viewer, upwards.toReversed()),
    ]);
    return neighbours.filter(Boolean);
  }

  async #firstVisible(viewer, channels) {
    for (const channel of channels) {
      if (!(await this.#isHidden(viewer, channel))) {
        return channel;
      }
    }
    return null;
  }

  #isHidden(viewer, channel) {
    const nowMs = this.clock.now().getTime();
    return this.repository.isHiddenFrom(viewer, channel, nowMs);
  }
}
