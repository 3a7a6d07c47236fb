import {
  fractionOf,
  isUnderWay,
  withTheirBatches,
} from '../lib/describeDownload';
import { formatCount } from '../utils/formatText';

const UPDATE_EVERY_MS = 1000;

// A notice that the system refuses is never a reason to stop downloading.
const ignoreRefusal = () => {};

/** The system's notifications: one alert a batch, and the notice that keeps Android awake. */
export function createNotices({ platform: { notifications }, session }) {
  let shown = { count: 0, atMs: 0 };

  return {
    askPermission: () => notifications.requestPermission().catch(ignoreRefusal),

    /** Alerts once the last of a batch is done. Another profile is not told its title. */
    announce({ batch, profileId }, downloads) {
      const isOver = downloads.every(
        other => other.batch.id !== batch.id || other.state === 'done',
      );
      const isOwn = (session.get().profile?.id ?? profileId) === profileId;
      const body = `${isOwn ? batch.title : 'It'} is ready to play offline.`;
      if (isOver) {
        notifications
          .show({ id: batch.id, title: 'Download finished', body })
          .catch(ignoreRefusal);
      }
    },

    /** Follows the downloads of the queues that are free to work. */
    follow(downloads) {
      const left = downloads.filter(isUnderWay);
      const count = left.length;
      const isDue = count > 0 && Date.now() - shown.atMs >= UPDATE_EVERY_MS;
      if (count === shown.count && !isDue) {
        return;
      }
      shown = { count, atMs: Date.now() };
      const notice = {
        title: 'Downloading',
        body: `${formatCount(count, 'item')} to go`,
        fraction: fractionOf(withTheirBatches(left, downloads)),
      };
      (count > 0
        ? notifications.showOngoing(notice)
        : notifications.hideOngoing()
      ).catch(ignoreRefusal);
    },
  };
}
