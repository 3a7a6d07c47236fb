import { raw } from 'sql-template-tag';

/** The columns of `items` that a scan writes each time it reads a file. */
const TYPE_OF_FIELD = {
  kind: 'text',
  matchKey: 'text',
  parentId: 'uuid',
  title: 'text',
  originalTitle: 'text',
  year: 'integer',
  description: 'text',
  genres: 'text[]',
  moods: 'text[]',
  hasNamedMoods: 'boolean',
  people: 'jsonb',
  ageRating: 'text',
  minAge: 'integer',
  collection: 'text',
  seriesTitle: 'text',
  season: 'integer',
  episode: 'integer',
  episodeEnd: 'integer',
  artist: 'text',
  artists: 'text[]',
  artistIds: 'uuid[]',
  isArtistGuessed: 'boolean',
  album: 'text',
  discNo: 'integer',
  trackNo: 'integer',
  durationSec: 'double precision',
  hdr: 'boolean',
  takenAt: 'timestamp',
  width: 'integer',
  height: 'integer',
  cameraMeta: 'jsonb',
  folder: 'text',
  artwork: 'jsonb',
  extraOf: 'jsonb',
};

const BLANK_OF_TYPE = { boolean: 'false', 'uuid[]': "'{}'" };

const FIELDS = Object.entries(TYPE_OF_FIELD).map(([field, type]) => ({
  field: `"${field}"`,
  column: field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
  type,
}));

const list = write => raw(FIELDS.map(write).join(', '));

export const itemColumns = list(({ column }) => column);

export const itemColumnsOf = alias =>
  list(({ column }) => `${alias}.${column}`);

/** The same, as `json_to_recordset` defines them and as they are then selected. */
export const itemRecord = list(({ field, type }) => `${field} ${type}`);

export const itemRecordValues = list(({ field, type }) =>
  type in BLANK_OF_TYPE ? `coalesce(${field}, ${BLANK_OF_TYPE[type]})` : field,
);

/** The `items` row `alias` as its files have it, without the owner's corrections. */
export const uncorrected = alias =>
  raw(`jsonb_populate_record(${alias}, ${alias}.scanned)`);
