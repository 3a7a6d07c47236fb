import union from 'lodash/union';
import { groupsBy } from './groupsBy';
import { strandOf } from './streak';

/** A new film or song need not wait for its place, as an episode or a pick must. */
function withArrivalsFirst(items, isNew) {
  const isOfAKind = strandOf(items[0]) === items[0].kind;
  const arrivals = isOfAKind ? items.filter(isNew) : [];
  return arrivals.length > 0 ? union(arrivals, items) : items;
}

/** The order "In order"; see picker.js. Each strand keeps the pool's order, and they take turns. */
export function inTurns({ pool, round, streak, isNew }) {
  const groups = groupsBy(pool, strandOf);
  const turns = new Map([...groups.keys()].map((name, turn) => [name, turn]));
  const strands = [...groups.values()].map(items => ({
    items: withArrivalsFirst(items, isNew),
    at: 0,
  }));

  function nextIn(strand) {
    const { items } = strand;
    while (strand.at < items.length && round.hasHadTurn(items[strand.at].id)) {
      strand.at++;
    }
    return items[strand.at];
  }

  function upNext() {
    const lastTurn = turns.get(streak.strand) ?? -1;
    const firstTurn = streak.isUnfinished() ? lastTurn : lastTurn + 1;
    let item;
    for (let step = 0; !item && step < strands.length; step++) {
      item = nextIn(strands[(firstTurn + step) % strands.length]);
    }
    return item;
  }

  return {
    isSpent: () => !upNext(),
    take(fits) {
      const item = upNext();
      return fits(item) ? item : undefined;
    },
    // Nothing jumps the queue, however long the wait.
    takeSpare: () => undefined,
  };
}
