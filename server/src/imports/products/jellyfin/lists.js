import path from 'node:path';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import { hasTable } from '../jellyfinAndEmby/columns';
import { COLLECTION, PLAYLIST } from './entries';
import { idOf } from './values';

const withSlashes = file => (file ?? '').replaceAll('\\', '/');

/** Before version 12, a list names each member in its own data, by id or by path. */
function membersFromData(entries) {
  const ids = new Set(entries.map(entry => entry.id));
  const idAt = new Map(
    entries
      .filter(entry => entry.path)
      .map(entry => [withSlashes(entry.path), entry.id]),
  );
  return list => {
    const folder = path.posix.dirname(withSlashes(list.path));
    return (list.data.LinkedChildren ?? []).map(link =>
      [
        idOf(link.ItemId),
        idAt.get(withSlashes(link.Path)),
        idAt.get(path.posix.join(folder, withSlashes(link.Path))),
        idOf(link.LibraryItemId),
      ].find(id => ids.has(id)),
    );
  };
}

function membersFromTable(db) {
  const linksOf = groupBy(
    db.all('select ParentId, ChildId from LinkedChildren order by SortOrder'),
    link => idOf(link.ParentId),
  );
  return list => (linksOf[list.id] ?? []).map(link => idOf(link.ChildId));
}

/** Before version 10.9, a playlist had no owner, and was shared with whoever made it. */
function ownerIdsOf({ OwnerUserId, Shares }) {
  const ownerId = idOf(OwnerUserId);
  return ownerId ? [ownerId] : compact(Shares?.map(each => idOf(each.UserId)));
}

/** `{ collections, playlists }` from either layout's `table` of items. */
export function readLists(db, table, entries) {
  const membersOf = hasTable(db, 'LinkedChildren')
    ? membersFromTable(db)
    : membersFromData(entries);
  const childrenOf = groupBy(entries, 'parentId');
  const listsOfType = type =>
    db
      .all(
        `select ${table.id} as id, Name as name, Path as path, cast(Data as text) as json
        from ${table.name} where Type = ? and json_valid(json)`,
        type,
      )
      .map(row => ({ ...row, id: idOf(row.id), data: JSON.parse(row.json) }));
  return {
    collections: listsOfType(COLLECTION).map(list => ({
      name: list.name,
      // A collection may also be a real folder, with its films inside.
      entryIds: [
        ...membersOf(list),
        ...(childrenOf[list.id] ?? []).map(entry => entry.id),
      ],
    })),
    playlists: listsOfType(PLAYLIST).map(list => ({
      id: list.id,
      name: list.name,
      entryIds: membersOf(list),
      ownerIds: ownerIdsOf(list.data),
    })),
  };
}
