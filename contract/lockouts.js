export const LONGEST_LOCKOUT_MS = 8 * 60 * 60_000;

/** One with far more time left than any lasts began before a clock was set back. */
export const isLockoutRunning = leftMs =>
  leftMs > 0 && leftMs < 2 * LONGEST_LOCKOUT_MS;
