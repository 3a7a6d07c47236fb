import { isLoaded } from './playerState';

const MOVING_FROM_SEC = 0.3;
const MOVING_WITHIN_SEC = 5;

/** Handles the events of the video view, or of a Cast display. */
export function createPictureEvents({ state, playhead, controls, recovery }) {
  const isIn = phase => state.get().phase === phase;

  function onFirstFrame() {
    if (!isIn('loading')) {
      return;
    }
    const { positionSec } = playhead.get();
    const hasSought = positionSec !== state.get().media.startSec;
    state.update({ phase: 'playing', hasStarted: true, isBuffering: false });
    if (hasSought) {
      controls.seek(positionSec);
    }
  }

  function onProgress(progress) {
    // Over AirPlay, or with sound alone, no first frame is drawn. A moving
    // position stands in for it.
    const playedSec = progress.positionSec - state.get().media?.startSec;
    const isNearStart =
      playedSec < MOVING_WITHIN_SEC || state.get().stream?.isLive;
    if (playedSec > MOVING_FROM_SEC && isNearStart) {
      onFirstFrame();
    }
    // Before its first frame a player reports 0, which would lose the viewer's
    // place.
    if (isIn('playing')) {
      playhead.follow(progress);
    }
  }

  function onEnd() {
    const { stream } = state.get();
    if (isLoaded(state.get())) {
      playhead.moveTo(stream.durationSec);
    }
    // Reaching the end may have begun the next programme already.
    if (isLoaded(state.get())) {
      state.update({ phase: 'ended' });
    }
  }

  return {
    onFirstFrame,
    onProgress,
    onEnd,
    onError: recovery.onError,
    onBuffering: isBuffering => state.update({ isBuffering }),
    onPausedChange: isPaused => isIn('playing') && state.update({ isPaused }),
    onPictureInPicture: isPictureInPicture =>
      state.update({ isPictureInPicture }),
    onAirPlay: isAirPlay => state.update({ isAirPlay }),
  };
}
