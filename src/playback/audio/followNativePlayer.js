import { isLive } from './musicState';
import { currentItemOf, indexOfKey } from './queue';

/**
 * Brings the state up to date with what the native player does by itself, or
 * is told by the lock screen.
 */
export function followNativePlayer({
  state,
  playhead,
  nativeQueue,
  nativePlayer,
  controls,
  recovery,
  reports,
  sleepTimer,
}) {
  const onState = {
    playing: () =>
      state.update({ isPlaying: true, isWaiting: false, problem: null }),
    paused: () => state.update({ isPlaying: false, isWaiting: false }),
    // A station has no end, so its connection must have dropped.
    ended: () =>
      isLive(currentItemOf(state.get()))
        ? recovery.onPlayerError()
        : controls.finish(),
    buffering() {
      state.update({ isWaiting: true });
      nativePlayer.sync();
    },
  };

  const onEvent = {
    state: event => onState[event.state]?.(),
    error: recovery.onPlayerError,

    track({ id }) {
      if (indexOfKey(state.get(), id) !== -1) {
        state.update({ currentKey: id });
        const { positionSec: resumeSec } = playhead.get();
        if (resumeSec > 0) {
          controls.seek(resumeSec);
        }
      }
      nativePlayer.sync();
    },

    progress({ positionSec, durationSec }) {
      if (nativeQueue.isActive(state.get().currentKey)) {
        playhead.set(now => ({
          positionSec,
          durationSec: durationSec > 0 ? durationSec : now.durationSec,
        }));
        reports.onProgress(playhead.get());
        sleepTimer.onProgress(playhead.get());
        recovery.onProgress(playhead.get());
      }
    },
  };

  return nativeQueue.subscribe(event => onEvent[event.type](event));
}
