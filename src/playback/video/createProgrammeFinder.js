import { fetchItem, itemViewKey } from '../../api/items';
import { resumeSecOf } from '../../lib/resume';
import { downloadedSource, isOnPhone } from './downloadedSource';

// A download must start at once, even on a poor or dead connection.
const SERVER_TIMEOUT_MS = 700;

/**
 * Returns `findProgramme({ itemId, versionId?, startSec? }, { signal })`. It is
 * the one place that decides whether an item plays from the phone or the server.
 */
export function createProgrammeFinder({
  platform,
  client,
  views,
  progress,
  downloads,
  serverSourceOf,
}) {
  /** The server's copy has the latest progress, so it wins if it comes in time. */
  function loadDownloadedItem(itemId, options) {
    let timer;
    const timeout = new Promise(resolve => {
      timer = setTimeout(resolve, SERVER_TIMEOUT_MS, downloads.itemOf(itemId));
    });
    return Promise.race([
      downloads.fetchItem(itemId, options),
      timeout,
    ]).finally(() => clearTimeout(timer));
  }

  /** Only a fresh answer is reused, since another phone may have watched further. */
  function loadItem(itemId, options) {
    return (
      views.readFresh(itemViewKey(itemId)) ?? fetchItem(client, itemId, options)
    );
  }

  return async function findProgramme(choice, options) {
    const { itemId, versionId, startSec } = choice;
    const isDownloaded = isOnPhone(downloads, itemId, versionId);
    const item = isDownloaded
      ? await loadDownloadedItem(itemId, options)
      : await loadItem(itemId, options);
    const server = serverSourceOf(itemId, versionId);
    return {
      item,
      source: isDownloaded
        ? downloadedSource({ downloads, platform }, itemId, server)
        : server,
      startSec: startSec ?? resumeSecOf(progress.withUnsent(item)),
    };
  };
}
