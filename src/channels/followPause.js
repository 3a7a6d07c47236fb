import { msUntil } from '../lib/channelSlots';

const PREPARE_WITHIN_MS = 20_000;
const ON_TIME_WITHIN_MS = 5000;
const LISTING_HOLDS_MS = 60_000;

// Many channels start something at eight, so a time alone names no slot.
const keyOf = ({ itemId, start }) => `${itemId} ${start}`;

/**
 * Ends a channel's pause by the clock, with the next slot made ready. Returns a
 * function to call often while the pause lasts.
 */
export function followPause({ preparePlayback, player, tuner }) {
  let preparedKey = null;

  // It asks again, since the channel may have been edited during the pause.
  async function prepare(awaited) {
    preparedKey = keyOf(awaited);
    await tuner.refresh();
    const { phase, quality, autoQuality } = player.state.get();
    const [next] = tuner.get().coming;
    if (phase === 'idle' && next?.start === awaited.start) {
      const qualities = { quality, autoQuality };
      preparePlayback(next.item, { startSec: 0, qualities });
    }
  }

  // A phone that has slept through the start joins whatever is on by now.
  function begin(lateMs) {
    const { isPaused } = player.state.get();
    if (lateMs < ON_TIME_WITHIN_MS && tuner.wasHeardWithin(LISTING_HOLDS_MS)) {
      tuner.advance();
    } else {
      tuner.goLive();
    }
    // A Cast display may have been switched off, with the phone in a pocket.
    if (isPaused) {
      player.pause();
    }
  }

  return () => {
    const [next] = tuner.get().coming;
    const leftMs = next ? msUntil(next, tuner.serverNow()) : Infinity;
    if (leftMs <= 0) {
      begin(-leftMs);
    } else if (leftMs < PREPARE_WITHIN_MS && keyOf(next) !== preparedKey) {
      prepare(next);
    }
  };
}
