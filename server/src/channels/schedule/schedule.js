import { layOut } from './layOut';
import { roundAfterEdit, roundsAfter } from './rounds';
import { isPause, lastSlotOf, slotAt, splitRuns } from './runs';
import { asPlanned, isVacancy, withStandIns } from './standIns';
import { Tape } from './tape';
import { DAY_MS, MINUTE_MS, WEEK_MS } from './time';

// A schedule is `{ runs, rounds, roundsAtMs }`; see runs.js and rounds.js. Its rounds
// account for what played before `roundsAtMs`, and before its first run. Each function
// here gives a new schedule from a plan; see plan.js.

export const EMPTY_SCHEDULE = { runs: [], rounds: {}, roundsAtMs: 0 };

/** So much of the guide stays as shown when the library changes. */
export const SETTLED_MS = DAY_MS;
const COVER_OFFLINE_MS = 120 * MINUTE_MS;

export const spanOf = ({ runs }) => ({
  startMs: runs[0]?.startMs,
  endMs: runs.at(-1)?.endMs,
});

/** Whether a schedule's span, if it has one, fails to cover the coming week. */
export const isRunningShort = ({ startMs, endMs }, nowMs) =>
  startMs > nowMs || (endMs ?? 0) < nowMs + WEEK_MS;

/** The rounds as they stand after `runs`, which are the first of the schedule's. */
const roundsAtEndOf = ({ rounds, roundsAtMs }, runs) =>
  roundsAfter(rounds, splitRuns(runs, roundsAtMs)[1]);

/** A schedule that has yet to begin is from before the clock was set back, so all of it is old. */
function forgetOldRuns(schedule, nowMs) {
  const { runs, roundsAtMs } = schedule;
  const isAhead = runs[0]?.startMs > nowMs;
  const old = runs.filter(run => isAhead || run.endMs <= nowMs - WEEK_MS);
  return {
    runs: runs.slice(old.length),
    rounds: roundsAtEndOf(schedule, old),
    roundsAtMs: isAhead ? 0 : roundsAtMs,
  };
}

/** A schedule that ran out restarts a minute ago, to cover the request that noticed. */
const freshStartMs = ({ runs }, nowMs) =>
  runs.length > 0 ? nowMs - MINUTE_MS : nowMs;

/**
 * A schedule that ran out was off the air until `untilMs`. Otherwise new files and new
 * rules would have their first turns in hours that have passed.
 */
function offAirSinceItsEnd(schedule, untilMs) {
  const tape = new Tape(spanOf(schedule).endMs ?? untilMs);
  tape.pauseUntil(untilMs, { isOffAir: true });
  return { ...schedule, runs: [...schedule.runs, ...tape.runs] };
}

/** Appends a day more than the week, so that the week is still whole tomorrow. */
export function extendSchedule(schedule, plan) {
  const kept = forgetOldRuns(schedule, plan.nowMs);
  const fromMs = spanOf(kept).endMs ?? freshStartMs(schedule, plan.nowMs);
  const toMs = plan.nowMs + WEEK_MS + DAY_MS;
  if (fromMs >= toMs) {
    return kept;
  }
  const rounds = roundsAtEndOf(kept, kept.runs);
  const added = layOut({ fromMs, toMs, earlierRuns: kept.runs, rounds }, plan);
  return { ...kept, runs: [...kept.runs, ...added] };
}

/** Keeps the past and what is on now, unless that is a pause, and lays out the rest afresh. */
export function replanSchedule(stored, plan) {
  const recent = forgetOldRuns(stored, plan.nowMs);
  const schedule = offAirSinceItsEnd(recent, plan.nowMs);
  const onNow = slotAt(schedule.runs, plan.nowMs);
  const keptUntilMs = onNow && !isPause(onNow) ? onNow.endMs : plan.nowMs;
  const [runs] = splitRuns(schedule.runs, keptUntilMs);
  const before = roundsAtEndOf(schedule, runs);
  const rounds = plan.mixes.map(mix => [
    mix.id,
    roundAfterEdit(before[mix.id], mix),
  ]);
  const roundsAtMs = runs.at(-1)?.endMs ?? 0;
  return extendSchedule(
    { runs, rounds: Object.fromEntries(rounds), roundsAtMs },
    plan,
  );
}

/** Keeps the coming day, and lays out the rest from what the library now holds. */
export function renewSchedule(stored, plan) {
  const schedule = offAirSinceItsEnd(stored, freshStartMs(stored, plan.nowMs));
  const atMs = Math.max(plan.nowMs + SETTLED_MS, schedule.roundsAtMs - 1);
  const keptUntilMs = slotAt(schedule.runs, atMs)?.endMs ?? Infinity;
  const [runs] = splitRuns(schedule.runs, keptUntilMs);
  return extendSchedule({ ...schedule, runs }, plan);
}

/** `[past, coming]`, where `coming` begins with the slot that is on at `atMs`. */
const splitAtSlot = (runs, atMs) =>
  splitRuns(runs, slotAt(runs, atMs)?.startMs ?? atMs);

function withStandInsFrom(runs, fromMs, absence, plan) {
  const [past, coming] = splitAtSlot(runs, fromMs);
  const lastId = lastSlotOf(past)?.itemId;
  return [...past, ...withStandIns(coming, { ...absence, lastId }, plan)];
}

/** Replaces the items in `goneIds`, from the slot that is on at `fromMs`. */
export function mendSchedule(schedule, goneIds, plan, fromMs = plan.nowMs) {
  if (goneIds.size === 0) {
    return schedule;
  }
  const runs = withStandInsFrom(schedule.runs, fromMs, { goneIds }, plan);
  return { ...schedule, runs };
}

/** Gives programmes back the coming slots for which no stand-in was found. Mend it after this. */
export function reopenVacancies(schedule, nowMs) {
  const [past, coming] = splitAtSlot(schedule.runs, nowMs);
  if (!coming.some(run => run.entries.some(isVacancy))) {
    return schedule;
  }
  const reopened = coming.map(run => ({
    ...run,
    entries: run.entries.map(entry =>
      isVacancy(entry) ? asPlanned(entry) : entry,
    ),
  }));
  return { ...schedule, runs: [...past, ...reopened] };
}

/** Replaces `offlineIds` for the next few hours alone, since a drive that is away may return. */
export function coverOffline(schedule, offlineIds, plan) {
  const atMs = plan.nowMs + COVER_OFFLINE_MS;
  const untilMs = slotAt(schedule.runs, atMs)?.endMs ?? atMs;
  const [soon, later] = splitRuns(schedule.runs, untilMs);
  const absence = { goneIds: offlineIds, mayReturn: true };
  const covered = withStandInsFrom(soon, plan.nowMs, absence, plan);
  return { ...schedule, runs: [...covered, ...later] };
}

/** Each item that is on at `fromMs` or still to come. */
export function comingItemIds({ runs }, fromMs) {
  const [, coming] = splitAtSlot(runs, fromMs);
  const entries = coming.flatMap(run => run.entries);
  return [...new Set(entries.map(entry => entry.itemId).filter(Boolean))];
}
