import fc from 'fast-check';
import { describeOverlap } from '../../../../../contract/channelBlocks';
import { DAY_MS, EVERY_DAY, HOUR_MS, MINUTE_MS } from './plans';
import { STEP_MIN } from './wallTime';

// Each zone has the days of 2027 on which its clocks change, or else any day.
const DAYS_BY_ZONE = {
  'Europe/London': ['03-28', '10-31'],
  'America/New_York': ['03-14', '11-07'],
  'Australia/Lord_Howe': ['04-04', '10-03'],
  'America/Santiago': ['04-04', '09-05'],
  'Asia/Kathmandu': ['06-06'],
};

/** A zone, and a moment in the eight days before its clocks change. */
export const anyPlace = fc
  .tuple(
    fc.constantFrom(
      ...Object.entries(DAYS_BY_ZONE).flatMap(([timeZone, days]) =>
        days.map(day => [timeZone, Date.parse(`2027-${day}`)]),
      ),
    ),
    fc.noBias(fc.nat(8 * DAY_MS)),
  )
  .map(([[timeZone, dayMs], earlierMs]) => ({
    timeZone,
    nowMs: dayMs - earlierMs,
  }));

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const oneIn = count => between(1, count).map(roll => roll === count);
const anyClipMs = between(3000, 40_000);

export const anyLengthMs = fc.oneof(
  fc.constantFrom(...[22, 30, 45, 60, 120].map(min => min * MINUTE_MS)),
  between(2 * MINUTE_MS, HOUR_MS),
  { weight: 2, arbitrary: between(20 * MINUTE_MS, 3 * HOUR_MS) },
  fc.oneof(anyClipMs, between(3 * HOUR_MS, 30 * HOUR_MS)),
);

/** Items that have yet to be given their ids. */
export const anyItems = (lengthMs, maxLength) =>
  fc.array(
    fc.record({ parentId: fc.constantFrom('a', 'b', 'c', null), lengthMs }),
    { minLength: 1, maxLength, size: 'max' },
  );

const anyPool = fc.oneof(
  { weight: 12, arbitrary: anyItems(anyLengthMs, 14) },
  anyItems(between(3000, 2 * MINUTE_MS), 8),
);

/** A mix that `sharesUsual` also plays all that the usual mix does. */
export const anyMix = fc.record({
  items: anyPool,
  sharesUsual: oneIn(4),
  order: fc.constantFrom('shuffle', 'sequential'),
  inARow: fc.constantFrom(1, 2, 3),
  startAt: fc.option(fc.nat(5), { freq: 2 }),
});

const timeOf = minutes =>
  new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);

// Many are on whole hours, so that blocks meet, and in the night, when clocks change.
const anyMinutes = fc.oneof(
  between(0, 23).map(hours => hours * 60),
  between(-2, 6).map(halves => halves * 30),
  between(0, (24 * 60) / STEP_MIN).map(steps => steps * STEP_MIN),
);

const anyBlockTimes = fc
  .record({
    days: fc.oneof(
      fc.constant(EVERY_DAY),
      fc.subarray(EVERY_DAY, { minLength: 1 }),
    ),
    fromMin: anyMinutes,
    lengthMin: fc.oneof(fc.constantFrom(30, 60, 120, 240), anyMinutes),
    isOffAir: oneIn(6),
    playsOne: oneIn(5),
  })
  .map(({ fromMin, lengthMin, ...block }) => ({
    ...block,
    from: timeOf(fromMin),
    to: timeOf(fromMin + lengthMin),
  }));

const withoutOverlaps = blocks =>
  blocks.reduce(
    (kept, block) =>
      describeOverlap([...kept, block]) ? kept : [...kept, block],
    [],
  );

export const MOST_BLOCKS = 5;

/** When a channel plays. */
export const anyClock = fc.record({
  blocks: fc
    .array(anyBlockTimes, { maxLength: MOST_BLOCKS })
    .map(withoutOverlaps),
  playsOnlyBlocks: oneIn(6),
  isParked: oneIn(15),
  startEveryMinutes: fc.constantFrom(null, null, null, 15, 30, 60),
  bumperLengthsMs: fc.oneof(
    fc.constant([]),
    fc.array(between(10_000, 5 * MINUTE_MS), { maxLength: 4 }),
  ),
});
