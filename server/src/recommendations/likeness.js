import sortBy from 'lodash/sortBy';
import { kindsLike } from './traits';

/** How much each shared value counts, the most telling trait first. */
const WEIGHTS = {
  collection: 6,
  stem: 4,
  artist: 3,
  director: 3,
  genre: 2,
  folder: 1.5,
  lead: 1.25,
  mood: 0.5,
  decade: 0.4,
};
const LEAST_ACROSS_GENRES = 1;

/** "The Tide" goes with "The Tide Returns", and "Little Oars" not with "Little Wolves". */
function sharedStem({ stem: one }, { stem: other }) {
  const start = one.slice(0, other.length);
  return start.every((word, at) => word === other[at]) ? start.slice(0, 1) : [];
}

function sharedValues(one, other, trait) {
  if (trait === 'stem') {
    return sharedStem(one, other);
  }
  return one.traits[trait].filter(value => other.traits[trait].includes(value));
}

function matchOf(seed, work) {
  let score = 0;
  let shared;
  for (const [trait, weight] of Object.entries(WEIGHTS)) {
    const values = sharedValues(seed, work, trait);
    if (values.length > 0) {
      score += weight * values.length;
      shared ??= { trait, value: values[0] };
    }
  }
  const haveGenres = seed.genres.length > 0 && work.genres.length > 0;
  const isAlike = haveGenres ? score >= LEAST_ACROSS_GENRES : score > 0;
  return isAlike && { seed, work, score, shared };
}

/**
 * The works that are like `seed`, as `[{ seed, work, shared }]`, where `shared` is their
 * weightiest common `{ trait, value }`. `boostOf(work)` multiplies a score.
 */
export function mostLike(seed, works, boostOf) {
  const kinds = kindsLike(seed);
  const matches = works
    .filter(work => work.id !== seed.id && kinds.includes(work.kind))
    .map(work => matchOf(seed, work))
    .filter(Boolean);
  return sortBy(matches, ({ work, score }) => -score * boostOf(work));
}
