import { isFinished } from '../../contract/progressRules';

/**
 * Where Play starts an item: where it was left, or 0 once it is finished.
 * `queued` is `progress.queuedFor(item.id)`, which the server has yet to hear.
 */
export function resumeSecOf(item, queued) {
  const { progress } = item;
  const isQueuedStale =
    Date.parse(progress?.updatedAt) > Date.parse(queued?.updatedAt);
  if (queued && !isQueuedStale) {
    return isFinished(queued.positionSec, item) ? 0 : queued.positionSec;
  }
  return progress && !progress.finished ? progress.positionSec : 0;
}
