import crypto from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { Keys } from '../core/keys';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const OPTIONS = { authTagLength: 16 };

/** Encrypts sources' credentials, so that the database alone gives none away. */
@Injectable()
@Dependencies(Keys)
export class Logins {
  #key;

  constructor(keys) {
    this.#key = keys.derive('source logins');
  }

  seal(login) {
    const iv = crypto.randomBytes(IV_BYTES);
    const cipher = crypto.createCipheriv(CIPHER, this.#key, iv, OPTIONS);
    const body = Buffer.concat([
      cipher.update(JSON.stringify(login)),
      cipher.final(),
    ]);
    return [iv, cipher.getAuthTag(), body]
      .map(part => part.toString('base64url'))
      .join('.');
  }

  /**
   * One that was sealed under a lost server key is empty. Its host then refuses
   * it, and the source is offline until the owner enters it again.
   */
  unseal(sealed) {
    const [iv, tag, body] = sealed
      .split('.')
      .map(part => Buffer.from(part, 'base64url'));
    const decipher = crypto
      .createDecipheriv(CIPHER, this.#key, iv, OPTIONS)
      .setAuthTag(tag);
    try {
      return JSON.parse(
        Buffer.concat([decipher.update(body), decipher.final()]),
      );
    } catch {
      return {};
    }
  }
}
