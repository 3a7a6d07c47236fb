import { z } from 'zod';
import { id, moment } from './fields';

export const progressReport = z.object({
  itemId: id,
  versionId: id.nullish(),
  positionSec: z.number().min(0),
  updatedAt: moment.optional(),
});

/** `createdAt` dates a favorite that was made offline. */
export const newFavorite = z
  .object({ createdAt: moment.optional() })
  .prefault({});
