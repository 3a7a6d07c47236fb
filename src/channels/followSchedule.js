import { isNearlyOver, joinPoint, msLeftOf } from '../lib/channelSlots';

// Each programme's loading puts a viewer a moment further behind the clock.
const LIVE_WITHIN_MS = 30_000;
const RECHECK_FAILURE_MS = 3000;

/**
 * Moves a tuner to the next slot when the video, and not the clock, reaches the
 * end of the current one. Returns a function to call often, with the time in the
 * schedule that the video has reached.
 */
export function followSchedule({ player, tuner }) {
  let recheckAtMs = 0;

  // After a failure, this joins whatever the server schedules in place of the
  // broken item, or else the next programme.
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
    const { phase } = player.state.get();
    const { slot, isLive: wasLive } = tuner.get();
    const isLive = tuner.serverNow() - shownMs < LIVE_WITHIN_MS;
    if (isLive !== wasLive) {
      tuner.update({ isLive });
    }
    if (phase === 'ended' && !isNearlyOver(slot, shownMs)) {
      tuner.repeatAt(shownMs);
    } else if (phase === 'ended' || msLeftOf(slot, shownMs) <= 0) {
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
