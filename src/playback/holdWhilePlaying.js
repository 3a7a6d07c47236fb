/**
 * While a player's state `isPlaying`, its profile stays open. While it
 * `isAudible`, the other player stays quiet.
 */
export function holdWhilePlaying(
  { services: { idleLock, soundFocus }, state, controls },
  { isPlaying, isAudible = isPlaying },
) {
  let releaseProfile = null;

  state.watch(isPlaying, isOn => {
    releaseProfile?.();
    releaseProfile = isOn ? idleLock.hold() : null;
  });
  state.watch(isAudible, isOn =>
    isOn ? soundFocus.take(controls.pause) : soundFocus.release(controls.pause),
  );
}
