import groupBy from 'lodash/groupBy';

/**
 * Gives a function that finds the rows with a key. Another server's keys can be any
 * text, and a plain object would have something under "constructor".
 */
export function groupsBy(rows, field) {
  const groups = new Map(Object.entries(groupBy(rows, field)));
  return key => groups.get(key) ?? [];
}
