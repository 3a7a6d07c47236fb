import fs from 'node:fs/promises';
import path from 'node:path';
import { icyBlock } from '../../../dev/feeds/live/icyBlock';
import { makeMedia } from '../support/media';
import { scratchFolder } from '../support/scratch';

const ICY_INTERVAL_BYTES = 4000;
const SEND_EVERY_MS = 20;
const MINUTE_MS = 60_000;

export const TONE = '-f lavfi -i sine=d=20';
export const PICTURE_AND_TONE = `-f lavfi -i testsrc2=s=320x180:r=10:d=20 ${TONE}`;
export const H264_AAC =
  '-c:v libx264 -preset ultrafast -g 10 -pix_fmt yuv420p -c:a aac';

/** The bytes of a file that ffmpeg makes, in the format that its name says. */
export const recording = async (name, ...options) =>
  fs.readFile(await makeMedia(path.join(scratchFolder(), name), ...options));

/** A site's handler that sends `bytes` and stays on the line. `open` holds its callers. */
export function onAir(bytes, headers = {}) {
  const open = new Set();
  const answer = (request, response) => {
    open.add(response);
    response.once('close', () => open.delete(response));
    response.writeHead(200, headers).write(bytes);
  };
  return Object.assign(answer, { open });
}

/** A site's handler that sends a second of a recording at once, and the rest as it plays. */
export const inRealTime = (bytes, durationSec) => (request, response) => {
  const beganMs = performance.now();
  let sentBytes = 0;
  const timer = setInterval(() => {
    const dueSec = 1 + (performance.now() - beganMs) / 1000;
    const dueBytes = Math.round((bytes.length * dueSec) / durationSec);
    response.write(bytes.subarray(sentBytes, dueBytes));
    sentBytes = dueBytes;
  }, SEND_EVERY_MS);
  response.once('close', () => clearInterval(timer));
};

/** `onAir` for a station that names itself and its song, as Icecast does. */
export function icyStation(sound, { name, song }) {
  const parts = [];
  for (
    let at = 0;
    at + ICY_INTERVAL_BYTES <= sound.length;
    at += ICY_INTERVAL_BYTES
  ) {
    parts.push(
      sound.subarray(at, at + ICY_INTERVAL_BYTES),
      icyBlock(`StreamTitle='${song}';`),
    );
  }
  return onAir(Buffer.concat(parts), {
    'icy-name': name,
    'icy-metaint': ICY_INTERVAL_BYTES,
  });
}

/** An M3U playlist of `[name, url, attributes?]`. */
export const m3uOf = channels =>
  [
    '#EXTM3U',
    ...channels.map(
      ([name, url, attributes = '']) =>
        `#EXTINF:-1 ${attributes},${name}\n${url}`,
    ),
  ].join('\n');

/** A live HLS playlist with these lines, whose segments may last 20 seconds. */
export const hlsOf = (...lines) =>
  ['#EXTM3U', '#EXT-X-TARGETDURATION:20', ...lines].join('\n');

const startedMs = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** So many minutes after the tests began, as the API writes it. */
export const minute = no => new Date(startedMs + no * MINUTE_MS).toISOString();

/** The same, as XMLTV writes it. */
export const stamp = no =>
  `${minute(no).replace(/\D/g, '').slice(0, 14)} +0000`;

export function programme(channel, title, startMinute, stopMinute) {
  const stop = stopMinute === undefined ? '' : `stop="${stamp(stopMinute)}"`;
  return `<programme channel="${channel}" start="${stamp(startMinute)}" ${stop}>
    <title>${title}</title><desc>About ${title}.</desc></programme>`;
}

export const xmltvOf = (...entries) =>
  `<?xml version="1.0"?><tv>${entries.join('\n')}</tv>`;
