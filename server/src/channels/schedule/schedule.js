import { layOut } from './layOut';
import { playedAfter } from './rounds';
import { slotAt, splitRuns } from './runs';
import { withStandIns } from './standIns';

// A schedule is `{ runs, playedIds }`; see runs.js and rounds.js. Each function
// here gives a new one from a plan, `{ pool, order, nowMs, random }`. The pool
// is the matching items, `{ id, kind, parentId, lengthMs }`, in sequence.

export const EMPTY_SCHEDULE = { runs: [], playedIds: [] };

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const WEEK_MS = 7 * DAY_MS;
const COVER_OFFLINE_MS = 120 * MINUTE_MS;

const lastIdOf = runs =>
  runs.length > 0 ? slotAt(runs, runs.at(-1).endMs - 1).itemId : null;

export const spanOf = ({ runs }) => ({
  startMs: runs[0]?.startMs,
  endMs: runs.at(-1)?.endMs,
});

/** Whether a schedule's span, if it has one, fails to cover the coming week. */
export const isRunningShort = ({ startMs, endMs }, nowMs) =>
  startMs > nowMs || (endMs ?? 0) < nowMs + WEEK_MS;

/** A schedule that has yet to begin is from before the clock was set back, so all of it is old. */
function forgetOldRuns({ runs, playedIds }, nowMs) {
  const sinceMs = nowMs - WEEK_MS;
  const old =
    runs[0]?.startMs > nowMs ? runs : runs.filter(run => run.endMs <= sinceMs);
  return {
    runs: runs.slice(old.length),
    playedIds: [...playedAfter(playedIds, old)],
  };
}

/** A schedule that ran out restarts a minute ago, to cover the request that noticed. */
const freshStartMs = ({ runs }, nowMs) =>
  runs.length > 0 ? nowMs - MINUTE_MS : nowMs;

/** Appends a day more than the week, so that the week is still whole tomorrow. */
export function extendSchedule(schedule, plan) {
  const { runs, playedIds } = forgetOldRuns(schedule, plan.nowMs);
  const fromMs = runs.at(-1)?.endMs ?? freshStartMs(schedule, plan.nowMs);
  const toMs = plan.nowMs + WEEK_MS + DAY_MS;
  if (plan.pool.length === 0 || fromMs >= toMs) {
    return { runs, playedIds };
  }
  const played = playedAfter(playedIds, runs);
  const added = layOut({ fromMs, toMs, played, lastId: lastIdOf(runs) }, plan);
  return { runs: [...runs, ...added], playedIds };
}

/** Keeps the past and what is on now, and lays out the rest afresh. */
export function replanSchedule(schedule, plan) {
  const keptUntilMs = slotAt(schedule.runs, plan.nowMs)?.endMs ?? plan.nowMs;
  const [runs] = splitRuns(schedule.runs, keptUntilMs);
  return extendSchedule({ ...schedule, runs }, plan);
}

/** Replaces the items in `goneIds`, from the slot that is on now. */
export function mendSchedule(schedule, goneIds, plan) {
  if (plan.pool.length === 0 || goneIds.size === 0) {
    return schedule;
  }
  const fromMs = slotAt(schedule.runs, plan.nowMs)?.startMs ?? plan.nowMs;
  const [past, coming] = splitRuns(schedule.runs, fromMs);
  const lastId = lastIdOf(past);
  const mended = withStandIns(coming, { goneIds, lastId }, plan);
  return { ...schedule, runs: [...past, ...mended] };
}

/** The same, for the next few hours alone, since a drive that is away may return. */
export function coverOffline(schedule, offlineIds, plan) {
  const atMs = plan.nowMs + COVER_OFFLINE_MS;
  const untilMs = slotAt(schedule.runs, atMs)?.endMs ?? atMs;
  const [soon, later] = splitRuns(schedule.runs, untilMs);
  const { runs } = mendSchedule({ runs: soon }, offlineIds, plan);
  return { ...schedule, runs: [...runs, ...later] };
}

/** Each item that is on now or still to come. */
export function comingItemIds({ runs }, nowMs) {
  const [, coming] = splitRuns(runs, slotAt(runs, nowMs)?.startMs ?? nowMs);
  const entries = coming.flatMap(run => run.entries);
  return [...new Set(entries.map(entry => entry.itemId))];
}
