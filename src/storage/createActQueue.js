import { isHiddenFrom } from '../api/downloads';
import { handInAct, saveAct } from '../api/progress';
import { carriesOn } from '../lib/viewingActs';
import { createStore } from '../utils/createStore';
import { createTurns } from '../utils/createTurns';
import { KEYS } from './keys';

const RETRY_MS = 30_000;
// A refusal may be temporary: a restored backup may bring the item back.
const KEEP_REFUSED_MS = 30 * 24 * 60 * 60_000;
const REFUSALS = [400, 404, 422];
const PROFILE_NOT_OPENED = 403;

const keyOf = ({ profileId }, { itemId }) => `${profileId}/${itemId}`;

const isRefusal = ({ status }) =>
  [...REFUSALS, PROFILE_NOT_OPENED].includes(status);

const withAge = ({ madeAtMs, ...act }) =>
  madeAtMs <= Date.now() ? { ...act, ageMs: Date.now() - madeAtMs } : act;

/**
 * Each profile's acts (see contract/progressAfter.js), in the order that they
 * were done. They are stored first and sent second, so that neither a dead
 * network nor a killed app loses one.
 */
export function createActQueue({ storage, session, client }) {
  const refusals = new Map();
  const inTurn = createTurns();
  let retryTimer;
  let isStopped = false;

  // Version 0.1 stored an object by item id, which held only reports.
  function read(owner = session.owner()) {
    const stored = owner && storage.read(KEYS.progressQueue(owner));
    return Object.values(stored ?? []).map(act => ({ type: 'played', ...act }));
  }

  const write = (owner, acts) =>
    acts.length > 0
      ? storage.write(KEYS.progressQueue(owner), acts)
      : storage.remove(KEYS.progressQueue(owner));

  const waiting = createStore(read());
  session.onReset(() => {
    refusals.clear();
    waiting.set(read());
  });

  function add(owner, act) {
    const acts = read(owner);
    const kept = carriesOn(acts.at(-1), act) ? acts.slice(0, -1) : acts;
    write(owner, [...kept, { ...act, madeAtMs: Date.now() }]);
    refusals.delete(keyOf(owner, act));
  }

  /** Returns whether the act was still queued. */
  function remove(owner, { itemId, updatedAt }) {
    const isOther = act => act.itemId !== itemId || act.updatedAt !== updatedAt;
    const acts = read(owner);
    const wasQueued = !acts.every(isOther);
    if (wasQueued) {
      write(owner, acts.filter(isOther));
    }
    return wasQueued;
  }

  // Either clock may be wrong, so an act must be old by both.
  const isTooOld = ({ updatedAt, madeAtMs = 0 }) =>
    session.serverNow() - Date.parse(updatedAt) > KEEP_REFUSED_MS &&
    Date.now() - madeAtMs > KEEP_REFUSED_MS;

  /** An act on an item that is only hidden is kept until the owner shows the item again. */
  async function shouldGiveUp({ profileId }, act, { status }) {
    if (!session.findProfile(profileId)) {
      return isRefusal({ status }) && isTooOld(act);
    }
    const mayBeHidden = () =>
      isHiddenFrom(client, profileId, act.itemId).catch(() => true);
    return REFUSALS.includes(status) && isTooOld(act) && !(await mayBeHidden());
  }

  async function noteFailure(owner, act, error) {
    if (await shouldGiveUp(owner, act, error)) {
      remove(owner, act);
    } else if (isRefusal(error)) {
      refusals.set(keyOf(owner, act), error);
    } else if (!error.isOffline && !isStopped) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(sync, RETRY_MS);
    }
  }

  /** Resolves to whether the server has dealt with it, by taking or refusing it. */
  async function send(owner, act) {
    try {
      await (session.isOpenFor(owner)
        ? saveAct(client, withAge(act))
        : handInAct(client, owner.profileId, withAge(act)));
      remove(owner, act);
      return true;
    } catch (error) {
      await noteFailure(owner, act, error);
      return isRefusal(error);
    }
  }

  /** An act that does not get through holds back the later ones on its item, and no others. */
  async function sendAll() {
    const heldBack = new Set(refusals.keys());
    for (const owner of [...session.owners(), ...session.formerOwners()]) {
      for (const act of read(owner)) {
        const key = keyOf(owner, act);
        if (!heldBack.has(key) && !(await send(owner, act))) {
          heldBack.add(key);
        }
      }
    }
    waiting.set(read());
  }

  /** Resolves once every profile's queue has been tried. What failed stays queued. */
  const sync = () => inTurn(sendAll);

  /** Call when limits have changed, which may have brought an item back. */
  function retryRefused() {
    if (refusals.size > 0) {
      inTurn(() => {
        refusals.clear();
        return sendAll();
      });
    }
  }

  /** Gives up on an act that the server has refused, and throws the refusal. */
  function dropIfRefused(owner, act) {
    const refusal = refusals.get(keyOf(owner, act));
    if (REFUSALS.includes(refusal?.status) && remove(owner, act)) {
      waiting.set(read());
      throw refusal;
    }
  }

  return {
    read,
    add,
    sync,
    retryRefused,
    dropIfRefused,

    /** A store of the open profile's acts that the last try could not send. */
    waiting,

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
