import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { aboutKind } from '../../../../contract/kinds';
import {
  isFinished,
  SITTING_GAP_MS,
  UNDATED_MS,
} from '../../../../contract/progressRules';

// A viewing is what one account did with one item: `{ watchedAt, place, plays,
// favoritedAt }`. The place to resume from is `{ positionSec, at }`, and the plays are
// the entries for History. Times are milliseconds, and what never happened is null.

/** Adds the plays that are not of the same sitting as one that is there already. */
function withPlays(plays, morePlays) {
  const all = [...plays];
  for (const at of morePlays) {
    if (all.every(other => Math.abs(other - at) > SITTING_GAP_MS)) {
      all.push(at);
    }
  }
  return all;
}

/** A date in the future is from a wrong clock, and must not win over what is done here. */
function viewingOf(read, item, nowMs) {
  const past = ms => (ms > 0 && ms <= nowMs ? Math.round(ms) : null);
  const dateOf = ms => past(ms) ?? past(read.playedAt) ?? UNDATED_MS;
  const { positionSec } = read;
  const isAtEnd = isFinished(positionSec, item);
  const hasPlayed = read.isWatched || positionSec > 0;
  const dates = [
    hasPlayed && read.playedAt,
    read.watchedAt,
    ...(read.plays ?? []),
  ];
  return {
    watchedAt: read.isWatched || isAtEnd ? dateOf(read.watchedAt) : null,
    place:
      positionSec > 0 && !isAtEnd
        ? { positionSec, at: dateOf(read.playedAt) }
        : null,
    plays: withPlays([], compact(dates.map(past))),
    favoritedAt: read.isFavorite ? dateOf(read.favoritedAt) : null,
  };
}

/**
 * A later viewing only ever adds. So nothing is lost here when the other server
 * loses its history, as it does when it is set up again.
 */
export const joinViewings = (earlier, later) => ({
  watchedAt: max([earlier.watchedAt, later.watchedAt]) ?? null,
  place: later.watchedAt || later.place ? later.place : earlier.place,
  plays: withPlays(earlier.plays, later.plays),
  favoritedAt: earlier.favoritedAt ?? later.favoritedAt,
});

/** One viewing of our `item`, from those that were read for each of its matches. */
function viewingFrom(readViewings, item, nowMs) {
  // A series or an album is watched through its children, so it can only be a favorite.
  const usableOf = read =>
    aboutKind(item.kind).plays
      ? read
      : pick(read, 'isFavorite', 'favoritedAt', 'playedAt');
  const viewings = readViewings.map(read =>
    viewingOf(usableOf(read), item, nowMs),
  );
  const lastActOf = ({ watchedAt, place }) => max([0, watchedAt, place?.at]);
  return sortBy(viewings, lastActOf).reduce(joinViewings);
}

const isBlank = ({ watchedAt, place, plays, favoritedAt }) =>
  !watchedAt && !place && plays.length === 0 && !favoritedAt;

/** `{ itemId, viewing }` for each of our items that one account did anything with. */
export function planViewings(readViewings, oursOfKey, nowMs) {
  const pairs = readViewings.flatMap(read =>
    oursOfKey(read.itemKey).map(ours => ({ read, ours })),
  );
  return Object.values(groupBy(pairs, pair => pair.ours.id))
    .map(ofOneItem => {
      const [{ ours }] = ofOneItem;
      const read = ofOneItem.map(pair => pair.read);
      return { itemId: ours.id, viewing: viewingFrom(read, ours, nowMs) };
    })
    .filter(({ viewing }) => !isBlank(viewing));
}
