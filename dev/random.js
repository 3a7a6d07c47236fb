import { createHash } from 'node:crypto';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** Random choices that repeat for the same seed, on every machine. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const int = (min, max) => unsafeUniformIntDistribution(min, max, generator);
  const fraction = () => int(0, 2 ** 30 - 1) / 2 ** 30;
  return {
    /** A whole number, both ends included. */
    int,
    fraction,
    between: (low, high) => low + fraction() * (high - low),
    chance: share => fraction() < share,
    pick: choices => choices[int(0, choices.length - 1)],
  };
}

/** The same, with a text such as a title for its seed. */
export const randomFor = text =>
  createRandom(createHash('sha1').update(text).digest().readInt32BE(0));
