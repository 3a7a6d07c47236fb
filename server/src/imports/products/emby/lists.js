import groupBy from 'lodash/groupBy';
import { TYPE } from './entries';

/** Each list of a type, with the members that `membersQuery` gives it. */
function readLists(db, type, membersQuery) {
  const membersOf = groupBy(db.all(membersQuery), 'listId');
  return db
    .all(
      `select cast(Id as text) as id, Name as name, IsPublic as isPublic
      from MediaItems where type = ?`,
      type,
    )
    .map(list => ({
      ...list,
      entryIds: (membersOf[list.id] ?? []).map(({ id }) => String(id)),
    }));
}

/** A collection's members are linked to it or, in older libraries, listed in it. */
export const readCollections = db =>
  readLists(
    db,
    TYPE.collection,
    `select LinkedId as listId, ItemId as id from ItemLinks2
    where LinkedId in (select Id from MediaItems where type = ${TYPE.collection})
    union select ListId, ListItemId from ListItems`,
  );

/** A playlist's owner has the highest share in it. A private one with no owner is nobody's. */
export function readPlaylists(db) {
  const sharesOf = groupBy(
    db.all(`
      select ItemId, UserId, ShareLevel from UserItemShares
      where ShareLevel > 0 order by ShareLevel desc`),
    'ItemId',
  );
  const ownerIdsIn = (shares = []) =>
    shares
      .filter(share => share.ShareLevel === shares[0].ShareLevel)
      .map(share => String(share.UserId));
  return readLists(
    db,
    TYPE.playlist,
    'select ListId as listId, ListItemId as id from ListItems order by ListItemOrder',
  )
    .map(list => ({ ...list, ownerIds: ownerIdsIn(sharesOf[list.id]) }))
    .filter(list => list.isPublic || list.ownerIds.length > 0);
}
