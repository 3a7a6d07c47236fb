import { MAX_SAMPLE_BYTES } from '../../../contract/playback';
import { clamp } from '../../utils/clamp';

/** A rung may use this share of the measured throughput. */
const USABLE_SHARE = 0.7;
const MIN_SAMPLE_BYTES = 256 * 1024;

/** What Auto asks for before it has measured. To the server, 'auto' is the top rung. */
export const firstAutoQuality = link => (link === 'remote' ? '720p' : 'auto');

/**
 * A sample is as large as one second of the stream. One is taken every ten
 * seconds, which adds a tenth to the data.
 */
export const sampleBytesFor = bitrate =>
  clamp(Math.round(bitrate / 8), MIN_SAMPLE_BYTES, MAX_SAMPLE_BYTES);

/** The best of `rungs` (best first) that the link carries, or else the lightest. */
export function rungFor(rungs, bitsPerSec) {
  const lightest = Math.min(...rungs.map(rung => rung.bitrate));
  const allowance = Math.max(bitsPerSec * USABLE_SHARE, lightest);
  return rungs.find(rung => rung.bitrate <= allowance);
}

/**
 * Measuring is pointless if the slowest and the fastest connection would both
 * keep `quality`.
 */
export const isWorthMeasuring = (rungs, quality) =>
  rungs.length > 0 &&
  [0, Infinity].some(
    bitsPerSec => rungFor(rungs, bitsPerSec).quality !== quality,
  );

/**
 * The quality to play next. A picture that stalls on a fast link is waiting for
 * the server, so it does not step up.
 */
export function nextQuality({ rungs, quality, bitsPerSec, isStalled }) {
  const current = rungs.findIndex(rung => rung.quality === quality);
  const carried = rungs.indexOf(rungFor(rungs, bitsPerSec));
  return rungs[isStalled ? Math.max(current, carried) : carried].quality;
}

/** The rung under `quality`, if there is one. */
export const rungBelow = (rungs, quality) =>
  rungs[rungs.findIndex(rung => rung.quality === quality) + 1];
