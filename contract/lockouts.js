export const LONGEST_LOCKOUT_MS = 8 * 60 * 60_000;

/**
 * A lockout with far more time left than the longest one means that a clock was
 * set back, so it counts as over.
 */
export const isLockoutRunning = leftMs =>
  leftMs > 0 && leftMs < 2 * LONGEST_LOCKOUT_MS;
