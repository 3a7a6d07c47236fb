import { Dependencies, Injectable } from '@nestjs/common';
import intersection from 'lodash/intersection';
import pLimit from 'p-limit';
import { z } from 'zod';
import { groupsOnAir, kindsPlayedBy } from '../../../contract/channelRules';
import { Clock } from '../core/clock';
import { readCursor, writeCursor } from '../items/cursors';
import { ChannelsRepository } from './channels.repository';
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

/** The channels that a viewer may see. One that plays anything forbidden is hidden. */
@Injectable()
@Dependencies(ChannelsRepository, Clock)
export class LineupService {
  constructor(repository, clock) {
    this.repository = repository;
    this.clock = clock;
  }

  async require(viewer, id) {
    const found = await this.repository.find(id);
    const channel = found?.isParked && !viewer.profile.isOwner ? null : found;
    const maySee = await this.#judgeFor(viewer, channel ? [channel] : []);
    return requireSeen(channel, maySee);
  }

  async page(viewer, { cursor, limit, hasParked }) {
    const afterNumber = cursor ? readCursor(cursor, z.int()) : 0;
    const all = hasParked ? await this.repository.all() : await this.#onDial();
    const maySee = await this.#judgeFor(viewer, all);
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

  /** `[channel, up, down]`, wrapping at the ends, or `[channel]` if it is the only one. */
  async withNeighbours(viewer, id) {
    const all = await this.#onDial();
    const at = all.findIndex(channel => channel.id === id);
    const upwards = [...all.slice(at + 1), ...all.slice(0, at)];
    const downwards = upwards.toReversed();
    const nearest = [all[at], upwards[0], downwards[0]].filter(Boolean);
    const maySee = await this.#judgeFor(viewer, nearest);
    const watched = await requireSeen(all[at], maySee);
    // The other channels are checked only where the next channel is hidden.
    const neighbourIn = async ([next, ...rest]) =>
      !next || (await maySee(next))
        ? next
        : firstOf(rest, await this.#judgeFor(viewer, rest));
    const neighbours = await Promise.all([upwards, downwards].map(neighbourIn));
    return [watched, ...neighbours.filter(Boolean)];
  }

  async #onDial() {
    const all = await this.repository.all();
    return all.filter(channel => !channel.isParked);
  }

  /** Gives a function that resolves to whether the viewer may see one of `channels`. */
  async #judgeFor({ profile }, channels) {
    const { repository } = this;
    // What the edition hides is gone for everyone, and its slots get stand-ins.
    const viewer = { profile, hiddenSourceIds: [] };
    const forbiddenKinds = await repository.forbiddenKinds(viewer);
    if (forbiddenKinds.length === 0) {
      return () => true;
    }
    const riskyKindsOf = channel =>
      intersection(forbiddenKinds, groupsOnAir(channel).flatMap(kindsPlayedBy));
    const fromMs = this.clock.now().getTime();
    const spans = channels.map(channel => ({
      id: channel.id,
      fromMs,
      // Where its kinds are all safe, only what is on now can be from older rules.
      toMs: riskyKindsOf(channel).length > 0 ? Number.MAX_SAFE_INTEGER : fromMs,
    }));
    const hiddenIds = await repository.schedulingForbidden(viewer, spans);

    function matchesForbidden(channel) {
      const kinds = riskyKindsOf(channel);
      return (
        kinds.length > 0 && repository.matchesForbidden(viewer, channel, kinds)
      );
    }

    return async channel =>
      !hiddenIds.includes(channel.id) && !(await matchesForbidden(channel));
  }
}
