import partition from 'lodash/partition';
import takeRightWhile from 'lodash/takeRightWhile';
import { groupsBy } from './groupsBy';
import { sample } from './random';

// Of a round of more items than this, about so many are put in order at a time.
const BATCH_SIZE = 5000;

/** How many others a shuffle plays between two plays of an item: a third of the pool. */
export const restFor = pool =>
  Math.min(Math.ceil(pool.length / 3), pool.length - 1);

const byPlace = placed =>
  placed.sort((one, other) => one.place - other.place).map(({ item }) => item);

/** Each series or album is spaced evenly over the round, from a random offset. */
function spreadOut(items, random) {
  const share = Math.min(1, BATCH_SIZE / items.length);
  const groups = groupsBy(items, item => item.parentId ?? item.kind);
  return byPlace(
    [...groups.values()].flatMap(group => {
      const offset = random();
      const count = Math.ceil(group.length * share - offset);
      return sample(group, count, random).map((item, index) => ({
        item,
        place: (index + offset) / group.length,
      }));
    }),
  );
}

/** Weaves lists together so that each has an equal share of the time while it lasts. */
const sharingTime = lists =>
  byPlace(
    lists.flatMap(items => {
      let endMs = 0;
      return items.map(item => {
        endMs += item.lengthMs;
        return { item, place: endMs - item.lengthMs };
      });
    }),
  );

/** The series that played last in this round, and how many of it played in a row. */
function streakUnderWay(pool, round) {
  const playedIds = [...round.played];
  const parentId = pool.find(item => item.id === playedIds.at(-1))?.parentId;
  const series = parentId
    ? pool.filter(item => item.parentId === parentId)
    : [];
  const ids = new Set(series.map(item => item.id));
  return {
    parentId,
    count: takeRightWhile(playedIds, id => ids.has(id)).length,
  };
}

/** The order "Shuffle"; see picker.js. New arrivals come first, for half of the time. */
export function shuffled({ pool, inARowOf, round, aired, isNew, random }) {
  const unplayed = pool.filter(item => !round.hasHadTurn(item.id));
  const queue = sharingTime(
    partition(unplayed, isNew).map(items => spreadOut(items, random)),
  );
  // After an edit, all that is left of the round may have played lately.
  const fullRest = restFor(pool);
  const canRest = queue.some(item => round.playsSince(item.id) >= fullRest);
  const rest = canRest ? fullRest : 0;
  let { parentId, count } = streakUnderWay(pool, round);

  const isRested = item => round.playsSince(item.id) >= rest;
  // Another block, or a stand-in's slot, may have played it meanwhile.
  const isFresh = item => aired.playsSince(item.id) >= rest;
  const continuesStreak = item => item.parentId === parentId;

  function placeOfBest(fits) {
    const mayPlay = item => fits(item) && isRested(item);
    const wishes = [
      ...(count % inARowOf(parentId) === 0 ? [] : [continuesStreak]),
      isFresh,
      () => true,
    ];
    for (const wish of wishes) {
      const place = queue.findIndex(item => wish(item) && mayPlay(item));
      if (place !== -1) {
        return place;
      }
    }
    return null;
  }

  return {
    isSpent: () => !queue.some(isRested),
    take(fits) {
      const place = placeOfBest(fits);
      if (place === null) {
        return null;
      }
      const [item] = queue.splice(place, 1);
      count = item.parentId === parentId ? count + 1 : 1;
      parentId = item.parentId;
      return item;
    },
  };
}
