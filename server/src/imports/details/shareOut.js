import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

/**
 * Deals the ids of `items` into at most `count` shares of about one size. A parent
 * changes its children too, so they are all in one share.
 */
export function shareOut(items, count) {
  const families = groupBy(items, item => item.parentId ?? item.id);
  const shares = times(count, () => []);
  for (const family of sortBy(Object.values(families), each => -each.length)) {
    minBy(shares, 'length').push(...family.map(item => item.id));
  }
  return shares.filter(share => share.length > 0);
}
