import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { HOME_NONCE_PREFIX, proofText } from '../../contract/pairing';

const NONCE_BYTES = 16;

/**
 * Gives `holdsKey({ base, isHome, publicKey, timeoutMs })`, which asks an address
 * to sign a fresh nonce. It sends nothing secret, and resolves to false for
 * silence, a stranger or a wrong signature alike.
 */
export function createKeyCheck({ http, randomBytes }) {
  return async function holdsKey({ base, isHome, publicKey, timeoutMs }) {
    const prefix = isHome ? HOME_NONCE_PREFIX : '';
    const nonce = prefix + bytesToHex(randomBytes(NONCE_BYTES));
    try {
      const { data } = await http.post(
        `${base}server/proof`,
        { nonce },
        { timeout: timeoutMs },
      );
      return ed25519.verify(
        hexToBytes(data.signature),
        utf8ToBytes(proofText(nonce)),
        hexToBytes(publicKey),
      );
    } catch {
      return false;
    }
  };
}
