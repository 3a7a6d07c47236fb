import memoize from 'lodash/memoize';
import { DAY_MS, MINUTE_MS } from './plans';

// This reads the clock step by step, and shares nothing with the code that it checks.

/** The blocks of these tests start and end on a multiple of this. */
export const STEP_MIN = 5;
const STEP_MS = STEP_MIN * MINUTE_MS;
const QUARTER_MS = 15 * MINUTE_MS;
const DAY_MIN = 24 * 60;

/** For a zone, a function that gives what its clock shows, in minutes since 1970 began. */
const clockOf = memoize(timeZone => {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const shownAt = memoize(quarterNo =>
    Date.parse(`${format.format(quarterNo * QUARTER_MS).replace(' ', 'T')}Z`),
  );
  return atMs =>
    (shownAt(Math.floor(atMs / QUARTER_MS)) + (atMs % QUARTER_MS)) / MINUTE_MS;
});

/** The first moment from `atMs` at which a channel may start a programme. */
export function markFrom({ timeZone, startEveryMinutes }, atMs) {
  if (!startEveryMinutes) {
    return atMs;
  }
  let markMs = Math.ceil(atMs / STEP_MS) * STEP_MS;
  while (clockOf(timeZone)(markMs) % startEveryMinutes !== 0) {
    markMs += STEP_MS;
  }
  return markMs;
}

const minutesOf = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The number of the day on which a block began, if it is on when the clock shows this. */
function dayOfShowing({ days, fromMin, lengthMin }, shownMin) {
  const dayNo = Math.floor((shownMin - fromMin) / DAY_MIN);
  // The first day of 1970 was a Thursday.
  const isItsDay = days.includes(((dayNo + 3) % 7) + 1);
  return isItsDay && (shownMin - fromMin) % DAY_MIN < lengthMin ? dayNo : null;
}

/**
 * `{ block, startMs, endMs }` for each time that a block is on, from two days before `fromMs`
 * to over a week after `toMs`. An hour that comes twice counts only the first time.
 */
export function showingsOf(blocks, timeZone, { fromMs, toMs }) {
  const timed = blocks.map(block => {
    const fromMin = minutesOf(block.from);
    const lengthMin = (minutesOf(block.to) - fromMin + DAY_MIN) % DAY_MIN;
    return {
      block,
      days: block.days,
      fromMin,
      lengthMin: lengthMin || DAY_MIN,
    };
  });
  const showings = [];
  let shownMin = 0;
  let atMs = Math.floor(fromMs / STEP_MS) * STEP_MS - 2 * DAY_MS;
  for (; timed.length > 0 && atMs < toMs + 15 * DAY_MS; atMs += STEP_MS) {
    shownMin = Math.max(shownMin, clockOf(timeZone)(atMs));
    for (const times of timed) {
      const dayNo = dayOfShowing(times, shownMin);
      const last = showings.at(-1);
      if (last?.block === times.block && last.dayNo === dayNo) {
        last.endMs = atMs + STEP_MS;
      } else if (dayNo !== null) {
        const { block } = times;
        showings.push({ block, dayNo, startMs: atMs, endMs: atMs + STEP_MS });
      }
    }
  }
  return showings;
}
