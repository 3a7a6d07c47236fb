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

/**
 * Begins a nonce that is meant for the home address. The server signs none that
 * comes by the relay, or a stranger at that address could fetch the proof there.
 */
export const HOME_NONCE_PREFIX = 'home:';

// A bare computer name, or one that the public DNS cannot hand out.
export const HOME_NAME =
  /^[^.:]+$|\.(local|lan|home|home\.arpa|internal|localdomain)\.?$/i;

/** Whether an invitation should carry the server's remote address. */
export const isReachableFromAway = ({ remoteAccess, relayProblem }) =>
  Boolean(remoteAccess) && !relayProblem;

/** A link, also shown as a QR code, that carries an address and a code. */
export const pairingLink = ({ address, code }) =>
  `porchlight://pair?address=${encodeURIComponent(address)}&code=${code}`;
