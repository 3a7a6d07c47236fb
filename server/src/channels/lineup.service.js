import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { z } from 'zod';
import { readCursor, writeCursor } from '../items/cursors';
import { AudienceService } from './audience.service';
import { ChannelsRepository } from './channels.repository';
import { revisionOf } from './lineupRevision';
import { NoSuchChannelException } from './noSuchChannel';

const CHECKS_AT_ONCE = 4;

async function requireSeen(channel, maySee) {
  if (!channel || !(await maySee(channel))) {
    throw new NoSuchChannelException();
  }
  return channel;
}

async function firstOf(channels, maySee) {
  for (const channel of channels) {
    if (await maySee(channel)) {
      return channel;
    }
  }
  return null;
}

/** The channels that a viewer may see, in the order of their numbers. */
@Injectable()
@Dependencies(ChannelsRepository, AudienceService)
export class LineupService {
  constructor(repository, audience) {
    this.repository = repository;
    this.audience = audience;
  }

  async require(viewer, id) {
    const found = await this.repository.find(id);
    const channel = found?.isParked && !viewer.profile.isOwner ? null : found;
    const maySee = await this.audience.judgeFor(
      viewer,
      channel ? [channel] : [],
    );
    return requireSeen(channel, maySee);
  }

  async page(viewer, { cursor, limit, hasParked }) {
    const afterNumber = cursor ? readCursor(cursor, z.int()) : 0;
    const stored = await this.repository.all();
    const all = stored.filter(channel => hasParked || !channel.isParked);
    const maySee = await this.audience.judgeFor(viewer, all);
    const isVisible = await pLimit(CHECKS_AT_ONCE).map(all, maySee);
    const visible = all.filter((_, at) => isVisible[at]);
    const rest = visible.filter(({ number }) => number > afterNumber);
    const items = rest.slice(0, limit);
    return {
      items,
      total: visible.length,
      nextCursor: rest.length > limit ? writeCursor(items.at(-1).number) : null,
      revision: revisionOf(stored),
    };
  }

  async revision() {
    return { revision: revisionOf(await this.repository.all()) };
  }

  /** `[channel, up, down]`, wrapping at the ends, or `[channel]` if it is the only one. */
  async withNeighbours(viewer, id) {
    const all = await this.#onDial();
    const at = all.findIndex(channel => channel.id === id);
    const upwards = [...all.slice(at + 1), ...all.slice(0, at)];
    const downwards = upwards.toReversed();
    const nearest = [all[at], upwards[0], downwards[0]].filter(Boolean);
    const maySee = await this.audience.judgeFor(viewer, nearest);
    const watched = await requireSeen(all[at], maySee);
    // The other channels are checked only where the next channel is hidden.
    const neighbourIn = async ([next, ...rest]) =>
      !next || (await maySee(next))
        ? next
        : firstOf(rest, await this.audience.judgeFor(viewer, rest));
    const neighbours = await Promise.all([upwards, downwards].map(neighbourIn));
    return [watched, ...neighbours.filter(Boolean)];
  }

  async #onDial() {
    const all = await this.repository.all();
    return all.filter(channel => !channel.isParked);
  }
}
