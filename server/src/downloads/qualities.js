import sumBy from 'lodash/sumBy';
import { LOSSLESS_FROM_BITS_PER_SEC } from '../music/likelyFormat';
import { fitsBox, whatIsSent } from '../playback/ladder';
import { BEST_AUDIO_BITRATE } from '../streaming/encode/audioArgs';
import { rungOf } from '../streaming/rungs';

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
  const { video } = version.files[0].probe;
  const isWithin =
    rung && fitsBox(video, rung) && bitrateOf(version) <= rung.bitrate;
  return isWithin ? 'original' : quality;
}

/** Below Original, lossless music becomes AAC. Lossy music would lose more than it saved. */
export const shrinksMusic = (version, quality) =>
  Boolean(rungOf(quality)) && bitrateOf(version) >= LOSSLESS_FROM_BITS_PER_SEC;

const audioBitrateAt = quality =>
  rungOf(quality)?.audioBitrate ?? BEST_AUDIO_BITRATE;

const estimate = (version, bitrate) => ({
  bytes: Math.round((bitrate * durationSecOf(version)) / 8),
  isExact: false,
});

export const ownSize = (version, isExact) => ({
  bytes: sizeOf(version),
  isExact,
});

export const convertedMusicSize = (version, quality) =>
  estimate(version, audioBitrateAt(quality));

/** A copy keeps only one audio track. The others can be half of a film's size. */
function copiedSize(version, { audioNo, copiesAudio, quality }) {
  const { audio } = version.files[0].probe;
  const track = audio[audioNo];
  const keptBitrate =
    !track || copiesAudio ? track?.bitrate ?? 0 : audioBitrateAt(quality);
  const videoBitrate = bitrateOf(version) - sumBy(audio, 'bitrate');
  return estimate(version, Math.max(0, videoBitrate) + keptBitrate);
}

/** `{ bytes, isExact }` of the file that a video's playback plan comes to. */
export function videoSize(version, plan) {
  const { method, quality } = plan;
  if (method === 'direct') {
    return ownSize(version, true);
  }
  if (method === 'copy') {
    return copiedSize(version, plan);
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
