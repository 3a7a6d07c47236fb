import { z } from 'zod';
import { id } from './fields';
import { newProfile } from './profiles';
import { folderPath } from './sources';

export const newImport = z.object({ path: folderPath });

/** With no path, the places where each product usually keeps its data. */
export const importPlacesQuery = z.object({ path: folderPath.optional() });

const accountId = z.string().max(200);

/**
 * Each account goes to one of `profiles` or `newProfiles`, or is left out. With
 * neither of the two, every account goes where it went the last time.
 */
export const importRun = z
  .object({
    profiles: z.record(accountId, id).optional(),
    newProfiles: z.record(accountId, newProfile).optional(),
    repeatsDaily: z.boolean().optional(),
  })
  .prefault({});

export const importChanges = z.object({ repeatsDaily: z.boolean() });
