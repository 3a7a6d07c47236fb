import times from 'lodash/times';
import { channelPlan } from '../../../../../contract/channels';
import { planOf } from '../../../../src/channels/schedule/plan';
import { slotsOf } from '../../../../src/channels/schedule/runs';
import {
  EMPTY_SCHEDULE,
  replanSchedule,
} from '../../../../src/channels/schedule/schedule';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MONDAY_MS = Date.UTC(2027, 0, 4);
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export const episodes = (parentId, count, minutes = 60) =>
  times(count, at => ({
    id: `${parentId}${at + 1}`,
    kind: 'episode',
    parentId,
    lengthMs: Math.round(minutes * MINUTE_MS),
  }));

export const films = (name, count, minutes) =>
  episodes(name, count, minutes).map(item => ({
    ...item,
    kind: 'movie',
    parentId: null,
  }));

const DEFAULTS = channelPlan.parse({ timeZone: 'UTC', order: 'sequential' });
const BLOCK = { days: EVERY_DAY, order: 'sequential', series: [], pool: [] };

const completed = fields => ({
  ...DEFAULTS,
  ...fields,
  blocks: (fields.blocks ?? []).map((block, at) => ({
    ...BLOCK,
    id: `block${at}`,
    ...block,
  })),
});

/**
 * The plan of a channel whose mixes each have a `pool` in place of rules, and whose filler
 * is `bumpers`. Unless it says otherwise, it plays in order and its blocks are daily.
 */
export function planFor(fields, { nowMs = MONDAY_MS, seed = 1, before } = {}) {
  const channel = completed(fields);
  const pools = {
    usual: channel.pool,
    filler: channel.bumpers,
    ...Object.fromEntries(channel.blocks.map(({ id, pool }) => [id, pool])),
  };
  return planOf(channel, {
    pools,
    nowMs,
    seed,
    before: before && completed(before),
  });
}

export const scheduleFor = (fields, options) =>
  replanSchedule(EMPTY_SCHEDULE, planFor(fields, options));

export const isProgramme = slot => !slot.entry.isFiller;

export const programmesOf = ({ runs }, window) =>
  slotsOf(runs, { ...window, wanted: entry => !entry.isFiller });

export const idsOf = (schedule, window) =>
  programmesOf(schedule, window)
    .map(slot => slot.itemId)
    .join(' ');

/** The first `limit` slots from `fromMs`, as in "19:00 a1, 19:45 pause", with times in UTC. */
export const listingOf = ({ runs }, fromMs, limit) =>
  slotsOf(runs, { fromMs, limit })
    .map(({ startMs, itemId, entry }) => {
      const time = new Date(startMs).toISOString().slice(11, 16);
      return `${time} ${itemId ?? (entry.isOffAir ? 'off' : 'pause')}`;
    })
    .join(', ');
