/**
 * While `isPlaying(state)`, keeps the idle lock from closing the profile. While
 * `isAudible(state)`, holds the sound focus, and calls `pause` on losing it.
 */
export function holdWhilePlaying({
  idleLock,
  soundFocus,
  state,
  pause,
  isPlaying,
  isAudible = isPlaying,
}) {
  let releaseProfile = null;

  state.watch(isPlaying, isOn => {
    releaseProfile?.();
    releaseProfile = isOn ? idleLock.hold() : null;
  });
  state.watch(isAudible, isOn =>
    isOn ? soundFocus.take(pause) : soundFocus.release(pause),
  );
}
