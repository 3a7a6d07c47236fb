import compact from 'lodash/compact';
import meanBy from 'lodash/meanBy';
import { shortFormsOf, titleKeyOf } from '../titleKey';
import { filmLengthFit, isShort, seriesLengthFit } from './lengthFit';
import { isNumbered, tellingKeyOf } from './pairEpisodes';

// A fit says in a word how each clue of ours agrees with one work of the catalogue.

// No season is this long, so such a series is counted through from its first episode.
const LONGEST_SEASON = 40;

const YEAR_OR_QUALITY_TAG = /\(\d{4}\)|\b\d{3,4}p\b/;

export const isSeries = work =>
  ['tvSeries', 'tvMiniSeries'].includes(work.type);

function titleFit({ form, key }, work) {
  if (work.isMainTitle || !['whole', 'respelled'].includes(form)) {
    return form;
  }
  const shortForms = [work.title, work.originalTitle ?? ''].flatMap(
    shortFormsOf,
  );
  if (shortForms.map(titleKeyOf).includes(key)) {
    return 'shortened';
  }
  return form === 'whole' ? 'otherName' : form;
}

function yearFit({ year }, work) {
  if (!work.year) {
    return 'unreleased';
  }
  return year
    ? ['same', 'oneOff', 'twoOff'][Math.abs(year - work.year)] ?? 'wrong'
    : 'unknown';
}

function typeFit({ kind }, work, length) {
  if (kind === 'series') {
    return isSeries(work) ? 'usual' : 'wrong';
  }
  if (isShort(work)) {
    return ['brief', 'unknown'].includes(length) ? 'rare' : 'lessUsual';
  }
  const fitOfType = { movie: 'usual', tvMiniSeries: 'rare', tvSeries: 'wrong' };
  return fitOfType[work.type] ?? 'lessUsual';
}

function episodesFit(ourEpisodes, theirEpisodes) {
  const theirKeys = new Set(compact(theirEpisodes.map(tellingKeyOf)));
  const ourKeys = compact(ourEpisodes.map(tellingKeyOf));
  if (meanBy(ourKeys, key => Number(theirKeys.has(key))) >= 0.5) {
    return 'sameTitles';
  }
  const [ours, theirs] = [ourEpisodes, theirEpisodes].map(episodes =>
    episodes.filter(isNumbered),
  );
  if (ours.length === 0 || theirs.length === 0) {
    return 'unknown';
  }
  const numberOf = ({ season, episode }) => `${season}x${episode}`;
  const theirNumbers = new Set(theirs.map(numberOf));
  const isCountedThrough = [...ours, ...theirs].some(
    ({ episode }) => episode > LONGEST_SEASON,
  );
  const isListed = each =>
    theirNumbers.has(numberOf(each)) ||
    (isCountedThrough && each.episode <= theirs.length);
  const share = meanBy(ours, each => Number(isListed(each)));
  if (share >= 0.85) {
    return 'listed';
  }
  return share >= 0.5 ? 'partlyListed' : 'unlisted';
}

/** The fit of a work that a lookup found. */
export function fitOf(ours, lookup, work, theirEpisodes = []) {
  const isFilm = ours.kind === 'movie';
  const length = isFilm
    ? filmLengthFit(ours, work)
    : seriesLengthFit(ours, work, theirEpisodes);
  return {
    work,
    name: lookup.name,
    isNamedLikeFilm: ours.versions.some(({ name }) =>
      YEAR_OR_QUALITY_TAG.test(name),
    ),
    title: titleFit(lookup, work),
    year: yearFit(lookup, work),
    type: typeFit(ours, work, length),
    length,
    episodes: isFilm ? 'unknown' : episodesFit(ours.episodes, theirEpisodes),
  };
}
