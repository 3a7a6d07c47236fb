import { parseStream, TimestampFormat } from 'music-metadata';
import { NO_LYRICS, parseLyrics, timedLyrics } from './parseLyrics';

const LYRICS_TAG =
  /^(?:TXXX:|WM\/)?(?:US?LT|©lyr|(?:un)?(?:synced ?)?lyrics(?:-\w+)*)$/i;
const OPENS_LINE = /^[\r\n]/;

/** A SYLT frame times lines, or syllables with a line break before each line. */
function fromSyncedFrame({ syncText, timeStampFormat }) {
  const isBySyllable = syncText.some(({ text }) => OPENS_LINE.test(text));
  const cues = [];
  for (const { text, timestamp } of syncText) {
    if (isBySyllable && cues.length > 0 && !OPENS_LINE.test(text)) {
      cues.at(-1).text += text;
    } else {
      cues.push({ atMs: timestamp, text });
    }
  }
  const lines = cues.map(cue => ({ ...cue, text: cue.text.trim() }));
  return timeStampFormat === TimestampFormat.milliseconds
    ? timedLyrics(lines)
    : parseLyrics(lines.map(line => line.text).join('\n'));
}

function fromTag({ id, value }) {
  if (id === 'SYLT') {
    return fromSyncedFrame(value);
  }
  const text = LYRICS_TAG.test(id) && (value.text ?? value);
  return typeof text === 'string' ? parseLyrics(text) : NO_LYRICS;
}

/**
 * The lyrics in each of a sound file's tags. They are taken from the raw tags,
 * as music-metadata's own reading of LRC drops repeats and the offset.
 */
export async function readTaggedLyrics(stream, { path, size }) {
  const options = { skipCovers: true, skipPostHeaders: true };
  const { native } = await parseStream(stream, { path, size }, options);
  return Object.values(native).flat().map(fromTag);
}
