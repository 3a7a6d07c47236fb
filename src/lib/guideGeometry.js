import dayjs from 'dayjs';

export const ROW_HEIGHT = 64;
export const COLUMN_WIDTH = 88;

const POINTS_PER_MINUTE = 4;
const TICK_MINUTES = 30;
const HOURS_BEHIND = 1;
const HOURS_AHEAD = 24;

// Subtracting the minutes stays right in the hour that a clock change repeats,
// where `startOf('hour')` would pick the first of the two.
const tickAtOrBefore = atMs =>
  dayjs(atMs - (atMs % 60_000)).subtract(
    dayjs(atMs).minute() % TICK_MINUTES,
    'minute',
  );

/** The `{ fromMs, toMs }` that a guide covers, on the half hours of the phone's zone. */
export function guideSpan(nowMs) {
  const tick = tickAtOrBefore(nowMs);
  return {
    fromMs: tick.subtract(HOURS_BEHIND, 'hour').valueOf(),
    toMs: tick.add(HOURS_AHEAD, 'hour').add(TICK_MINUTES, 'minute').valueOf(),
  };
}

/** How far along a span a time lies, in points. */
export const xOf = (time, { fromMs }) =>
  dayjs(time).diff(fromMs, 'minute', true) * POINTS_PER_MINUTE;

/** The ruler's half hours. They count time that passes, whatever the clocks do. */
export function ticksOf({ fromMs, toMs }) {
  const length = dayjs(toMs).diff(fromMs, 'minute') / TICK_MINUTES;
  return Array.from({ length }, (_, at) =>
    dayjs(fromMs)
      .add(at * TICK_MINUTES, 'minute')
      .valueOf(),
  );
}

/** `{ slot, left, width }` of each slot that reaches between `fromX` and `toX`. */
export function cellsOf(slots, span, { fromX, toX }) {
  const endX = xOf(span.toMs, span);
  return slots
    .map(slot => {
      const left = Math.max(0, xOf(slot.start, span));
      return { slot, left, width: Math.min(endX, xOf(slot.end, span)) - left };
    })
    .filter(
      ({ left, width }) => width > 0 && left < toX && left + width > fromX,
    );
}
