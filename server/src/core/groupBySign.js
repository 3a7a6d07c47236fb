import groupBy from 'lodash/groupBy';

/**
 * Groups things by their sign: a list of values that may identify one, such as its
 * title and date. A thing whose sign holds a null is left out.
 */
export const groupBySign = (things, signOf) =>
  groupBy(
    [...things].filter(thing => !signOf(thing).includes(null)),
    thing => JSON.stringify(signOf(thing)),
  );
