import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { TIMESTAMP_OFFSET_SEC } from '../../../src/streaming/timeline';
import { inspect } from '../../support/media';

const ffmpeg = (file, options) =>
  promisify(execFile)(
    'ffmpeg',
    ['-hide_banner', '-copyts', '-i', file, ...options.split(' ')],
    { encoding: 'buffer' },
  );

async function reported(file, filterOptions, label) {
  const { stderr } = await ffmpeg(file, `${filterOptions} -f null -`);
  return Number(String(stderr).match(new RegExp(`${label}: ?(\\S+)`))?.[1]);
}

/** When a saved stream's picture stops being black, by the item's clock. */
export const lightsUpAtSec = async file =>
  (await reported(file, '-an -vf blackdetect=d=0', 'black_end')) -
  TIMESTAMP_OFFSET_SEC;

/** When it stops being silent. */
export const soundsAtSec = async file =>
  (await reported(file, '-vn -af silencedetect=-30dB:d=0.2', 'silence_end')) -
  TIMESTAMP_OFFSET_SEC;

export const loudnessDb = file =>
  reported(file, '-vn -af volumedetect', 'mean_volume');

/** The first frame as `[red, green, blue]` for each cell of a coarse grid. */
export async function coloursOf(file, { columns = 1, rows = 1 } = {}) {
  const { stdout } = await ffmpeg(
    file,
    `-vf format=rgb24,scale=${columns}:${rows}:flags=area -frames:v 1 -f rawvideo -`,
  );
  return Array.from({ length: columns * rows }, (_, cell) => [
    ...stdout.subarray(3 * cell, 3 * cell + 3),
  ]);
}

/** ffprobe's `{ video, audio }` streams, each with its frames' sorted `times`. */
export async function tracksOf(file) {
  const { streams, packets } = await inspect(file, ['-show_packets']);
  const timesOf = stream =>
    packets
      .filter(packet => packet.stream_index === stream.index)
      .map(packet => packet.pts_time - TIMESTAMP_OFFSET_SEC)
      .sort((a, b) => a - b);
  return Object.fromEntries(
    streams.map(one => [one.codec_type, { ...one, times: timesOf(one) }]),
  );
}

/** The times at which a track has a gap or an overlap of over 2 ms. */
export function seamsIn({ times }) {
  const steps = times.slice(1).map((time, at) => time - times[at]);
  const usual = [...steps].sort((a, b) => a - b)[steps.length >> 1];
  return times.filter((_, at) => Math.abs(steps[at] - usual) > 0.002);
}

export function assertNear(actual, expected, within) {
  assert.ok(
    Math.abs(actual - expected) <= within,
    `${actual} is not within ${within} of ${expected}`,
  );
}
