import range from 'lodash/range';
import { weekOf } from '../../../../contract/channelBlocks';
import { MINUTE_MS, WEEK_MS } from './time';
import { wallClockIn } from './wallClock';

/** A block whose files have all gone gives its time back to the usual mix. */
export const blocksInForce = ({ blocks }) =>
  blocks.filter(block => block.isOffAir || block.pool.length > 0);

function showingsOf(blocks, clock, { fromMs, toMs }) {
  // Last Sunday's block may still be on, and the last showing needs the one after it.
  const firstWeek = clock.weekStartAt(fromMs) - WEEK_MS;
  const lastWeek = clock.weekStartAt(toMs) + 2 * WEEK_MS;
  const week = weekOf(blocks);
  return range(firstWeek, lastWeek + 1, WEEK_MS)
    .flatMap(weekStart =>
      week.map(({ block, fromMin, toMin }) => ({
        block,
        startMs: clock.momentOf(weekStart + fromMin * MINUTE_MS),
        endMs: clock.momentOf(weekStart + toMin * MINUTE_MS),
      })),
    )
    .filter(({ startMs, endMs }) => endMs > startMs && endMs > fromMs)
    .map((showing, at, all) => ({
      ...showing,
      nextStartMs: all[at + 1]?.startMs,
    }))
    .slice(0, -1);
}

/**
 * What a plan's clock says from `fromMs` until past `toMs`. A showing is one time that a
 * block is on: `{ block, startMs, endMs, nextStartMs }`. `markFrom(atMs)` is the first
 * moment from then at which a programme may start.
 */
export function timetableOf(plan, span) {
  const { timeZone, startEveryMinutes } = plan;
  const blocks = blocksInForce(plan);
  const clock = timeZone && wallClockIn(timeZone);
  return {
    showings: blocks.length > 0 ? showingsOf(blocks, clock, span) : [],
    markFrom: atMs =>
      startEveryMinutes ? clock.nextMark(atMs, startEveryMinutes) : atMs,
  };
}
