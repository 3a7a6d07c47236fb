import crypto from 'node:crypto';
import fs from 'node:fs';
import { ensureSecretFile } from './secretFile';
import { SetupError } from './setupError';

export const KEY_FILE = 'server-key.pem';

const newKey = () =>
  crypto
    .generateKeyPairSync('ed25519')
    .privateKey.export({ type: 'pkcs8', format: 'pem' });

function readKey(file) {
  try {
    return crypto.createPrivateKey(fs.readFileSync(file));
  } catch ({ code }) {
    throw new SetupError(
      `Can't read the server's key ${file} (${code}). Check that this account may read it, or restore a backup.`,
    );
  }
}

/** The server's Ed25519 key, which lies in its data folder. */
export class Keys {
  #privateKey;

  constructor(config) {
    const file = config.dataPath(KEY_FILE);
    ensureSecretFile(file, newKey);
    this.#privateKey = readKey(file);
  }

  /** What a phone pins at pairing, in hex. */
  get publicKey() {
    const { x } = this.#privateKey.export({ format: 'jwk' });
    return Buffer.from(x, 'base64url').toString('hex');
  }

  sign(text) {
    return crypto
      .sign(null, Buffer.from(text), this.#privateKey)
      .toString('hex');
  }

  /** A 32-byte key for one purpose, such as signing addresses. */
  derive(purpose) {
    const { d } = this.#privateKey.export({ format: 'jwk' });
    return Buffer.from(crypto.hkdfSync('sha256', d, '', purpose, 32));
  }
}
