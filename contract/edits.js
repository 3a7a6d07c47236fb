import { z } from 'zod';
import { folderInSource } from './fields';

/** Text that becomes null when it is left empty. */
const optionalText = maxLength =>
  z
    .string()
    .trim()
    .max(maxLength, `Keep it to ${maxLength} characters.`)
    .nullable()
    .transform(text => text || null);

const wholeNumber = (min, max, rule) =>
  z.number(rule).int(rule).min(min, rule).max(max, rule).nullable();

const placeNumber = wholeNumber(0, 99_999, 'Enter a whole number.');

const name = z
  .string()
  .trim()
  .min(1)
  .max(200, 'Keep each name to 200 characters.');

const labels = z.array(name).max(30, 'Keep it to 30 names.');

const person = z.object({
  name,
  role: z.string().trim().min(1).max(40),
  character: optionalText(300).optional(),
});

/** What a whole folder or series can be given at once. */
export const sharedEdits = z
  .object({ genres: labels, moods: labels, ageRating: optionalText(30) })
  .partial();

/** A field that is left out stays as it is; null or an empty list clears it. */
export const itemEdits = z
  .object({
    title: z
      .string('Enter a title.')
      .trim()
      .min(1, 'Enter a title.')
      .max(300, 'Keep the title to 300 characters.'),
    year: wholeNumber(1000, 2999, 'Enter a year such as 1994.'),
    description: optionalText(10_000),
    collection: optionalText(200),
    people: z.array(person).max(500, 'Keep it to 500 people.'),
    season: placeNumber,
    episode: placeNumber,
    artist: optionalText(300),
    discNo: placeNumber,
    trackNo: placeNumber,
    ...sharedEdits.shape,
  })
  .partial();

export const folderChoice = z.object({ folder: folderInSource });

export const folderEdits = folderChoice.extend(sharedEdits.shape);

/** A correction that is left out stays as it is, and null leaves that field to the files. */
export const sharedChanges = sharedEdits.extend({
  genres: labels.nullish(),
  moods: labels.nullish(),
});

export const folderChanges = folderChoice.extend(sharedChanges.shape);
