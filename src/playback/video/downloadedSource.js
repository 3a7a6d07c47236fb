/** Whether an item can play from the phone, in the version asked for if any. */
export function isOnPhone(downloads, itemId, versionId) {
  const stream = downloads.streamOf(itemId);
  return Boolean(stream) && (!versionId || versionId === stream.versionId);
}

/**
 * A source (see createServerSources.js) that plays a download. It uses the
 * `server` source for a Cast display, and for a file that the phone can't decode.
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
