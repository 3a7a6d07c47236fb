import sumBy from 'lodash/sumBy';
import { rungOf } from '../streaming/rungs';

// Lossy music stays under this, and would lose more than it saved by converting.
const LOSSLESS_FROM_BITRATE = 420e3;
const CONVERTED_MUSIC_BITRATE = 256e3;
// A rung's bitrate is a ceiling, which most video stays this far under.
const USUAL_SHARE_OF_RUNG = 0.8;
// Converting a lean file takes more bits than it has, but not without bound.
const MOST_GROWTH = 3;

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
  const usualBitrate = rungOf(quality).bitrate * USUAL_SHARE_OF_RUNG;
  return estimate(
    version,
    Math.min(usualBitrate, bitrateOf(version) * MOST_GROWTH),
  );
}
