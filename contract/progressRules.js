const FINISHED_PERCENT = 95;

/** Whether a position counts as having reached the end of an item. */
export function isFinished(positionSec, { durationSec, creditsStartSec }) {
  const isNearEnd =
    durationSec > 0 && positionSec * 100 >= durationSec * FINISHED_PERCENT;
  const isInCredits = creditsStartSec > 0 && positionSec >= creditsStartSec;
  return isNearEnd || isInCredits;
}
