// IMDb's files, as https://developer.imdb.com/non-commercial-datasets describes them.
// They are tab-separated UTF-8 with no quoting or escapes, and \N is an empty cell.
//
// All but the other names are stored as compressed blocks of about `blockBytes` of
// lines. A line is found by the id in its `idColumn`: every `groupSize` ids form a
// group, and each block lists the groups that it has lines of. Smaller blocks and
// groups are quicker to look up, and slower to load.

export const TITLES = {
  name: 'title.basics',
  columns: [
    'tconst',
    'titleType',
    'primaryTitle',
    'originalTitle',
    'isAdult',
    'startYear',
    'endYear',
    'runtimeMinutes',
    'genres',
  ],
  idColumn: 0,
  groupSize: 128,
  blockBytes: 24_000,
};

export const OTHER_NAMES = {
  name: 'title.akas',
  columns: [
    'titleId',
    'ordering',
    'title',
    'region',
    'language',
    'types',
    'attributes',
    'isOriginalTitle',
  ],
};

export const RATINGS = {
  name: 'title.ratings',
  columns: ['tconst', 'averageRating', 'numVotes'],
  idColumn: 0,
  groupSize: 256,
  blockBytes: 4000,
};

export const EPISODES = {
  name: 'title.episode',
  columns: ['tconst', 'parentTconst', 'seasonNumber', 'episodeNumber'],
  idColumn: 1,
  groupSize: 1,
  blockBytes: 8000,
};

export const CREDITS = {
  name: 'title.principals',
  columns: ['tconst', 'ordering', 'nconst', 'category', 'job', 'characters'],
  idColumn: 0,
  groupSize: 64,
  blockBytes: 32_000,
};

export const CREWS = {
  name: 'title.crew',
  columns: ['tconst', 'directors', 'writers'],
  idColumn: 0,
  groupSize: 256,
  blockBytes: 16_000,
};

export const PEOPLE = {
  name: 'name.basics',
  columns: ['nconst', 'primaryName'],
  idColumn: 0,
  groupSize: 32,
  blockBytes: 3000,
};

export const FILES = [
  TITLES,
  OTHER_NAMES,
  RATINGS,
  EPISODES,
  CREDITS,
  CREWS,
  PEOPLE,
];

/** The credits of other categories are not kept. */
export const ROLE_OF_CATEGORY = new Map([
  ['actor', 'actor'],
  ['actress', 'actor'],
  ['self', 'actor'],
  ['director', 'director'],
  ['writer', 'writer'],
  ['producer', 'producer'],
  ['composer', 'composer'],
]);

/** A work is any title that could be a film or a series of ours. */
export const isWorkType = type => type !== 'tvEpisode' && type !== 'videoGame';

export const groupOf = (file, id) => Math.floor(id / file.groupSize);
