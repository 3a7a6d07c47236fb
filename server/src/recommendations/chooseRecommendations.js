import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import zip from 'lodash/zip';
import { likeness } from './likeness';

const DAILY_SWAY = 1.5;

/** One from each list in turn, until all are used up. */
export const inTurns = lists =>
  zip(...lists)
    .flat()
    .filter(Boolean);

/** A number from 0 to 1 that is an item's own for as long as the pivot stays. */
function luckOf({ id }, pivot) {
  const digits = hex => parseInt(hex.slice(-6), 16);
  return ((digits(id) * digits(pivot)) % 1009) / 1009;
}

/** The candidates that are like `work`, the most alike first. */
export function mostLike(work, candidates, bonusOf = () => 0) {
  const scored = candidates
    .map(candidate => ({ candidate, score: likeness(work, candidate) }))
    .filter(({ score }) => score > 0);
  return sortBy(
    scored,
    ({ candidate, score }) => -(score + bonusOf(candidate)),
  ).map(({ candidate }) => candidate);
}

function reasonFrom({ kind, title, wasPlayed }) {
  if (!wasPlayed) {
    return `Because you like ${title}`;
  }
  return `Because you ${kind === 'album' ? 'played' : 'watched'} ${title}`;
}

function reasonToTry({ kind, genres: [genre = 'Something'] }) {
  return `${genre} you haven't ${kind === 'album' ? 'played' : 'watched'} yet`;
}

/** Works in turns by genre and kind, with video before music. */
function acrossGenres(works) {
  const groups = Object.values(
    groupBy(works, work => `${work.kind} ${work.genreKeys[0]}`),
  );
  return sortBy(inTurns(groups), work => work.kind === 'album');
}

/**
 * `[{ id, reason }]`: what is most like each of the `seeds` in turn, so that no
 * one taste fills the row, and then a spread of the rest.
 */
export function chooseRecommendations({ seeds, candidates, pivot, limit }) {
  const bonusOf = work => luckOf(work, pivot) * DAILY_SWAY;
  const bySeed = seeds.map(seed =>
    mostLike(seed, candidates, bonusOf)
      .slice(0, limit)
      .map(({ id }) => ({ id, reason: reasonFrom(seed) })),
  );
  const others = acrossGenres(sortBy(candidates, bonusOf)).map(work => ({
    id: work.id,
    reason: reasonToTry(work),
  }));
  return uniqBy([...inTurns(bySeed), ...others], 'id').slice(0, limit);
}
