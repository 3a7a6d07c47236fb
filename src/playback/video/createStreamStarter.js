import { prepareStream, startPlayback } from '../../api/playback';

// The server keeps what it has prepared for twice as long.
const FRESH_MS = 5 * 60_000;

/**
 * Gets streams from the server. The answer to `prepare` already holds the
 * stream, so a `start` with the same request needs no second call.
 */
export function createStreamStarter({ client, session, transport }) {
  let prepared = null;

  const keyOf = (itemId, request) =>
    JSON.stringify([session.owner(), transport.get().link, itemId, request]);

  async function prepare(itemId, request) {
    const latest = { key: keyOf(itemId, request), atMs: Date.now() };
    prepared = latest;
    latest.stream = (await prepareStream(client, itemId, request)).stream;
  }

  async function start(itemId, request) {
    const { key, atMs, stream } = prepared ?? {};
    prepared = null;
    const isPrepared =
      key === keyOf(itemId, request) && Date.now() - atMs < FRESH_MS;
    return isPrepared && stream
      ? stream
      : startPlayback(client, itemId, request);
  }

  return { prepare, start };
}
