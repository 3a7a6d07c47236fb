// The server's console loads this file unbundled, so it can import no package.
import { formatCount, joinFacts } from './formatText';

// The familiar ratings that each age lets in, as the server reads them.
const RATINGS_BY_AGE = {
  0: 'G, U, TV-Y and TV-G',
  6: 'Adds what is rated 6',
  7: 'Adds TV-Y7',
  8: 'Adds PG and TV-PG',
  10: 'Adds what is rated 9 or 10',
  12: 'Adds 12 and 12A',
  13: 'Adds PG-13',
  14: 'Adds TV-14',
  15: 'Adds 15 and MA 15+',
  16: 'Adds what is rated 16',
  17: 'Adds R and TV-MA',
};

export function describeAgeLimit(ageLimit) {
  if (ageLimit === null) {
    return 'No limit';
  }
  return ageLimit === 0 ? 'Little ones' : `Up to age ${ageLimit}`;
}

/** `{ value, label, reason }` for each limit on offer, with the `current` one among them. */
export function ageLimitOptions(current) {
  const ages = new Set([
    ...Object.keys(RATINGS_BY_AGE).map(Number),
    current ?? 0,
  ]);
  return [null, ...[...ages].sort((a, b) => a - b)].map(value => ({
    value,
    label: describeAgeLimit(value),
    reason: RATINGS_BY_AGE[value],
  }));
}

/** "Up to age 7 · 2 sources · 1 title unticked", or nothing for a profile without limits. */
export function describeLimits({ ageLimit, sourceIds, picks = {} }) {
  const hidden = Object.values(picks).filter(pick => !pick.isAllowed);
  return joinFacts(
    ageLimit !== null && describeAgeLimit(ageLimit),
    sourceIds && formatCount(sourceIds.length, 'source'),
    hidden.length > 0 && `${formatCount(hidden.length, 'title')} unticked`,
  );
}
