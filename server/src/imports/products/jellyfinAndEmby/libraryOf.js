import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { gatherItems } from './gatherItems';
import { describeItem } from './describeItem';
import { pictureFinder } from './pictures';

// Jellyfin began as a copy of Emby, so the two keep the same things in other tables.
// Each layout is read as `{ accounts, entries, userData, collections, playlists }`.
//
// - An entry is a row of the table of items. Its `kind` is an item's, or 'season' or
//   'folder'. It has its `id`, its `path`, the `parentId` of what it lies in, and the
//   `holderId` of its series or album. A further part or version of a video has that
//   video's `ownerId`. Beside an item's details, it has `providerIds`, `images` as
//   `{ type, path, width, height }`, and `credits` as `{ name, type, role, portrait }`.
// - A row of user data is a viewing, with an `entryId` in place of its `itemKey`.
// - A collection is `{ name, entryIds }`. A playlist has an `id` and `ownerIds` too.

function collectionsByKey(collections, itemsOf) {
  const members = collections.flatMap(({ name, entryIds }) =>
    itemsOf(entryIds).map(item => ({ key: item.id, name })),
  );
  return groupBy(members, 'key');
}

/**
 * Everyone saw a playlist with no owner, so everyone gets it. But many albums come
 * with a file that lists their own tracks, and those would bury the real playlists.
 */
function ownersOf({ ownerIds }, items, accounts) {
  if (ownerIds.length > 0) {
    return ownerIds;
  }
  const isOneAlbum =
    items.every(item => item.kind === 'track' && item.holderId) &&
    uniqBy(items, 'holderId').length === 1;
  return isOneAlbum ? [] : accounts.map(account => account.id);
}

function describePlaylist(playlist, items, accounts) {
  return ownersOf(playlist, items, accounts).map(accountId => ({
    key: playlist.id,
    accountId,
    name: playlist.name,
    itemKeys: items.map(item => item.id),
  }));
}

/** The library that products.js describes, from what was read in the data folder. */
export function libraryOf(read, folder) {
  const { accounts, entries, userData, collections, playlists } = read;
  const gathered = gatherItems(entries);
  const itemOfEntry = new Map(
    gathered.flatMap(({ main, aliases }) =>
      [main, ...aliases].map(entry => [entry.id, main]),
    ),
  );
  const itemsOf = ids => ids.flatMap(id => itemOfEntry.get(id) ?? []);
  const context = {
    entryWith: new Map(entries.map(entry => [entry.id, entry])),
    collectionsOf: collectionsByKey(collections, itemsOf),
    findPicture: pictureFinder(folder),
  };
  return {
    accounts,
    items: gathered.map(({ main, paths }) =>
      describeItem(main, paths, context),
    ),
    viewings: userData
      .filter(row => itemOfEntry.has(row.entryId))
      .filter(row => row.isWatched || row.isFavorite || row.positionSec > 0)
      .map(row => ({
        accountId: row.accountId,
        itemKey: itemOfEntry.get(row.entryId).id,
        isWatched: Boolean(row.isWatched),
        isFavorite: Boolean(row.isFavorite),
        positionSec: row.positionSec,
        playedAt: row.playedAt,
      })),
    playlists: playlists.flatMap(playlist =>
      describePlaylist(playlist, itemsOf(playlist.entryIds), accounts),
    ),
  };
}
