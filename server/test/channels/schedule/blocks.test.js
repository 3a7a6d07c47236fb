import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countTooLong } from '../../../src/channels/schedule/fitting';
import { replanSchedule } from '../../../src/channels/schedule/schedule';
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

const HOURLY = episodes('u', 500);
const atHour = hour => MONDAY_MS + hour * HOUR_MS;
const evening = (pool, more) => ({ from: '20:00', to: '22:00', pool, ...more });
const NEWS = { from: '22:00', to: '23:00', pool: episodes('n', 9, 20) };

/** Monday's slots from an hour, on a channel that otherwise plays episodes of an hour. */
const listingWith = (blocks, hour, limit) =>
  listingOf(scheduleFor({ pool: HOURLY, blocks }), atHour(hour), limit);

test('a block plays in its hours, and then the usual mix goes on', () => {
  assert.equal(
    listingWith([evening(episodes('b', 9))], 19, 4),
    '19:00 u20, 20:00 b1, 21:00 b2, 22:00 u21',
  );
});

test('in order, what would run into a block waits until after it', () => {
  const block = { from: '19:30', to: '20:30', pool: episodes('b', 9) };
  assert.equal(
    listingWith([block], 18, 4),
    '18:00 u19, 19:00 pause, 19:30 b1, 20:30 u20',
  );
});

test("Sunday's block goes on past midnight into Monday", () => {
  const block = {
    days: [7],
    from: '23:00',
    to: '01:00',
    pool: episodes('b', 9),
  };
  assert.equal(
    listingWith([block], 7 * 24 - 1, 3),
    '23:00 b2, 00:00 b3, 01:00 u167',
  );
});

test('a block can be off the air', () => {
  const night = { from: '01:00', to: '06:00', isOffAir: true };
  assert.equal(listingWith([night], 0, 3), '00:00 u1, 01:00 off, 06:00 u2');
});

test('a block that plays one film hands back when the film ends', () => {
  const block = evening(films('f', 9, 50), { playsOne: true });
  assert.equal(listingWith([block], 20, 2), '20:00 f1, 20:50 u21');
});

test('a block leaves up to half an hour empty rather than end late', () => {
  assert.equal(
    listingWith([evening(films('f', 9, 90))], 20, 3),
    '20:00 f1, 21:30 pause, 22:00 u21',
  );
});

test('a block ends late rather than leave more than that empty', () => {
  assert.equal(
    listingWith([evening(films('f', 9, 80))], 20, 3),
    '20:00 f1, 21:20 f2, 22:40 u21',
  );
});

test('a block does not end late if another is in the way', () => {
  assert.equal(
    listingWith([evening(films('f', 9, 80)), NEWS], 20, 3),
    '20:00 f1, 21:20 pause, 22:00 n1',
  );
});

test('a film that is longer than its block plays to its end, and the next block starts late', () => {
  assert.equal(
    listingWith([evening(films('f', 9, 140)), NEWS], 20, 4),
    '20:00 f1, 22:20 n1, 22:40 n2, 23:00 u21',
  );
});

test('a block whose files have all gone gives its time to the usual mix', () => {
  assert.equal(listingWith([evening([])], 20, 1), '20:00 u21');
});

test('an edit during the film of the night does not start a second one', () => {
  const blocks = [evening(films('f', 9, 50), { playsOne: true })];
  const channel = { pool: HOURLY, blocks };
  const plan = planFor(channel, { nowMs: atHour(20.5), before: channel });
  const edited = replanSchedule(scheduleFor(channel), plan);
  assert.equal(listingOf(edited, atHour(20), 2), '20:00 f1, 20:50 u21');
});

test('a parked channel is off the air', () => {
  const schedule = scheduleFor({
    pool: HOURLY,
    blocks: [NEWS],
    isParked: true,
  });
  assert.equal(listingOf(schedule, MONDAY_MS, 5), '00:00 off');
});

const allDayBut = (from, to) => ({ from: to, to: from, pool: HOURLY });

test('a film that fits between no two blocks is counted, and holds nothing up', () => {
  const channel = {
    pool: [...films('long', 1, 180), ...films('f', 9, 60)],
    blocks: [allDayBut('00:00', '02:00')],
  };
  assert.equal(countTooLong(planFor(channel)), 1);
  assert.match(
    idsOf(scheduleFor(channel), { fromMs: atHour(24), limit: 2 }),
    /^f/,
  );
});

test('a block that always ends late leaves that much less room', () => {
  const blocks = [{ from: '02:00', to: '00:00', pool: films('b', 9, 8 * 60) }];
  assert.equal(countTooLong(planFor({ pool: films('f', 3, 60), blocks })), 3);
});

test('the time after a lone film is room, though its block lasts all day', () => {
  const block = {
    from: '20:00',
    to: '20:00',
    pool: films('f', 9, 90),
    playsOne: true,
  };
  assert.equal(countTooLong(planFor({ pool: HOURLY, blocks: [block] })), 0);
});

test("a shuffle plays reruns while the rest of its round waits for the weekend's room", () => {
  const schedule = scheduleFor({
    order: 'shuffle',
    pool: [...episodes('e', 4), ...films('f', 2, 300)],
    blocks: [{ ...allDayBut('00:00', '02:00'), days: [1, 2, 3, 4, 5] }],
  });
  const weekdays = programmesOf(schedule, { toMs: MONDAY_MS + 5 * DAY_MS });
  assert.equal(weekdays.filter(slot => !slot.entry.blockId).length, 5 * 2);
});
