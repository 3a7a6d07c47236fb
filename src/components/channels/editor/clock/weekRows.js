import {
  DAY_NAMES,
  MINUTES_A_DAY,
  MINUTES_A_WEEK,
  weekOf,
} from '../../../../../contract/channelBlocks';

/**
 * The seven days, each a list of `{ block, fromMin, toMin }` counted from its own
 * midnight. A block that crosses midnight is on two days, and Sunday's ends on Monday.
 */
export function weekRowsOf(blocks) {
  const spans = weekOf(blocks);
  const lastWeek = spans.map(span => ({
    ...span,
    fromMin: span.fromMin - MINUTES_A_WEEK,
    toMin: span.toMin - MINUTES_A_WEEK,
  }));
  return DAY_NAMES.map((_, at) => {
    const midnight = at * MINUTES_A_DAY;
    return [...lastWeek, ...spans]
      .map(({ block, fromMin, toMin }) => ({
        block,
        fromMin: Math.max(fromMin - midnight, 0),
        toMin: Math.min(toMin - midnight, MINUTES_A_DAY),
      }))
      .filter(({ fromMin, toMin }) => fromMin < toMin);
  });
}
