import { isUnderWay } from '../lib/describeDownload';
import { createEmitter } from '../utils/createEmitter';
import { createBin } from './createBin';
import { createNotices } from './createNotices';
import { createProfileDownloads, folderOf } from './createProfileDownloads';
import { holdUpOf } from './networkRules';
import { fetchItemOrDownload, lookUpItemsOrDownloads } from './serverOrPhone';

/**
 * `services.downloads`. It shows and changes only the open profile's downloads,
 * though a transfer that another profile began runs on to its end.
 */
export function createDownloads(services) {
  const { platform, storage, session, settings, transport, client, progress } =
    services;
  const changes = createEmitter();
  const notices = createNotices(services);
  const bin = createBin({ storage, files: platform.files });
  const byFolder = new Map();
  let list = null;

  const ofOwner = owner => (owner ? byFolder.get(folderOf(owner)) : undefined);
  const open = () => ofOwner(session.owner());
  const canPlay = itemId => open()?.canPlay(itemId) ?? false;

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
        createProfileDownloads(services, { owner, bin, notices, onChange }),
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
    all: () => (list ??= open()?.all() ?? []),
    find: itemId => open()?.find(itemId),
    holdUp: () => holdUpOf(services),
    hasUnfinished: owner => (ofOwner(owner)?.all() ?? []).some(isUnderWay),

    /** Whether an item can play just now, from the server or from the phone. */
    isInReach: item => transport.get().link !== 'offline' || canPlay(item.id),

    /** Queues `{ items, quality, title, playlist? }`. */
    add(selection) {
      notices.askPermission();
      open()?.add(selection);
    },
    pause: downloads => open()?.pause(downloads),
    /** Also retries those that failed. */
    resume: downloads => open()?.resume(downloads),
    remove: (downloads, keeper) => open()?.remove(downloads, keeper),

    // These two serve createLimitsCheck.js, for profiles that are closed too.
    itemIdsOf: owner =>
      load(owner)
        .all()
        .map(({ itemId }) => itemId),
    withdraw: (owner, itemIds) =>
      load(owner).remove([...itemIds].map(itemId => ({ itemId }))),

    // These are described in createDownloadStore.js, offlineLibrary.js and keepCurrent.js.
    canPlay,
    itemOf: itemId => open()?.itemOf(itemId),
    itemsOf: itemIds => open()?.itemsOf(itemIds) ?? [],
    playlistOf: playlistId => open()?.playlistOf(playlistId),
    streamOf: itemId => open()?.streamOf(itemId),
    mediaUrlOf: itemId => open()?.mediaUrlOf(itemId),
    pictureUrlOf: url => open()?.pictureUrlOf(url),
    noteMarks: (itemId, marks) => open()?.noteMarks(itemId, marks),
    notePlaylist: playlist => open()?.notePlaylist(playlist),

    fetchItem: (itemId, options) =>
      fetchItemOrDownload({ client, downloads: open() }, itemId, options),
    lookUpItems: (itemIds, options) =>
      lookUpItemsOrDownloads({ client, downloads: open() }, itemIds, options),

    stop() {
      stops.forEach(stop => stop());
      byFolder.forEach(one => one.stop());
      notices.stop();
    },
  };
}
