import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { isSeries } from './fits';
import { isConvincing, WELL_KNOWN_VOTES } from './isConvincing';

// One point makes a work about ten times as likely to be the right one.
const POINTS = {
  title: {
    whole: 0,
    otherName: -1,
    respelled: -1.5,
    shortened: -2.5,
    withoutCountry: -2.5,
    piece: -3.5,
    misspelled: -3.5,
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
    brief: 0,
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
const MOST_CANDIDATES = 4;
const LOOSE_TITLE_FITS = ['shortened', 'piece', 'misspelled'];

const cluePointsOf = fit =>
  sumBy(Object.keys(POINTS), clue => POINTS[clue][fit[clue]]);

/** "Tides (UK)" is named so because of a namesake, which may be the better known. */
function famePointsOf({ work, title }) {
  const mostVotes = title === 'withoutCountry' ? WELL_KNOWN_VOTES : Infinity;
  const votes = Math.min(work.voteCount, mostVotes);
  return Math.log10(votes + 10);
}

const pointsOf = fit => cluePointsOf(fit) + famePointsOf(fit);

/** A listed length can be minutes off, so a small gap doesn't rule out a better known film. */
function atItsBest(rival, fit) {
  const isExcused =
    rival.length === 'near' &&
    !isSeries(rival.work) &&
    rival.work.voteCount > fit.work.voteCount;
  return isExcused ? { ...rival, length: 'close' } : rival;
}

function isClearlyAhead(fit, rival) {
  const leadByClues = cluePointsOf(fit) - cluePointsOf(rival);
  const lead = pointsOf(fit) - pointsOf(rival);
  return leadByClues > NEAR_TIE_POINTS
    ? lead >= SAFE_LEAD_POINTS
    : lead >= SAFE_LEAD_BY_FAME_POINTS && leadByClues >= -NEAR_TIE_POINTS;
}

/** Each work once, with its best fit, the likeliest first. */
export const rankFits = fits =>
  uniqBy(
    sortBy(
      fits,
      fit => -pointsOf(fit),
      fit => -fit.work.voteCount,
      'work.id',
    ),
    'work.id',
  );

const mayBeRight = ({ year, type, length }) =>
  [year, type, length].filter(fit => fit === 'wrong').length < 2;

const workIdsOf = fits => fits.map(fit => fit.work.id);

/**
 * `{ workId, candidateIds, namesakeIds }`. In doubt the `workId` is null, and the owner
 * picks a candidate. The namesakes are all the works that go by our whole title.
 */
export function chooseWork(fits) {
  const ranked = rankFits(fits);
  const [best, ...rivals] = ranked;
  const isSure =
    best &&
    isConvincing(best, rivals) &&
    rivals.every(rival => isClearlyAhead(best, atItsBest(rival, best)));
  return {
    workId: isSure ? best.work.id : null,
    candidateIds: workIdsOf(ranked.filter(mayBeRight)).slice(
      0,
      MOST_CANDIDATES,
    ),
    namesakeIds: workIdsOf(
      fits.filter(fit => !LOOSE_TITLE_FITS.includes(fit.title)),
    ),
  };
}
