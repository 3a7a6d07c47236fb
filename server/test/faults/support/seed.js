import fc from 'fast-check';

/** Set FAULTS_SEED to try other damage than the usual. */
export const SEED = Number(process.env.FAULTS_SEED ?? 1);

/** `count` values of a fast-check arbitrary, the same for the same seed. */
export const sample = (arbitrary, count) =>
  fc.sample(arbitrary, { seed: SEED, numRuns: count });
