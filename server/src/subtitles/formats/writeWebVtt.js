import { escapeText } from 'entities';
import { runsOfCue } from '../../../../contract/cues';

const HOUR_MS = 60 * 60_000;

/** As in "01:02:03.400". */
function timestamp(sec) {
  const ms = Math.round(sec * 1000);
  const hours = String(Math.floor(ms / HOUR_MS)).padStart(2, '0');
  const withinHour = new Date(ms % HOUR_MS).toISOString().slice(14, 23);
  return `${hours}:${withinHour}`;
}

const writeRun = ({ text, isItalic }) =>
  isItalic ? `<i>${escapeText(text)}</i>` : escapeText(text);

function writeCue(cue) {
  const timing = `${timestamp(cue.startSec)} --> ${timestamp(cue.endSec)}`;
  const settings = cue.isTop ? ' line:0' : '';
  return `${timing}${settings}\n${runsOfCue(cue).map(writeRun).join('')}`;
}

/** `mpegts` is the 90 kHz timestamp at which an HLS stream's clock is zero. */
export function writeWebVtt(cues, { mpegts } = {}) {
  const header =
    mpegts === undefined
      ? 'WEBVTT'
      : `WEBVTT\nX-TIMESTAMP-MAP=MPEGTS:${mpegts},LOCAL:00:00:00.000`;
  return [header, ...cues.map(writeCue), ''].join('\n\n');
}
