import crypto from 'node:crypto';
import { promisify } from 'node:util';
import { LONGEST_LOCKOUT_MS } from '../../../contract/lockouts';

const KEY_BYTES = 32;
// Twice Node's default cost. The stored PINs were hashed with it, so it can't change.
const EFFORT = { cost: 2 ** 15, maxmem: 64e6 };
const LOCK_ID_LENGTH = 12;
const FAILURES_BEFORE_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 60_000;

const scrypt = promisify(crypto.scrypt);

export async function hashPin(pin) {
  const salt = crypto.randomBytes(16).toString('hex');
  const key = await scrypt(pin, salt, KEY_BYTES, EFFORT);
  return `scrypt:${salt}:${key.toString('hex')}`;
}

export async function pinMatches(pin, pinHash) {
  const [, salt, expected] = pinHash.split(':');
  const key = await scrypt(pin, salt, KEY_BYTES, EFFORT);
  return crypto.timingSafeEqual(key, Buffer.from(expected, 'hex'));
}

/**
 * Tells one setting of a PIN from the next. It comes from the random salt
 * alone, so it is no help in guessing the PIN.
 */
export function lockIdOf(pinHash) {
  const [, salt] = pinHash.split(':');
  return crypto.hash('sha256', salt, 'base64url').slice(0, LOCK_ID_LENGTH);
}

/** When a profile opens again after so many wrong PINs in a row, or null. */
export function lockoutEnd(failures, now) {
  if (failures < FAILURES_BEFORE_LOCKOUT) {
    return null;
  }
  const doubledMs =
    FIRST_LOCKOUT_MS * 2 ** (failures - FAILURES_BEFORE_LOCKOUT);
  return new Date(now.getTime() + Math.min(doubledMs, LONGEST_LOCKOUT_MS));
}
