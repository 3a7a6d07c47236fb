import groupBy from 'lodash/groupBy';
import { aboutKind } from '../../../../contract/kinds';

/** Weaves groups into one list, by `placeOf(group)(index)` of each item. */
function weave(groups, placeOf) {
  return groups
    .flatMap(group => {
      const placeAt = placeOf(group);
      return group.map((item, index) => ({ item, place: placeAt(index) }));
    })
    .sort((one, other) => one.place - other.place)
    .map(({ item }) => item);
}

/** Each series or album is spaced evenly over the round, from a random offset. */
function shuffled(items, { last, random }) {
  const groups = Object.values(
    groupBy(items, item => item.parentId ?? item.kind),
  ).map(group => weave([group], () => random));
  const round = weave(groups, group => {
    const offset = random();
    return index => (index + offset) / group.length;
  });
  return round.length > 1 && round[0] === last
    ? [round[1], round[0], ...round.slice(2)]
    : round;
}

const strandOf = item =>
  aboutKind(item.kind).isEpisode ? item.parentId : item.kind;

/** Each series, and each other kind, keeps the pool's order and takes its turn. */
function inTurns(items, { pool, last }) {
  const byStrand = groupBy(items, strandOf);
  const strands = [...new Set(pool.map(strandOf))];
  const isMidRound = last && items.length < pool.length;
  const first = isMidRound ? strands.indexOf(strandOf(last)) + 1 : 0;
  const turns = [...strands.slice(first), ...strands.slice(0, first)];
  return weave(
    turns.map(strand => byStrand[strand] ?? []),
    () => index => index,
  );
}

/**
 * For each order, `(items, { pool, last, random })` arranges what is left of a
 * round. `last` is the item of the pool that plays just before, if any.
 */
export const ARRANGE = { shuffle: shuffled, sequential: inTurns };
