import compact from 'lodash/compact';
import inRange from 'lodash/inRange';
import sortBy from 'lodash/sortBy';

// A file this short may be a sample or a trial, so its length rules nothing out.
const LONGEST_TRIAL_MIN = 3;
// A stub, which only stands in for a film, is shorter still.
const LONGEST_STUB_SEC = 65;
// IMDb calls a film a short if it is under this length.
const LONGEST_SHORT_MIN = 45;
// A film from a European DVD or broadcast runs 4% faster.
const PAL_SHARE = 0.96;

const OTHER_CUT = /extended|uncut|unrated|redux|edition|\bcut\b/i;

const BEST_FIRST = [
  'exact',
  'close',
  'near',
  'otherCut',
  'unlisted',
  'wrong',
  'brief',
  'unknown',
];

export const isShort = work => ['short', 'tvShort'].includes(work.type);

/** In minutes, or null for a length that says nothing. */
export const tellingMinutesOf = ({ durationSec }) =>
  durationSec > LONGEST_TRIAL_MIN * 60 ? durationSec / 60 : null;

function fitOfVersion(version, work) {
  const minutes = tellingMinutesOf(version);
  const listed = work.runtimeMin;
  if (!minutes) {
    const isAsShort = listed && Math.round(version.durationSec / 60) === listed;
    if (isAsShort) {
      return 'close';
    }
    return version.durationSec > LONGEST_STUB_SEC ? 'brief' : 'unknown';
  }
  if (!listed) {
    const isOtherType =
      minutes < LONGEST_SHORT_MIN ? work.type === 'movie' : isShort(work);
    return isOtherType ? 'wrong' : 'unlisted';
  }
  if (Math.abs(minutes - listed) <= Math.max(1, listed * 0.02)) {
    return 'exact';
  }
  const share = minutes / listed;
  const isNamedCut = OTHER_CUT.test(version.name) && inRange(share, 0.85, 1.6);
  if (isNamedCut || inRange(share, PAL_SHARE - 0.015, 1.04)) {
    return 'close';
  }
  if (Math.abs(minutes - listed) <= Math.max(2, listed * 0.1)) {
    return 'near';
  }
  return inRange(share, 0.8, 1.45) ? 'otherCut' : 'wrong';
}

export function filmLengthFit({ versions }, work) {
  const fits = versions.map(version => fitOfVersion(version, work));
  return BEST_FIRST.find(fit => fits.includes(fit)) ?? 'unknown';
}

/** The median of the lengths that are known. */
export function usualLengthOf(lengths) {
  const known = sortBy(compact(lengths));
  return known[Math.floor((known.length - 1) / 2)];
}

/** The catalogue may give the length of an episode, of its time slot, or of a whole mini-series. */
export function seriesLengthFit({ episodes }, work, theirEpisodes) {
  const minutes = usualLengthOf(episodes.map(tellingMinutesOf));
  const isMini = work.type === 'tvMiniSeries';
  const shares = compact([
    work.runtimeMin,
    usualLengthOf(theirEpisodes.map(episode => episode.runtimeMin)),
    isMini && work.runtimeMin / (theirEpisodes.length || episodes.length),
  ]).map(listed => minutes / listed);
  const isWithin = (least, most) =>
    shares.some(share => inRange(share, least, most));
  if (!minutes) {
    return 'unknown';
  }
  // The episodes of one series vary far more than the copies of one film.
  if (isWithin(0.87, 1.3)) {
    return 'close';
  }
  if (isWithin(0.67, 0.87)) {
    return 'timeSlot';
  }
  if (isWithin(1.3, 1.5)) {
    return 'near';
  }
  return shares.length === 0 || isMini ? 'unlisted' : 'otherCut';
}
