import { z } from 'zod';

export const id = z.guid('That is not a known id.');

export const moment = z.iso.datetime({ offset: true });

/** A folder inside a source, with forward slashes; '' is the whole source. */
export const folderInSource = z
  .string('Name the folder.')
  .max(1000)
  .transform(path => path.split('/').filter(Boolean).join('/'));

/** A name that a person types, such as a profile's or a playlist's. */
export const typedName = maxLength =>
  z
    .string('Enter a name.')
    .trim()
    .min(1, 'Enter a name.')
    .max(maxLength, `Keep the name to ${maxLength} characters.`);

export const MAX_PAGE_SIZE = 200;

/** The query of every list that can grow. */
export const pageQuery = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(60),
});
