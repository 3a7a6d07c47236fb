import {
  fetchCues,
  fetchPlaybackStatus,
  stopPlayback,
} from '../../api/playback';
import { measureThroughput } from './measureThroughput';

const NUMERIC_OR_SECURE_BASE = /^(https:|http:\/\/(\[|[\d.]+[:/]))/;

// Preparing and stopping only save the server work, which it also does unasked.
const ignoreFailure = () => {};

/**
 * Where a player gets its stream from: here, an item on the server. Another
 * source needs `open` and `addressOf`, and leaves out what it has no use for.
 *
 * - `open(request)` ⇒ a stream; both are shaped as in `POST /playback`.
 * - `addressOf(url)`, `displayAddressOf(url)` → one of the stream's addresses as
 *   this phone, or a Cast display, reaches it.
 * - `cuesOf(track, { signal })` ⇒ the cues of one of its subtitle tracks.
 * - `prepare(request)` readies an `open`, and `close(stream)` ends one.
 * - `statusOf(stream)` ⇒ `{ isKeepingUp, problem }`.
 * - `measure(bytes)` ⇒ the link's bits a second, or null.
 */
export function serverSource(
  { client, transport, session, starts },
  itemId,
  versionId,
) {
  // A Cast display asks public DNS, which knows no name on the home network.
  function displayAddressOf(url) {
    const { link, base } = transport.get();
    const { lanHost } = session.get().server;
    const address = client.addressOf(url);
    return link === 'home' && lanHost && !NUMERIC_OR_SECURE_BASE.test(base)
      ? address?.replace(base, base.replace(/\/\/[^:/]+/, `//${lanHost}`))
      : address;
  }

  return {
    open: request => starts.start(itemId, { ...request, versionId }),
    addressOf: client.addressOf,
    displayAddressOf,
    cuesOf: (track, options) => fetchCues(client, track.cuesUrl, options),
    prepare: request =>
      starts.prepare(itemId, { ...request, versionId }).catch(ignoreFailure),
    close: stream =>
      stopPlayback(client, stream.sessionId).catch(ignoreFailure),
    statusOf: stream => fetchPlaybackStatus(client, stream.sessionId),
    measure: bytes => measureThroughput(client, bytes),
  };
}
