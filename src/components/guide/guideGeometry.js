import dayjs from 'dayjs';

export const GUIDE_SIZES = {
  phone: { rowHeight: 64, columnWidth: 88, pointsPerMinute: 4 },
  tablet: { rowHeight: 88, columnWidth: 208, pointsPerMinute: 6 },
};
const TICK_MINUTES = 30;
const HOURS_BEHIND = 1;
const HOURS_AHEAD = 24;
const MIN_CELL_WIDTH = 44;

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

/** The span of the day that holds `atMs`, from midnight to midnight in the phone's zone. */
export const daySpan = atMs => ({
  fromMs: dayjs(atMs).startOf('day').valueOf(),
  toMs: dayjs(atMs).add(1, 'day').startOf('day').valueOf(),
});

export const isInSpan = (atMs, { fromMs, toMs }) =>
  atMs >= fromMs && atMs < toMs;

/** The moment that a guide opens at: now, or the same time of day if it shows another day. */
export function openingMsOf(span, nowMs) {
  const now = dayjs(nowMs);
  return isInSpan(nowMs, span)
    ? nowMs
    : dayjs(span.fromMs).hour(now.hour()).minute(now.minute()).valueOf();
}

/** How far along a grid a time lies. A grid is a span with one of `GUIDE_SIZES`. */
export const xOf = (time, { fromMs, pointsPerMinute }) =>
  dayjs(time).diff(fromMs, 'minute', true) * pointsPerMinute;

/** The ruler's half hours. They count time that passes, whatever the clocks do. */
export function ticksOf({ fromMs, toMs }) {
  const length = dayjs(toMs).diff(fromMs, 'minute') / TICK_MINUTES;
  return Array.from({ length }, (_, at) =>
    dayjs(fromMs)
      .add(at * TICK_MINUTES, 'minute')
      .valueOf(),
  );
}

/**
 * A row's cells, each `{ slots, left, width }`. One that would be too narrow for
 * a thumb takes room from the next, and takes in any slots that it then covers.
 */
export function cellsOf(slots, grid) {
  const endX = xOf(grid.toMs, grid);
  const cells = [];
  let takenX = 0;
  for (const slot of slots) {
    const left = Math.max(takenX, xOf(slot.start, grid));
    const right = Math.min(endX, xOf(slot.end, grid));
    if (left + MIN_CELL_WIDTH > endX) {
      break;
    }
    if (right <= takenX) {
      cells[cells.length - 1]?.slots.push(slot);
    } else {
      takenX = Math.max(right, left + MIN_CELL_WIDTH);
      cells.push({ slots: [slot], left, width: takenX - left });
    }
  }
  return cells;
}
