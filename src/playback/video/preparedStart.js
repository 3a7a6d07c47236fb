// The server prepares at least four seconds from the place that it is asked for.
const PREPARED_SEC = 4;
const MAX_SHIFT_SEC = 2.5;
// Rounding must not put a player in the segment before.
const PAST_CUT_SEC = 0.05;

/** Whether a stream that was prepared from `preparedSec` is ready to start at `startSec`. */
export const isWithinPrepared = (preparedSec, startSec) =>
  startSec >= preparedSec - 1 && startSec <= preparedSec + PREPARED_SEC;

/**
 * Where a flip starts, given the `cutsSec` at which prepared segments begin. From
 * anywhere else, a player first has to decode all the pictures since the last cut.
 * The earliest that is near enough wins, since the server makes that one first.
 */
export function quickStartSec(cutsSec, liveSec) {
  const cutSec = cutsSec.find(sec => Math.abs(sec - liveSec) <= MAX_SHIFT_SEC);
  return cutSec === undefined || cutSec === liveSec
    ? liveSec
    : cutSec + PAST_CUT_SEC;
}
