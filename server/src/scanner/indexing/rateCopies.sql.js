import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import sql from 'sql-template-tag';
import { findItems, rateAtLeast, withDetails } from '../../details/details.sql';
import { hasCorrectedRating } from '../../details/layDetails';

const MOST_COPIES = 10;

/** Pairs each file's item with the item of any file that has its name and content. */
const findTwins = (db, sourceId, paths) =>
  db.many(sql`
    select own_version.item_id, twin_version.item_id as twin_id
    from files own
    join versions own_version on own_version.id = own.version_id
    cross join lateral (
      select version_id, path from files
      where partial_hash = own.partial_hash and id <> own.id limit ${MOST_COPIES}
    ) twin
    join versions twin_version on twin_version.id = twin.version_id
    where exists (select from profiles where age_limit is not null)
      and own.source_id = ${sourceId} and own.path = any(${paths})
      and split_part(twin.path, '/', -1) = split_part(own.path, '/', -1)`);

/**
 * An unrated copy that this scan has found takes the rating that the owner gave the
 * original. Either of the two may be the one whose file is among these `paths`.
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
        isNewAndUnrated(copy) && hasCorrectedRating(original),
    )
    .map(([{ id }, { ageRating, minAge }]) => ({ id, ageRating, minAge }));
  await rateAtLeast(db, ratings);
}
