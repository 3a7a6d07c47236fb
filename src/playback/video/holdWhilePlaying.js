import { isRunning } from './playerState';

/** While a video runs, its profile stays open and the music stays quiet. */
export function holdWhilePlaying({ services, state, controls }) {
  const { idleLock, soundFocus } = services;
  let releaseProfile = null;

  state.watch(isRunning, isOn => {
    releaseProfile?.();
    releaseProfile = isOn ? idleLock.hold() : null;
  });
  state.watch(
    now => isRunning(now) && !now.isCasting,
    isAudible =>
      isAudible
        ? soundFocus.take(controls.pause)
        : soundFocus.release(controls.pause),
  );
}
