import { formatBytes } from '../../contract/wording/formatBytes';
import { joinFacts } from '../../contract/wording/formatText';

const WAIT_REASONS = {
  cellular: 'Waiting for Wi-Fi',
  offline: 'Waiting for your server',
};

export const isDone = download => download?.state === 'done';

export const isUnderWay = ({ state }) =>
  ['queued', 'downloading'].includes(state);

export const bytesOf = downloads =>
  downloads.reduce((sum, { bytesDone }) => sum + bytesDone, 0);

/** "13 MB", which a line break must not part. */
export const sizeOf = downloads =>
  formatBytes(bytesOf(downloads)).replace(' ', '\u00a0');

/**
 * How far some downloads are, from 0 to 1. Each has the same weight, since
 * their sizes are not known at first.
 */
export function fractionOf(downloads) {
  const shares = downloads.map(
    ({ bytesDone, bytesTotal }) => bytesDone / (bytesTotal || 1),
  );
  return shares.reduce((sum, share) => sum + share, 0) / (shares.length || 1);
}

/** A download's state in words. `waitReason` is 'cellular', 'offline' or null. */
export function describeDownload(download, waitReason) {
  const { state, bytesDone, bytesTotal, preparedFraction, error } = download;
  const amount = `${formatBytes(bytesDone)} of ${formatBytes(bytesTotal)}`;
  const soFar = bytesDone > 0 && amount;
  if (state === 'done') {
    return formatBytes(bytesTotal);
  }
  if (state === 'failed') {
    return error;
  }
  if (state === 'paused' || waitReason) {
    return joinFacts(
      state === 'paused' ? 'Paused' : WAIT_REASONS[waitReason],
      soFar,
    );
  }
  if (state === 'downloading') {
    return amount;
  }
  return preparedFraction === null
    ? joinFacts('Queued', soFar)
    : joinFacts('Preparing', `${Math.floor(preparedFraction * 100)}%`);
}

/** One state for the downloads of `wantedCount` items, or 'none' while some have yet to be asked for. */
export function overallStatusOf(downloads, wantedCount = downloads.length) {
  const isAny = state => downloads.some(download => download.state === state);
  const status = ['downloading', 'queued', 'failed', 'paused', 'done'].find(
    isAny,
  );
  return status && downloads.length === wantedCount ? status : 'none';
}

/** Those of `all` that were asked for together with any of `some`. */
export function withTheirBatches(some, all) {
  const batchIds = new Set(some.map(({ batch }) => batch.id));
  return all.filter(({ batch }) => batchIds.has(batch.id));
}
