import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { channelPlan } from '../../../contract/channels';
import { guideCellsOf } from '../../src/channels/schedule/guideCells';
import { planOf as planOfChannel } from '../../src/channels/schedule/plan';
import { slotsOf } from '../../src/channels/schedule/runs';
import {
  comingItemIds,
  EMPTY_SCHEDULE,
  extendSchedule,
  mendSchedule,
  replanSchedule,
} from '../../src/channels/schedule/schedule';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const START_MS = Date.UTC(2027, 2, 20);
const SEEDED = { seed: 5, numRuns: 100 };

function planOf(pool, order, nowMs = START_MS) {
  const channel = channelPlan.parse({ order });
  const given = { pools: { usual: pool }, nowMs, seed: nowMs, before: channel };
  return { ...planOfChannel(channel, given), pool, order };
}
const build = plan => extendSchedule(EMPTY_SCHEDULE, plan);
const idsOf = ({ runs }, window) =>
  slotsOf(runs, window).map(slot => slot.itemId);
const shown = ({ runs }, window) =>
  slotsOf(runs, window)
    .map(({ itemId, startMs, endMs }) => `${itemId} ${startMs} ${endMs}`)
    .join('\n');

const episodes = (parentId, count, lengthMs = HOUR_MS) =>
  times(count, at => ({
    id: `${parentId}${at + 1}`,
    kind: 'episode',
    parentId,
    lengthMs,
  }));

const anyOrder = fc.constantFrom('shuffle', 'sequential');
const anyItem = fc.record({
  parentId: fc.constantFrom('a', 'b', 'c', null),
  lengthMs: fc.oneof(
    fc.integer({ min: 2 * MINUTE_MS, max: 5 * MINUTE_MS }),
    fc.integer({ min: 2 * MINUTE_MS, max: 30 * HOUR_MS }),
  ),
});
const anyPool = fc.array(anyItem, { minLength: 1, maxLength: 12 }).map(items =>
  items.map((item, at) => ({
    ...item,
    id: `i${at}`,
    kind: item.parentId ? 'episode' : 'movie',
  })),
);
const anyEvent = fc.record({
  waitMs: fc.oneof(fc.nat(2 * DAY_MS), fc.nat(20 * DAY_MS)),
  change: fc.oneof(
    fc.constant({}),
    fc.record({ pool: anyPool, order: anyOrder }),
    fc.record({ lostAt: fc.nat(11) }),
  ),
});

/** What the server does after a wait: a refresh, an edit or a mend. */
function happen(schedule, earlierPlan, { waitMs, change }) {
  const { pool, order, nowMs, lostAt } = { ...earlierPlan, ...change };
  const lost = pool.length > 1 ? pool[lostAt % pool.length] : undefined;
  const plan = planOf(
    pool.filter(item => item !== lost),
    order,
    nowMs + waitMs,
  );
  const goneIds = new Set(lost && [lost.id]);
  const after = change.pool
    ? replanSchedule(schedule, plan)
    : extendSchedule(mendSchedule(schedule, goneIds, plan), plan);
  return { before: schedule, after, plan, lost, isEdit: Boolean(change.pool) };
}

function afterAnyEvents(check) {
  const events = fc.array(anyEvent, { minLength: 1, maxLength: 8 });
  const property = fc.property(
    anyPool,
    anyOrder,
    events,
    (pool, order, story) => {
      let step = {
        plan: planOf(pool, order),
        after: build(planOf(pool, order)),
      };
      for (const event of story) {
        step = happen(step.after, step.plan, event);
        check({ ...step, nowMs: step.plan.nowMs });
      }
    },
  );
  fc.assert(property, SEEDED);
}

test('through edits, refreshes, downtime and lost files, slots lie back to back', () =>
  afterAnyEvents(({ after }) => {
    const slots = slotsOf(after.runs);
    assert.ok(
      slots.slice(1).every((slot, at) => slot.startMs === slots[at].endMs),
    );
  }));

test('through any such events, the next seven days are covered', () =>
  afterAnyEvents(({ after, nowMs }) => {
    const slots = slotsOf(after.runs, { fromMs: nowMs });
    assert.ok(slots[0].startMs <= nowMs);
    assert.ok(slots.at(-1).endMs >= nowMs + 7 * DAY_MS);
  }));

test('through any such events, the past and what is on now stay as they were', () =>
  afterAnyEvents(({ before, after, nowMs, lost }) => {
    const [onNow] = slotsOf(before.runs, { fromMs: nowMs, limit: 1 });
    const isReplaced = onNow && onNow.itemId === lost?.id;
    const window = {
      fromMs: nowMs - 7 * DAY_MS,
      toMs: Math.min(
        isReplaced ? onNow.startMs : nowMs + 1,
        before.runs.at(-1).endMs,
      ),
    };
    assert.ok(shown(after, window).startsWith(shown(before, window)));
  }));

