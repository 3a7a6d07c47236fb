import crypto from 'node:crypto';
import { Dependencies, ForbiddenException, Injectable } from '@nestjs/common';
import { Clock } from '../core/clock';
import { Keys } from '../core/keys';

const LIFETIME_SEC = 24 * 60 * 60;
const SIGNATURE_CHARS = 27;

/** A ticket with far more than its lifetime left was issued while the clock was ahead. */
const isInDate = leftSec => leftSec >= 0 && leftSec < 2 * LIFETIME_SEC;

/**
 * The signed part of a media or artwork address. Players and Cast devices send
 * no headers, so a ticket names the device, the profile and the item itself.
 */
@Injectable()
@Dependencies(Keys, Clock)
export class TicketsService {
  #key;

  constructor(keys, clock) {
    this.#key = crypto.createSecretKey(keys.derive('tickets'));
    this.clock = clock;
  }

  /**
   * A path segment that lasts 24 h, or with `isLasting` is the same every time
   * and lasts until the device signs out. Anyone can read its `details`.
   */
  issue(purpose, viewer, itemId, { details = {}, isLasting = false } = {}) {
    const expiresAtSec = isLasting ? null : this.#nowSec() + LIFETIME_SEC;
    const claims = [
      viewer.deviceId,
      viewer.profile.id,
      itemId,
      expiresAtSec,
      details,
    ];
    const body = Buffer.from(JSON.stringify(claims)).toString('base64url');
    return this.#sign(purpose, body) + body;
  }

  read(purpose, ticket) {
    const body = ticket.slice(SIGNATURE_CHARS);
    const given = Buffer.from(ticket.slice(0, SIGNATURE_CHARS));
    const expected = Buffer.from(this.#sign(purpose, body));
    if (
      given.length !== expected.length ||
      !crypto.timingSafeEqual(given, expected)
    ) {
      throw new ForbiddenException(
        'This address is not valid. Ask for a new one.',
      );
    }
    const [deviceId, profileId, itemId, expiresAtSec, details] = JSON.parse(
      Buffer.from(body, 'base64url'),
    );
    if (expiresAtSec !== null && !isInDate(expiresAtSec - this.#nowSec())) {
      throw new ForbiddenException(
        'This address has expired. Ask for a new one.',
      );
    }
    return { deviceId, profileId, itemId, details };
  }

  #sign(purpose, body) {
    const hmac = crypto
      .createHmac('sha256', this.#key)
      .update(`${purpose}:${body}`);
    return hmac.digest('base64url').slice(0, SIGNATURE_CHARS);
  }

  #nowSec() {
    return Math.floor(this.clock.now() / 1000);
  }
}
