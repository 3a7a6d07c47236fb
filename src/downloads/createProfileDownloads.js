import { createCommands } from './createCommands';
import { createDownloadStore } from './createDownloadStore';
import { createPictureFolder } from './createPictureFolder';
import { createQueue } from './createQueue';
import { keepCurrent } from './keepCurrent';
import { waitReasonOf } from './networkRules';
import { offlineLibrary } from './offlineLibrary';

/** Where the files of `{ serverId, profileId? }` lie. */
export const folderOf = ({ serverId, profileId }) =>
  ['downloads', serverId, profileId].filter(Boolean).join('/');

const REVIEW_EVERY_MS = 10 * 60_000;

// A failed review runs again on reconnecting, and a failed check at the next start.
const leaveForLater = () => {};

/** One profile's downloads, with the queue that works on them. */
export function createProfileDownloads({
  platform,
  storage,
  session,
  transport,
  settings,
  profileValues,
  progress,
  client,
  owner,
  bin,
  notices,
  onChange,
}) {
  const { files } = platform;
  const profileFolder = folderOf(owner);
  const store = createDownloadStore({ storage, owner, onChange });
  const queue = createQueue({
    platform,
    transport,
    settings,
    client,
    store,
    pictureFolder: createPictureFolder({ files, profileFolder }),
    onDone: download => notices.announce(download, store.all()),
  });
  const commands = createCommands({
    platform,
    profileValues,
    client,
    owner,
    profileFolder,
    store,
    queue,
    bin,
  });
  const { review, checkFiles, ...notes } = keepCurrent({
    files,
    session,
    profileValues,
    progressQueue: progress,
    client,
    owner,
    store,
    commands,
  });
  let reviewedAtMs = 0;

  function reviewNow() {
    reviewedAtMs = Date.now();
    return review().catch(leaveForLater);
  }

  checkFiles().catch(leaveForLater);

  return {
    ...commands,
    ...notes,
    ...offlineLibrary({ files, store }),
    all: store.all,
    find: store.get,
    canPlay: store.canPlay,
    review: reviewNow,
    stop: queue.stop,

    /** All its downloads while the queue is free to work, and otherwise those still running. */
    atWork() {
      const isFree =
        client.canCall() && !waitReasonOf({ platform, settings, transport });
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
