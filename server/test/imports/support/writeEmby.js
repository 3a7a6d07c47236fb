import path from 'node:path';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import {
  entriesOf,
  ITEM_COLUMNS,
  itemColumnsOf,
  packedColumnsOf,
  personKeyOf,
  playedAtOf,
  userDataColumnsOf,
  writeImages,
} from './jellyfinAndEmby';
import { writeDatabase } from './sqlite';

const USERS_SCHEMA =
  'create table LocalUsersv2 (Id integer primary key, data);';

const SCHEMA = `
  create table MediaItems (Id integer primary key, type int, ParentId int,
    SeriesId int, AlbumId int, UserDataKeyId int, DateCreated int, LockedFields text,
    ProviderIds text, Images text, IsPublic int, ${ITEM_COLUMNS});
  create table ItemLinks2 (ItemId int, Type int, LinkedId int, LinkOrder int);
  create table ItemPeople2 (ItemId int, PersonId int, Role text, PersonType int,
    ListOrder int);
  create table ListItems (ListId int, ListItemId int, ListItemOrder int);
  create table UserItemShares (UserId int, ItemId int, ShareLevel int);
  create table UserDatas (UserDataKeyId int, userId int, played int, isFavorite int,
    playbackPositionTicks int, LastPlayedDateInt int, HideFromResume int);`;

const TYPE = {
  folder: 3,
  movie: 5,
  series: 6,
  season: 7,
  episode: 8,
  collection: 9,
  album: 10,
  track: 11,
  artist: 13,
  musicVideo: 14,
  homeVideo: 15,
  playlist: 16,
  genres: 21,
  person: 23,
  studios: 29,
};
const LINK = { genres: 2, studios: 3, collection: 6 };
const LABELS = ['genres', 'studios'];
const ROLES = [
  'actor',
  'director',
  'writer',
  'producer',
  'guestStar',
  'composer',
];
const OWNER_SHARE = 10_000;

const secondsOf = ms => ms && Math.round(ms / 1000);

const labelsOf = (items = []) =>
  LABELS.flatMap(kind =>
    uniq(items.flatMap(item => item[kind] ?? [])).map(title => ({
      key: kind + title,
      kind,
      title,
    })),
  );

/** Each version of a film is a row of its own. They share their user data. */
function writeEntry(entry, { insert, folder, idOf }) {
  const [, ...furtherFiles] = entry.paths ?? [];
  const row = {
    type: TYPE[entry.kind],
    ParentId: entry.kind === 'track' ? null : idOf(entry.parentKey),
    AlbumId: ['track', 'episode'].includes(entry.kind)
      ? idOf(entry.parentKey)
      : null,
    SeriesId: idOf(entry.seriesKey),
    UserDataKeyId: idOf(`user data ${entry.key}`),
    DateCreated: secondsOf(entry.addedAt),
    SortName: entry.sortAs ?? entry.title?.replace(/^The /, ''),
    IsPublic: entry.kind === 'playlist' && !entry.accountId,
    ...itemColumnsOf(entry),
    ...packedColumnsOf(entry, entry.images ?? writeImages(folder, entry)),
    ...entry.columns,
  };
  insert('MediaItems', { ...row, Id: idOf(entry.key) });
  for (const file of furtherFiles) {
    insert('MediaItems', { ...row, Id: idOf(file), Path: file });
  }
}

function writeLinks(entry, { insert, idOf }) {
  const ItemId = idOf(entry.key);
  const link = (Type, key, LinkOrder) =>
    insert('ItemLinks2', { ItemId, Type, LinkedId: idOf(key), LinkOrder });
  for (const kind of LABELS) {
    entry[kind]?.forEach((title, n) => link(LINK[kind], kind + title, n));
  }
  entry.collections?.forEach((title, n) =>
    link(LINK.collection, `collection ${title}`, n),
  );
  entry.people?.forEach((person, ListOrder) =>
    insert('ItemPeople2', {
      ItemId,
      PersonId: idOf(personKeyOf(person)),
      Role: person.character,
      PersonType: ROLES.indexOf(person.role),
      ListOrder,
    }),
  );
}

function writePlaylist({ key, accountId, itemKeys }, { insert, idOf }) {
  const ListId = idOf(key);
  itemKeys.forEach((itemKey, ListItemOrder) =>
    insert('ListItems', { ListId, ListItemId: idOf(itemKey), ListItemOrder }),
  );
  if (accountId) {
    insert('UserItemShares', {
      UserId: accountId,
      ItemId: ListId,
      ShareLevel: OWNER_SHARE,
    });
  }
}

/** As writeJellyfin, for Emby 4.8 and later. The accounts' ids are whole numbers. */
export function writeEmby(folder, library) {
  writeDatabase(path.join(folder, 'data/users.db'), USERS_SCHEMA, insert =>
    library.accounts?.forEach(({ id, name }) =>
      insert('LocalUsersv2', { Id: id, data: JSON.stringify({ Name: name }) }),
    ),
  );
  let lastId = 0;
  const idOf = memoize(key => key && ++lastId);
  writeDatabase(path.join(folder, 'data/library.db'), SCHEMA, insert => {
    const context = { insert, folder, idOf };
    for (const entry of [...entriesOf(library), ...labelsOf(library.items)]) {
      writeEntry(entry, context);
      writeLinks(entry, context);
      if (entry.kind === 'playlist') {
        writePlaylist(entry, context);
      }
    }
    for (const viewing of library.viewings ?? []) {
      insert('UserDatas', {
        UserDataKeyId: idOf(`user data ${viewing.itemKey}`),
        userId: viewing.accountId,
        LastPlayedDateInt: secondsOf(playedAtOf(viewing)),
        ...userDataColumnsOf(viewing),
      });
    }
  });
  return folder;
}
