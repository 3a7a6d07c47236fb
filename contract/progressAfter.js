import { BEGUN_AFTER_SEC, SECOND_TAP_MS } from './progressRules';

// What each of a viewer's acts does to their progress in an item. The server
// stores the result, and a phone works it out for the acts that it has yet to
// send, so that both end up the same.
//
// An act has a `type` and its time, `updatedAt`:
// - 'played' has `positionSec` and `finished`.
// - 'watched', 'unwatched' and 'dismissed' are marks, and have a `markId`.
// - 'undone' takes back the mark with that `markId`.

/** The fields of progress. The server's `progress` table explains them. */
export const NO_PROGRESS = {
  positionSec: 0,
  finished: false,
  watchedAt: null,
  unwatchedAt: null,
  dismissed: false,
  setAsideSec: 0,
  lastMark: null,
  updatedAt: null,
};

const msOf = moment => new Date(moment ?? 0).getTime();

const placeOf = ({ positionSec, finished, setAsideSec }) =>
  Math.max(finished ? 0 : positionSec, setAsideSec);

const CHANGES = {
  played: (progress, { positionSec, finished, updatedAt }) => ({
    positionSec,
    finished,
    dismissed: false,
    watchedAt: finished ? updatedAt : progress.watchedAt,
    setAsideSec:
      finished || positionSec > BEGUN_AFTER_SEC ? 0 : progress.setAsideSec,
    lastMark: null,
  }),
  watched: (progress, { updatedAt }) => ({
    positionSec: 0,
    finished: true,
    dismissed: false,
    watchedAt: updatedAt,
    setAsideSec: placeOf(progress),
  }),
  unwatched: (progress, { updatedAt }) => ({
    positionSec: placeOf(progress),
    finished: false,
    watchedAt: null,
    unwatchedAt: updatedAt,
    setAsideSec: 0,
  }),
  dismissed: () => ({ positionSec: 0, dismissed: true, setAsideSec: 0 }),
};

/**
 * An act that is older than the stored progress leaves the position alone, but
 * may still change whether the item is watched.
 */
function lateChanges(progress, { type, finished, updatedAt }) {
  const tickedMs = Math.max(
    msOf(progress.watchedAt),
    msOf(progress.unwatchedAt),
  );
  if (msOf(updatedAt) <= tickedMs) {
    return {};
  }
  if (type === 'unwatched') {
    return { watchedAt: null, unwatchedAt: updatedAt };
  }
  return finished || type === 'watched' ? { watchedAt: updatedAt } : {};
}

function applied(progress, act, nowMs) {
  const storedMs = msOf(progress.updatedAt);
  // A date in the future is from a clock that has been set back, and must not win.
  const isLate = msOf(act.updatedAt) < storedMs && storedMs <= nowMs;
  const changes = isLate
    ? lateChanges(progress, act)
    : { ...CHANGES[act.type](progress, act), updatedAt: act.updatedAt };
  return { ...progress, ...changes };
}

/** Whether a mark reverses a Watched or Unwatched mark of a moment ago. */
function isSecondTap(progress, { type, updatedAt }) {
  const tickOf = ({ watchedAt }) => (watchedAt ? 'watched' : 'unwatched');
  const before = progress?.lastMark?.before;
  if (!before || tickOf(before) !== type || tickOf(progress) === type) {
    return false;
  }
  const sinceMs = msOf(updatedAt) - msOf(progress.updatedAt);
  return sinceMs >= 0 && sinceMs < SECOND_TAP_MS;
}

function marked(progress, mark, nowMs) {
  const after = isSecondTap(progress, mark)
    ? progress.lastMark.before
    : applied(progress ?? NO_PROGRESS, mark, nowMs);
  const before = progress && { ...progress, lastMark: null };
  return { ...after, lastMark: { id: mark.markId, before } };
}

/** `progress` is null where the viewer has none, and so may the result be. */
export function progressAfter(progress, act, nowMs) {
  if (act.type === 'played') {
    return applied(progress ?? NO_PROGRESS, act, nowMs);
  }
  const isOfLastMark = progress?.lastMark?.id === act.markId;
  if (act.type === 'undone') {
    return isOfLastMark ? progress.lastMark.before : progress;
  }
  const isNeedless = isOfLastMark || (act.type === 'unwatched' && !progress);
  return isNeedless ? progress : marked(progress, act, nowMs);
}
