import crypto from 'node:crypto';

export const newToken = () => crypto.randomBytes(32).toString('base64url');

/** Tokens and pairing codes are stored only as this digest. */
export const digestOf = secret => crypto.hash('sha256', secret);

export const bearerTokenOf = request =>
  request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
