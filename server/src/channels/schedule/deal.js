import { groupsBy } from './groupsBy';
import { sample } from './random';

// A large pool is dealt so many at a time, since a week plays only a little of it.
const HAND_SIZE = 500;

const byPlace = placed =>
  placed.sort((one, other) => one.place - other.place).map(({ item }) => item);

/** Spaces each series or album evenly among the rest, from a random offset. */
function spreadOut(items, random) {
  const placed = [];
  const groups = groupsBy(items, item => item.parentId ?? item.kind);
  for (const group of groups.values()) {
    const offset = random();
    group.forEach((item, at) =>
      placed.push({ item, place: (at + offset) / group.length }),
    );
  }
  return byPlace(placed);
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

/**
 * A hand of the items that have yet to have their turn, in a shuffled order.
 * New arrivals come first, and then have half of the time.
 */
export function deal({ pool, round, isNew, random }) {
  const handOf = (items, wanted) =>
    spreadOut(sample(items, { count: HAND_SIZE, random, wanted }), random);
  const usual = handOf(
    pool,
    item => !round.hasHadTurn(item.id) && !isNew(item),
  );
  const arrivals = pool.filter(isNew);
  return arrivals.length > 0 ? sharingTime([handOf(arrivals), usual]) : usual;
}
