export const COUNTDOWN_SEC = 10;

/** How many episodes may start by themselves before the viewer is asked. */
export const MAX_UNATTENDED = 3;

const PREPARE_AHEAD_SEC = 30;

/** Where the countdown starts: at the credits, or else just before the end. */
const closingSecOf = ({ durationSec, creditsStartSec }) =>
  Math.min(creditsStartSec || Infinity, durationSec - COUNTDOWN_SEC);

export const isTimeToPrepare = (stream, positionSec) =>
  positionSec >= closingSecOf(stream) - PREPARE_AHEAD_SEC;

/**
 * Where the next episode takes over, or null before the countdown starts.
 * `dueSec` is the previous result, which is kept unless the viewer has sought
 * elsewhere.
 */
export function handoverSecOf(stream, positionSec, dueSec) {
  if (positionSec < closingSecOf(stream)) {
    return null;
  }
  const leftSec = dueSec - positionSec;
  const isRunning = dueSec !== null && leftSec > -2 && leftSec <= COUNTDOWN_SEC;
  return isRunning
    ? dueSec
    : Math.min(positionSec + COUNTDOWN_SEC, stream.durationSec);
}
