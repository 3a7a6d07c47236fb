import { prepareStream, startPlayback } from '../../api/playback';
import { isWithinPrepared, quickStartSec } from './preparedStart';

// The server keeps what it has prepared for twice as long.
const FRESH_MS = 5 * 60_000;

/**
 * Gets streams from the server. The answer to `prepare` already holds the
 * stream, so a `start` with the same request needs no second call.
 *
 * One stream can be prepared for each `neighbour` of a channel, and one more. A
 * channel moves on meanwhile, so its stream serves for a start a little later too,
 * and comes with the `quickStartSec` near there at which a picture shows soonest.
 */
export function createStreamStarter({ client, session, transport }) {
  const byNeighbour = new Map();

  const keyOf = (itemId, request) =>
    JSON.stringify([
      session.owner(),
      transport.get().link,
      itemId,
      { ...request, startSec: undefined },
    ]);

  async function prepare(itemId, request, neighbour) {
    const { startSec } = request;
    const key = keyOf(itemId, request);
    const atMs = Date.now();
    const { stream } = await prepareStream(client, itemId, request, neighbour);
    byNeighbour.set(neighbour, { key, startSec, neighbour, atMs, stream });
  }

  function takePrepared(itemId, request) {
    const suits = ({ key, startSec, neighbour, atMs, stream }) =>
      stream &&
      key === keyOf(itemId, request) &&
      Date.now() - atMs < FRESH_MS &&
      (neighbour
        ? isWithinPrepared(startSec, request.startSec)
        : startSec === request.startSec);
    const prepared = [...byNeighbour.values()].find(suits);
    byNeighbour.clear();
    return prepared ?? {};
  }

  async function start(itemId, request) {
    const { stream, neighbour } = takePrepared(itemId, request);
    if (!neighbour) {
      return stream ?? startPlayback(client, itemId, request);
    }
    const { cutsSec = [] } = stream;
    return {
      ...stream,
      quickStartSec: quickStartSec(cutsSec, request.startSec),
    };
  }

  return { prepare, start };
}
