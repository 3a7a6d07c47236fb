import { resumeSecOf } from '../../lib/resume';
import { isLive, isSpeech } from './musicState';
import { currentItemOf } from './queue';

const REPORT_EVERY_SEC = 10;
// A track that was skipped at once has not been listened to.
const LISTENED_FROM_SEC = 5;
// The last progress event comes a moment before the end.
const END_SEC = 1;

/** Tells the server what was heard: every ten seconds, on a pause and on leaving an item. */
export function createListeningReports({ session, progress, state }) {
  // The last report on each item. The `progress` that an item came with is only
  // as new as the moment that it was queued.
  const reported = new Map();
  let unsent = null;
  let sentSec = 0;

  function send() {
    if (unsent) {
      const { owner, ...entry } = unsent;
      const updatedAt = new Date(session.serverNow()).toISOString();
      unsent = null;
      sentSec = entry.positionSec;
      reported.set(entry.itemId, { ...entry, updatedAt });
      progress.report(entry, owner);
    }
  }

  session.onReset(() => {
    send();
    reported.clear();
  });
  state.watch(now => now.isPlaying, send);
  state.watch(
    now => now.currentKey,
    () => {
      send();
      sentSec = 0;
    },
  );

  return {
    onProgress({ positionSec, durationSec }) {
      const item = currentItemOf(state.get());
      const isOver = durationSec > 0 && durationSec - positionSec <= END_SEC;
      if (isOver || positionSec >= LISTENED_FROM_SEC) {
        unsent = {
          owner: session.owner(),
          itemId: item.id,
          positionSec: isOver && !isLive(item) ? durationSec : positionSec,
        };
      }
      if (Math.abs(positionSec - sentSec) >= REPORT_EVERY_SEC) {
        send();
      }
    },

    /** A podcast starts where it was left, and anything else at its beginning. */
    startSecOf: item =>
      isSpeech(item)
        ? resumeSecOf(progress.withUnsent(item), reported.get(item.id))
        : 0,
  };
}
