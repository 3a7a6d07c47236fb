import meanBy from 'lodash/meanBy';
import { MINUTES_A_WEEK, weekOf } from '../../../../contract/channelBlocks';
import { slotMsOf } from './slotLength';
import { MINUTE_MS } from './time';
import { blocksInForce } from './timetable';

/** Rather than leave a longer gap, a block runs over its end, and a shuffle plays a rerun. */
export const LONG_GAP_MS = 30 * MINUTE_MS;

/** A test of whether an item that starts at `startMs` is over by `untilMs`. */
export const endsBy = (untilMs, startMs) => item =>
  startMs + slotMsOf(item) <= untilMs;

function latestEndMsOf({ block, endMs, nextStartMs }, startMs) {
  const mayRunOver = block.playsOne || endMs - startMs > LONG_GAP_MS;
  return mayRunOver ? nextStartMs : endMs;
}

/** What may open a showing. Only an item that is longer than its whole block makes the next one late. */
export function whatOpens(showing, startMs) {
  const isInTime = endsBy(latestEndMsOf(showing, startMs), startMs);
  const isNoLonger = endsBy(showing.endMs, showing.startMs);
  return [item => isInTime(item) || !isNoLonger(item)];
}

/** What may start later in a showing, with the more welcome test first. */
export const whatFollowsIn = (showing, startMs) => [
  endsBy(showing.endMs, startMs),
  endsBy(latestEndMsOf(showing, startMs), startMs),
];

/** When a block ends if all its items are of their mean length, in time since Monday began. */
function likelyEndMsOf({ block, fromMin, toMin }, markFrom) {
  const [startMs, endMs] = [fromMin * MINUTE_MS, toMin * MINUTE_MS];
  if (block.isOffAir) {
    return endMs;
  }
  const meanMs = Math.round(meanBy(block.pool.slice(0, 1000), 'lengthMs'));
  const secondMs = markFrom(startMs + meanMs);
  if (block.playsOne) {
    return secondMs;
  }
  const turnMs = markFrom(meanMs);
  const moreTurns = Math.ceil((endMs - LONG_GAP_MS - secondMs) / turnMs);
  return Math.max(endMs, secondMs + Math.max(0, moreTurns) * turnMs);
}

/** The longest time that the blocks leave free in an ordinary week. */
function longestRoomMsOf(plan) {
  const stepMs = (plan.startEveryMinutes ?? 0) * MINUTE_MS || 1;
  const markFrom = atMs => Math.ceil(atMs / stepMs) * stepMs;
  const week = weekOf(blocksInForce(plan));
  const roomsMs = week.map((span, at) => {
    const nextMin = week[at + 1]?.fromMin ?? week[0].fromMin + MINUTES_A_WEEK;
    return nextMin * MINUTE_MS - markFrom(likelyEndMsOf(span, markFrom));
  });
  return week.length > 0 ? Math.max(...roomsMs) : Infinity;
}

/**
 * The part of the usual pool that fits between two blocks somewhere in the week.
 * The rest could never play, and in order it would hold up all that follows it.
 */
export function fittingPoolOf(plan) {
  const pool = plan.usual?.pool ?? [];
  const roomMs = longestRoomMsOf(plan);
  return roomMs === Infinity ? pool : pool.filter(endsBy(roomMs, 0));
}

/** How many items of a plan's usual mix never play for that reason. */
export const countTooLong = plan =>
  (plan.usual?.pool.length ?? 0) - fittingPoolOf(plan).length;
