import path from 'node:path';
import upperFirst from 'lodash/upperFirst';
import {
  hexIdOf,
  packedColumnsOf,
  playedAtOf,
  userDataColumnsOf,
  writeImages,
} from './jellyfinAndEmby';
import {
  guidOf,
  JELLYFIN_COLUMNS,
  jellyfinColumnsOf,
  jellyfinEntriesOf,
  ownerDataOf,
  timeOf,
  USERS_SCHEMA,
  writeUsers,
} from './jellyfinRows';
import { writeDatabase } from './sqlite';

const SCHEMA = `
  create table TypedBaseItems (guid primary key, type text, data blob,
    ProviderIds text, Images text, UserDataKey text, ${JELLYFIN_COLUMNS});
  create table People (ItemId, Name text, Role text, PersonType text, ListOrder int);
  create table UserDatas (key text, userId int, played int, isFavorite int,
    playbackPositionTicks int, lastPlayedDate text);`;

function bytesOf(key) {
  const bytes = Buffer.from(hexIdOf(key), 'hex');
  bytes.subarray(0, 4).swap32();
  bytes.subarray(4, 8).swap16();
  return bytes;
}

function listDataOf(list, pathOf) {
  const LinkedChildren = list.itemKeys.map(key =>
    pathOf.get(key)
      ? { Path: pathOf.get(key) }
      : { LibraryItemId: hexIdOf(key) },
  );
  const data = { ...ownerDataOf(list), LinkedChildren, ...list.data };
  return Buffer.from(JSON.stringify(data));
}

function writeEntries(insert, folder, entries) {
  const pathOf = new Map(entries.map(entry => [entry.key, entry.paths?.[0]]));
  for (const entry of entries) {
    const guid = bytesOf(entry.key);
    insert('TypedBaseItems', {
      guid,
      Data: entry.itemKeys && listDataOf(entry, pathOf),
      UserDataKey: guidOf(entry.key),
      ...jellyfinColumnsOf(entry, bytesOf),
      ...packedColumnsOf(entry, entry.images ?? writeImages(folder, entry)),
      ...entry.columns,
    });
    entry.people?.forEach(({ name, role, character }, ListOrder) =>
      insert('People', {
        ItemId: guid,
        Name: name,
        Role: character,
        PersonType: upperFirst(role),
        ListOrder,
      }),
    );
  }
}

/** As writeJellyfin, for Jellyfin 10.10. A playlist may have more `data`. */
export function writeOldJellyfin(folder, library) {
  const { accounts = [], viewings = [] } = library;
  writeDatabase(path.join(folder, 'data/jellyfin.db'), USERS_SCHEMA, insert =>
    writeUsers(insert, library),
  );
  writeDatabase(path.join(folder, 'data/library.db'), SCHEMA, insert => {
    writeEntries(insert, folder, jellyfinEntriesOf(library));
    for (const viewing of viewings) {
      const playedAt = timeOf(playedAtOf(viewing));
      insert('UserDatas', {
        key: viewing.userDataKey ?? guidOf(viewing.itemKey),
        userId: accounts.findIndex(({ id }) => id === viewing.accountId) + 1,
        lastPlayedDate: playedAt && `${playedAt}Z`,
        ...userDataColumnsOf(viewing),
      });
    }
  });
  return folder;
}
