import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import inRange from 'lodash/inRange';
import max from 'lodash/max';
import min from 'lodash/min';
import range from 'lodash/range';
import { titleKeyOf } from '../titleKey';
import { tellingMinutesOf, usualLengthOf } from './lengthFit';

// An episode of ours is `{ id, season, episode, episodeEnd, title, durationSec }`, where
// the title is null unless it has one of its own. Theirs are the catalogue's.

// IMDb calls an episode "Episode #2.4" or "Episode dated 9 March 2021" until it has a title.
const NO_TITLE = /^Episode (?:#\d+\.\d+$|dated )/;
const ANY_SERIES_HAS_IT = /^(?:pilot|(?:episode|part|chapter) \w+)$/i;

// An episode that is named by its day has the year as its season.
const FIRST_YEAR = 1900;
const DOUBLE_FROM_SHARE = 1.6;

export const realTitleOf = ({ title }) =>
  title && !NO_TITLE.test(title) ? title : null;

/** The key of a title that tells one series from another, or null. */
export const tellingKeyOf = episode =>
  realTitleOf(episode) && !ANY_SERIES_HAS_IT.test(episode.title)
    ? titleKeyOf(episode.title)
    : null;

/** Databases agree on neither the order of specials nor the numbers of daily shows. */
export const isNumbered = ({ season, episode }) =>
  inRange(season, 1, FIRST_YEAR) && episode !== null;

const numbersOf = ({ episode, episodeEnd }) =>
  range(episode, Math.max(episode, episodeEnd ?? 0) + 1);

/** Gives the one episode of theirs that has the title of an episode of ours. */
function titleFinderOf(theirs) {
  const withKey = new Map(Object.entries(groupBy(theirs, tellingKeyOf)));
  return episode => {
    const found = withKey.get(tellingKeyOf(episode));
    return found?.length === 1 ? found[0] : null;
  };
}

function lengthsDiffer(ours, { runtimeMin }) {
  const minutes = tellingMinutesOf(ours) / numbersOf(ours).length;
  return (
    Boolean(minutes && runtimeMin) &&
    !inRange(minutes / runtimeMin, 1 / DOUBLE_FROM_SHARE, DOUBLE_FROM_SHARE)
  );
}

/**
 * The first number of a season that may mean one episode here and another in the
 * catalogue. A double episode is one in some databases and two in others, so the
 * numbers after it count only if our file shows that it is one here too.
 */
function firstUnsureNumber(ours, theirs, findByTitle) {
  const ourCountOf = countBy(ours.flatMap(numbersOf));
  const theirsAt = groupBy(theirs, 'episode');
  const isUnsure = episode =>
    numbersOf(episode).some(
      number =>
        ourCountOf[number] > 1 ||
        theirsAt[number]?.length > 1 ||
        theirsAt[number]?.some(their => lengthsDiffer(episode, their)),
    );
  const isRenumbered = episode =>
    findByTitle(episode) &&
    findByTitle(episode) !== theirsAt[episode.episode]?.[0];
  if (ours.some(isRenumbered)) {
    return 0;
  }
  const usualMin = usualLengthOf(theirs.map(their => their.runtimeMin));
  const isChecked = ({ episode: number }) =>
    ours.some(
      each =>
        each.episode === number &&
        (tellingMinutesOf(each) || (findByTitle(each) && !each.episodeEnd)),
    );
  const uncheckedDoubles = theirs.filter(
    their =>
      their.runtimeMin >= usualMin * DOUBLE_FROM_SHARE && !isChecked(their),
  );
  return min([
    Infinity,
    ...ours.filter(isUnsure).map(({ episode }) => episode),
    ...uncheckedDoubles.map(({ episode }) => episode + 1),
  ]);
}

/** A finished season that is longer here is divided differently, or counted through. */
function isDividedDifferently(ours, theirs) {
  const last = max(theirs.map(({ episode }) => episode));
  const beyond = ours.flatMap(numbersOf).filter(number => number > last);
  // Without lengths, one more may be the second half of an unnoticed double episode.
  const hasLengths = theirs.some(({ runtimeMin }) => runtimeMin);
  return beyond.length > 1 || (beyond[0] === last + 1 && !hasLengths);
}

/**
 * A Map from the id of an episode of ours to the catalogue's episodes that its file
 * holds. A title says which one it is. Numbers count only while nothing speaks against them.
 */
export function pairEpisodes(ourEpisodes, theirEpisodes, { endYear }) {
  const findByTitle = titleFinderOf(theirEpisodes);
  const theirsIn = groupBy(theirEpisodes.filter(isNumbered), 'season');
  const pairs = new Map();
  const seasons = groupBy(ourEpisodes.filter(isNumbered), 'season');
  for (const [season, ours] of Object.entries(seasons)) {
    const theirs = theirsIn[season] ?? [];
    const isFinished = endYear || theirsIn[Number(season) + 1];
    const firstUnsure =
      isFinished && isDividedDifferently(ours, theirs)
        ? 0
        : firstUnsureNumber(ours, theirs, findByTitle);
    const sureAt = groupBy(
      theirs.filter(({ episode }) => episode < firstUnsure),
      'episode',
    );
    for (const episode of ours) {
      const held = numbersOf(episode).map(number => sureAt[number]?.[0]);
      if (held.every(Boolean)) {
        pairs.set(episode.id, held);
      }
    }
  }
  for (const episode of ourEpisodes) {
    if (!pairs.has(episode.id) && findByTitle(episode)) {
      pairs.set(episode.id, [findByTitle(episode)]);
    }
  }
  return pairs;
}
