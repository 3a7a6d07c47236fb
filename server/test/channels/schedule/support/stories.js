import fc from 'fast-check';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import { slotAt, slotsOf } from '../../../../src/channels/schedule/runs';
import {
  EMPTY_SCHEDULE,
  extendSchedule,
  isRunningShort,
  mendSchedule,
  renewSchedule,
  replanSchedule,
  spanOf,
} from '../../../../src/channels/schedule/schedule';
import {
  anyClock,
  anyItems,
  anyLengthMs,
  anyMix,
  anyPlace,
  MOST_BLOCKS,
} from './anyChannel';
import { DAY_MS, planFor } from './plans';

// For a longer search, set these to other numbers.
const { STORY_SEED = 18, STORY_COUNT = 25 } = process.env;

const MIX_COUNT = 1 + MOST_BLOCKS;
const anyMixes = fc.array(anyMix, {
  minLength: MIX_COUNT,
  maxLength: MIX_COUNT,
});

/** What can happen to a channel after a wait. */
export const CHANGES = {
  nothing: fc.constant({}),
  newTimes: fc.record({ clock: anyClock }),
  newRules: fc.record({ clock: anyClock, mixes: anyMixes }),
  newFiles: fc.record({ arrivals: anyItems(anyLengthMs, 3) }),
  lostFile: fc.record({ lostAt: fc.nat() }),
};

/** An item's id tells its place and its length, so that two sets of rules can share it. */
const itemsFrom = (items, name) =>
  items.map(({ parentId, lengthMs }, at) => ({
    id: `${name}${parentId ?? 'film'}${at}:${lengthMs}`,
    kind: parentId ? 'episode' : 'movie',
    parentId,
    lengthMs,
  }));

function mixFrom({ mixes, arrived, lostIds }, at) {
  const { items, sharesUsual, order, inARow, startAt } = mixes[at];
  const own = itemsFrom(items, `mix${at}`);
  const shared = at > 0 && sharesUsual ? itemsFrom(mixes[0].items, 'mix0') : [];
  const pool = sortBy([...own, ...shared, ...arrived], 'parentId');
  const startWithId = own.filter(item => item.parentId === 'a')[startAt]?.id;
  return {
    order,
    pool: pool.filter(item => !lostIds.includes(item.id)),
    series: [{ id: 'a', inARow, startWithId }],
  };
}

function channelIn(world) {
  const { blocks, bumperLengthsMs, ...options } = world.clock;
  const bumpers = bumperLengthsMs.map(lengthMs => ({ lengthMs }));
  return {
    ...options,
    ...mixFrom(world, 0),
    timeZone: world.timeZone,
    blocks: blocks.map((block, at) => ({
      ...block,
      ...mixFrom(world, at + 1),
    })),
    bumpers: itemsFrom(bumpers, 'bumper').filter(
      item => !world.lostIds.includes(item.id),
    ),
  };
}

const planIn = (world, before) =>
  planFor(channelIn(world), {
    nowMs: world.nowMs,
    seed: world.nowMs % 2 ** 31,
    before: channelIn(before ?? world),
  });

// Each of these does what the server does, and says from when it laid slots out afresh.

function make(world) {
  const plan = planFor(channelIn(world), { nowMs: world.nowMs });
  const after = replanSchedule(EMPTY_SCHEDULE, plan);
  return { what: 'made', world, plan, after, fromMs: world.nowMs };
}

function wait({ world: earlier, after: stored }, waitMs) {
  const world = { ...earlier, nowMs: earlier.nowMs + waitMs };
  const plan = planIn(world);
  const isDue = isRunningShort(spanOf(stored), world.nowMs);
  const after = isDue ? extendSchedule(stored, plan) : stored;
  return { what: 'waited', world, plan, after, fromMs: spanOf(stored).endMs };
}

function edit({ world: earlier, after: stored }, change) {
  const world = { ...earlier, ...change };
  const plan = planIn(world, earlier);
  const onNow = slotAt(stored.runs, world.nowMs);
  const fromMs = onNow.itemId ? onNow.endMs : world.nowMs;
  const after = replanSchedule(stored, plan);
  return { what: 'edited', world, plan, after, fromMs };
}

function gain({ world: earlier, after: stored }, { arrivals }) {
  const gained = itemsFrom(arrivals, `new${earlier.arrived.length}`).map(
    item => ({ ...item, isRecent: true }),
  );
  const world = { ...earlier, arrived: [...earlier.arrived, ...gained] };
  const plan = planIn(world);
  const fromMs = slotAt(stored.runs, world.nowMs + DAY_MS).endMs;
  const after = renewSchedule(stored, plan);
  return { what: 'gained', world, plan, after, fromMs, gained };
}

function lose({ world: earlier, after: stored }, { lostAt }) {
  const coming = slotsOf(stored.runs, { fromMs: earlier.nowMs, limit: 10 });
  const lostId = coming[lostAt % coming.length].itemId ?? 'unscheduled';
  const world = { ...earlier, lostIds: [...earlier.lostIds, lostId] };
  const plan = planIn(world);
  const after = mendSchedule(stored, new Set([lostId]), plan);
  return { what: 'lost', world, plan, after, fromMs: Infinity, lostId };
}

const actionFor = ({ clock, arrivals, lostAt }) =>
  (clock && edit) || (arrivals && gain) || (lostAt !== undefined && lose);

/** Adds to a step the schedule `before` it, the slots that it `laid`, and `all` that there ever were. */
function withSlots(step, last) {
  const { runs } = step.after;
  const forgotten = () =>
    last?.all().filter(slot => slot.startMs < runs[0].startMs) ?? [];
  const all = once(() => forgotten().concat(slotsOf(runs)));
  return {
    ...step,
    nowMs: step.world.nowMs,
    before: last?.after ?? EMPTY_SCHEDULE,
    all,
    laid: once(() => all().filter(slot => slot.startMs >= step.fromMs)),
  };
}

export function liveThrough({ place, clock, mixes, events }) {
  const world = { ...place, clock, mixes, arrived: [], lostIds: [] };
  const steps = [withSlots(make(world))];
  const add = (action, given) =>
    steps.push(withSlots(action(steps.at(-1), given), steps.at(-1)));
  for (const { waitMs, change } of events) {
    add(wait, waitMs);
    if (actionFor(change)) {
      add(actionFor(change), change);
    }
  }
  return steps;
}

/** The tests of a file are told the same stories, so each is lived through only once. */
export const stepsOf = memoize(liveThrough, story => JSON.stringify(story));

/** Calls `check(story)` for random channels, each of which lives through some `changes`. */
export function inAnyStory(
  check,
  { changes = Object.values(CHANGES), ...given } = {},
) {
  const waitMs = fc.noBias(
    fc.oneof({ weight: 4, arbitrary: fc.nat(3 * DAY_MS) }, fc.nat(20 * DAY_MS)),
  );
  const event = fc.record({ waitMs, change: fc.oneof(...changes) });
  const story = fc.record({
    place: anyPlace,
    clock: anyClock,
    mixes: anyMixes,
    events: fc.array(event, { minLength: 1, maxLength: 4 }),
    ...given,
  });
  fc.assert(
    fc.property(story, told => {
      check(told);
    }),
    {
      seed: Number(STORY_SEED),
      numRuns: Number(STORY_COUNT),
      endOnFailure: true,
    },
  );
}

/** The same, with `check(step)` after each thing that happens. */
export const atEveryStep = (check, options) =>
  inAnyStory(story => stepsOf(story).forEach(step => check(step)), options);
