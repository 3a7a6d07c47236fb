import { msLeftOf } from '../lib/channelSlots';
import { isWorthWaitingFor } from './changeover';
import { prepareNeighbours } from './prepareNeighbours';

const PREPARE_NEXT_WITHIN_MS = 20_000;

/**
 * Has the server make ready what may play soon: the next slot as this one ends,
 * and the neighbouring channels whenever a flip is likely.
 * Returns a function to call often, like that of `followSchedule`.
 */
export function prepareAhead({ preparePlayback, player, tuner }) {
  const prepared = new WeakSet();

  function prepare({ item }, options) {
    const { phase, quality, autoQuality } = player.state.get();
    if (phase !== 'stopped') {
      const qualities = { quality, autoQuality };
      preparePlayback(item, { ...options, qualities });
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
      prepare(next, { startSec: 0 });
    }
  }

  prepareNeighbours({ prepare, player, tuner });

  return shownMs => {
    const { slot } = tuner.get();
    const isEnding =
      player.state.get().phase === 'playing' &&
      msLeftOf(slot, shownMs) < PREPARE_NEXT_WITHIN_MS;
    if (isEnding && !prepared.has(slot)) {
      prepareAfter(slot);
    }
  };
}
