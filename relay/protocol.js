// What the relay and a home server agree on. The server opens a WebSocket, and
// the relay speaks HTTP/2 over it as the client.
const crypto = require('node:crypto');

const TUNNEL_PATH = '/tunnel';

/** The `:authority` of a request in the tunnel says what it is about. */
const TOPICS = {
  claim: 'claim',
  welcome: 'welcome',
  codes: 'codes',
  api: 'api',
};

/** The WebSocket close codes with which the relay turns a home away. */
const REFUSALS = {
  badClaim: 4000,
  otherAddress: 4001,
  notListed: 4002,
  full: 4003,
  replaced: 4004,
};

// A call may have this much on its way, which is all that a slow phone costs in
// memory, and all of a download that a tap can have to wait behind.
const CALL_WINDOW_BYTES = 256 * 1024;
const TUNNEL_WINDOW_BYTES = 4 * CALL_WINDOW_BYTES;
const SESSION_OPTIONS = {
  maxSessionMemory: 100,
  settings: { enablePush: false, initialWindowSize: CALL_WINDOW_BYTES },
};

/** A home's name on every relay follows from its key, so no other can take it. */
const remoteIdOf = publicKey =>
  crypto.hash('sha256', Buffer.from(publicKey, 'hex')).slice(0, 32);

/**
 * What a server signs to take its remoteId. It names the relay that was dialled,
 * so it is worthless at another, and it never begins as a phone's proof does.
 */
const claimText = (relayOrigin, nonce) =>
  `porchlight-relay:${JSON.stringify([relayOrigin, nonce])}`;

const CONNECTION_HEADERS = [
  'connection',
  'expect',
  'host',
  'http2-settings',
  'keep-alive',
  'proxy-connection',
  'te',
  'trailer',
  'transfer-encoding',
  'upgrade',
];

/** The headers of a message without those that belong to one connection. */
const endToEnd = headers =>
  Object.fromEntries(
    Object.entries(headers).filter(
      ([name]) => !name.startsWith(':') && !CONNECTION_HEADERS.includes(name),
    ),
  );

module.exports = {
  claimText,
  endToEnd,
  REFUSALS,
  remoteIdOf,
  SESSION_OPTIONS,
  TOPICS,
  TUNNEL_PATH,
  TUNNEL_WINDOW_BYTES,
};
