// [1:05], [01:05.50], [01:05,5] and [01:05:50] are all met.
const TIME = /\s*\[\s*(\d{1,3}):(\d{1,2})(?:[.,:](\d{1,3}))?\s*\]/gy;
const WORD_TIME = /[<[]\d{1,3}:\d{1,2}(?:[.,:]\d{1,3})?[>\]]/g;
const OFFSET = /^\[offset: *([+-]?\d{1,7}) *\]$/i;
const HEADER =
  /^\[(?:ti|ar|al|au|by|id|la|lr|re|ve|#|tool|length|offset|encoding):.*\]$/i;

// A line is repeated for each of its times, so its length must be bounded.
const MAX_TIMED_LINE_CHARS = 500;

export const NO_LYRICS = { isTimed: false, lines: [] };

function readLine(line) {
  const stamps = [...line.matchAll(TIME)];
  const textStart = stamps.reduce((sum, [stamp]) => sum + stamp.length, 0);
  return {
    timesMs: stamps.map(
      ([, minutes, seconds, fraction = '']) =>
        minutes * 60_000 + seconds * 1000 + Number(fraction.padEnd(3, '0')),
    ),
    text: line
      .slice(textStart)
      .replace(WORD_TIME, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  };
}

/** Lyrics from `[{ atMs, text }]`, in any order. */
export function timedLyrics(cues) {
  const lines = cues
    .map(({ atMs, text }) => ({ startSec: Math.max(0, atMs) / 1000, text }))
    .sort((one, other) => one.startSec - other.startSec);
  return lines.some(line => line.text) ? { isTimed: true, lines } : NO_LYRICS;
}

/** One empty line stays between verses. */
function plainLyrics(texts) {
  const verses = texts
    .join('\n')
    .trim()
    .replace(/\n{3,}/g, '\n\n');
  const lines = verses.split('\n').map(text => ({ startSec: null, text }));
  return verses ? { isTimed: false, lines } : NO_LYRICS;
}

/** LRC or plain text as `{ isTimed, lines: [{ startSec, text }] }`. */
export function parseLyrics(source) {
  const rows = source
    .normalize('NFC')
    .split(/\r\n|\r|\n/)
    .map(row => row.trim());
  const lines = rows.filter(row => !HEADER.test(row)).map(readLine);
  // Some programs stamp every line of untimed lyrics with zero.
  if (!lines.some(({ timesMs }) => timesMs.some(atMs => atMs > 0))) {
    return plainLyrics(lines.map(line => line.text));
  }
  // A positive offset brings the words sooner.
  const offsetMs = rows.map(row => OFFSET.exec(row)).find(Boolean)?.[1] ?? 0;
  return timedLyrics(
    lines.flatMap(({ timesMs, text }) =>
      timesMs.map(atMs => ({
        atMs: atMs - offsetMs,
        text: text.slice(0, MAX_TIMED_LINE_CHARS),
      })),
    ),
  );
}
