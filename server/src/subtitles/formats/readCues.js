import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { isAss, readAss } from './readAss';
import { readTimedBlocks } from './readTimedBlocks';

const LINE_END = /\r{1,2}\n|[\r\u0085\u2028\u2029]/g;
const UNPRINTABLE = /[^\P{Cc}\n\t]|\uFEFF/gu;

const withoutBlankLines = text =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .join('\n');

/**
 * `[{ startSec, endSec, text, isTop? }]` in order of time, from SubRip, WebVTT,
 * ASS or SSA. The content tells which, since files are often misnamed. `text`
 * is plain, with no markup.
 */
export function readCues(fileText) {
  const text = fileText.replace(LINE_END, '\n').replace(UNPRINTABLE, '');
  const cues = (isAss(text) ? readAss(text) : readTimedBlocks(text))
    .map(({ isTop, ...cue }) => ({
      ...cue,
      text: withoutBlankLines(cue.text),
      ...(isTop && { isTop }),
    }))
    .filter(cue => cue.text !== '' && cue.endSec > cue.startSec);
  // Typesetters stack copies of a line to draw its outline and shadow.
  const distinct = uniqBy(
    cues,
    cue => `${cue.startSec} ${cue.endSec} ${cue.text}`,
  );
  return sortBy(distinct, 'startSec');
}

/** The cues `bySec` later, without those that then end before the start. */
export const shiftCues = (cues, bySec) =>
  cues
    .map(cue => ({
      ...cue,
      startSec: Math.max(0, round(cue.startSec + bySec, 3)),
      endSec: round(cue.endSec + bySec, 3),
    }))
    .filter(cue => cue.endSec > 0);
