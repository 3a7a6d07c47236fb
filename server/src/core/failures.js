import pg from 'pg';

// PostgreSQL's codes for a broken connection, and for stopping or starting up.
const AWAY_STATE = /^(08(?!P01)|57P0[1-3])/;
// pg gives its own connection errors no code.
const AWAY_MESSAGE = /connect/i;

/**
 * Stands in for the many ways in which a lost database shows. Some have the
 * codes of a lost drive, such as ECONNRESET, or ENOENT for a socket.
 */
export class DatabaseAwayError extends Error {
  constructor(cause) {
    super(`Lost the database: ${cause.message || cause.code}`, { cause });
  }
}

export function rethrowDatabaseError(error) {
  const isAway =
    error instanceof pg.DatabaseError
      ? AWAY_STATE.test(error.code)
      : error.syscall ||
        error instanceof AggregateError ||
        AWAY_MESSAGE.test(error.message);
  throw isAway ? new DatabaseAwayError(error) : error;
}

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];

/** Whether Node, PostgreSQL, ffmpeg or sharp failed for want of space. */
export const isDiskFull = ({ code, stderr, message }) =>
  DISK_FULL_CODES.includes(code) ||
  /No space left on device/.test(stderr ?? message);

/** Whether the database was away or the disk was full, so that the work may succeed later. */
export const isPassingTrouble = error =>
  error instanceof DatabaseAwayError || isDiskFull(error);
