import { clamp } from '../../utils/clamp';
import { isLive } from './musicState';
import { currentItemOf, neighbourOf } from './queue';

// This far into a track, Previous restarts the track.
const RESTART_AFTER_SEC = 3;

/** The buttons of the audio player. */
export function createControls({
  audio,
  downloads,
  state,
  playhead,
  nativeQueue,
  nativePlayer,
}) {
  /** Where Next (`step` 1) or Previous (-1) leads. Offline, it prefers a downloaded entry. */
  const neighbour = step =>
    neighbourOf(state.get(), step, downloads.isInReach) ??
    neighbourOf(state.get(), step);

  function resume() {
    // What a paused station has buffered is no longer live.
    if (isLive(currentItemOf(state.get()))) {
      nativeQueue.release();
    }
    const isWaiting = !state.get().isPlaying || state.get().isWaiting;
    state.update({ isPlaying: true, isWaiting, problem: null });
    return nativePlayer.sync();
  }

  function pause() {
    state.update({ isPlaying: false, isWaiting: false });
    return audio.pause();
  }

  async function seek(toSec) {
    const { durationSec } = playhead.get();
    const positionSec = clamp(toSec, 0, durationSec || Infinity);
    playhead.set({ positionSec, durationSec });
    if (nativeQueue.isLoaded()) {
      await audio.seek(positionSec);
    }
  }

  async function jumpTo(key) {
    if (key === state.get().currentKey) {
      await seek(0);
    }
    state.update({ currentKey: key });
    return resume();
  }

  /** Leaves the queue paused at its start, ready to be played again. */
  function finish() {
    const { entries, onFinished } = state.get();
    pause();
    seek(0);
    state.update({ currentKey: entries[0]?.key ?? null, onFinished: null });
    onFinished?.();
    return nativePlayer.sync();
  }

  function next() {
    const entry = neighbour(1);
    return entry ? jumpTo(entry.key) : finish();
  }

  function previous() {
    const entry = neighbour(-1);
    const hasJustBegun = playhead.get().positionSec <= RESTART_AFTER_SEC;
    return entry && hasJustBegun ? jumpTo(entry.key) : seek(0);
  }

  return {
    resume,
    pause,
    seek,
    jumpTo,
    finish,
    neighbour,
    next,
    previous,
    toggle: () => (state.get().isPlaying ? pause() : resume()),
    skip: bySec => seek(playhead.get().positionSec + bySec),

    setRepeat(repeat) {
      state.update({ repeat });
      return nativePlayer.sync();
    },

    setSpeechRate(speechRate) {
      state.update({ speechRate });
      return nativePlayer.sync();
    },
  };
}
