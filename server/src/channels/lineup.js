import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { z } from 'zod';
import { Clock } from '../core/clock';
import { readCursor, writeCursor } from '../items/cursors';
import { ChannelsRepository } from './channels.repository';
import { NoSuchChannelException } from './noSuchChannel';

const CHECKS_AT_ONCE = 4;

async function firstOf(channels, maySee) {
  for (const channel of channels) {
    if (await maySee(channel)) {
      return channel;
    }
  }
  return null;
}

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
    const maySee = await this.#judgeFor(viewer);
    if (!channel || !(await maySee(channel))) {
      throw new NoSuchChannelException();
    }
    return channel;
  }

  async page(viewer, { cursor, limit }) {
    const afterNumber = cursor ? readCursor(cursor, z.int()) : 0;
    const all = await this.repository.all();
    const maySee = await this.#judgeFor(viewer);
    const isVisible = await pLimit(CHECKS_AT_ONCE).map(all, maySee);
    const visible = all.filter((_, at) => isVisible[at]);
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
    const maySee = await this.#judgeFor(viewer);
    const neighbours = await Promise.all([
      firstOf(upwards, maySee),
      firstOf(upwards.toReversed(), maySee),
    ]);
    return neighbours.filter(Boolean);
  }

  /** Gives a function that resolves to whether the viewer may see a channel. */
  async #judgeFor({ profile }) {
    const { repository } = this;
    // What the edition hides is gone for everyone, and its slots get stand-ins.
    const viewer = { profile, hiddenSourceIds: [] };
    const fromMs = this.clock.now().getTime();
    const forbiddenKinds = await repository.forbiddenKinds(viewer);

    async function holdsForbidden({ id, rules }) {
      const kinds = forbiddenKinds.filter(
        kind => rules.kinds.length === 0 || rules.kinds.includes(kind),
      );
      // Where its kinds are all safe, only what is on now can be from older rules.
      const toMs = kinds.length > 0 ? Number.MAX_SAFE_INTEGER : fromMs;
      return (
        (await repository.schedulesForbidden(viewer, id, { fromMs, toMs })) ||
        (kinds.length > 0 &&
          repository.matchesForbidden(viewer, { ...rules, kinds }))
      );
    }

    return async channel =>
      forbiddenKinds.length === 0 || !(await holdsForbidden(channel));
  }
}
