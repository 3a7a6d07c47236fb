import { joinPoint, msLeftOf } from '../lib/channelSlots';
import { isWorthWaitingFor } from './changeover';

const PREPARE_NEXT_WITHIN_MS = 20_000;
// The server prepares one thing at a time for a phone, and drops the one before.
const TIME_TO_PREPARE_MS = 2000;

/**
 * Has the server make ready what may play soon: the next slot as this one ends,
 * and the neighbouring channels each time that the tuner learns what is on them.
 * Returns a function to call often, like that of `followSchedule`.
 */
export function prepareAhead({ preparePlayback, player, tuner }) {
  const prepared = new WeakSet();
  let freeAtMs = 0;

  function prepare({ item }, startSec) {
    const { phase, quality, autoQuality } = player.state.get();
    freeAtMs = tuner.serverNow() + TIME_TO_PREPARE_MS;
    if (phase !== 'stopped') {
      const qualities = { quality, autoQuality };
      preparePlayback(item, { startSec, qualities });
    }
  }

  // It asks again, since the channel may have been edited during a long film.
  async function prepareAfter(slot) {
    prepared.add(slot);
    await tuner.refreshComing();
    const [next] = tuner.get().coming;
    // What follows a pause is made ready as the pause ends.
    const isNext = next && !isWorthWaitingFor(next, slot.end);
    if (isNext && tuner.get().slot === slot) {
      prepare(next, 0);
    }
  }

  function prepareNeighbour(channel) {
    prepared.add(channel);
    const soonMs = tuner.serverNow() + TIME_TO_PREPARE_MS / 2;
    const joined = joinPoint(channel.slots, soonMs);
    if (joined) {
      prepare(joined.slot, joined.offsetSec);
    }
  }

  return shownMs => {
    const { slot, up, down } = tuner.get();
    const neighbour = [up, down].find(one => one && !prepared.has(one));
    if (player.state.get().phase !== 'playing') {
      return;
    }
    const isEnding = msLeftOf(slot, shownMs) < PREPARE_NEXT_WITHIN_MS;
    if (isEnding && !prepared.has(slot)) {
      prepareAfter(slot);
    } else if (!isEnding && neighbour && tuner.serverNow() >= freeAtMs) {
      prepareNeighbour(neighbour);
    }
  };
}
