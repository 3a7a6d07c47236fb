import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  episodes,
  films,
  listingOf,
  MINUTE_MS,
  MONDAY_MS,
  scheduleFor,
} from './support/plans';

const SITCOM = episodes('a', 99, 22);
const BUMPER = films('bumper', 1, 3);

const listing = (channel, limit) =>
  listingOf(scheduleFor({ pool: SITCOM, ...channel }), MONDAY_MS, limit);

test('with marks and no filler, a pause leads up to the next mark', () => {
  assert.equal(
    listing({ startEveryMinutes: 30 }, 3),
    '00:00 a1, 00:22 pause, 00:30 a2',
  );
});

test('whole bumpers fill a gap, and a pause takes what is left', () => {
  assert.equal(
    listing({ startEveryMinutes: 30, bumpers: BUMPER }, 5),
    '00:00 a1, 00:22 bumper1, 00:25 bumper1, 00:28 pause, 00:30 a2',
  );
});

test('with no marks, one bumper parts each two programmes', () => {
  assert.equal(
    listing({ bumpers: BUMPER }, 4),
    '00:00 a1, 00:22 bumper1, 00:25 a2, 00:47 bumper1',
  );
});

test('a bumper gives way to a programme that only just fits before a block', () => {
  const blocks = [{ from: '00:45', to: '01:45', pool: episodes('b', 9) }];
  assert.equal(
    listing({ bumpers: BUMPER, blocks }, 4),
    '00:00 a1, 00:22 a2, 00:44 pause, 00:45 b1',
  );
});

test('a block that is off the marks still starts on time', () => {
  const blocks = [{ from: '00:25', to: '02:00', pool: episodes('b', 9, 22) }];
  assert.equal(
    listing({ startEveryMinutes: 30, blocks }, 5),
    '00:00 a1, 00:22 pause, 00:25 b1, 00:47 pause, 01:00 b2',
  );
});

test('no bumpers play while a channel is off the air', () => {
  const blocks = [{ from: '00:00', to: '06:00', isOffAir: true }];
  assert.equal(listing({ bumpers: BUMPER, blocks }, 2), '00:00 off, 06:00 a1');
});

test('a bumper gives way to the last clip of a loop as well', () => {
  const blocks = [{ from: '07:02', to: '09:00', pool: episodes('b', 9, 20) }];
  const channel = {
    pool: episodes('a', 1, 1),
    bumpers: films('bumper', 1, 0.75),
    blocks,
  };
  assert.equal(
    listingOf(scheduleFor(channel), MONDAY_MS + 421 * MINUTE_MS, 2),
    '07:01 a1, 07:02 b1',
  );
});
