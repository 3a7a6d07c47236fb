import { askForDownload, releasePrepared } from '../api/downloads';
import { burnedIdOf } from '../lib/trackChoice';
import { openStream } from '../playback/video/openStream';
import { saveExtras } from './saveExtras';
import { TransferError, transferFile } from './transferFile';

// Left free for the system, and for the app's own records.
const SPARE_BYTES = 50e6;
// A prepared file can come out well under its estimate.
const LEAST_SHARE_OF_ESTIMATE = 0.25;
const PROGRESS_EVERY_MS = 400;

/** A file that is never released leaves the server after a week, so a failure is harmless. */
export function release(client, { preparedId }) {
  if (preparedId) {
    releasePrepared(client, preparedId).catch(() => {});
  }
}

/**
 * Asks the server for the file in the viewer's languages, and stores the ids of
 * those tracks. The answer, an offer, says where the file is or how far it is
 * from being ready.
 */
async function fetchOffer({ client, platform, download, signal, update }) {
  const { itemId, quality, trackChoices, trackIds } = download;
  const source = {
    open: body => askForDownload(client, itemId, body, { signal }),
    close: offer => release(client, offer),
  };
  const request = {
    ...trackIds,
    quality,
    device: await platform.video.capabilities(),
  };
  const { stream: offer, subtitle } = await openStream(
    source,
    request,
    trackChoices,
  );
  update({
    trackIds: {
      audioTrackId: offer.audioTrackId,
      burnSubtitleId: burnedIdOf(subtitle),
    },
    preparedId: offer.preparedId,
    preparedFraction:
      offer.state === 'preparing' ? offer.preparedFraction : null,
  });
  return offer;
}

async function requireRoom({ files, store }, bytes) {
  const freeBytes = await files.freeBytes();
  const promisedBytes = store
    .all()
    .filter(({ state }) => state === 'downloading')
    .reduce((sum, other) => sum + other.bytesTotal - other.bytesDone, 0);
  if (bytes + promisedBytes + SPARE_BYTES > freeBytes) {
    throw new TransferError({ outcome: 'noSpace' });
  }
}

/** Drops the bytes of any earlier file, and only then takes on the new one's ETag. */
async function startAfresh(
  { files, store, download, update },
  { etag, bytesTotal },
) {
  update({ etag: null, bytesDone: 0, bytesTotal, hasExtras: false });
  await files.remove(download.folder);
  await requireRoom({ files, store }, bytesTotal);
  update({ etag, state: 'downloading' });
}

function progressReporter(update) {
  let reportedAtMs = 0;
  return bytesDone => {
    if (Math.abs(Date.now() - reportedAtMs) >= PROGRESS_EVERY_MS) {
      reportedAtMs = Date.now();
      update({ bytesDone });
    }
  };
}

/**
 * Takes a download to its end, unless the server is still preparing it. It
 * rejects with an ApiError, a TransferError or the disk's own error.
 */
export async function attemptDownload({
  platform,
  client,
  store,
  pictureFolder,
  download,
  signal,
  allowCellular,
  update,
  onTransferring,
}) {
  const { files } = platform;
  const transfer = job =>
    transferFile({ platform, client, signal, allowCellular }, job);

  const offer = await fetchOffer({
    client,
    platform,
    download,
    signal,
    update,
  });
  if (offer.state === 'preparing') {
    await requireRoom(
      { files, store },
      offer.estimatedBytes * LEAST_SHARE_OF_ESTIMATE,
    );
    return;
  }
  const { url, etag, bytesTotal } = offer;
  const isSameFile = etag === download.etag;
  if (!isSameFile) {
    await startAfresh({ files, store, download, update }, offer);
  }
  const localPath = `${download.folder}/${url.split('/').pop()}`;
  update({ state: 'downloading', localPath });

  const savingMedia = transfer({
    url,
    etag,
    bytesTotal,
    path: localPath,
    onProgress: progressReporter(update),
  });
  const needsExtras = !isSameFile || !download.hasExtras;
  const savingExtras =
    needsExtras &&
    saveExtras(
      {
        files,
        client,
        store,
        pictureFolder,
        download,
        signal,
        transfer,
        update,
      },
      offer,
    );
  onTransferring();
  // If one fails, the other must end before the next attempt writes here.
  await Promise.allSettled([savingMedia, savingExtras]);
  await Promise.all([savingMedia, savingExtras]);
  update({ state: 'done', bytesDone: bytesTotal, preparedId: null });
  release(client, offer);
}
