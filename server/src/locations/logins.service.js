import crypto from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { Keys } from '../core/keys';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const OPTIONS = { authTagLength: 16 };

/**
 * Encrypts sources' credentials, and subscriptions' addresses, which can hold
 * some in any part. So the database alone gives none away.
 */
@Injectable()
@Dependencies(Keys)
export class LoginsService {
  #key;
  #digestKey;

  constructor(keys) {
    this.#key = crypto.createSecretKey(keys.derive('source logins'));
    this.#digestKey = keys.derive('source digests').toString('hex');
  }

  /** Shows whether a value has changed. It is keyed, so it is no help in guessing a password. */
  digestOf(value) {
    return crypto.hash(
      'sha256',
      this.#digestKey + JSON.stringify(value),
      'base64url',
    );
  }

  seal(value) {
    const iv = crypto.randomBytes(IV_BYTES);
    const cipher = crypto.createCipheriv(CIPHER, this.#key, iv, OPTIONS);
    const body = Buffer.concat([
      cipher.update(JSON.stringify(value)),
      cipher.final(),
    ]);
    return [iv, cipher.getAuthTag(), body]
      .map(part => part.toString('base64url'))
      .join('.');
  }

  /**
   * Gives `whenLost` for what was sealed under a lost server key. A host refuses
   * an empty login, so its source is offline until the owner enters it again.
   */
  unseal(sealed, whenLost = {}) {
    const [iv, tag, body] = sealed
      .split('.')
      .map(part => Buffer.from(part, 'base64url'));
    try {
      const decipher = crypto
        .createDecipheriv(CIPHER, this.#key, iv, OPTIONS)
        .setAuthTag(tag);
      return JSON.parse(
        Buffer.concat([decipher.update(body), decipher.final()]),
      );
    } catch {
      return whenLost;
    }
  }
}
