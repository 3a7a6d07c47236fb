const crypto = require('node:crypto');
const { claimText } = require('./protocol');

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Whether a home's answer to `nonce` was signed with the key that it names. */
function isSigned({ key, origin, signature }, nonce) {
  const x = Buffer.from(key, 'hex').toString('base64url');
  return crypto.verify(
    null,
    Buffer.from(claimText(origin, nonce)),
    { format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } },
    Buffer.from(signature, 'hex'),
  );
}

/** The address of a socket's own end, as a URL. */
function urlAt({ address, port }) {
  const ip = address.replace(/^::ffff:|%.*$/g, '');
  return new URL(`http://${ip.includes(':') ? `[${ip}]` : ip}:${port}`);
}

/**
 * Whether a server that dialled `origin` meant this relay. The Host header has
 * no say, since another relay that passes a claim on would choose it.
 */
function isOwnOrigin(origin, { publicUrl, localUrl }) {
  if (publicUrl) {
    return origin === new URL(publicUrl).origin;
  }
  // Only a program on the server's own computer gets a claim made for loopback.
  return LOOPBACK.test(localUrl.hostname)
    ? LOOPBACK.test(new URL(origin).hostname)
    : origin === localUrl.origin;
}

module.exports = { isOwnOrigin, isSigned, urlAt };
