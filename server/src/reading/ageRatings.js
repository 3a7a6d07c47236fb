import { AGE_BY_RATING, COUNTRIES } from './agesOfRatings';
import { OLDEST_RATED_AGE } from '../../../contract/ratings';
import { cleanLine } from './text';

/** Above every limit, for a video whose NFO file can't be read yet. */
export const AGE_UNTIL_READ = 99;

/** A rating above this age is for teenagers or adults. */
export const OLDEST_CHILD_AGE = 12;

/** The two details that make up a rating: as it is written, and as an age. */
export const RATING = ['ageRating', 'minAge'];

// Jellyfin and Emby put the country first, as in "GB-15". Not any two letters will
// do, since "TV-14" and "PG-13" begin with two as well.
const COUNTRY_CODES =
  'AR|AT|AU|BE|BG|BR|CA|CH|CL|CO|CZ|DE|DK|ES|FI|FR|GB|GR|HK|HU|ID|IE|IN|IT|JP|KR|KZ|LT|MX|NL|NO|NZ|PH|PL|PT|RO|RU|SE|SG|SK|TH|TR|TW|UK|US|ZA';
const WITH_COUNTRY = new RegExp(`^(?:(${COUNTRY_CODES})-)?(.*)$`);

// American television adds letters for the reasons, as in "TV-MA-LV".
const TV_REASONS = /(?<=^TV(?:PG|MA))[DLSV]+$/;

// Kodi may keep the word "Rated" where no rating follows it.
const NO_RATING =
  /^(?:nr|ur|n\/a|none|unknown|(?:un)?rated|not (?:yet )?rated)$/i;

function ageOf(rating, country) {
  const code = rating
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(TV_REASONS, '');
  const local = COUNTRIES.find(({ names }) => names.test(country));
  const stated = Number(/\d+/.exec(code)?.[0]);
  return (
    local?.ages[code] ??
    local?.ages[rating.toUpperCase()] ??
    AGE_BY_RATING[code] ??
    (stated <= OLDEST_RATED_AGE ? stated : null)
  );
}

function readOne(text) {
  const [rating, country = ''] = text.split(':').reverse();
  const [, prefix, ageRating] = WITH_COUNTRY.exec(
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
