import { isSeries } from './fits';
import { isShort } from './lengthFit';

export const WELL_KNOWN_VOTES = 2000;
const OBSCURE_BELOW_VOTES = 100;
const MOST_WORDS_OF_COMMON_TITLE = 2;

const isWellKnown = ({ work }) => work.voteCount >= WELL_KNOWN_VOTES;
const hasCommonTitle = ({ name }) =>
  name.split(' ').length <= MOST_WORDS_OF_COMMON_TITLE;
const lengthAgrees = fit => ['exact', 'close', 'timeSlot'].includes(fit.length);
const lengthDiffers = fit => ['near', 'otherCut'].includes(fit.length);

const isWellKnownAndAsLong = fit => isWellKnown(fit) && fit.length === 'exact';

const isPossible = ({ year, type, length }) =>
  ['same', 'oneOff', 'unknown'].includes(year) &&
  type !== 'wrong' &&
  length !== 'wrong';

/**
 * For a home video such as "Holiday 2018", the catalogue nearly always has a namesake
 * of that year, and among its many shorts even one of that length.
 */
function mayBeHomeVideo(fit) {
  const { work, length, isNamedLikeFilm } = fit;
  if (isSeries(work) || !hasCommonTitle(fit) || length === 'unknown') {
    return false;
  }
  if (length === 'brief') {
    return !isNamedLikeFilm;
  }
  return lengthAgrees(fit)
    ? isShort(work) && !isWellKnown(fit) && !isNamedLikeFilm
    : work.voteCount < OBSCURE_BELOW_VOTES;
}

function convincesShortened(fit) {
  if (fit.year === 'same') {
    return lengthAgrees(fit) || (isWellKnown(fit) && !lengthDiffers(fit));
  }
  const isAsLong = hasCommonTitle(fit)
    ? fit.length === 'exact'
    : lengthAgrees(fit);
  return isWellKnown(fit) && (isAsLong || fit.episodes === 'listed');
}

/** Only well-known films come in other cuts. */
function convincesWithItsYear(fit) {
  const isMinorGap = fit.length === 'near' && fit.type === 'usual';
  return !lengthDiffers(fit) || isMinorGap || isWellKnown(fit);
}

function convincesWithoutItsYear(fit, rivals) {
  // The length that is listed for a series is often only a rough one.
  if (isWellKnown(fit) && fit.episodes === 'listed') {
    return true;
  }
  if (lengthDiffers(fit) || fit.episodes === 'unlisted') {
    return false;
  }
  if (isWellKnown(fit)) {
    return true;
  }
  // Our file may be another cut of that one.
  if (rivals.filter(isPossible).some(isWellKnown)) {
    return false;
  }
  if (fit.year === 'oneOff' && lengthAgrees(fit)) {
    return true;
  }
  const standsOut =
    fit.length === 'exact' ||
    fit.episodes === 'listed' ||
    rivals.every(rival => rival.type !== 'usual');
  return fit.title === 'whole' && fit.type === 'usual' && standsOut;
}

/**
 * The best of the namesakes may still be the wrong one, since the catalogue may lack
 * ours. So the less of the title agrees, the more of the other clues must.
 */
export function isConvincing(fit, rivals) {
  // A film may reach cinemas two years after its first festival, which IMDb goes by.
  if (fit.year === 'twoOff') {
    return (
      ['whole', 'respelled'].includes(fit.title) &&
      fit.type === 'usual' &&
      isWellKnownAndAsLong(fit)
    );
  }
  if (!isPossible(fit) || mayBeHomeVideo(fit)) {
    return false;
  }
  if (fit.episodes === 'sameTitles') {
    return true;
  }
  if (fit.title === 'misspelled') {
    return isWellKnownAndAsLong(fit);
  }
  if (fit.title === 'piece') {
    return fit.year === 'same' && lengthAgrees(fit) && isWellKnown(fit);
  }
  if (fit.title === 'shortened') {
    return convincesShortened(fit);
  }
  return fit.year === 'same'
    ? convincesWithItsYear(fit)
    : convincesWithoutItsYear(fit, rivals);
}
