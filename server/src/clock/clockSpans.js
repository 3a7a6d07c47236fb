import { CLOCK_SLACK_MS } from '../../../contract/progressRules';

// A span is `{ startedAt, endedAt }`: a stretch of time in which the server ran.

/** The clock is read at least hourly. A longer gap is a sleep, a stop or a leap. */
export const SPAN_GAP_MS = 2 * 60 * 60_000;

/**
 * Whether a clock that has gone back was wrong before, rather than now. It was
 * if the server has never run at `now`, and the span `ahead` fits in the gap
 * since the span `before`.
 */
export const wasAhead = ({ before, ahead }, now) =>
  Boolean(before) &&
  before.endedAt <= now &&
  ahead.endedAt - ahead.startedAt <= now - before.endedAt + SPAN_GAP_MS;

/** How far back the span `ahead` goes, to follow `lastRightAt` and be over by `now`. */
export function shiftMsOf(ahead, lastRightAt, now) {
  const toFollowMs = ahead.startedAt - lastRightAt - 1;
  const toEndMs = ahead.endedAt - now;
  return toFollowMs >= toEndMs ? toFollowMs : toEndMs + CLOCK_SLACK_MS;
}
