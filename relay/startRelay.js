const { once } = require('node:events');
const http = require('node:http');
const { WebSocketServer } = require('ws');
const { Refusal, sendError, sendJson } = require('./answers');
const { urlAt } = require('./claims');
const { createHomeFinder } = require('./findHome');
const { forward } = require('./forward');
const { Homes } = require('./homes');
const { TUNNEL_PATH } = require('./protocol');
const { SOCKET_OPTIONS } = require('./socket');
const { Tunnel } = require('./tunnel');

const MAX_HOMES = 50;
const MAX_CONNECTIONS = 4000;
// Longer than a phone keeps an idle connection, so that the phone closes first.
const IDLE_MS = 6 * 60_000;
// An answer arrives in frames of 16 KB, and costs less when they leave together.
const WRITE_BYTES = 128 * 1024;
const HOME_PATH = /^\/h\/([^/?]+)(\/.*)$/;

function createRouter(homes) {
  const findHome = createHomeFinder(homes);
  // A phone asks any address that is typed into it for GET /server.
  const ownRoutes = new Map([
    ['GET /', () => ({ isRelay: true })],
    ['GET /server', () => ({ isRelay: true })],
    ['OPTIONS /find-home', () => ({})],
    ['POST /find-home', findHome],
  ]);

  return async function route(request, response) {
    const [, remoteId, path] = HOME_PATH.exec(request.url) ?? [];
    if (remoteId) {
      return forward(homes.tunnelOf(remoteId), path, request, response);
    }
    const answer = ownRoutes.get(`${request.method} ${request.url}`);
    if (!answer) {
      throw new Refusal(404, 'The relay has nothing at that address.');
    }
    return sendJson(response, 200, await answer(request));
  };
}

/**
 * Starts a relay, and gives `{ url, stop }`. `publicUrl` is the address that
 * homes dial, if not the one it listens on; `listedHomes` are the only
 * remoteIds that it takes.
 */
async function startRelay({ host, port, heartbeatMs, ...admission }) {
  const homes = new Homes({ maxHomes: MAX_HOMES, ...admission });
  const route = createRouter(homes);
  const server = http.createServer(
    { highWaterMark: WRITE_BYTES },
    (request, response) =>
      route(request, response).catch(error => sendError(response, error)),
  );
  server.maxConnections = MAX_CONNECTIONS;
  server.keepAliveTimeout = IDLE_MS;
  server.timeout = IDLE_MS;
  await once(server.listen(port, host), 'listening');

  const sockets = new WebSocketServer({
    ...SOCKET_OPTIONS,
    server,
    path: TUNNEL_PATH,
  });
  sockets.on('error', error => console.error(error.message));
  sockets.on('connection', (socket, request) => {
    // A socket that has already been reset no longer knows its address.
    const localUrl = urlAt({
      ...server.address(),
      ...request.socket.address(),
    });
    homes.admit(new Tunnel(socket, heartbeatMs), localUrl);
  });

  async function stop() {
    sockets.clients.forEach(socket => socket.terminate());
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { url: urlAt(server.address()).origin, stop };
}

module.exports = { startRelay };
