import { z } from 'zod';
import { id, moment } from './fields';

export const historyEntry = z.object({
  itemId: id,
  playedAt: moment.optional(),
});
