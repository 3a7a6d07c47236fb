import {
  connectionMessage,
  statusMessage,
} from '../../fetching/failureMessages';
import {
  hostError,
  isHostError,
  locationError,
} from '../../core/locationErrors';

const TEMPORARY_STATUSES = [429, 500, 502, 503, 504];
// A kept-alive connection may be closed by the host just as it is used again.
const TEMPORARY_CODES = ['ECONNRESET', 'UND_ERR_SOCKET'];
const FILE_CODE_BY_STATUS = { 403: 'EACCES', 404: 'ENOENT', 410: 'ENOENT' };

// Node's fetch wraps the system's error.
const unwrapped = error => (error.cause?.code ? error.cause : error);

/** Whether asking again at once may well succeed. */
export const isTemporary = error =>
  TEMPORARY_STATUSES.includes(error.status) ||
  TEMPORARY_CODES.includes(unwrapped(error).code);

/**
 * The location's error for a failed request. It names the host at most, since
 * libraries put addresses and keys in their messages. A refusal at the top of a
 * source is about the source, and one further down is about that file.
 */
export function explainFailure(error, store, { isTop }) {
  if (isHostError(error)) {
    return error;
  }
  if (error.code === 'InvalidObjectState') {
    return locationError('EARCHIVED');
  }
  const reason = store.reasonFor(error, { isTop });
  if (reason) {
    return hostError(`${store.url.host} ${reason}.`);
  }
  const { status } = error;
  if (!isTop && status in FILE_CODE_BY_STATUS) {
    return locationError(FILE_CODE_BY_STATUS[status]);
  }
  const message = status
    ? statusMessage(status, store.url)
    : connectionMessage(unwrapped(error), store.url);
  return hostError(message);
}
