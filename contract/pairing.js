import { z } from 'zod';
import { id, typedName } from './fields';

export const DEFAULT_PORT = 7340;
export const CODE_LENGTH = 6;
/** A link that lasts a week carries a code that is too long to guess. */
export const AWAY_CODE_LENGTH = 32;

const CODE_RULE = `A pairing code has ${CODE_LENGTH} characters.`;
const MAX_LABEL_LENGTH = 40;

const anyCode = z.string('Enter the pairing code.').trim().toUpperCase();

/** A code as a person types it. */
export const pairingCode = anyCode.length(CODE_LENGTH, CODE_RULE);

const deviceName = typedName(100);

export const pairRequest = z.object({
  deviceName,
  code: anyCode
    .refine(
      code => [CODE_LENGTH, AWAY_CODE_LENGTH].includes(code.length),
      `${CODE_RULE} If you were sent a link, use the whole of it.`,
    )
    .nullish(),
});

/** The only profiles that a device may see. Null stands for all of them. */
const tiedProfileIds = z
  .array(id, 'Choose the profiles.')
  .min(1, 'Choose at least one profile.')
  .max(100)
  .nullable();

export const newInvitation = z.object({
  profileIds: tiedProfileIds.optional(),
  isForAway: z.boolean().optional(),
  label: z
    .string()
    .trim()
    .max(MAX_LABEL_LENGTH, `Keep the name to ${MAX_LABEL_LENGTH} characters.`)
    .nullish(),
});

export const invitationChanges = z.object({ profileIds: tiedProfileIds });

/** A field left out stays as it is. */
export const deviceChanges = z
  .object({ name: deviceName, profileIds: tiedProfileIds })
  .partial();

export const proofRequest = z.object({ nonce: z.string().min(1).max(256) });

/** What a server signs to prove that it holds its key. */
export const proofText = nonce => `porchlight-proof:${nonce}`;

const HOME_NONCE = /^home:[^@]*@(.*)$/;

/** A nonce for the home route. `base` ties it to one address of the server's. */
export const homeNonce = (random, base = '') => `home:${random}@${base}`;

/**
 * Whether a nonce for the home route arrived through the relay, or at another
 * address than it names. The server refuses to sign it. Otherwise an impostor
 * could forward a phone's nonce to the real server and return its signature.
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
