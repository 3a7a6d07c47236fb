import { decodeHTMLStrict } from 'entities';
import chunk from 'lodash/chunk';

const TIME = String.raw`(?:\d{1,3}:)?\d{1,2}:\d{1,2}(?:[,.:]\d{1,6})?`;
const ARROW = '[-–—]{1,3} ?>';
const TIMING_LINE = new RegExp(
  String.raw`^(?:\d+\s+)?(${TIME})\s*${ARROW}\s*(${TIME})(.*)$`,
);
const SRT_TAG =
  /<\/?(?:[ibus]|em|strong|ruby|rt|c(?:\.[^<>]*)?|(?:font|span|v)(?:\s[^<>]*)?)\s*>/;
const VTT_TAG =
  /<\/?(?:[ibucv]|ruby|rt|lang|font)(?:[.\s][^<>]*)?>|<[\d:.]{9,}>/;
const OVERRIDE = /\{(?:\\|y:)[^{}]*\}|\{\/?[ibu]\}/;
const ITALICS_ON = /^(?:<(?:i|em)\b|\{i\}|\{y:.*i)|\\i1/i;
const ITALICS_OFF = /^[<{]\/(?:i|em)\b|\\i0/i;

/** Splits a text into words and marks in turn. */
const splitterFor = tag =>
  new RegExp(`(${tag.source}|${OVERRIDE.source})`, 'i');
const SRT_MARK = splitterFor(SRT_TAG);
const VTT_MARK = splitterFor(VTT_TAG);

function secondsOf(time) {
  const [clock, fraction = '0'] = time.split(/[,.]|(?<=:\d+:\d+):/);
  const whole = clock
    .split(':')
    .reduce((sum, field) => sum * 60 + Number(field), 0);
  return Number(`${whole}.${fraction}`);
}

/** Each timing line, with all the lines up to the next one. */
function splitAtTimings(text) {
  const blocks = [];
  for (const line of text.split('\n').map(each => each.trim())) {
    const timing = line.match(TIMING_LINE);
    if (timing) {
      blocks.push({ timing, lines: [] });
    } else {
      blocks.at(-1)?.lines.push(line);
    }
  }
  return blocks;
}

/** In WebVTT, what follows a blank line is a note or the next cue's name. */
function spokenLines(lines, { isVtt, isLast }) {
  const first = lines.findIndex(Boolean);
  const blank = lines.indexOf('', first);
  if (isVtt && blank >= 0) {
    return /^NOTE\b/.test(lines[first]) && first > 0
      ? []
      : lines.slice(0, blank);
  }
  const last = lines.findLastIndex(Boolean);
  const touchesNextTiming = last === lines.length - 1;
  const standsApart = last > first && lines[last - 1] === '';
  const isNextNumber =
    !isLast && /^\d+$/.test(lines[last]) && (touchesNextTiming || standsApart);
  return isNextNumber ? lines.slice(0, last) : lines;
}

function runsOf(markup, { isVtt }) {
  const pieces = markup
    .replace(/<br ?\/?>|\\N/g, '\n')
    .replaceAll('\\h', ' ')
    .split(isVtt ? VTT_MARK : SRT_MARK);
  const runs = [];
  let isItalic = false;
  for (const [words, mark = ''] of chunk(pieces, 2)) {
    runs.push({ text: decodeHTMLStrict(words), isItalic });
    isItalic = isItalic ? !ITALICS_OFF.test(mark) : ITALICS_ON.test(mark);
  }
  return runs;
}

/**
 * The cues of SubRip or WebVTT. Only timing lines are relied on, because real
 * files lack numbers and blank lines. Only known tags go, so "<sighs>" stays.
 */
export function readTimedBlocks(text) {
  const isVtt = text.trimStart().startsWith('WEBVTT');
  return splitAtTimings(text).map(({ timing, lines }, at, blocks) => {
    const [, start, end, settings] = timing;
    const isLast = at === blocks.length - 1;
    const markup = spokenLines(lines, { isVtt, isLast }).join('\n');
    return {
      startSec: secondsOf(start),
      endSec: secondsOf(end),
      runs: runsOf(markup, { isVtt }),
      isTop:
        /\{\\an[789]/.test(markup) || /\bline:[12]?\d(?!\d)/.test(settings),
    };
  });
}
