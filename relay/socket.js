// The WebSocket under a tunnel, which both ends treat alike.
const { createWebSocketStream } = require('ws');

const HEARTBEAT_MS = 15_000;
const MAX_MESSAGE_BYTES = 128 * 1024;
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;

const SOCKET_OPTIONS = {
  maxPayload: MAX_MESSAGE_BYTES,
  perMessageDeflate: false,
};

/** Whatever fails in a tunnel also closes, and that is where it is dealt with. */
const ignoreError = () => {};

function sendInMessages(socket, bytes, onSent) {
  let rest = bytes;
  while (rest.length > MAX_MESSAGE_BYTES) {
    socket.send(rest.subarray(0, MAX_MESSAGE_BYTES));
    rest = rest.subarray(MAX_MESSAGE_BYTES);
  }
  socket.send(rest, onSent);
}

/** An open WebSocket as a stream of bytes. */
function bytesOver(socket) {
  // HTTP/2 writes each 16 KB frame in two pieces. Without `writev`, ws would
  // send every piece as a message of its own, and wait for it.
  function writev(writes, onSent) {
    const bytes = Buffer.concat(writes.map(write => write.chunk));
    sendInMessages(socket, bytes, onSent);
  }
  return createWebSocketStream(socket, { writev }).on('error', ignoreError);
}

/** Ends a WebSocket whose other end has fallen silent or stopped reading. */
function endWhenDead(socket, heartbeatMs = HEARTBEAT_MS) {
  let wasHeard = true;
  function onHeard() {
    wasHeard = true;
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) {
      socket.terminate();
    }
  }
  const timer = setInterval(() => {
    if (wasHeard) {
      wasHeard = false;
      socket.ping();
    } else {
      socket.terminate();
    }
  }, heartbeatMs);
  socket.on('message', onHeard).on('ping', onHeard).on('pong', onHeard);
  socket.once('close', () => clearInterval(timer));
}

module.exports = { bytesOver, endWhenDead, ignoreError, SOCKET_OPTIONS };
