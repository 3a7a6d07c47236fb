import { handInProgress, saveProgress } from '../api/progress';
import { createEmitter } from '../lib/createEmitter';
import { createTurns } from '../lib/createTurns';
import { KEYS } from './keys';

const RETRY_MS = 30_000;
// A refusal can pass: the item may be on a drive that is unplugged today.
const KEEP_REFUSED_MS = 30 * 24 * 60 * 60_000;
const REFUSALS = [400, 404, 422];
const PROFILE_NOT_OPENED = 403;

const keyOf = ({ profileId }, { itemId }) => `${profileId}/${itemId}`;

/**
 * Progress is stored first and sent second, so that neither a dead network nor
 * a killed app loses it. Each profile has a queue with one entry for an item.
 */
export function createProgressQueue({ storage, session, client }) {
  const refused = new Set();
  const reports = createEmitter();
  const inTurn = createTurns();
  let retryTimer;
  let lastStampMs = 0;
  let isStopped = false;

  session.onReset(() => refused.clear());

  const read = owner => storage.read(KEYS.progressQueue(owner)) ?? {};

  function remove(owner, { itemId, updatedAt }) {
    const { [itemId]: queued, ...others } = read(owner);
    if (queued?.updatedAt === updatedAt) {
      storage.write(KEYS.progressQueue(owner), others);
    }
  }

  function setAside(owner, entry) {
    refused.add(keyOf(owner, entry));
    if (session.serverNow() - Date.parse(entry.updatedAt) > KEEP_REFUSED_MS) {
      remove(owner, entry);
    }
  }

  async function send(owner, entry) {
    try {
      await (session.isOpenFor(owner)
        ? saveProgress(client, entry)
        : handInProgress(client, owner.profileId, entry));
      remove(owner, entry);
    } catch (error) {
      if (REFUSALS.includes(error.status)) {
        setAside(owner, entry);
      } else if (error.status === PROFILE_NOT_OPENED) {
        refused.add(keyOf(owner, entry));
      } else if (!error.isOffline && !isStopped) {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(sync, RETRY_MS);
      }
    }
  }

  async function sendAll() {
    for (const owner of session.owners()) {
      for (const entry of Object.values(read(owner))) {
        if (!refused.has(keyOf(owner, entry))) {
          await send(owner, entry);
        }
      }
    }
  }

  /** Resolves once every profile's queue has been tried. What failed stays queued. */
  const sync = () => inTurn(sendAll);

  /** Pass `owner` for a report that may come after its profile has closed. */
  function report({ itemId, positionSec, ...rest }, owner = session.owner()) {
    if (owner) {
      // The latest stamp wins on the server, so two reports never share one.
      lastStampMs = Math.max(session.serverNow(), lastStampMs + 1);
      const updatedAt = new Date(lastStampMs).toISOString();
      const entry = { ...rest, itemId, positionSec, updatedAt };
      refused.delete(keyOf(owner, entry));
      storage.write(KEYS.progressQueue(owner), {
        ...read(owner),
        [itemId]: entry,
      });
      reports.emit({ entry, owner });
    }
    return sync();
  }

  /** `{ positionSec, updatedAt }` that the server has yet to hear, if any. */
  function queuedFor(itemId) {
    const owner = session.owner();
    return owner ? read(owner)[itemId] : undefined;
  }

  return {
    report,
    sync,
    queuedFor,
    onReport: reports.subscribe,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
