import { z } from 'zod';
import { typedName } from './fields';

export const RELAY_ADDRESS_RULE = 'Enter an address such as relay.example.org.';

const HAS_SCHEME = /^[a-z]+:\/\//i;
const WEB_ADDRESS =
  /^https?:\/\/([\w.-]+|\[[\da-f:.]+\])(:\d{1,5})?(\/[\w.~%/-]*)?$/i;

/** A relay's address with no slash at its end. With no scheme, it is HTTPS. */
export const relayAddress = z
  .string(RELAY_ADDRESS_RULE)
  .trim()
  .max(300, { error: RELAY_ADDRESS_RULE, abort: true })
  .overwrite(text => (HAS_SCHEME.test(text) ? text : `https://${text}`))
  .overwrite(text => text.replace(/\/+$/, ''))
  .regex(WEB_ADDRESS, RELAY_ADDRESS_RULE);

export const serverChanges = z
  .object({
    name: typedName(60),
    edition: z.enum(['standard', 'studio']),
    remoteAccess: z.boolean(),
    relayUrl: relayAddress.nullable(),
  })
  .partial();
