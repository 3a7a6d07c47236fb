import {
  fetchCues,
  fetchPlaybackStatus,
  stopPlayback,
} from '../../api/playback';
import { createStreamStarter } from './createStreamStarter';
import { measureThroughput } from './measureThroughput';

const NUMERIC_OR_SECURE_BASE = /^(https:|http:\/\/(\[|[\d.]+[:/]))/;

// A stream that was not prepared still starts, and an idle one stops by itself.
const ignoreFailure = () => {};

/**
 * Returns `serverSourceOf(itemId, versionId)`, the source of an item on the
 * server. A source is where a player gets its stream. Every source has `open`
 * and `addressOf`, and may leave the rest out.
 *
 * - `open(request)` resolves to a stream. Both are shaped as in `POST /playback`.
 * - `addressOf(url)` makes one of the stream's addresses absolute for this
 *   phone, and `displayAddressOf(url)` does so for a Cast display.
 * - `cuesOf(track, { signal })` resolves to the cues of a subtitle track.
 * - `prepare(request, neighbour)` makes a later `open` quick. `close(stream)` ends a stream.
 * - `statusOf(stream)` resolves to `{ isKeepingUp, problem }`.
 * - `measure(bytes)` resolves to the connection's bits a second, or to null.
 */
export function createServerSources({ session, transport, client }) {
  const starter = createStreamStarter({ session, transport, client });

  // A Cast display asks public DNS, which knows no name on the home network.
  function displayAddressOf(url) {
    const { link, base } = transport.get();
    const { lanHost } = session.get().server;
    const address = client.addressOf(url);
    return link === 'home' && lanHost && !NUMERIC_OR_SECURE_BASE.test(base)
      ? address?.replace(base, base.replace(/\/\/[^:/]+/, `//${lanHost}`))
      : address;
  }

  return (itemId, versionId) => ({
    open: request => starter.start(itemId, { ...request, versionId }),
    addressOf: client.addressOf,
    displayAddressOf,
    cuesOf: (track, options) => fetchCues(client, track.cuesUrl, options),
    prepare: (request, neighbour) =>
      starter
        .prepare(itemId, { ...request, versionId }, neighbour)
        .catch(ignoreFailure),
    close: stream =>
      stopPlayback(client, stream.sessionId).catch(ignoreFailure),
    statusOf: stream => fetchPlaybackStatus(client, stream.sessionId),
    measure: bytes => measureThroughput(client, bytes),
  });
}
