import { isFinished } from '../../contract/progressRules';

// A video that was opened and closed at once has not been started.
const MIN_RESUME_SEC = 5;

function latestProgressOf(item, queued) {
  const isQueuedStale =
    Date.parse(item.progress?.updatedAt) > Date.parse(queued?.updatedAt);
  return queued && !isQueuedStale
    ? { ...queued, finished: isFinished(queued.positionSec, item) }
    : item.progress;
}

/**
 * Where Play starts an item: where it was left, or 0 once it is finished.
 * `queued` is a report that may be later than the item's own progress.
 */
export function resumeSecOf(item, queued) {
  const { positionSec, finished } = latestProgressOf(item, queued) ?? {};
  return positionSec >= MIN_RESUME_SEC && !finished ? positionSec : 0;
}
