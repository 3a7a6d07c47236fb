import { formatCount } from '../../contract/wording/formatText';
import {
  fractionOf,
  isUnderWay,
  withTheirBatches,
} from '../lib/describeDownload';

const UPDATE_EVERY_MS = 1000;
// Android won't let a background app show its notice again. So the notice stays
// up through a short loss of connection.
const WAIT_AWAKE_MS = 15 * 60_000;

// A notice that the system refuses is never a reason to stop downloading.
const ignoreRefusal = () => {};

/**
 * The system's notifications: an alert when a batch of downloads is done, and
 * an ongoing notice that keeps the app awake on Android.
 */
export function createNotices({ platform: { notifications }, session }) {
  let shown = null;
  let hideTimer;

  function show(body, fraction) {
    if (body !== shown?.body || Date.now() - shown.atMs >= UPDATE_EVERY_MS) {
      shown = { body, fraction, atMs: Date.now() };
      notifications
        .showOngoing({ title: 'Downloading', body, fraction })
        .catch(ignoreRefusal);
    }
  }

  function stopWaiting() {
    clearTimeout(hideTimer);
    hideTimer = null;
  }

  function hide() {
    stopWaiting();
    if (shown) {
      shown = null;
      notifications.hideOngoing().catch(ignoreRefusal);
    }
  }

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

    /**
     * Updates the ongoing notice. `atWork` are the downloads that are not held
     * up by the network or a closed profile.
     */
    follow({ atWork, all }) {
      const left = atWork.filter(isUnderWay);
      if (left.length > 0) {
        stopWaiting();
        show(
          `${formatCount(left.length, 'item')} to go`,
          fractionOf(withTheirBatches(left, all)),
        );
      } else if (shown && all.some(isUnderWay)) {
        hideTimer ??= setTimeout(hide, WAIT_AWAKE_MS);
        show('Waiting to carry on', shown.fraction);
      } else {
        hide();
      }
    },

    stop: hide,
  };
}
