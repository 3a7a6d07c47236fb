import { clamp } from '../../utils/clamp';
import { isLoaded } from './playerState';

/** How far the skip buttons, a double tap and a screen reader's step go. */
export const SKIP_SEC = 10;

// Players differ on what a seek to the very end does.
const END_MARGIN_SEC = 0.5;

/** What a viewer can do to the picture, on the phone or on a Cast display. */
export function createControls({ cast, state, playhead, recovery }) {
  // The view is controlled through its ref, since Android applies no props in
  // the background.
  const viewRef = { current: null };
  const output = () => (state.get().isCasting ? cast : viewRef.current);

  const withinStream = positionSec =>
    clamp(positionSec, 0, state.get().stream.durationSec - END_MARGIN_SEC);
  const canSeek = () => state.get().stream?.durationSec > 0;

  function seek(toSec) {
    if (!canSeek()) {
      return;
    }
    const { phase } = state.get();
    const positionSec = withinStream(toSec);
    playhead.moveTo(positionSec);
    if (phase === 'playing') {
      output()?.seek(positionSec);
    } else if (phase === 'ended') {
      recovery.reopen();
    }
  }

  function play() {
    state.update({ isPaused: false });
    if (isLoaded(state.get())) {
      output()?.play();
    } else if (state.get().phase === 'ended') {
      seek(0);
    }
  }

  function pause() {
    state.update({ isPaused: true });
    if (isLoaded(state.get())) {
      output()?.pause();
    }
  }

  return {
    viewRef,
    play,
    pause,
    seek,
    skip: bySec => seek(playhead.get().positionSec + bySec),
    setRate: rate => state.update({ rate }),
    setFit: fit => state.update({ fit }),

    /** Shows where a drag would land. The picture moves only at `endScrub`. */
    scrubTo: toSec => canSeek() && playhead.scrubTo(withinStream(toSec)),
    endScrub({ isCancelled }) {
      const { scrubSec } = playhead.get();
      playhead.scrubTo(null);
      if (scrubSec !== null && !isCancelled) {
        seek(scrubSec);
      }
    },
  };
}
