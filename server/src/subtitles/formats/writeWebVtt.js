import { escapeText } from 'entities';
import { formatTimestamp } from 'subtitle';
import { runsOfCue } from '../../../../contract/cues';

const timestamp = sec =>
  formatTimestamp(Math.round(sec * 1000), { format: 'WebVTT' });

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
