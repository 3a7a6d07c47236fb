import { createWatchedStore } from '../../utils/createWatchedStore';

const NEAR_SEC = 3;
const MAX_STALE_REPORTS = 4;

/**
 * `{ positionSec, bufferedSec, scrubSec }`, which changes four times a second.
 * `scrubSec` is where a finger is dragging to, or null.
 */
export function createPlayhead() {
  const store = createWatchedStore({
    positionSec: 0,
    bufferedSec: 0,
    scrubSec: null,
  });
  const { update } = store;
  let staleReportsLeft = 0;

  return {
    get: store.get,
    subscribe: store.subscribe,
    scrubTo: scrubSec => update({ scrubSec }),

    moveTo(positionSec) {
      staleReportsLeft = MAX_STALE_REPORTS;
      update({ positionSec, bufferedSec: positionSec, scrubSec: null });
    },

    /**
     * Follows a player's reported position. Just after a seek, reports of the
     * old position are ignored.
     */
    follow({ positionSec, bufferedSec = positionSec }) {
      const isFar = Math.abs(positionSec - store.get().positionSec) > NEAR_SEC;
      if (isFar && staleReportsLeft > 0) {
        staleReportsLeft -= 1;
      } else {
        staleReportsLeft = 0;
        update({ positionSec, bufferedSec });
      }
    },
  };
}
