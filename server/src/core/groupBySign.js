import groupBy from 'lodash/groupBy';

/**
 * Groups things by their sign, a list of traits by which one may be known again.
 * A thing that has null for one of those traits is left out.
 */
export const groupBySign = (things, signOf) =>
  groupBy(
    [...things].filter(thing => !signOf(thing).includes(null)),
    thing => JSON.stringify(signOf(thing)),
  );
