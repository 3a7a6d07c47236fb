import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, episodes, listingOf, scheduleFor } from './support/plans';

// The listings are in UTC. London's clocks change at 01:00 UTC on both of these days.
const FORWARD_MS = Date.UTC(2027, 2, 28);
const BACK_MS = Date.UTC(2027, 9, 31);

function inLondon(from, to, dayMs, limit) {
  const channel = {
    timeZone: 'Europe/London',
    playsOnlyBlocks: true,
    blocks: [{ days: [7], from, to, pool: episodes('b', 9, 30) }],
  };
  return listingOf(
    scheduleFor(channel, { nowMs: dayMs - DAY_MS }),
    dayMs - DAY_MS,
    limit,
  );
}

test('eight o’clock is an hour earlier once the clocks have gone forward', () => {
  assert.equal(
    inLondon('08:00', '08:30', FORWARD_MS, 3),
    '00:00 off, 07:00 b1, 07:30 off',
  );
});

test('a block whose start is skipped begins when the clocks go forward', () => {
  assert.equal(
    inLondon('01:30', '02:30', FORWARD_MS, 3),
    '00:00 off, 01:00 b1, 01:30 off',
  );
});

test('a block that lies wholly in the skipped hour is left out that week', () => {
  assert.equal(inLondon('01:00', '02:00', FORWARD_MS, 2), '00:00 off');
});

test('a block in the hour that comes twice plays only the first time', () => {
  assert.equal(
    inLondon('01:00', '01:30', BACK_MS, 4),
    '00:00 off, 00:00 b1, 00:30 off',
  );
});

test('a block over the hour that comes twice is an hour longer', () => {
  assert.equal(
    inLondon('01:30', '02:00', BACK_MS, 5),
    '00:00 off, 00:30 b1, 01:00 b2, 01:30 b3, 02:00 off',
  );
});

test("the whole hour is the channel's own, though it is a quarter past in UTC", () => {
  const channel = {
    timeZone: 'Asia/Kathmandu',
    startEveryMinutes: 60,
    pool: episodes('a', 9),
  };
  assert.equal(
    listingOf(scheduleFor(channel, { nowMs: BACK_MS }), BACK_MS, 3),
    '00:00 pause, 00:15 a1, 01:15 a2',
  );
});
