import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';
import {
  unpackImages,
  unpackPortrait,
  unpackProviderIds,
  USER_DATA_COLUMNS,
} from '../jellyfinAndEmby/columns';
import { PERSON, readEntries } from './entries';
import { readLists } from './lists';
import { userDataKeysOf } from './userDataKeys';
import { idOf, msOf } from './values';

const ITEMS = { name: 'TypedBaseItems', id: 'guid' };

function readCredits(db) {
  const portraitOf = new Map(
    db
      .all(
        'select Name, Images from TypedBaseItems where type = ? and Images is not null',
        PERSON,
      )
      .map(person => [person.Name, unpackPortrait(person.Images)]),
  );
  const rows = db.all(`
    select ItemId, json_group_array(json_array(Name, PersonType, Role) order by ListOrder) as credits
    from People group by ItemId`);
  return new Map(
    rows.map(row => [
      idOf(row.ItemId),
      JSON.parse(row.credits).map(([name, type, role]) => ({
        name,
        type,
        role,
        portrait: portraitOf.get(name),
      })),
    ]),
  );
}

function readItems(db, { isPreview }) {
  const creditsOf = isPreview ? new Map() : readCredits(db);
  const rowOf = keyBy(
    db.all(
      'select guid, ProviderIds, Images, UserDataKey from TypedBaseItems where type <> ?',
      PERSON,
    ),
    row => idOf(row.guid),
  );
  return readEntries(db, ITEMS, id => ({
    providerIds: unpackProviderIds(rowOf[id].ProviderIds),
    images: unpackImages(rowOf[id].Images),
    storedKey: rowOf[id].UserDataKey,
    credits: creditsOf.get(id) ?? [],
  }));
}

/** These rows name no item, only a key. They stay behind when their user is deleted. */
function readUserData(db, usersDb, entries) {
  const accountIdOf = new Map(
    usersDb
      .all('select Id, InternalId from Users')
      .map(user => [user.InternalId, idOf(user.Id)]),
  );
  const rows = db
    .all(
      `select key, userId, lastPlayedDate, ${USER_DATA_COLUMNS} from UserDatas`,
    )
    .filter(row => accountIdOf.has(row.userId));
  const rowsUnder = new Map(Object.entries(groupBy(rows, 'key')));
  return [...userDataKeysOf(entries)].flatMap(([entryId, keys]) => {
    const bestFirst = keys.flatMap(key => rowsUnder.get(key) ?? []);
    return uniqBy(bestFirst, 'userId').map(row => ({
      entryId,
      accountId: accountIdOf.get(row.userId),
      playedAt: msOf(row.lastPlayedDate),
      ...row,
    }));
  });
}

/** Before version 10.11, the library is in library.db, and its users in jellyfin.db. */
export function readOldLayout(db, usersDb, options) {
  const entries = readItems(db, options);
  return {
    entries,
    userData: readUserData(db, usersDb, entries),
    ...readLists(db, ITEMS, entries),
  };
}
