import { isUnderWay } from '../lib/describeDownload';
import { createEmitter } from '../utils/createEmitter';
import { clientFor } from './clientFor';
import { createBin } from './createBin';
import { createNotices } from './createNotices';
import { createProfileDownloads, folderOf } from './createProfileDownloads';
import { waitReasonOf } from './networkRules';
import { fetchItemOrDownload, lookUpItemsOrDownloads } from './serverOrPhone';

/**
 * Shows and changes the open profile's downloads. Even so, a transfer that
 * another profile began runs on to its end.
 */
export function createDownloads({
  platform,
  storage,
  session,
  transport,
  client,
  settings,
  profileValues,
  progress,
}) {
  const changes = createEmitter();
  const notices = createNotices({ platform, session });
  const bin = createBin({ storage, files: platform.files });
  const byFolder = new Map();
  let list = null;

  const ofOwner = owner => (owner ? byFolder.get(folderOf(owner)) : undefined);
  const ofOpenProfile = () => ofOwner(session.owner());
  const canPlay = itemId => ofOpenProfile()?.canPlay(itemId) ?? false;

  function onChange() {
    list = null;
    const profiles = [...byFolder.values()];
    notices.follow({
      atWork: profiles.flatMap(one => one.atWork()),
      all: profiles.flatMap(one => one.all()),
    });
    changes.emit();
  }

  function load(owner) {
    if (owner && !ofOwner(owner)) {
      byFolder.set(
        folderOf(owner),
        createProfileDownloads({
          platform,
          storage,
          session,
          transport,
          settings,
          profileValues,
          progress,
          client: clientFor(owner, { client, session, transport }),
          owner,
          bin,
          notices,
          onChange,
        }),
      );
    }
    return ofOwner(owner);
  }

  function adjust() {
    load(session.owner());
    byFolder.forEach(one => one.adjust());
    onChange();
  }

  function forget(scope) {
    const folders = [...byFolder.keys()].filter(folder =>
      folder.startsWith(folderOf(scope)),
    );
    const stopping = folders.map(folder => byFolder.get(folder).stop());
    folders.forEach(folder => byFolder.delete(folder));
    bin.discard([folderOf(scope)], Promise.all(stopping));
    onChange();
  }

  const stops = [
    ...[session, settings, transport, platform.network].map(store =>
      store.subscribe(adjust),
    ),
    session.onForget(forget),
    progress.onAct(({ act, owner }) => ofOwner(owner)?.noteAct(act)),
  ];
  adjust();

  return {
    subscribe: changes.subscribe,
    all: () => (list ??= ofOpenProfile()?.all() ?? []),
    find: itemId => ofOpenProfile()?.find(itemId),
    waitReason: () => waitReasonOf({ platform, settings, transport }),
    hasUnfinished: owner => (ofOwner(owner)?.all() ?? []).some(isUnderWay),

    /** Whether an item can play just now, from the server or from the phone. */
    isInReach: item => transport.get().link !== 'offline' || canPlay(item.id),

    /** Queues `{ items, quality, title, playlist? }`. */
    add(selection) {
      notices.askPermission();
      ofOpenProfile()?.add(selection);
    },
    pause: downloads => ofOpenProfile()?.pause(downloads),
    /** Also retries those that failed. */
    resume: downloads => ofOpenProfile()?.resume(downloads),
    remove: (downloads, keeper) => ofOpenProfile()?.remove(downloads, keeper),

    // createLimitsCheck.js calls these two, for closed profiles too.
    itemIdsOf: owner =>
      load(owner)
        .all()
        .map(({ itemId }) => itemId),
    withdraw: (owner, itemIds) =>
      load(owner).remove([...itemIds].map(itemId => ({ itemId }))),

    // These are described in createDownloadStore.js, offlineLibrary.js and keepCurrent.js.
    canPlay,
    itemOf: itemId => ofOpenProfile()?.itemOf(itemId),
    itemsOf: itemIds => ofOpenProfile()?.itemsOf(itemIds) ?? [],
    playlistOf: playlistId => ofOpenProfile()?.playlistOf(playlistId),
    streamOf: itemId => ofOpenProfile()?.streamOf(itemId),
    mediaUrlOf: itemId => ofOpenProfile()?.mediaUrlOf(itemId),
    pictureUrlOf: url => ofOpenProfile()?.pictureUrlOf(url),
    noteMarks: (itemId, marks) => ofOpenProfile()?.noteMarks(itemId, marks),
    notePlaylist: playlist => ofOpenProfile()?.notePlaylist(playlist),

    fetchItem: (itemId, options) =>
      fetchItemOrDownload(
        { client, downloads: ofOpenProfile() },
        itemId,
        options,
      ),
    lookUpItems: (itemIds, options) =>
      lookUpItemsOrDownloads(
        { client, downloads: ofOpenProfile() },
        itemIds,
        options,
      ),

    stop() {
      stops.forEach(stop => stop());
      byFolder.forEach(one => one.stop());
      notices.stop();
    },
  };
}
