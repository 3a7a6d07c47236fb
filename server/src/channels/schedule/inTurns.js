import takeRightWhile from 'lodash/takeRightWhile';
import { aboutKind } from '../../../../contract/kinds';
import { groupsBy } from './groupsBy';

function strandOf({ kind, parentId, isHandPicked }) {
  if (isHandPicked) {
    return 'picked';
  }
  return aboutKind(kind).isEpisode ? parentId : kind;
}

/** The strand that played last in this round, and how many of it played in a row. */
function turnUnderWay(strands, pool, round) {
  const playedIds = [...round.played];
  const last = pool.find(item => item.id === playedIds.at(-1));
  if (!last) {
    return { strand: null, count: 0 };
  }
  const strand = strandOf(last);
  const ids = new Set(strands.get(strand).map(item => item.id));
  return { strand, count: takeRightWhile(playedIds, id => ids.has(id)).length };
}

/**
 * The order "In order"; see picker.js. Each series, what was hand-picked, and each other
 * kind is a strand, which keeps the pool's order and takes its turn.
 */
export function inTurns({ pool, inARowOf, round }) {
  const strands = groupsBy(pool, strandOf);
  const names = [...strands.keys()];
  let { strand, count } = turnUnderWay(strands, pool, round);
  // The strands that have items left, with the one whose turn is next at the front.
  const at = names.indexOf(strand) + (count % inARowOf(strand) === 0 ? 1 : 0);
  const waiting = [...names.slice(at), ...names.slice(0, at)]
    .map(name => strands.get(name).filter(item => !round.hasHadTurn(item.id)))
    .filter(items => items.length > 0)
    .map(items => items.reverse());

  return {
    isSpent: () => waiting.length === 0,
    take(fits) {
      const [items] = waiting;
      if (!fits(items.at(-1))) {
        return null;
      }
      const item = items.pop();
      count = strandOf(item) === strand ? count + 1 : 1;
      strand = strandOf(item);
      if (items.length === 0) {
        waiting.shift();
      } else if (count % inARowOf(strand) === 0) {
        waiting.push(waiting.shift());
      }
      return item;
    },
  };
}
