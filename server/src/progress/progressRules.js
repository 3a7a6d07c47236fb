/** An item counts as begun once its position is past this. */
export const BEGUN_AFTER_SEC = 30;

const FINISHED_PERCENT = 95;

export function isFinished(positionSec, { durationSec, creditsStartSec }) {
  const isNearEnd =
    durationSec > 0 && positionSec * 100 >= durationSec * FINISHED_PERCENT;
  const isInCredits = creditsStartSec > 0 && positionSec >= creditsStartSec;
  return isNearEnd || isInCredits;
}

export const isUnderWay = progress =>
  progress?.positionSec > BEGUN_AFTER_SEC && !progress.finished;
