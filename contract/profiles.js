import { z } from 'zod';
import { AVATARS } from './avatars';
import { id, typedName } from './fields';

export const PIN_LENGTH = 4;

const PIN_RULE = `A PIN has ${PIN_LENGTH} digits.`;

export const pin = z.string(PIN_RULE).regex(/^\d{4}$/, PIN_RULE);

export const NO_LIMITS = {
  ageLimit: null,
  allowUnrated: false,
  sourceIds: null,
};

export const newProfile = z.object({
  name: typedName(40),
  avatar: z.enum(AVATARS).optional(),
  pin: pin.nullish(),
  isOwner: z.boolean().optional(),
  ageLimit: z.number().int().min(0).max(18).nullish(),
  allowUnrated: z.boolean().optional(),
  sourceIds: z.array(id).max(2000).nullish(),
});

/** A field left out stays as it is; null clears a PIN or a limit. */
export const profileChanges = newProfile.partial();

export const pinRequest = z
  .object({ pin: z.string().max(100).nullish() })
  .prefault({});
