import { Dependencies, Injectable } from '@nestjs/common';
import intersection from 'lodash/intersection';
import { groupsOnAir, kindsPlayedBy } from '../../../contract/channelRules';
import { Clock } from '../core/clock';
import { AudienceRepository } from './audience.repository';
import { PoolsRepository } from './pools.repository';
import { leavesAnythingOut } from './rules.sql';
import { slotAt } from './schedule/runs';
import { SchedulesRepository } from './schedules.repository';

// What the edition hides is gone for everyone, and its slots get stand-ins.
const viewerWith = profile => ({ profile, hiddenSourceIds: [] });

const riskyKindsOf = (channel, forbiddenKinds) =>
  intersection(forbiddenKinds, groupsOnAir(channel).flatMap(kindsPlayedBy));

const itemIdsOf = run => run.entries.flatMap(entry => entry.itemId ?? []);

/**
 * Who may see a channel. It is hidden from a profile while its rules take in, or its
 * schedule still holds, anything that the profile may not see.
 */
@Injectable()
@Dependencies(AudienceRepository, SchedulesRepository, PoolsRepository, Clock)
export class AudienceService {
  constructor(repository, schedules, pools, clock) {
    this.repository = repository;
    this.schedules = schedules;
    this.pools = pools;
    this.clock = clock;
  }

  /** Gives a function that resolves to whether the viewer may see one of `channels`. */
  async judgeFor({ profile }, channels) {
    const { repository } = this;
    const viewer = viewerWith(profile);
    const forbiddenKinds = await repository.forbiddenKinds(viewer);
    if (forbiddenKinds.length === 0) {
      return () => true;
    }
    const isRisky = channel => riskyKindsOf(channel, forbiddenKinds).length > 0;
    const fromMs = this.clock.now().getTime();
    const spans = channels.map(channel => ({
      id: channel.id,
      fromMs,
      // Where its kinds are all safe, only what is on now can be from older rules.
      toMs: isRisky(channel) ? Number.MAX_SAFE_INTEGER : fromMs,
    }));
    const suspectIds = await repository.schedulingForbidden(viewer, spans);

    return async channel => {
      const isSuspect = suspectIds.includes(channel.id);
      if (isSuspect && !leavesAnythingOut(channel)) {
        return false;
      }
      const kinds = riskyKindsOf(channel, forbiddenKinds);
      if (
        kinds.length > 0 &&
        (await repository.matchesForbidden(viewer, channel, kinds))
      ) {
        return false;
      }
      return !isSuspect || !(await this.#stillAirsForbidden(viewer, channel));
    };
  }

  /**
   * `{ profileId, name, because }` for each profile that could not see a channel with
   * these `runs`. If only the runs are the cause, it is hidden `until` they have played.
   * `helpfulMaxAge` is there if that ceiling would let the profile see the channel.
   */
  async hiddenFrom(channel, runs) {
    const hidden = [];
    for (const profile of await this.repository.profiles()) {
      const cause = await this.#causeFor(viewerWith(profile), channel, runs);
      if (cause) {
        hidden.push({ profileId: profile.id, name: profile.name, ...cause });
      }
    }
    return hidden;
  }

  async #causeFor(viewer, channel, runs) {
    const forbiddenKinds = await this.repository.forbiddenKinds(viewer);
    if (forbiddenKinds.length === 0) {
      return null;
    }
    const kinds = riskyKindsOf(channel, forbiddenKinds);
    const worst = await this.repository.worstMatch(viewer, channel, kinds);
    if (worst) {
      const helpfulMaxAge = await this.#helpfulMaxAge(viewer, channel, kinds);
      return { because: worst.title, helpfulMaxAge };
    }
    const items = await this.#forbiddenIn(viewer, channel, runs);
    const ids = new Set(items.map(item => item.id));
    const last = runs.findLast(run => itemIdsOf(run).some(id => ids.has(id)));
    return last && { because: items[0].title, until: new Date(last.endMs) };
  }

  /** A ceiling is no help against a hidden source or a blocked title, nor if it leaves nothing. */
  async #helpfulMaxAge(viewer, channel, kinds) {
    const maxAge = viewer.profile.ageLimit;
    const capped = { ...channel, maxAge };
    const helps =
      maxAge !== null &&
      !(await this.repository.matchesForbidden(viewer, capped, kinds)) &&
      (await this.repository.matchesAnything(capped));
    return helps ? maxAge : undefined;
  }

  async #stillAirsForbidden(viewer, channel) {
    const runs = await this.schedules.runsIn([{ id: channel.id }], {
      fromMs: this.clock.now().getTime(),
      toMs: Number.MAX_SAFE_INTEGER,
    });
    return (await this.#forbiddenIn(viewer, channel, runs)).length > 0;
  }

  /** What the channel leaves out never airs, unless it was already on at the last edit. */
  async #forbiddenIn(viewer, channel, runs) {
    const nowMs = this.clock.now().getTime();
    const coming = runs.filter(run => run.endMs > nowMs);
    const ids = [...new Set(coming.flatMap(itemIdsOf))];
    const leftOutIds = await this.pools.leftOutAmong(channel, ids);
    const onNow = slotAt(coming, nowMs);
    if (onNow?.startMs < channel.editedAtMs) {
      leftOutIds.delete(onNow.itemId);
    }
    return this.repository.forbiddenAmong(
      viewer,
      ids.filter(id => !leftOutIds.has(id)),
    );
  }
}
