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

/** A saved tick is kept if it will do. Null leaves the title to the age limit. */
function pickThatShows(title, limits) {
  const candidates = [
    savedPickOf(title, limits),
    null,
    { isAllowed: true, upToAge: title.minAge ?? 0 },
  ];
  return candidates.find(pick => letsThrough(limits, pick, title.minAge));
}

/** It is null only where the tap undoes a tick that was never saved. */
function pickThatHides(title, limits) {
  const isNeeded =
    savedPickOf(title, limits) ||
    title.minAges.some(minAge => letsThrough(limits, null, minAge));
  return isNeeded ? { isAllowed: false, upToAge: 0 } : null;
}

/** The limits after a tap on a title. A second tap leaves the form unchanged. */
export function toggled(title, limits) {
  const pick = isTicked(title, limits)
    ? pickThatHides(title, limits)
    : pickThatShows(title, limits);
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
