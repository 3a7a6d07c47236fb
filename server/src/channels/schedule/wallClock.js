import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import memoize from 'lodash/memoize';
import { DAY_MS, MINUTE_MS } from './time';

dayjs.extend(utc);
dayjs.extend(timezone);

// Every zone is whole quarters of an hour from UTC, and changes on one.
const QUARTER_MS = 15 * MINUTE_MS;

const floorTo = (ms, stepMs) => Math.floor(ms / stepMs) * stepMs;

/**
 * The clock on the wall in a time zone. A reading is what that clock shows, counted
 * in milliseconds as if it were UTC.
 */
export function wallClockIn(timeZone) {
  const askOffsetMs = memoize(
    atMs => dayjs(atMs).tz(timeZone).utcOffset() * MINUTE_MS,
  );

  // dayjs is slow to answer, and only a day on which the clocks change needs a closer look.
  function offsetMsAt(atMs) {
    const dayMs = floorTo(atMs, DAY_MS);
    const isSteady = askOffsetMs(dayMs) === askOffsetMs(dayMs + DAY_MS);
    return askOffsetMs(isSteady ? dayMs : floorTo(atMs, QUARTER_MS));
  }

  const readingAt = atMs => atMs + offsetMsAt(atMs);

  /**
   * When the clock first shows `reading` or later. So a time that comes twice counts
   * the first time, and one that is skipped counts when the clocks go forward.
   * (`dayjs.tz` would choose between the two by today's season.)
   */
  function momentOf(reading) {
    const offsetsMs = [reading - DAY_MS, reading + DAY_MS].map(offsetMsAt);
    let atMs = reading - Math.max(...offsetsMs);
    while (readingAt(atMs) < reading) {
      atMs += MINUTE_MS;
    }
    return atMs;
  }

  /** The first moment from `fromMs` that is on the quarter, half or whole hour. */
  function nextMark(fromMs, everyMinutes) {
    let atMs = Math.ceil(fromMs / QUARTER_MS) * QUARTER_MS;
    while (readingAt(atMs) % (everyMinutes * MINUTE_MS) !== 0) {
      atMs += QUARTER_MS;
    }
    return atMs;
  }

  /** The reading at the start of the last Monday. */
  function weekStartAt(atMs) {
    const day = dayjs.utc(readingAt(atMs)).startOf('day');
    return day.subtract((day.day() + 6) % 7, 'day').valueOf();
  }

  return { momentOf, nextMark, weekStartAt };
}
