import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { isAss, readAss } from './readAss';
import { readTimedBlocks } from './readTimedBlocks';

const LINE_END = /\r{1,2}\n|[\r\u0085\u2028\u2029]/g;
const UNPRINTABLE = /[^\P{Cc}\n\t]|\uFEFF/gu;
const TRIMMED_LINE = /\S(?:.*\S)?/g;

const rangesIn = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => [
    match.index,
    match.index + match[0].length,
  ]);

/** Joins a reader's runs, each `{ text, isItalic }`, and drops blank lines. */
function toCue({ startSec, endSec, runs, isTop }) {
  const letters = runs.map(run => run.text).join('');
  // An "i" stands for each italic letter, and is kept or trimmed away with it.
  const slants = runs
    .map(run => (run.isItalic ? 'i' : '-').repeat(run.text.length))
    .join('');
  const lines = rangesIn(letters, TRIMMED_LINE);
  const trim = whole => lines.map(line => whole.slice(...line)).join('\n');
  const italics = rangesIn(trim(slants), /i+/g);
  return {
    startSec,
    endSec,
    text: trim(letters),
    ...(italics.length > 0 && { italics }),
    ...(isTop && { isTop }),
  };
}

/**
 * `[{ startSec, endSec, text, italics?, isTop? }]` in order of time, from SubRip,
 * WebVTT, ASS or SSA. The content tells which, since files are often misnamed.
 * `text` is plain, and `italics` has a `[from, to]` for each slanted part of it.
 */
export function readCues(fileText) {
  const text = fileText.replace(LINE_END, '\n').replace(UNPRINTABLE, '');
  const cues = (isAss(text) ? readAss(text) : readTimedBlocks(text))
    .map(toCue)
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
