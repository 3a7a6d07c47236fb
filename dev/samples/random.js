import { createHash } from 'node:crypto';

/** Dice that roll the same numbers for the same seed, on every machine. */
export function seededRandom(seed) {
  let state = createHash('sha1').update(seed).digest().readUInt32BE(0);
  const next = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  return {
    between: (low, high) => low + next() * (high - low),
    chance: share => next() < share,
    pick: choices => choices[Math.floor(next() * choices.length)],
  };
}
