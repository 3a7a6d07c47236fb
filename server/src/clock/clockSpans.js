import { CLOCK_SLACK_MS } from '../../../contract/progressRules';

// A span is `{ startedAt, endedAt }`: a stretch of time in which the server ran.

/** The clock is read at least hourly. A longer gap is a sleep, a stop or a leap. */
export const SPAN_GAP_MS = 2 * 60 * 60_000;

/** Two clocks agree when they are this close. No date nearer than this is corrected. */
export const AGREEMENT_MS = 15 * 60_000;

/**
 * How far back to move the dates of the span `ahead`. They go just after
 * `lastRightAt`, or earlier if they would otherwise still reach past `now`.
 */
export function shiftMsOf(ahead, lastRightAt, now) {
  const toFollowMs = ahead.startedAt - lastRightAt - 1;
  const toEndMs = ahead.endedAt - now;
  return toFollowMs >= toEndMs ? toFollowMs : toEndMs + CLOCK_SLACK_MS;
}
