import meanBy from 'lodash/meanBy';
import { slotMsOf } from './slotLength';
import { MINUTE_MS } from './time';
import { timetableOf } from './timetable';

// A block would rather run over its end than stay empty for longer than this.
const LONGEST_EMPTY_END_MS = 30 * MINUTE_MS;

export const endsBy = (untilMs, startMs) => item =>
  startMs + slotMsOf(item) <= untilMs;

/**
 * What may start at `startMs` in a showing of a block, as tests of an item with the most
 * welcome first. Only an item that is longer than its whole block makes the next one
 * late, and it waits until it can be the first.
 */
export function whatFitsIn(showing, startMs, { isFirst }) {
  const { block, endMs, nextStartMs } = showing;
  const mayRunOver = block.playsOne || endMs - startMs > LONGEST_EMPTY_END_MS;
  const isInside = endsBy(endMs, startMs);
  const isInTime = mayRunOver ? endsBy(nextStartMs, startMs) : isInside;
  const outlastsBlock = item => slotMsOf(item) > endMs - showing.startMs;
  return isFirst
    ? [item => isInTime(item) || outlastsBlock(item)]
    : [isInside, isInTime];
}

/** A block of long films usually ends late, which leaves less room after it. */
function usualEndMsOf({ block, startMs, endMs }) {
  const meanMs = meanBy(block.pool.slice(0, 1000), 'lengthMs') || 0;
  return Math.max(endMs, startMs + Math.round(meanMs));
}

/**
 * The part of the usual pool that fits between two blocks somewhere in the week.
 * The rest could never play, and in order it would hold up all that follows it.
 */
export function fittingBetweenBlocks(pool, { showings, markFrom }) {
  if (showings.length === 0) {
    return pool;
  }
  const roomsMs = showings.map(
    showing => showing.nextStartMs - markFrom(usualEndMsOf(showing)),
  );
  return pool.filter(endsBy(Math.max(...roomsMs), 0));
}

/** How many items of a plan's usual mix never play for that reason. */
export function countTooLong(plan) {
  const pool = plan.usual?.pool ?? [];
  const span = { fromMs: plan.nowMs, toMs: plan.nowMs };
  const fitting = fittingBetweenBlocks(pool, timetableOf(plan, span));
  return pool.length - fitting.length;
}
