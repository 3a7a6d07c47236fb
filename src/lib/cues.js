/** The lines that show at a moment, at the top of the picture or at its foot. */
export function cueTextAt(cues, atSec, { isTop = false } = {}) {
  return cues
    .filter(cue => cue.startSec <= atSec && atSec < cue.endSec)
    .filter(cue => Boolean(cue.isTop) === isTop)
    .map(cue => cue.text)
    .join('\n');
}
