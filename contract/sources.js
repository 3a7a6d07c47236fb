import { z } from 'zod';
import { typedName } from './fields';

export const SOURCE_TYPES = [
  'movies',
  'tv',
  'music',
  'photos',
  'homevideos',
  'studio',
];

const PATH_RULE = "Enter the folder's full path on the server.";

const folderPath = z
  .string(PATH_RULE)
  .regex(/\S/, PATH_RULE)
  .max(4000, 'That path is too long.')
  .refine(path => !path.includes('\0'), PATH_RULE);

export const newSource = z.object({
  type: z.enum(
    SOURCE_TYPES,
    `Say what the folder holds: ${SOURCE_TYPES.join(', ')}.`,
  ),
  path: folderPath,
  name: typedName(100).optional(),
});

export const sourceChanges = newSource.omit({ type: true }).partial();

/** Without a path, the folder browser gives the places to start from. */
export const folderQuery = z.object({
  path: folderPath.or(z.literal('')).optional(),
});
