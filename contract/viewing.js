import { z } from 'zod';
import { id, moment } from './fields';

// See `dateOfAct` in progressRules.js.
const dated = z.object({
  updatedAt: moment.optional(),
  ageMs: z.coerce.number().min(0).optional(),
});

export const progressReport = dated.extend({
  itemId: id,
  versionId: id.nullish(),
  positionSec: z.number().min(0),
});

/** The client's own name for a mark, by which it can undo it. */
export const markId = z.string().regex(/^[\w-]{1,64}$/);

export const markQuery = dated.extend({ markId: markId.optional() });

/** A report, or with a `type` any other act of progressAfter.js. */
export const handedInAct = progressReport
  .extend({
    type: z
      .enum(['played', 'watched', 'unwatched', 'dismissed', 'undone'])
      .default('played'),
    markId: markId.optional(),
  })
  .partial({ positionSec: true })
  .refine(
    act => act.type !== 'played' || act.positionSec !== undefined,
    'A report needs its positionSec.',
  );

/** `createdAt` dates a favorite that was made offline. */
export const newFavorite = z
  .object({ createdAt: moment.optional() })
  .prefault({});
