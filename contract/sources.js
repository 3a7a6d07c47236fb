import { z } from 'zod';
import { id, typedName } from './fields';

export const SOURCE_TYPES = [
  'movies',
  'tv',
  'music',
  'photos',
  'homevideos',
  'studio',
];

const PATH_RULE = "Enter the folder's full path on the server.";

export const folderPath = z
  .string(PATH_RULE)
  .regex(/\S/, PATH_RULE)
  .max(4000, 'That path is too long.')
  .refine(path => !path.includes('\0'), PATH_RULE);

export const folderChoice = z.object({ path: folderPath });

const ONE_PLACE = 'Say where the files are, with one of path, webdav and s3.';
const BUCKET_RULE = "Enter the bucket's name alone, such as my-footage.";

const text = rule =>
  z
    .string(rule)
    .max(2000, 'Keep each field to 2,000 characters.')
    .refine(value => !value.includes('\0'), rule);

const address = rule => text(rule).trim().min(1, rule);

const webdavLocation = z.object({
  url: address("Enter the WebDAV folder's address."),
  username: text('Enter the name as text.').trim().nullish(),
  password: text('Enter the password as text.').nullish(),
});

const s3Location = z.object({
  endpoint: address("Enter the endpoint's address."),
  region: text()
    .trim()
    .regex(/^[\w-]*$/, 'Enter a region such as eu-west-1.')
    .nullish(),
  bucket: text(BUCKET_RULE)
    .trim()
    .regex(/^\w[\w.-]*$/, BUCKET_RULE),
  prefix: text('Enter the folder in the bucket as text.').nullish(),
  accessKeyId: text()
    .trim()
    .regex(/^[!-~]*$/, 'That is not an access key ID.')
    .nullish(),
  secretAccessKey: text('Enter the secret access key as text.')
    .trim()
    .nullish(),
});

const hostedPlaces = {
  webdav: webdavLocation.optional(),
  s3: s3Location.optional(),
};

const sourceFields = {
  name: typedName(100).optional(),
  path: folderPath.optional(),
  /** With `path`: a sync client or rclone keeps the folder. */
  isCloud: z.boolean().optional(),
  ...hostedPlaces,
};

const countPlaces = ({ path, webdav, s3 }) =>
  [path, webdav, s3].filter(Boolean).length;

export const newSource = z
  .object({
    type: z.enum(
      SOURCE_TYPES,
      `Say what the folder holds: ${SOURCE_TYPES.join(', ')}.`,
    ),
    ...sourceFields,
  })
  .refine(fields => countPlaces(fields) === 1, ONE_PLACE);

/** A part of the login that is left out is kept, as long as the host is the same. */
export const sourceChanges = z
  .object(sourceFields)
  .refine(fields => countPlaces(fields) <= 1, ONE_PLACE)
  .refine(({ isCloud, path }) => isCloud === undefined || path, PATH_RULE);

export const connectionTest = z
  .object({ sourceId: id.optional(), ...hostedPlaces })
  .refine(fields => countPlaces(fields) === 1, 'Give one of webdav and s3.');

/** Without a path, the folder browser gives the places to start from. */
export const folderQuery = z.object({
  path: folderPath.or(z.literal('')).optional(),
  /** Other servers keep their data in folders such as ~/.kodi. */
  withHidden: z.stringbool().optional(),
});
