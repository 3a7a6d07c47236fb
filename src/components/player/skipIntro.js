// A seek can land a frame early, which must not bring the button back.
const LANDING_SLACK_SEC = 0.25;

/** Whether the intro's range is known and the playhead is inside it. */
export function isInIntro({ introStartSec, introEndSec }, positionSec) {
  return (
    Number.isFinite(introStartSec) &&
    Number.isFinite(introEndSec) &&
    positionSec >= introStartSec &&
    positionSec < introEndSec - LANDING_SLACK_SEC
  );
}
