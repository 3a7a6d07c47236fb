import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { homeNonce, proofText } from '../../contract/pairing';

const NONCE_BYTES = 16;

/**
 * Gives `keyHolderAt({ link, base, isDirect }, { publicKey, timeoutMs })`, which
 * asks a route to sign a fresh nonce. On a direct route, the server itself has to
 * be at `base`. It sends nothing secret, and resolves to the server's id, or to
 * null for silence, a stranger or a wrong signature alike.
 */
export function createKeyCheck({ http, randomBytes }) {
  return async function keyHolderAt(route, { publicKey, timeoutMs }) {
    const { link, base, isDirect } = route;
    const random = bytesToHex(randomBytes(NONCE_BYTES));
    const nonce =
      link === 'home' ? homeNonce(random, isDirect ? base : '') : random;
    try {
      const { data } = await http.post(
        `${base}server/proof`,
        { nonce },
        { timeout: timeoutMs },
      );
      const holdsKey = ed25519.verify(
        hexToBytes(data.signature),
        utf8ToBytes(proofText(nonce)),
        hexToBytes(publicKey),
      );
      return holdsKey ? data.serverId : null;
    } catch {
      return null;
    }
  };
}
