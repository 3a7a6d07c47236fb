import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replanSchedule } from '../../../src/channels/schedule/schedule';
import {
  DAY_MS,
  episodes,
  films,
  HOUR_MS,
  idsOf,
  MONDAY_MS,
  planFor,
  programmesOf,
  scheduleFor,
} from './support/plans';

const EDIT_MS = MONDAY_MS + 4.5 * HOUR_MS;

/** The first five programmes from an edit that is made during the fifth hour. */
function afterEdit(before, channel) {
  const plan = planFor(channel, { nowMs: EDIT_MS, before });
  const edited = replanSchedule(scheduleFor(before), plan);
  return idsOf(edited, { fromMs: EDIT_MS, limit: 5 });
}

test('in order, several series take turns', () => {
  const pool = [...episodes('a', 3), ...episodes('b', 2)];
  assert.equal(
    idsOf(scheduleFor({ pool }), { limit: 7 }),
    'a1 b1 a2 b2 a3 a1 b1',
  );
});

test('in order, a series can play two in a row', () => {
  const pool = [...episodes('a', 4), ...episodes('b', 4)];
  const schedule = scheduleFor({ pool, series: [{ id: 'a', inARow: 2 }] });
  assert.equal(idsOf(schedule, { limit: 6 }), 'a1 a2 b1 a3 a4 b2');
});

test('a series starts from the chosen episode, and then goes round to its first', () => {
  const series = [{ id: 'a', inARow: 1, startWithId: 'a3' }];
  const schedule = scheduleFor({ pool: episodes('a', 4), series });
  assert.equal(idsOf(schedule, { limit: 4 }), 'a3 a4 a1 a2');
});

test('a later edit does not go back to the chosen episode', () => {
  const series = [{ id: 'a', inARow: 1, startWithId: 'a3' }];
  const channel = { pool: episodes('a', 20), series };
  assert.equal(afterEdit(channel, channel), 'a7 a8 a9 a10 a11');
});

test('a series carries on where it was when another is added to its channel', () => {
  const pool = episodes('a', 20);
  assert.equal(
    afterEdit({ pool }, { pool: [...pool, ...episodes('b', 20)] }),
    'a5 b1 a6 b2 a7',
  );
});

test('an edit between two episodes in a row does not part them', () => {
  const channel = {
    pool: [...episodes('a', 20), ...episodes('b', 20)],
    series: ['a', 'b'].map(id => ({ id, inARow: 2 })),
  };
  assert.equal(afterEdit(channel, channel), 'a3 a4 b3 b4 a5');
});

test('a shuffled channel that is put in order starts from the beginning', () => {
  const pool = episodes('a', 8);
  assert.match(
    afterEdit({ pool, order: 'shuffle' }, { pool }),
    / a1 a2 a3 a4$/,
  );
});

test("a weekly block goes on from last week's episode", () => {
  const block = {
    days: [6],
    from: '07:00',
    to: '09:00',
    pool: episodes('c', 9),
  };
  const channel = { playsOnlyBlocks: true, blocks: [block] };
  const nextMonday = { nowMs: MONDAY_MS + 7 * DAY_MS, before: channel };
  const schedule = replanSchedule(
    scheduleFor(channel),
    planFor(channel, nextMonday),
  );
  assert.equal(idsOf(schedule), 'c1 c2 c3 c4');
});

test('a shuffle spreads a short series over a long one', () => {
  const pool = [...episodes('a', 40), ...episodes('b', 10)];
  const ids = idsOf(scheduleFor({ pool, order: 'shuffle' }), { limit: 50 });
  assert.match(ids.replace(/[\d ]/g, ''), /^a*(ba{4}){9}ba*$/);
});

test('a shuffle plays two in a row, even of a series that is a small part of the library', () => {
  const pool = [...episodes('a', 100, 1), ...films('f', 20_000, 3)];
  const series = [{ id: 'a', inARow: 2 }];
  const ids = idsOf(scheduleFor({ pool, series, order: 'shuffle' }));
  assert.match(ids.replace(/[\d ]/g, ''), /^f*(aaf*)+$/);
});

test('another seed gives another shuffle', () => {
  const channel = { pool: films('f', 50, 60), order: 'shuffle' };
  assert.notEqual(
    idsOf(scheduleFor(channel, { seed: 1 }), { limit: 5 }),
    idsOf(scheduleFor(channel, { seed: 2 }), { limit: 5 }),
  );
});

test('a shuffle that is saved an hour after its preview starts the same way', () => {
  const channel = { pool: films('f', 50, 60), order: 'shuffle' };
  assert.equal(
    idsOf(scheduleFor(channel, { nowMs: MONDAY_MS + HOUR_MS }), { limit: 20 }),
    idsOf(scheduleFor(channel), { limit: 20 }),
  );
});

test('a shuffle of thousands plays each of them once before any repeats', () => {
  const schedule = scheduleFor({ pool: films('f', 3000, 3), order: 'shuffle' });
  const round = programmesOf(schedule, { limit: 3000 });
  assert.equal(new Set(round.map(slot => slot.itemId)).size, 3000);
});

test('a shuffled block avoids what the usual mix has just played', () => {
  const mix = { pool: films('f', 9, 60), order: 'shuffle' };
  const blocks = [{ ...mix, from: '12:00', to: '14:00' }];
  const slots = programmesOf(scheduleFor({ ...mix, blocks }));
  const isSoonAgain = (slot, at) =>
    slot.entry.blockId && slots[at - 1].itemId === slot.itemId;
  assert.ok(slots.filter(isSoonAgain).length <= 1);
});

test('a shuffle of over a thousand keeps a third of them between two plays, through daily edits', () => {
  const channel = { pool: films('f', 1200, 3), order: 'shuffle' };
  const editOn = (schedule, day) =>
    replanSchedule(
      schedule,
      planFor(channel, {
        nowMs: MONDAY_MS + day * DAY_MS,
        seed: day,
        before: channel,
      }),
    );
  const ids = idsOf([1, 2, 3, 4].reduce(editOn, scheduleFor(channel))).split(
    ' ',
  );
  assert.ok(ids.every((id, at) => !ids.slice(at + 1, at + 401).includes(id)));
});
