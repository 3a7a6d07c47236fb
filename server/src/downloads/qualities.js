import sumBy from 'lodash/sumBy';
import { whatIsSent } from '../playback/ladder';
import { rungOf } from '../streaming/rungs';

// Lossy music stays under this, and would lose more than it saved by converting.
const LOSSLESS_FROM_BITRATE = 420e3;
const CONVERTED_MUSIC_BITRATE = 256e3;
// A rung's bitrate is a ceiling, which most video stays this far under.
const USUAL_SHARE_OF_RUNG = 0.8;
// Converting is quick, so a pixel takes more bits than in a carefully made file.
const GROWTH_PER_PIXEL = 2;

const pixelsOf = ({ width, height }) => width * height;
const sizeOf = version => sumBy(version.files, 'size');
const durationSecOf = version => sumBy(version.files, 'durationSec') ?? 0;
const bitrateOf = version => (8 * sizeOf(version)) / durationSecOf(version);

/** The quality that a probed video is sent at: Original where it is within the one asked for. */
export function videoQualityFor(version, quality) {
  const rung = rungOf(quality);
  const { width, height } = version.files[0].probe.video;
  const isWithin =
    rung &&
    Math.max(width, height) <= rung.sides[0] &&
    Math.min(width, height) <= rung.sides[1] &&
    bitrateOf(version) <= rung.bitrate;
  return isWithin ? 'original' : quality;
}

/** Below Original, lossless music becomes AAC at that rung's bitrate for sound. */
export const shrinksMusic = (version, quality) =>
  Boolean(rungOf(quality)) && bitrateOf(version) >= LOSSLESS_FROM_BITRATE;

const estimate = (version, bitrate) => ({
  bytes: Math.round((bitrate * durationSecOf(version)) / 8),
  isExact: false,
});

export const ownSize = (version, isExact) => ({
  bytes: sizeOf(version),
  isExact,
});

export const convertedMusicSize = (version, quality) =>
  estimate(
    version,
    shrinksMusic(version, quality)
      ? rungOf(quality).audioBitrate
      : CONVERTED_MUSIC_BITRATE,
  );

/** `{ bytes, isExact }` of the file that a video's playback plan comes to. */
export function videoSize(version, { method, quality }) {
  if (method !== 'transcode') {
    return ownSize(version, method === 'direct');
  }
  const rung = rungOf(quality);
  const pixelShare =
    pixelsOf(whatIsSent(version, { method, quality })) /
    pixelsOf(version.files[0].probe.video);
  const likeSource =
    bitrateOf(version) * pixelShare * GROWTH_PER_PIXEL + rung.audioBitrate;
  return estimate(
    version,
    Math.min(likeSource, rung.bitrate * USUAL_SHARE_OF_RUNG),
  );
}

/** About how large a prepared file will be. */
export function preparedBytesOf(version, plan) {
  const { video } = version.files[0].probe;
  return (
    video ? videoSize(version, plan) : convertedMusicSize(version, plan.quality)
  ).bytes;
}
