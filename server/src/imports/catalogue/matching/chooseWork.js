import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

// One point makes a work about ten times as likely to be the right one.
const POINTS = {
  title: {
    whole: 0,
    otherName: -1,
    respelled: -1.5,
    shortened: -2.5,
    withoutCountry: -2.5,
    piece: -3.5,
  },
  year: {
    same: 0,
    unknown: -1,
    oneOff: -2.3,
    twoOff: -3.8,
    unreleased: -4.5,
    wrong: -7,
  },
  type: { usual: 0, lessUsual: -0.5, rare: -2.5, wrong: -7 },
  length: {
    exact: 2,
    close: 1,
    timeSlot: 0.5,
    unknown: 0,
    near: -1.5,
    unlisted: -1.5,
    otherCut: -3.5,
    wrong: -6,
  },
  episodes: {
    sameTitles: 6,
    listed: 1.5,
    partlyListed: 0,
    unknown: 0,
    unlisted: -1.5,
  },
};

const SAFE_LEAD_POINTS = 1.3;
const SAFE_LEAD_BY_FAME_POINTS = 2;
// Fame settles what the clues leave open. It never outweighs more of them than this.
const NEAR_TIE_POINTS = 0.5;
const WELL_KNOWN_VOTES = 2000;
const MOST_CANDIDATES = 4;

const cluePointsOf = fit =>
  sumBy(Object.keys(POINTS), clue => POINTS[clue][fit[clue]]);

/** "Tides (UK)" is named so because of a namesake, which may be the better known. */
function famePointsOf({ work, title }) {
  const mostVotes = title === 'withoutCountry' ? WELL_KNOWN_VOTES : Infinity;
  const votes = Math.min(work.voteCount, mostVotes);
  return Math.log10(votes + 10);
}

const pointsOf = fit => cluePointsOf(fit) + famePointsOf(fit);

function isClearlyAhead(fit, rival) {
  const leadByClues = cluePointsOf(fit) - cluePointsOf(rival);
  const lead = pointsOf(fit) - pointsOf(rival);
  return leadByClues > NEAR_TIE_POINTS
    ? lead >= SAFE_LEAD_POINTS
    : lead >= SAFE_LEAD_BY_FAME_POINTS && leadByClues >= -NEAR_TIE_POINTS;
}

/** The best of the namesakes may still be the wrong one, since the catalogue may lack ours. */
function isConvincing({ work, title, year, type, length, episodes }, isAlone) {
  const isWellKnown = work.voteCount >= WELL_KNOWN_VOTES;
  const lengthAgrees = ['exact', 'close', 'timeSlot'].includes(length);
  const lengthDiffers = ['near', 'otherCut'].includes(length);
  if (type === 'wrong' || length === 'wrong') {
    return false;
  }
  if (!['same', 'oneOff', 'unknown'].includes(year)) {
    return false;
  }
  if (episodes === 'sameTitles') {
    return true;
  }
  if (title === 'piece') {
    return year === 'same' && lengthAgrees && isWellKnown;
  }
  if (title === 'shortened') {
    return year === 'same'
      ? lengthAgrees || (isWellKnown && !lengthDiffers)
      : isWellKnown && length === 'exact';
  }
  if (year === 'same') {
    const isMinorGap = length === 'near' && type === 'usual';
    return !lengthDiffers || isMinorGap || isWellKnown;
  }
  const standsOut = isAlone || length === 'exact' || episodes === 'listed';
  const isLikely =
    isWellKnown ||
    (year === 'oneOff' && lengthAgrees) ||
    (title === 'whole' && type === 'usual' && standsOut);
  return isLikely && !lengthDiffers && episodes !== 'unlisted';
}

/** Each work once, with its best fit, the likeliest first. */
export const rankFits = fits =>
  uniqBy(
    sortBy(fits, fit => -pointsOf(fit), 'work.id'),
    'work.id',
  );

/** `{ workId, candidateIds }`. In doubt the `workId` is null, and the owner picks a candidate. */
export function chooseWork(fits) {
  const ranked = rankFits(fits);
  const [best, ...rivals] = ranked;
  const isAlone = rivals.every(rival => rival.type !== 'usual');
  const isSure =
    best &&
    isConvincing(best, isAlone) &&
    rivals.every(rival => isClearlyAhead(best, rival));
  const mayBeRight = ({ year, type, length }) =>
    [year, type, length].filter(fit => fit === 'wrong').length < 2;
  return {
    workId: isSure ? best.work.id : null,
    candidateIds: ranked
      .filter(mayBeRight)
      .slice(0, MOST_CANDIDATES)
      .map(fit => fit.work.id),
  };
}
