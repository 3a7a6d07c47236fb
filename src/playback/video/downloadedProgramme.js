// A download must start at once on a link that is poor, or has died unnoticed.
const ANSWER_WITHIN_MS = 700;

/** Whether an item can play from the phone, in the version asked for if any. */
export function isOnPhone({ downloads }, itemId, versionId) {
  const stream = downloads.streamOf(itemId);
  return Boolean(stream) && (!versionId || versionId === stream.versionId);
}

/** A downloaded item, with its latest progress if the server is quick to tell. */
export async function downloadedItem({ downloads }, itemId, options) {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(resolve, ANSWER_WITHIN_MS, downloads.itemOf(itemId));
  });
  return Promise.race([downloads.fetchItem(itemId, options), timeout]).finally(
    () => clearTimeout(timer),
  );
}

/**
 * A player's source (see serverSource.js) that plays a download. It turns to the
 * `server` source for a Cast display, and for a file that the phone fails to decode.
 */
export function downloadedSource({ downloads, platform }, itemId, server) {
  const isFromPhone = stream => stream.method === 'download';

  return {
    ...server,
    async open(request) {
      const isCasting = platform.cast.current().connection === 'connected';
      const needsConverting = request.device.video.length === 0;
      const stream =
        !isCasting && !needsConverting && downloads.streamOf(itemId);
      return stream || server.open(request);
    },
    cuesOf: async (track, options) =>
      track.cuesPath
        ? JSON.parse(await platform.files.readText(track.cuesPath))
        : server.cuesOf(track, options),
    close: stream => isFromPhone(stream) || server.close(stream),
    statusOf: async stream =>
      isFromPhone(stream) ? null : server.statusOf(stream),
  };
}
