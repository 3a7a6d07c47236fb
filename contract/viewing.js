import { z } from 'zod';
import { id } from './fields';

const moment = z.iso.datetime({ offset: true });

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
