import { clamp } from '../../utils/clamp';

const FADE_MS = 10_000;
// At double speed, progress events are half a second of sound apart.
const TRACK_END_SEC = 0.6;

/** Pauses after a while. Progress events drive it, as Android stops timers in the background. */
export function createSleepTimer({ audio, state, controls }) {
  let volume = 1;

  function setVolume(wanted) {
    if (wanted !== volume) {
      volume = wanted;
      audio.setVolume(volume);
    }
  }

  const remainingMs = () =>
    (state.get().sleep?.endsAtMs ?? Infinity) - Date.now();

  /** `after` is a number of minutes, 'end' for the end of the item, or 'off'. */
  function sleepAfter(after) {
    const endsAtMs = Number.isFinite(after)
      ? Date.now() + after * 60_000
      : null;
    state.update({ sleep: after === 'off' ? null : { after, endsAtMs } });
  }

  state.watch(
    now => now.sleep,
    () => setVolume(1),
  );
  // A timer that ran out during a pause must not stop the next Play.
  state.watch(
    now => now.isPlaying,
    () => remainingMs() <= 0 && sleepAfter('off'),
  );

  function onProgress({ positionSec, durationSec }) {
    const isTrackOver =
      durationSec > 0 && durationSec - positionSec <= TRACK_END_SEC;
    if (state.get().sleep?.after === 'end' ? isTrackOver : remainingMs() <= 0) {
      controls.pause();
      sleepAfter('off');
    } else {
      setVolume(clamp(remainingMs() / FADE_MS, 0, 1));
    }
  }

  return { onProgress, sleepAfter };
}
