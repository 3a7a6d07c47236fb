import { z } from 'zod';
import { AVATARS } from './avatars';
import { id, pageQuery, typedName } from './fields';
import { FILM_AND_TV_WORKS } from './kinds';
import { OLDEST_RATED_AGE } from './ratings';

export const PIN_LENGTH = 4;

const PIN_RULE = `A PIN has ${PIN_LENGTH} digits.`;

export const pin = z.string(PIN_RULE).regex(/^\d{4}$/, PIN_RULE);

export const NO_LIMITS = {
  ageLimit: null,
  allowUnrated: false,
  sourceIds: null,
};

const MAX_NEW_PICKS = 5000;

/**
 * Allows or hides one movie or series, or with null leaves it to the age limit again.
 * `upToAge` is the age that the owner saw it rated for, and 0 if it was unrated.
 */
const newPick = z.object({
  itemId: id,
  isAllowed: z.boolean().nullable(),
  upToAge: z.number().int().min(0).max(OLDEST_RATED_AGE).default(0),
});

const limits = z.object({
  ageLimit: z.number().int().min(0).max(18).nullish(),
  allowUnrated: z.boolean().optional(),
  sourceIds: z.array(id).max(2000).nullish(),
  /** These join the profile's earlier picks, unless `clearsPicks` drops those. */
  newPicks: z
    .array(newPick)
    .max(MAX_NEW_PICKS, 'That is too many titles to save at once.')
    .optional(),
  clearsPicks: z.boolean().optional(),
});

export const newProfile = z.object({
  name: typedName(40),
  avatar: z.enum(AVATARS).optional(),
  pin: pin.nullish(),
  isOwner: z.boolean().optional(),
  ...limits.shape,
});

/** A field left out stays as it is; null clears a PIN or a limit. */
export const profileChanges = newProfile.partial();

/** Limits that are not saved yet, for the profile `profileId` or else for a new one. */
export const limitsPreview = limits.extend({ profileId: id.optional() });

export const titlesPreview = limitsPreview.extend({
  ...pageQuery.shape,
  kind: z.enum(FILM_AND_TV_WORKS).optional(),
  only: z.enum(['seen', 'unseen', 'unrated', 'ratedSince']).optional(),
  q: z.string().trim().max(200, 'Search for fewer words.').default(''),
});

export const pinRequest = z
  .object({ pin: z.string().max(100).nullish() })
  .prefault({});
