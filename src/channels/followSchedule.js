import { isNearlyOver, msLeftOf } from '../lib/channelSlots';
import { comingProgrammeOf, isBumperInTheWay, isLiveAt } from './changeover';

/**
 * Moves a tuner to the next slot when the video, and not the clock, reaches the
 * end of the current one. Returns a function to call often, with the time in the
 * schedule that the video has reached.
 */
export function followSchedule({ player, tuner }) {
  let checkedSlot = null;

  // The slots that came with an earlier answer may all have played by now.
  function learnWhatFollows(tuned) {
    if (tuned.slot !== checkedSlot && !comingProgrammeOf(tuned)) {
      tuner.refreshComing();
    }
    checkedSlot = tuned.slot;
  }

  return shownMs => {
    const { phase, hasStarted, isPaused } = player.state.get();
    const tuned = tuner.get();
    const { slot } = tuned;
    const nowMs = tuner.serverNow();
    learnWhatFollows(tuned);
    // Waiting for a first frame is not the viewer's choice to fall behind.
    if (hasStarted && isLiveAt(shownMs, nowMs) !== tuned.isLive) {
      tuner.update({ isLive: !tuned.isLive });
    }
    const isOver = phase === 'ended' || msLeftOf(slot, shownMs) <= 0;
    if (!isPaused && isBumperInTheWay(tuned, nowMs)) {
      tuner.advance();
    } else if (phase === 'ended' && !isNearlyOver(slot, shownMs)) {
      tuner.repeatAt(shownMs);
    } else if (isOver) {
      tuner.advance();
    }
  };
}
