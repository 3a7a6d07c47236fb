import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import zip from 'lodash/zip';
import { mostLike } from './likeness';
import { reasonFrom, reasonToTry } from './reasons';

// Each day, every score gets a random bonus of up to this share, which varies the row.
const MAX_DAILY_BONUS = 0.3;

/** One from each list in turn, until all are used up. */
export const inTurns = lists =>
  zip(...lists)
    .flat()
    .filter(Boolean);

/** A number from 0 to 1, which is the same for an item as long as the pivot is. */
function randomFor({ id }, pivot) {
  const digits = hex => parseInt(hex.slice(-6), 16);
  return ((digits(id) * digits(pivot)) % 1009) / 1009;
}

/** Works in turns by kind and by genre, or else decade, with video before music. */
function spread(works) {
  const groups = groupBy(works, ({ kind, traits }) => [
    kind,
    traits.genre[0] ?? traits.decade[0],
  ]);
  return sortBy(inTurns(Object.values(groups)), work => work.kind === 'album');
}

/**
 * `[{ id, reason }]`: what is most like each of the `seeds` in turn, so that no
 * one taste fills the row; then what shares only a decade; then a spread of the rest.
 */
export function chooseRecommendations({ seeds, candidates, pivot, limit }) {
  const boostOf = work => 1 + randomFor(work, pivot) * MAX_DAILY_BONUS;
  const bySeed = seeds.map(seed =>
    mostLike(seed, candidates, boostOf).slice(0, limit),
  );
  const alike = sortBy(
    inTurns(bySeed),
    ({ shared }) => shared.trait === 'decade',
  );
  const others = spread(sortBy(candidates, boostOf));
  const offers = [...alike, ...others.map(work => ({ work }))];
  return uniqBy(offers, ({ work }) => work.id)
    .slice(0, limit)
    .map(({ work, seed, shared }) => ({
      id: work.id,
      reason: seed ? reasonFrom(seed, shared) : reasonToTry(work),
    }));
}
