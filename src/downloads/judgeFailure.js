import { describeError } from '../api/ApiError';

const NO_SPACE = 'Not enough storage';
const TRIES = 3;
const TEMPORARY_OUTCOMES = ['interrupted', 'cancelled'];
// No answer, a phone that was signed out, and a profile that is not open.
const TEMPORARY_STATUSES = [0, 401, 403];

const TRANSFER_PROBLEMS = {
  changed: 'The file keeps changing on the server. Try again later.',
  refused: "The server wouldn't send the file. Try again.",
};

/**
 * Returns `{ message, tries }`: a download fails with that message after that
 * many such errors. Returns null for an error that never fails a download.
 */
export function judgeFailure(error) {
  const { outcome, status, code } = error;
  if (outcome === 'noSpace' || code === 'ENOSPC') {
    return { message: NO_SPACE, tries: 1 };
  }
  if (outcome) {
    return TEMPORARY_OUTCOMES.includes(outcome)
      ? null
      : { message: TRANSFER_PROBLEMS[outcome], tries: TRIES };
  }
  if (TEMPORARY_STATUSES.includes(status)) {
    return null;
  }
  return { message: describeError(error), tries: status < 500 ? 1 : TRIES };
}