test('a refresh only appends', () =>
  afterAnyEvents(({ before, after, nowMs, lost, isEdit }) => {
    const window = { fromMs: nowMs };
    assert.ok(
      lost || isEdit || shown(after, window).startsWith(shown(before, window)),
    );
  }));

test('a lost file is never on again', () =>
  afterAnyEvents(({ after, nowMs, lost }) => {
    assert.ok(!comingItemIds(after, nowMs).includes(lost?.id));
  }));

function afterDailyRefreshes(orders, check) {
  const property = fc.property(anyPool, orders, (pool, order) => {
    const schedule = times(6).reduce(
      (soFar, day) =>
        extendSchedule(soFar, planOf(pool, order, START_MS + day * DAY_MS)),
      EMPTY_SCHEDULE,
    );
    check(idsOf(schedule), pool);
  });
  fc.assert(property, SEEDED);
}

test('everything plays once before anything plays again', () =>
  afterDailyRefreshes(anyOrder, (ids, pool) => {
    const rounds = chunk(ids, pool.length);
    assert.ok(rounds.every(round => new Set(round).size === round.length));
  }));

test('shuffle never plays an item twice running', () =>
  afterDailyRefreshes(fc.constant('shuffle'), (ids, pool) => {
    fc.pre(pool.length > 1);
    assert.ok(ids.every((id, at) => id !== ids[at + 1]));
  }));

test('shuffle spreads a short series over a long one', () => {
  const pool = [...episodes('a', 40), ...episodes('b', 10)];
  const round = idsOf(build(planOf(pool, 'shuffle')), { limit: 50 });
  assert.match(round.map(id => id[0]).join(''), /^a*(ba{4}){9}ba*$/);
});

test('in order, several series take turns', () => {
  const pool = [...episodes('a', 3), ...episodes('b', 2)];
  const ids = idsOf(build(planOf(pool, 'sequential')), { limit: 7 });
  assert.equal(ids.join(' '), 'a1 b1 a2 b2 a3 a1 b1');
});

test('a series carries on where it was when another is added to its channel', () => {
  const first = episodes('a', 20);
  const nowMs = START_MS + 4.5 * HOUR_MS;
  const edited = replanSchedule(
    build(planOf(first, 'sequential')),
    planOf([...first, ...episodes('b', 20)], 'sequential', nowMs),
  );
  assert.equal(
    idsOf(edited, { fromMs: nowMs, limit: 5 }).join(' '),
    'a5 b1 a6 b2 a7',
  );
});

test('a stand-in is near in length, and is not what plays beside it', () => {
  const pool = [
    ...episodes('a', 4),
    { ...episodes('a', 5)[4], lengthMs: MINUTE_MS },
  ];
  const mended = mendSchedule(
    build(planOf(pool, 'sequential')),
    new Set(['a2']),
    planOf(
      pool.filter(item => item.id !== 'a2'),
      'sequential',
    ),
  );
  assert.equal(idsOf(mended, { limit: 3 }).join(' '), 'a1 a4 a3');
});

test('a lone three-second clip repeats in slots of five minutes', () => {
  const schedule = build(planOf(episodes('a', 1, 3000), 'shuffle'));
  assert.equal(idsOf(schedule, { toMs: START_MS + DAY_MS }).length, 288);
});

for (const [what, pool] of Object.entries({
  'a few three-second clips': episodes('a', 3, 3000),
  '100,000 songs': episodes('a', 100_000, 4 * MINUTE_MS),
})) {
  test(`a week of ${what} takes a few thousand entries at most`, () => {
    const { runs } = build(planOf(pool, 'shuffle'));
    assert.ok(sumBy(runs, run => run.entries.length) <= 3000);
  });
}

test('the guide joins songs into blocks of an hour, and leaves a film alone', () => {
  const lengths = [...times(30, () => 4 * MINUTE_MS), 2 * HOUR_MS];
  const entries = lengths.map((lengthMs, itemId) => ({ itemId, lengthMs }));
  const slots = slotsOf([{ startMs: 0, endMs: 4 * HOUR_MS, entries }]);
  assert.deepEqual(
    guideCellsOf(slots, 0).map(slot => [slot.endMs / HOUR_MS, slot.count]),
    [
      [1, 15],
      [2, 15],
      [4, undefined],
    ],
  );
});
