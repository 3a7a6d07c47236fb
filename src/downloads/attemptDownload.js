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

/** Asks for the file in the viewer's languages, and keeps the ids that those turn out to have. */
async function ask({ client, platform, download, signal, update }) {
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

async function requireRoom({ platform, store }, bytes) {
  const freeBytes = await platform.files.freeBytes();
  const promisedBytes = store
    .all()
    .filter(({ state }) => state === 'downloading')
    .reduce((sum, other) => sum + other.bytesTotal - other.bytesDone, 0);
  if (bytes + promisedBytes + SPARE_BYTES > freeBytes) {
    throw new TransferError({ outcome: 'noSpace' });
  }
}

/** Drops the bytes of any earlier file, and only then takes on the new one's ETag. */
async function startAfresh(attempt, { etag, bytesTotal }) {
  const { platform, download, update } = attempt;
  update({ etag: null, bytesDone: 0, bytesTotal, hasExtras: false });
  await platform.files.remove(download.folder);
  await requireRoom(attempt, bytesTotal);
  update({ etag, state: 'downloading' });
}

function progressReporter({ update }) {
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
export async function attemptDownload(attempt) {
  const { client, download, update } = attempt;
  const offer = await ask(attempt);
  if (offer.state === 'preparing') {
    await requireRoom(attempt, offer.estimatedBytes * LEAST_SHARE_OF_ESTIMATE);
    return;
  }
  const { url, etag, bytesTotal } = offer;
  const isSameFile = etag === download.etag;
  if (!isSameFile) {
    await startAfresh(attempt, offer);
  }
  const localPath = `${download.folder}/${url.split('/').pop()}`;
  update({ state: 'downloading', localPath });

  const onProgress = progressReporter(attempt);
  const parts = [
    transferFile(attempt, {
      url,
      etag,
      bytesTotal,
      path: localPath,
      onProgress,
    }),
    isSameFile && download.hasExtras ? null : saveExtras(attempt, offer),
  ];
  attempt.onTransferring();
  // Neither may still be writing when the next attempt begins.
  await Promise.allSettled(parts);
  await Promise.all(parts);
  update({ state: 'done', bytesDone: bytesTotal, preparedId: null });
  release(client, offer);
}
