const FINISHED_PERCENT = 95;

/** An item counts as begun once its position is past this. */
export const BEGUN_AFTER_SEC = 30;

/** A longer break than this makes a new sitting, and a new entry in History. */
export const SITTING_GAP_MS = 60 * 60_000;

/** For this long, a second tap on Watched or Favorite takes the first one back. */
export const SECOND_TAP_MS = 10 * 60_000;

/** If a clock is off from what was expected by more than this, someone has set it. */
export const CLOCK_SLACK_MS = 60_000;

/** The header in which a phone gives the time by its own clock, in milliseconds since 1970. */
export const PHONE_TIME = 'X-Phone-Time';

/** The date of a mark that came from elsewhere with none. Every real act is later. */
export const UNDATED_MS = 1;

export const isUnderWay = progress =>
  progress?.positionSec > BEGUN_AFTER_SEC && !progress.finished;

/** Whether a position counts as having reached the end of an item. */
export function isFinished(positionSec, { durationSec, creditsStartSec }) {
  const isNearEnd =
    durationSec > 0 && positionSec * 100 >= durationSec * FINISHED_PERCENT;
  const isInCredits = creditsStartSec > 0 && positionSec >= creditsStartSec;
  return isNearEnd || isInCredits;
}

/**
 * The date of something that was done on a phone. It is never in the future.
 * `updatedAt` is the phone's estimate of the server's time. If the server's
 * clock has been set since, `ageMs` is used instead, which the phone measured
 * itself.
 */
export function dateOfAct({ updatedAt, ageMs }, nowMs) {
  const claimedMs = updatedAt ? Date.parse(updatedAt) : nowMs;
  const agedMs = ageMs === undefined ? claimedMs : nowMs - ageMs;
  const atMs =
    Math.abs(claimedMs - agedMs) > CLOCK_SLACK_MS ? agedMs : claimedMs;
  return new Date(Math.max(0, Math.min(nowMs, atMs)));
}
