import isEqual from 'lodash/isEqual';
import { letsThrough } from '../../../../contract/profileLimits';
import { OLDEST_RATED_AGE } from '../../../../contract/ratings';
import {
  formatCount,
  formatNumber,
} from '../../../../contract/wording/formatText';

// `limits` are those of the form, with its `newPicks` and `clearsPicks`. A `title` is
// as the server previews it: with its saved `pick`, and the `minAges` of its parts.

const savedPickOf = (title, { clearsPicks }) =>
  clearsPicks ? null : title.pick;

function pickOf(title, limits) {
  const newPick = limits.newPicks?.find(({ itemId }) => itemId === title.id);
  if (!newPick) {
    return savedPickOf(title, limits);
  }
  return newPick.isAllowed === null ? null : newPick;
}

export const isTicked = (title, limits) =>
  letsThrough(limits, pickOf(title, limits), title.minAge);

const isUnread = title => title.minAge > OLDEST_RATED_AGE;

/** An NFO file that could not be read may hold any rating, so no tick gets past it. */
export const canBeTicked = (title, { ageLimit }) =>
  ageLimit === null || !isUnread(title);

/** The pick that shows or hides a title, or null if the age limit already does that. */
function pickThatGives(isAllowed, title, limits) {
  const passes = minAge => letsThrough(limits, null, minAge);
  const isNeeded = isAllowed
    ? !passes(title.minAge)
    : title.minAges.some(passes);
  const upToAge = isAllowed ? title.minAge ?? 0 : 0;
  return isNeeded ? { isAllowed, upToAge } : null;
}

/** The limits after a tap on a title. A second tap leaves the form unchanged. */
export function toggled(title, limits) {
  const pick = pickThatGives(!isTicked(title, limits), title, limits);
  const newPicks = (limits.newPicks ?? []).filter(
    ({ itemId }) => itemId !== title.id,
  );
  if (!isEqual(pick, savedPickOf(title, limits))) {
    newPicks.push({ itemId: title.id, isAllowed: null, ...pick });
  }
  return { ...limits, newPicks: newPicks.length > 0 ? newPicks : undefined };
}

const picksIn = (profile, { newPicks = [], clearsPicks }) => [
  ...(clearsPicks ? [] : Object.values(profile?.picks ?? {})),
  ...newPicks,
];

export const hasPicks = (profile, limits) =>
  picksIn(profile, limits).length > 0;

export const hidesAny = (profile, limits) =>
  picksIn(profile, limits).some(pick => pick.isAllowed === false);

export function ratingOf(title) {
  if (isUnread(title)) {
    return 'Unknown';
  }
  return title.minAge === null
    ? 'Unrated'
    : title.ageRating ?? `Age ${title.minAge}`;
}

/** What the tick alone does not tell, if anything. */
export function remarkOn(title, limits) {
  const pick = pickOf(title, limits);
  const isSeen = isTicked(title, limits);
  if (!canBeTicked(title, limits)) {
    return "Its NFO file can't be read";
  }
  if (pick?.isAllowed && !isSeen) {
    return 'Rated since you ticked it';
  }
  if (title.minAges.some(age => letsThrough(limits, pick, age) !== isSeen)) {
    const parts = title.kind === 'series' ? 'episodes' : 'extras';
    return `Some ${parts} are ${isSeen ? 'hidden' : 'shown'}`;
  }
  return null;
}

/** "Mia will see 3 of 148 movies and 0 of 13 series." */
export function describeSeen(name, { movies, series }) {
  const shareOf = ({ seenCount, total }, ...names) =>
    total > 0 &&
    `${formatNumber(seenCount)} of ${formatCount(total, ...names)}`;
  const shares = [
    shareOf(movies, 'movie'),
    shareOf(series, 'series', 'series'),
  ].filter(Boolean);
  return shares.length > 0
    ? `${name.trim() || 'This profile'} will see ${shares.join(' and ')}.`
    : 'The library has no movies or series yet.';
}

export function describeRatedSince(count) {
  const [has, is] = count === 1 ? ['has', 'is'] : ['have', 'are'];
  return `${formatCount(
    count,
    'ticked title',
  )} ${has} since been rated for older viewers, and ${is} hidden.`;
}
