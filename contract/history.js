import { z } from 'zod';
import { id } from './fields';

export const historyEntry = z.object({
  itemId: id,
  playedAt: z.iso.datetime({ offset: true }).optional(),
});
