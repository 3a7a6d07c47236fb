import { runsOfCue } from '../../../contract/cues';

const LINE_BREAK = { text: '\n', isItalic: false };

/** The last time at which a cue appeared or disappeared. */
export function lastChangeSec(cues, atSec) {
  let latestSec = -Infinity;
  for (const { startSec, endSec } of cues) {
    if (startSec <= atSec) {
      latestSec = Math.max(latestSec, endSec <= atSec ? endSec : startSec);
    }
  }
  return latestSec;
}

/** `[{ text, isItalic }]` at a moment, at the top of the picture or at its foot. */
export function cueRunsAt(cues, atSec, { isTop = false } = {}) {
  return cues
    .filter(cue => cue.startSec <= atSec && atSec < cue.endSec)
    .filter(cue => Boolean(cue.isTop) === isTop)
    .flatMap(cue => [LINE_BREAK, ...runsOfCue(cue)])
    .slice(1);
}
