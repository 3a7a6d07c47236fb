import { stringifySync } from 'subtitle';
import { DIALOGUE } from './catalogue/dialogue';

const CUE_EVERY_MS = 4000;
const CUE_LASTS_MS = 3600;
const LYRIC_EVERY_MS = 3500;

/** SubRip text with a line of dialogue every few seconds, to the end. */
export function subtitlesText(language, durationSec) {
  const lines = DIALOGUE[language];
  const length = Math.floor((durationSec * 1000) / CUE_EVERY_MS);
  const cues = Array.from({ length }, (_, i) => {
    const start = i * CUE_EVERY_MS;
    return {
      type: 'cue',
      data: { start, end: start + CUE_LASTS_MS, text: lines[i % lines.length] },
    };
  });
  return stringifySync(cues, { format: 'SRT' });
}

/** `{ title: startSec }` as an ffmpeg metadata file. */
export function chaptersText(chapters, durationSec) {
  const starts = Object.values(chapters);
  const sections = Object.keys(chapters).flatMap((title, i) => [
    '[CHAPTER]',
    'TIMEBASE=1/1',
    `START=${starts[i]}`,
    `END=${starts[i + 1] ?? durationSec}`,
    `title=${title}`,
  ]);
  return [';FFMETADATA1', ...sections, ''].join('\n');
}

/** Lines of a song as a timed .lrc file. */
export function lyricsText(lines) {
  const minutesAndSeconds = ms => new Date(ms).toISOString().slice(14, 22);
  return lines
    .map(
      (line, i) =>
        `[${minutesAndSeconds((i + 0.5) * LYRIC_EVERY_MS)}]${line}\n`,
    )
    .join('');
}
