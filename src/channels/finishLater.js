import { aboutKind } from '../../contract/kinds';
import { BEGUN_AFTER_SEC, isFinished } from '../../contract/progressRules';

const EARLIEST_SEC = BEGUN_AFTER_SEC + 1;

/** Continue watching holds no songs, and nothing that is over as soon as it has begun. */
export const canFinishLater = item =>
  !aboutKind(item.kind).isMusic && !isFinished(EARLIEST_SEC, item);

/**
 * The position that puts a programme into Continue watching, which holds only
 * what has begun. It is null near the end, where saving would mark it as watched.
 */
export function pointToFinishFrom(positionSec, stream) {
  const pointSec = Math.max(positionSec, EARLIEST_SEC);
  return isFinished(pointSec, stream) ? null : pointSec;
}
