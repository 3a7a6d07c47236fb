/** An item counts as begun once its position is past this. */
export const BEGUN_AFTER_SEC = 30;

export const isUnderWay = progress =>
  progress?.positionSec > BEGUN_AFTER_SEC && !progress.finished;
