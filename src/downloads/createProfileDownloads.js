import { createTurns } from '../utils/createTurns';
import { clientFor } from './clientFor';
import { createCommands } from './createCommands';
import { createDownloadStore } from './createDownloadStore';
import { createQueue } from './createQueue';
import { keepCurrent } from './keepCurrent';
import { holdUpOf } from './networkRules';
import { offlineLibrary } from './offlineLibrary';

/** Where the files of `{ serverId, profileId? }` lie. */
export const folderOf = ({ serverId, profileId }) =>
  ['downloads', serverId, profileId].filter(Boolean).join('/');

const REVIEW_EVERY_MS = 10 * 60_000;

// Both are tried again: the review on reconnecting, the check at the next start.
const leaveForLater = () => {};

/** One profile's downloads, with the queue that works on them. */
export function createProfileDownloads(
  services,
  { owner, bin, notices, onChange },
) {
  const store = createDownloadStore({
    storage: services.storage,
    owner,
    onChange,
  });
  const client = clientFor(owner, services);
  const parts = {
    ...services,
    owner,
    bin,
    store,
    client,
    profileFolder: folderOf(owner),
    inTurn: createTurns(),
    onDone: download => notices.announce(download, store.all()),
  };
  const queue = createQueue(parts);
  const commands = createCommands(parts, queue);
  const { review, checkFiles, ...notes } = keepCurrent(parts, commands);
  let reviewedAtMs = 0;

  function reviewNow() {
    reviewedAtMs = Date.now();
    return review().catch(leaveForLater);
  }

  checkFiles().catch(leaveForLater);

  return {
    ...commands,
    ...notes,
    ...offlineLibrary(parts),
    all: store.all,
    find: store.get,
    canPlay: store.canPlay,
    review: reviewNow,
    stop: queue.stop,

    /** All its downloads while the queue is free to work, and otherwise those still running. */
    atWork() {
      const isFree = client.canCall() && !holdUpOf(services);
      return store
        .all()
        .filter(({ state }) => isFree || state === 'downloading');
    },

    /** Call when the network, the link, the settings or the session has changed. */
    adjust() {
      if (!client.canCall()) {
        reviewedAtMs = 0;
      } else if (Date.now() - reviewedAtMs > REVIEW_EVERY_MS) {
        reviewNow();
      }
      queue.advance();
    },
  };
}
