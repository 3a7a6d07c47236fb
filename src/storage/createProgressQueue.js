import { CLOCK_SLACK_MS, SECOND_TAP_MS } from '../../contract/progressRules';
import { isActOn, itemAfter } from '../lib/viewingActs';
import { createEmitter } from '../utils/createEmitter';
import { uniqueId } from '../utils/uniqueId';
import { createActQueue } from './createActQueue';

/** Records what a viewer plays and marks, online or not. */
export function createProgressQueue({ storage, session, client }) {
  const queue = createActQueue({ storage, session, client });
  const acts = createEmitter();
  let lastStampMs = 0;
  let lastMark = null;

  session.onReset(() => {
    lastMark = null;
  });

  /**
   * Dates an act. The latest act wins, so each date is later than the one
   * before, unless the server's clock was set back.
   */
  function stamped(fields) {
    const nowMs = session.serverNow();
    const wasSetBack = lastStampMs - nowMs > CLOCK_SLACK_MS;
    lastStampMs = wasSetBack ? nowMs : Math.max(nowMs, lastStampMs + 1);
    return { ...fields, updatedAt: new Date(lastStampMs).toISOString() };
  }

  function perform(act, owner = session.owner()) {
    if (owner) {
      queue.add(owner, act);
      acts.emit({ act, owner });
    }
    return queue.sync();
  }

  /**
   * `type` is 'watched', 'unwatched' or 'dismissed'. Resolves to the mark, for
   * `undo`, and rejects only if the server refuses it.
   */
  async function mark(itemId, type) {
    const owner = session.owner();
    const made = stamped({ type, itemId, markId: uniqueId() });
    await perform(made, owner);
    queue.dropIfRefused(owner, made);
    lastMark = made;
    return made;
  }

  function undo({ itemId, markId }) {
    lastMark = null;
    return perform(stamped({ type: 'undone', itemId, markId }));
  }

  /** The mark that a second tap on this item's button would take back, if any. */
  function recentMarkOn(itemId) {
    const sinceMs = session.serverNow() - Date.parse(lastMark?.updatedAt);
    return lastMark?.itemId === itemId && sinceMs < SECOND_TAP_MS
      ? lastMark
      : null;
  }

  /** An item as it stands after the acts that the server has yet to hear of. */
  function withUnsent(item) {
    const nowMs = session.serverNow();
    return queue
      .read()
      .filter(act => isActOn(item, act))
      .reduce((shown, act) => itemAfter(shown, act, { nowMs }), item);
  }

  return {
    /** Pass `owner` for a report that may come after its profile has closed. */
    report: (report, owner) =>
      perform(stamped({ ...report, type: 'played' }), owner),
    mark,
    undo,
    recentMarkOn,
    withUnsent,

    /** The last act on an item that the server has yet to hear of, if any. */
    queuedFor: itemId => queue.read().findLast(act => act.itemId === itemId),

    unsentOf: queue.read,
    onAct: acts.subscribe,
    waiting: queue.waiting,
    sync: queue.sync,
    retryRefused: queue.retryRefused,
    stop: queue.stop,
  };
}
