import { z } from 'zod';
import { basesFor, readPairingLink } from '../../lib/serverAddress';

function readAddress(text) {
  const invitation = readPairingLink(text);
  return invitation
    ? { bases: [invitation.base], code: invitation.code }
    : { bases: basesFor(text) };
}

/** A typed host, a pasted URL or a pasted pairing link, as `{ bases, code? }`. */
export const addressInput = z
  .string()
  .transform(readAddress)
  .refine(
    ({ bases }) => bases.length > 0,
    'Enter an address such as 192.168.1.20 or den-pc.local.',
  );
