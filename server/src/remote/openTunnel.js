import http2 from 'node:http2';
import { WebSocket } from 'ws';
import {
  SESSION_OPTIONS,
  TOPICS,
  TUNNEL_PATH,
  TUNNEL_WINDOW_BYTES,
} from '../../../relay/protocol';
import {
  bytesOver,
  endWhenDead,
  ignoreError,
  SOCKET_OPTIONS,
} from '../../../relay/socket';
import { describeClosing, describeFailure } from './problems';

const WELCOME_DEADLINE_MS = 12_000;
const LAST_ANSWERS_MS = 2000;

function serveOver(socket, onRequest) {
  const session = http2.performServerHandshake(
    bytesOver(socket),
    SESSION_OPTIONS,
  );
  session.setLocalWindowSize(TUNNEL_WINDOW_BYTES);
  session.on('error', ignoreError).once('close', () => socket.close());
  session.on('stream', (stream, headers) =>
    onRequest(stream.on('error', ignoreError), headers),
  );
  socket.once('close', () => session.destroy(new Error('The relay has left')));
  return session;
}

/**
 * Dials a relay once, and hands what it sends to `requests`. `onWelcome()` tells
 * that phones can now call, and `onEnd(problem)` that it is over, for whatever
 * reason. Gives the function that closes it.
 */
export function openTunnel(route, { onWelcome, onEnd }) {
  const { relayUrl, requests, heartbeatMs } = route;
  const socket = new WebSocket(relayUrl + TUNNEL_PATH, SOCKET_OPTIONS);
  const deadline = setTimeout(() => socket.terminate(), WELCOME_DEADLINE_MS);
  const transfers = new Set();
  let session;
  let problem;

  function onRequest(stream, headers) {
    if (headers[':authority'] === TOPICS.welcome) {
      clearTimeout(deadline);
      onWelcome();
    } else if (headers[':method'] === 'GET') {
      transfers.add(stream.once('close', () => transfers.delete(stream)));
    }
    requests.answer(stream, headers, relayUrl);
  }

  socket.once('open', () => {
    endWhenDead(socket, heartbeatMs);
    session = serveOver(socket, onRequest);
  });
  socket.on('error', error => (problem ??= describeFailure(error, relayUrl)));
  socket.once('close', code => {
    clearTimeout(deadline);
    onEnd(problem ?? describeClosing(code, route));
  });

  // Transfers end and new calls are refused at once. A change that is under way
  // may still be answered, since it may be the one that closes this tunnel.
  return function close() {
    transfers.forEach(stream => stream.destroy(new Error('Closed')));
    session?.close();
    setTimeout(() => socket.terminate(), session ? LAST_ANSWERS_MS : 0).unref();
  };
}
