import { z } from 'zod';
import { typedName } from './fields';

export const serverChanges = z
  .object({
    name: typedName(60),
    edition: z.enum(['standard', 'studio']),
  })
  .partial();
