import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import sql from 'sql-template-tag';
import { findItems, rateAtLeast, withDetails } from '../../details/details.sql';
import { hasCorrectedRating } from '../../details/layDetails';
import { twinsOf } from './twins.sql';

const findTwins = (db, sourceId, paths) =>
  db.many(sql`
    select * from (${twinsOf(sourceId, paths)}) twins
    where exists (select from profiles where age_limit is not null)`);

const isRatedByImport = item =>
  [item, item.parent]
    .flatMap(each => [each?.origins.import, each?.origins.catalogue])
    .some(origin => origin && 'minAge' in origin);

/**
 * An unrated copy that this scan has found takes the rating that the owner or an import
 * gave the original. Either of the two may be the one whose file is among these `paths`.
 */
export async function rateCopies(db, paths, { sourceId, foundAt }) {
  const pairs = (await findTwins(db, sourceId, paths)).flatMap(twins => [
    [twins.itemId, twins.twinId],
    [twins.twinId, twins.itemId],
  ]);
  if (pairs.length === 0) {
    return;
  }
  const items = await findItems(db, pairs.flat());
  const itemOfId = keyBy(items.map(withDetails), 'id');
  const isNewAndUnrated = item =>
    item.sourceId === sourceId &&
    isEqual(item.foundAt, foundAt) &&
    item.minAge === null &&
    item.kind !== 'extra';
  const ratings = pairs
    .map(ids => ids.map(id => itemOfId[id]))
    .filter(
      ([copy, original]) =>
        isNewAndUnrated(copy) &&
        (hasCorrectedRating(original) || isRatedByImport(original)),
    )
    .map(([{ id }, { ageRating, minAge }]) => ({ id, ageRating, minAge }));
  await rateAtLeast(db, ratings);
}
