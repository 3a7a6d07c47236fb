import { MAX_SAMPLE_BYTES } from '../../contract/playback';
import { clamp } from './clamp';

/** A rung may use this share of the measured throughput. */
const USABLE_SHARE = 0.7;
const MIN_SAMPLE_BYTES = 256 * 1024;

/** What Auto asks for before it has measured. To the server, 'auto' is the top rung. */
export const firstAutoQuality = link => (link === 'remote' ? '720p' : 'auto');

/** One second of the stream: enough to time the link, at a tenth of its data. */
export const sampleBytesFor = bitrate =>
  clamp(Math.round(bitrate / 8), MIN_SAMPLE_BYTES, MAX_SAMPLE_BYTES);

/** The best of `rungs` (best first) that the link carries, or else the lightest. */
export function rungFor(rungs, bitsPerSec) {
  const lightest = Math.min(...rungs.map(rung => rung.bitrate));
  const allowance = Math.max(bitsPerSec * USABLE_SHARE, lightest);
  return rungs.find(rung => rung.bitrate <= allowance);
}

/** False where the slowest link and the fastest would both keep `quality`. */
export const isWorthMeasuring = (rungs, quality) =>
  rungs.length > 0 &&
  [0, Infinity].some(
    bitsPerSec => rungFor(rungs, bitsPerSec).quality !== quality,
  );

/**
 * The quality to play next, given `samples` of throughput, oldest first.
 *
 * A change interrupts the picture for a moment, so it takes two samples in a
 * row that agree on its direction. A stalled picture steps down on one.
 */
export function nextQuality({ rungs, quality, samples, isStalled }) {
  const current = rungs.findIndex(rung => rung.quality === quality);
  const [latest, earlier = current] = samples
    .slice(-2)
    .reverse()
    .map(bitsPerSec => rungs.indexOf(rungFor(rungs, bitsPerSec)));
  if (isStalled || current < 0) {
    return rungs[Math.max(current, latest)].quality;
  }
  const agreed = clamp(
    current,
    Math.min(latest, earlier),
    Math.max(latest, earlier),
  );
  return rungs[agreed].quality;
}

/** The rung under `quality`, if there is one. */
export const rungBelow = (rungs, quality) =>
  rungs[rungs.findIndex(rung => rung.quality === quality) + 1];
