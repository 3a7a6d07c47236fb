import minBy from 'lodash/minBy';
import once from 'lodash/once';
import { deal } from './deal';
import { findAny } from './random';
import { strandOf } from './streak';

/** How many others a shuffle plays between two plays of an item: a third of the pool. */
export const restFor = pool =>
  Math.min(Math.ceil(pool.length / 3), pool.length - 1);

/** The order "Shuffle"; see picker.js. It passes over what is too long or has not had its rest. */
export function shuffled({ pool, round, streak, aired, isNew, random }) {
  const hand = deal({ pool, round, isNew, random });
  const rest = restFor(pool);

  const isRested = item => round.log.playsSince(item.id) >= rest;
  const isDue = item => !round.hasHadTurn(item.id) && isRested(item);
  // Another mix of the channel, or a stand-in's slot, may have played it meanwhile.
  const isFresh = item => aired.playsSince(item.id) >= rest;

  function fromHand(wanted) {
    const at = hand.findIndex(item => wanted(item) && isRested(item));
    return at === -1 ? undefined : hand.splice(at, 1)[0];
  }

  const fromPool = wanted => findAny(pool, wanted, random);

  function nextInARow(fits) {
    const follows = item => strandOf(item) === streak.strand && fits(item);
    return fromHand(follows) ?? fromPool(item => follows(item) && isDue(item));
  }

  // This spares a search of a large pool at every gap that nothing in it fits.
  const shortest = once(() => minBy(pool, item => item.lengthMs));

  function takeSpare(fits) {
    if (!fits(shortest())) {
      return undefined;
    }
    return (
      fromPool(item => fits(item) && isDue(item)) ??
      fromPool(item => fits(item) && isRested(item))
    );
  }

  return {
    isSpent: () => !hand.some(isRested),
    take: fits =>
      (streak.isUnfinished() ? nextInARow(fits) : undefined) ??
      fromHand(item => fits(item) && isFresh(item)) ??
      fromHand(fits),
    takeSpare,
  };
}
