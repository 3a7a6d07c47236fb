/** An item's details, each as it stands where no origin states it. */
export const BLANK_DETAILS = {
  title: null,
  originalTitle: null,
  sortAs: null,
  year: null,
  description: null,
  genres: [],
  moods: [],
  people: [],
  ageRating: null,
  minAge: null,
  score: null,
  studios: [],
  collection: null,
  seriesTitle: null,
  season: null,
  episode: null,
  episodeEnd: null,
  artist: null,
  album: null,
  discNo: null,
  trackNo: null,
};

export const DETAIL_FIELDS = Object.keys(BLANK_DETAILS);

const ORIGIN_FIELDS = [
  ...DETAIL_FIELDS,
  // Such as "Episode 3". It is shown only where no origin has a title.
  'fallbackTitle',
  // Such as "imdb-tt0000417". Imports find an item by these.
  'databaseIds',
  // All that the item is in, of which `collection` is the one that is shown.
  'collections',
];

const isStated = value =>
  value !== null && value !== undefined && value.length !== 0;

/** Each of the fields from the first candidate that states it. The rest are left out. */
export function firstStated(fields, candidates) {
  const stated = {};
  for (const field of fields) {
    const candidate = candidates.find(each => isStated(each[field]));
    if (candidate) {
      stated[field] = candidate[field];
    }
  }
  return stated;
}

/** An origin holds no blanks, since they would hide what a weaker one states. */
export const statedDetails = (...candidates) =>
  firstStated(ORIGIN_FIELDS, candidates);
