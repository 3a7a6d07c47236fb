import { bytesToHex } from '@noble/hashes/utils.js';
import { ITSELF, parentIdOf } from '../lib/downloadGroups';
import { burnedIdOf } from '../lib/trackChoice';
import { recallTracks } from '../playback/video/trackMemory';
import { release } from './attemptDownload';

const detailIdsOf = ({ item, keptFor }) => [
  item.id,
  parentIdOf(item),
  ...keptFor,
];
const picturePathsOf = ({ pictures }) => Object.values(pictures);

/** What the viewer can do to one profile's downloads. */
export function createCommands({
  platform,
  profileValues,
  client,
  owner,
  profileFolder,
  store,
  queue,
  bin,
}) {
  const randomName = () => bytesToHex(platform.randomBytes(8));

  function newDownload(item, fields) {
    const trackChoices = recallTracks(profileValues, item);
    return {
      itemId: item.id,
      profileId: owner.profileId,
      state: 'queued',
      bytesDone: 0,
      bytesTotal: 0,
      localPath: null,
      error: null,
      item,
      folder: `${profileFolder}/${item.id}-${fields.batch.id}`,
      preparedFraction: null,
      pictures: {},
      keptFor: [],
      trackChoices,
      trackIds: {
        audioTrackId: trackChoices.audio?.id ?? null,
        burnSubtitleId: burnedIdOf(trackChoices.subtitle),
      },
      ...fields,
    };
  }

  function changeState(downloads, fromStates, state) {
    const changed = downloads
      .map(({ itemId }) => store.get(itemId))
      .filter(download => fromStates.includes(download?.state));
    changed.forEach(queue.end);
    store.put(changed.map(download => ({ ...download, state, error: null })));
    queue.advance();
  }

  const resume = downloads =>
    changeState(downloads, ['paused', 'failed'], 'queued');

  /** Queues list `items`. What is here already stays as it is. `title` is for the alert. */
  function add({ items, quality, title, playlist }) {
    const batch = { id: randomName(), title };
    const firstPlace = (store.all().pop()?.placeInLine ?? 0) + 1;
    if (playlist) {
      store.details.write(playlist.id, { item: playlist });
    }
    const downloads = items.map((item, index) => {
      const download =
        store.get(item.id) ??
        newDownload(item, { quality, batch, placeInLine: firstPlace + index });
      const keptFor = new Set([...download.keptFor, playlist?.id ?? ITSELF]);
      return { ...download, keptFor: [...keptFor] };
    });
    store.put(downloads);
    resume(downloads);
  }

  /** The ids or paths that `deleted` downloads use, and no other download does. */
  function usedOnlyBy(deleted, usedBy) {
    const stillUsed = new Set(store.all().flatMap(usedBy));
    return [...new Set(deleted.flatMap(usedBy))].filter(
      one => one && !stillUsed.has(one),
    );
  }

  /**
   * Deletes downloads. A `keeper` is one of the reasons in their `keptFor`. If it
   * is given, a download that has other reasons only loses that one.
   */
  function remove(asked, keeper) {
    const downloads = asked
      .map(({ itemId }) => store.get(itemId))
      .filter(Boolean);
    const othersOf = ({ keptFor }) =>
      keptFor.filter(one => keeper && one !== keeper);
    const deleted = downloads.filter(
      download => othersOf(download).length === 0,
    );
    const spared = downloads.filter(download => othersOf(download).length > 0);
    const ending = Promise.all(deleted.map(queue.end));

    store.put(
      spared.map(download => ({ ...download, keptFor: othersOf(download) })),
    );
    store.remove(deleted);
    usedOnlyBy(downloads, detailIdsOf).forEach(store.details.remove);
    deleted.forEach(download => release(client, download));
    const folders = deleted.map(({ folder }) => folder);
    return bin.discard(
      [...folders, ...usedOnlyBy(deleted, picturePathsOf)],
      ending,
    );
  }

  return {
    add,
    remove,
    resume,
    pause: downloads =>
      changeState(downloads, ['queued', 'downloading'], 'paused'),
  };
}
