import { clamp } from '../../lib/clamp';

const FADE_MS = 10_000;
// Progress comes every quarter of a second, which at double speed is half.
const TRACK_END_SEC = 0.6;

/** Pauses after a while. Progress events drive it, as Android stops timers in the background. */
export function createSleepTimer({ services, state, controls }) {
  let volume = 1;

  function setVolume(wanted) {
    if (wanted !== volume) {
      volume = wanted;
      services.platform.audio.setVolume(volume);
    }
  }

  const remainingMs = () =>
    (state.get().sleep?.endsAtMs ?? Infinity) - Date.now();
  const cancelSleep = () => state.update({ sleep: null });

  state.watch(
    now => now.sleep,
    () => setVolume(1),
  );
  // A timer that ran out during a pause must not stop the next Play.
  state.watch(
    now => now.isPlaying,
    () => remainingMs() <= 0 && cancelSleep(),
  );

  function onProgress({ positionSec, durationSec }) {
    const isTrackOver =
      durationSec > 0 && durationSec - positionSec <= TRACK_END_SEC;
    if (state.get().sleep?.isAtTrackEnd ? isTrackOver : remainingMs() <= 0) {
      controls.pause();
      cancelSleep();
    } else {
      setVolume(clamp(remainingMs() / FADE_MS, 0, 1));
    }
  }

  return {
    onProgress,
    controls: {
      cancelSleep,
      sleepAtTrackEnd: () => state.update({ sleep: { isAtTrackEnd: true } }),
      sleepAfter: minutes =>
        state.update({
          sleep: { minutes, endsAtMs: Date.now() + minutes * 60_000 },
        }),
    },
  };
}
