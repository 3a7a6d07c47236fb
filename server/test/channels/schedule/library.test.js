import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  extendSchedule,
  mendSchedule,
  renewSchedule,
} from '../../../src/channels/schedule/schedule';
import {
  DAY_MS,
  episodes,
  films,
  HOUR_MS,
  idsOf,
  listingOf,
  MONDAY_MS,
  planFor,
  programmesOf,
  scheduleFor,
} from './support/plans';

const recent = items => items.map(item => ({ ...item, isRecent: true }));
const newOnes = schedule =>
  programmesOf(schedule).filter(slot => slot.entry.isNew);

function withArrivals(arrivals, order) {
  const pool = episodes('a', 1000);
  return renewSchedule(
    scheduleFor({ pool, order }),
    planFor({ pool: [...pool, ...recent(arrivals)], order }),
  );
}

test('in a shuffle, a new film is the first thing after the coming day', () => {
  const [slot] = newOnes(withArrivals(films('new', 1, 90), 'shuffle'));
  assert.equal(slot.startMs, MONDAY_MS + DAY_MS + HOUR_MS);
});

test('a new box set has only half of the time', () => {
  const schedule = withArrivals(episodes('new', 200), 'shuffle');
  const ids = idsOf(schedule, { fromMs: MONDAY_MS + 2 * DAY_MS, limit: 24 });
  assert.equal(ids.match(/new/g).length, 12);
});

test('in order, a new series takes turns from the day after tomorrow', () => {
  const schedule = withArrivals(episodes('new', 9), 'sequential');
  assert.equal(
    idsOf(schedule, { fromMs: MONDAY_MS + DAY_MS, limit: 4 }),
    'a25 new1 a26 new2',
  );
});

test('in order, a new film goes next, and then the others go on', () => {
  const pool = films('f', 1000, 60);
  const schedule = renewSchedule(
    scheduleFor({ pool }),
    planFor({ pool: [...pool, ...recent(films('new', 1, 60))] }),
  );
  assert.equal(
    idsOf(schedule, { fromMs: MONDAY_MS + DAY_MS, limit: 3 }),
    'f25 new1 f26',
  );
});

test('in order, a new episode waits for those before it', () => {
  const arrival = episodes('a', 1001).slice(-1);
  assert.deepEqual(newOnes(withArrivals(arrival, 'sequential')), []);
});

test('what was New in a block is not New again in the usual mix, over a week later', () => {
  const arrival = recent(films('new', 1, 60));
  const blocks = [{ days: [1], from: '00:00', to: '01:00', pool: arrival }];
  const first = scheduleFor({ pool: episodes('a', 9), blocks });
  const later = planFor(
    { pool: [...episodes('a', 9), ...arrival] },
    { nowMs: MONDAY_MS + 20 * DAY_MS },
  );
  assert.deepEqual(newOnes(extendSchedule(first, later)), []);
});

function without(lostId, channel) {
  const pool = channel.pool.filter(item => item.id !== lostId);
  const plan = planFor({ ...channel, pool });
  return mendSchedule(scheduleFor(channel), new Set([lostId]), plan);
}

test('a stand-in is near in length, and is not what plays beside it', () => {
  const pool = [...episodes('a', 4), episodes('a', 5, 1)[4]];
  assert.equal(idsOf(without('a2', { pool }), { limit: 3 }), 'a1 a4 a3');
});

test('a stand-in keeps the times of its slot, whatever its own length', () => {
  const pool = [...films('f', 1, 90), ...episodes('a', 1, 20)];
  assert.equal(
    listingOf(without('f1', { pool }), MONDAY_MS, 2),
    '00:00 a1, 01:30 a1',
  );
});

test("a pause stands in when a mix has nothing else, and never a block's item", () => {
  const blocks = [{ from: '01:00', to: '02:00', pool: episodes('b', 9) }];
  const mended = without('f1', { pool: films('f', 1, 60), blocks });
  assert.equal(listingOf(mended, MONDAY_MS, 2), '00:00 pause, 01:00 b1');
});
