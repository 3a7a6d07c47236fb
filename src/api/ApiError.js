import { OBSTACLES } from '../lib/obstacles';

/**
 * A failed call, with a `message` fit to show. `status` is 0 where no answer
 * came; `reason` then is 'offline', 'slow', 'dropped', 'cancelled' or
 * 'keychain'. `body` is the server's own answer, if there was one.
 */
export class ApiError extends Error {
  constructor(message, { status = 0, reason = 'refused', body } = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.reason = reason;
    this.body = body;
    this.isOffline = reason === 'offline';
    this.isCancelled = reason === 'cancelled';
  }
}

const NO_ANSWER = {
  offline: name => `Can't reach ${name}. Check that it's switched on.`,
  slow: name => `${name} is taking too long to answer. Try again.`,
  dropped: name => `The connection to ${name} was cut off. Try again.`,
  cancelled: () => 'That was cancelled.',
  keychain: () => 'Unlock this phone, then try again.',
};

export function noAnswer(reason, serverName = 'your server') {
  return new ApiError(NO_ANSWER[reason](serverName), { reason });
}

/**
 * Why the server is out of reach. With no network, the message points to the
 * phone and not to the server.
 */
export function outOfReach({ hasNetwork, serverName, obstacle }) {
  if (obstacle) {
    return new ApiError(OBSTACLES[obstacle].advice(serverName), {
      reason: 'offline',
    });
  }
  return hasNetwork
    ? noAnswer('offline', serverName)
    : new ApiError("You're offline. Connect to Wi-Fi or mobile data.", {
        reason: 'offline',
      });
}

function describeRefusal({ status, data }, serverName) {
  // A 500 is an accident, so its message was not written for people.
  if (status !== 500 && typeof data?.message === 'string') {
    return data.message;
  }
  if (status >= 500) {
    return `${serverName} ran into a problem. Try again in a moment.`;
  }
  return `${serverName} couldn't do that. Check that it's up to date.`;
}

/** Turns whatever a request threw into an `ApiError`. */
export function toApiError(error, serverName) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.response?.status) {
    return new ApiError(describeRefusal(error.response, serverName), {
      status: error.response.status,
      body: error.response.data,
    });
  }
  const isTimeout = ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code);
  return noAnswer(isTimeout ? 'slow' : 'dropped', serverName);
}

/** Whether a call that failed may have been carried out all the same. */
export const mayHaveArrived = ({ status }) => status === 0 || status >= 500;

/** A sentence for any error, also one that did not come from a request. */
export function describeError(error) {
  return error instanceof ApiError
    ? error.message
    : 'Something went wrong. Try again.';
}
