/** An item's details, each as it stands where no origin states it. */
export const BLANK_DETAILS = {
  title: null,
  originalTitle: null,
  year: null,
  description: null,
  genres: [],
  moods: [],
  people: [],
  ageRating: null,
  minAge: null,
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

// A `fallbackTitle`, such as "Episode 3", is shown only where no origin has a title.
const ORIGIN_FIELDS = [...DETAIL_FIELDS, 'fallbackTitle'];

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
