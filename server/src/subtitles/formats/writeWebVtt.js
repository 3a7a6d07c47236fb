import { escapeText } from 'entities';
import { formatTimestamp } from 'subtitle';

const timestamp = sec =>
  formatTimestamp(Math.round(sec * 1000), { format: 'WebVTT' });

function writeCue({ startSec, endSec, text, isTop }) {
  const settings = isTop ? ' line:0' : '';
  return `${timestamp(startSec)} --> ${timestamp(
    endSec,
  )}${settings}\n${escapeText(text)}`;
}

/** `mpegts` is the 90 kHz timestamp at which an HLS stream's clock is zero. */
export function writeWebVtt(cues, { mpegts } = {}) {
  const header =
    mpegts === undefined
      ? 'WEBVTT'
      : `WEBVTT\nX-TIMESTAMP-MAP=MPEGTS:${mpegts},LOCAL:00:00:00.000`;
  return [header, ...cues.map(writeCue), ''].join('\n\n');
}
