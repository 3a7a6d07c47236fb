import { isNearlyOver, joinPoint, msLeftOf } from '../lib/channelSlots';

const LIVE_WITHIN_MS = 10_000;
const RECHECK_FAILURE_MS = 3000;

/**
 * Moves a tuner from slot to slot. A live viewer changes over by the clock, so
 * that the moments spent loading never add up. One who has paused or started
 * over sees each programme to its end. Gives a function to call often, with the
 * place in the schedule that the picture has reached.
 */
export function followSchedule({ player, tuner }) {
  let recheckAtMs = 0;

  // A broken file gives way to its stand-in, or else to the next programme.
  async function recheck() {
    recheckAtMs = tuner.serverNow() + RECHECK_FAILURE_MS;
    const failed = tuner.get();
    const airing = await tuner.ask().catch(() => null);
    const onNow = airing && joinPoint(airing.channel.slots, tuner.serverNow());
    const isStuck =
      tuner.get() === failed && player.state.get().phase === 'failed';
    if (isStuck && onNow && onNow.slot.itemId !== failed.slot?.itemId) {
      tuner.goLive();
    }
  }

  function changeOverIfDue(shownMs) {
    const { phase, isPaused } = player.state.get();
    const { slot, isLive: wasLive } = tuner.get();
    const nowMs = tuner.serverNow();
    const isLive = nowMs - shownMs < LIVE_WITHIN_MS;
    const atMs = isLive && !isPaused ? Math.max(nowMs, shownMs) : shownMs;
    if (isLive !== wasLive) {
      tuner.update({ isLive });
    }
    if (phase === 'ended' && !isNearlyOver(slot, atMs)) {
      tuner.repeatAt(atMs);
    } else if (phase === 'ended' || msLeftOf(slot, atMs) <= 0) {
      tuner.advance();
    }
  }

  return shownMs => {
    const { phase, item } = player.state.get();
    if (phase === 'failed' && tuner.serverNow() >= recheckAtMs) {
      recheck();
    } else if (phase !== 'failed' && item) {
      changeOverIfDue(shownMs);
    }
  };
}
