import { z } from 'zod';
import { typedName } from './fields';

export const DEFAULT_PORT = 7340;
export const CODE_LENGTH = 6;

export const pairingCode = z
  .string('Enter the pairing code.')
  .trim()
  .toUpperCase()
  .length(CODE_LENGTH, `A pairing code has ${CODE_LENGTH} characters.`);

export const pairRequest = z.object({
  deviceName: typedName(100),
  code: pairingCode.nullish(),
});

export const proofRequest = z.object({ nonce: z.string().min(1).max(256) });

/** What a server signs to prove that it holds its key. */
export const proofText = nonce => `porchlight-proof:${nonce}`;

const HOME_NONCE = /^home:[^@]*@(.*)$/;

/** A nonce for the home route. `base` ties it to one address of the server's. */
export const homeNonce = (random, base = '') => `home:${random}@${base}`;

/**
 * Whether a nonce came by another way than it names. The server signs no such
 * nonce, or a stranger who was sent it could fetch the proof and pass it back.
 */
export function wasPassedOn(nonce, { isRelayed, reachedAt }) {
  const [isForHome, base] = HOME_NONCE.exec(nonce) ?? [];
  return Boolean(isForHome && (isRelayed || (base && base !== reachedAt)));
}

// A bare computer name, or one of the kinds that home routers hand out.
export const HOME_NAME =
  /^[^.:]+$|\.(local|lan|home|home\.arpa|internal|localdomain|fritz\.box|speedport\.ip|attlocal\.net)\.?$/i;

/** Whether an invitation should carry the server's remote address. */
export const isReachableFromAway = ({ remoteAccess, relayProblem }) =>
  Boolean(remoteAccess) && !relayProblem;

/** A link, also shown as a QR code, that carries an address and a code. */
export const pairingLink = ({ address, code }) =>
  `porchlight://pair?address=${encodeURIComponent(address)}&code=${code}`;
