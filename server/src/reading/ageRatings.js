import { cleanLine } from './text';

const ADULT = 18;
const OLDEST_LIMIT = 21;

/** Above every limit, for a video whose NFO file can't be read yet. */
export const AGE_UNTIL_READ = 99;

/** The two details that make up a rating: as it is written, and as an age. */
export const RATING = ['ageRating', 'minAge'];

// Most boards put the age in the rating, as in "FSK 12". These do not.
const AGE_BY_RATING = {
  G: 0,
  U: 0,
  UC: 0,
  AL: 0,
  ALL: 0,
  L: 0,
  LIVRE: 0,
  T: 0,
  TP: 0,
  APTA: 0,
  BTL: 0,
  TOUSPUBLICS: 0,
  TVY: 0,
  TVG: 0,
  APPROVED: 0,
  PASSED: 0,
  PG: 8,
  GP: 8,
  TVPG: 8,
  UA: 12,
  M: 15,
  MA: 15,
  R: 17,
  TVMA: 17,
  NC17: ADULT,
  X: ADULT,
  XXX: ADULT,
  AO: ADULT,
  RC: ADULT,
  III: ADULT,
  // MyAnimeList's, as in "G - All Ages".
  GALLAGES: 0,
  PGCHILDREN: 8,
  RMILDNUDITY: 17,
  RXHENTAI: ADULT,
  // It means adults in India and everyone in Spain, so alone it is the stricter.
  A: ADULT,
};

const COUNTRIES = [
  { names: /^(?:es|spain|no|norway|dk|denmark)$/i, ages: { A: 0 } },
  {
    names: /^(?:mx|mexico)$/i,
    ages: { AA: 0, A: 0, B: 12, C: ADULT, D: ADULT },
  },
  { names: /^(?:ca|canada)$/i, ages: { C: 0, R: ADULT } },
  { names: /^(?:au|australia)$/i, ages: { C: 0, P: 0, R: ADULT } },
  { names: /^(?:nz|new zealand)$/i, ages: { M: 16, R: ADULT } },
  { names: /^(?:fi|finland)$/i, ages: { S: 0 } },
];

// Kodi may keep the word "Rated" where no rating follows it.
const NO_RATING =
  /^(?:nr|ur|n\/a|none|unknown|(?:un)?rated|not (?:yet )?rated)$/i;

function ageOf(rating, country) {
  const code = rating.toUpperCase().replace(/[^A-Z\d]/g, '');
  const local = COUNTRIES.find(({ names }) => names.test(country));
  const stated = Number(/\d+/.exec(code)?.[0]);
  return (
    local?.ages[code] ??
    AGE_BY_RATING[code] ??
    (stated <= OLDEST_LIMIT ? stated : null)
  );
}

function readOne(text) {
  const [rating, country = ''] = text.split(':').reverse();
  const [, prefix, ageRating] =
    /^(?:(US|GB|UK|DE|FR|NL|ES|IT|BR|AU|NZ|CA|MX|IN|SE|NO|DK|FI)-)?(.*)$/.exec(
      rating.replace(/^\s*rated\s+|\s+for\s.*$/gi, '').trim(),
    );
  return { ageRating, minAge: ageOf(ageRating, prefix ?? country.trim()) };
}

/**
 * `{ ageRating, minAge }` of a certificate such as "Rated PG-13", "DE:FSK 12" or
 * "UK:15 / US:R". Of several, the first that is understood counts.
 */
export function readAgeRating(text) {
  const ratings = (cleanLine(text) ?? '')
    .split(/ \/ |\/(?=[a-z ]+:)|[|,]/i)
    .map(readOne)
    .filter(({ ageRating }) => ageRating && !NO_RATING.test(ageRating));
  return (
    ratings.find(({ minAge }) => minAge !== null) ??
    ratings[0] ?? { ageRating: null, minAge: null }
  );
}

/** No rating at all is the laxest. */
export const isLaxer = (one, other) =>
  (one.minAge ?? -1) < (other.minAge ?? -1);

/** The rating of whichever is for the oldest viewers. */
export function strictestRating(rated) {
  const [{ ageRating = null, minAge = null } = {}] = rated
    .filter(entry => entry.ageRating || Number.isInteger(entry.minAge))
    .sort((a, b) => (b.minAge ?? -1) - (a.minAge ?? -1));
  return { ageRating, minAge };
}
