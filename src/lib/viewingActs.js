import { NO_PROGRESS, progressAfter } from '../../contract/progressAfter';
import { isFinished, SITTING_GAP_MS } from '../../contract/progressRules';

// A list says that an item is watched, but not since when.
const LONG_AGO = new Date(0).toISOString();

/** Whether an act is on this item, or on the series or podcast that it is part of. */
export const isActOn = (item, { itemId }) =>
  itemId === item.id || itemId === item.seriesId;

/**
 * Whether a report continues an earlier one, and so can replace it. A report
 * from further back in the item can't, since the earlier one may have finished
 * the item.
 */
export const carriesOn = (earlier, act) =>
  earlier?.itemId === act.itemId &&
  earlier.versionId === act.versionId &&
  earlier.positionSec <= act.positionSec &&
  Date.parse(act.updatedAt) - Date.parse(earlier.updatedAt) <= SITTING_GAP_MS;

function progressOf({ progress, isWatched }) {
  const watchedAt = isWatched ? progress?.watchedAt ?? LONG_AGO : null;
  return progress || isWatched
    ? { ...NO_PROGRESS, ...progress, watchedAt }
    : null;
}

/** An item as the server will give it once it has heard of an act. */
export function itemAfter(item, act, { nowMs, ending = item }) {
  const finished = isFinished(act.positionSec, ending);
  const progress = progressAfter(progressOf(item), { ...act, finished }, nowMs);
  return {
    ...item,
    progress: progress ?? undefined,
    isWatched: Boolean(progress?.watchedAt),
  };
}
