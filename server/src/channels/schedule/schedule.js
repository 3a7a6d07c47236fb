import dayjs from 'dayjs';
import { layOut } from './layOut';
import { playedAfter } from './rounds';
import { slotAt, splitRuns } from './runs';
import { withStandIns } from './standIns';

// A schedule is `{ runs, playedIds }`; see runs.js and rounds.js. Each function
// here gives a new one from a plan, `{ pool, order, nowMs, random }`. The pool
// is the matching items, `{ id, kind, parentId, lengthMs }`, in sequence.

export const EMPTY_SCHEDULE = { runs: [], playedIds: [] };

const DAYS_PROMISED = 7;
const DAYS_REMEMBERED = 7;
const HOURS_COVERED = 2;

// In hours, since a calendar day is shorter or longer when the clocks change.
const addDays = (atMs, days) =>
  dayjs(atMs)
    .add(days * 24, 'hour')
    .valueOf();

const lastIdOf = runs =>
  runs.length > 0 ? slotAt(runs, runs.at(-1).endMs - 1).itemId : null;

export const spanOf = ({ runs }) => ({
  startMs: runs[0]?.startMs,
  endMs: runs.at(-1)?.endMs,
});

/** Whether a schedule's span, if it has one, fails to cover the coming week. */
export const isRunningShort = ({ startMs, endMs }, nowMs) =>
  startMs > nowMs || (endMs ?? 0) < addDays(nowMs, DAYS_PROMISED);

/** A schedule that has yet to begin is from before the clock was set back, so all of it is old. */
function forgetOldRuns({ runs, playedIds }, nowMs) {
  const sinceMs = addDays(nowMs, -DAYS_REMEMBERED);
  const old =
    runs[0]?.startMs > nowMs ? runs : runs.filter(run => run.endMs <= sinceMs);
  return {
    runs: runs.slice(old.length),
    playedIds: [...playedAfter(playedIds, old)],
  };
}

/** A lapsed schedule restarts a little early, for the request that found it so. */
const freshStartMs = ({ runs }, nowMs) =>
  runs.length > 0 ? dayjs(nowMs).subtract(1, 'minute').valueOf() : nowMs;

/** Appends a day more than the week, so that the week is still whole tomorrow. */
export function extendSchedule(schedule, plan) {
  const { runs, playedIds } = forgetOldRuns(schedule, plan.nowMs);
  const fromMs = runs.at(-1)?.endMs ?? freshStartMs(schedule, plan.nowMs);
  const toMs = addDays(plan.nowMs, DAYS_PROMISED + 1);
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
  const atMs = dayjs(plan.nowMs).add(HOURS_COVERED, 'hour').valueOf();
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
