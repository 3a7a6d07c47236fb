import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { USER_DATA_COLUMNS } from '../jellyfinAndEmby/columns';
import { PERSON, readEntries } from './entries';
import { readLists } from './lists';
import { userDataKeysOf } from './userDataKeys';
import { idOf, msOf } from './values';

const ITEMS = { name: 'BaseItems', id: 'Id' };

const byItem = rows => groupBy(rows, row => idOf(row.ItemId));

function readPeople(db) {
  const portraits = db.all(
    `select person.Name, image.Path
    from BaseItems person join BaseItemImageInfos image on image.ItemId = person.Id
    where person.Type = ? and image.ImageType = 0`,
    PERSON,
  );
  const portraitOf = new Map(portraits.map(row => [row.Name, row.Path]));
  return new Map(
    db
      .all('select Id, Name, PersonType from Peoples')
      .map(({ Id, Name, PersonType }) => [
        Id,
        { name: Name, type: PersonType, portrait: portraitOf.get(Name) },
      ]),
  );
}

function readCredits(db) {
  const personWith = readPeople(db);
  const rows = db.all(`
    select ItemId, json_group_array(json_array(PeopleId, Role) order by ListOrder) as credits
    from PeopleBaseItemMap group by ItemId`);
  return new Map(
    rows.map(row => [
      idOf(row.ItemId),
      JSON.parse(row.credits).map(([personId, role]) => {
        const { name, type, portrait } = personWith.get(personId) ?? {};
        return { name, type, role, portrait };
      }),
    ]),
  );
}

function readItems(db, { isPreview }) {
  const creditsOf = isPreview ? new Map() : readCredits(db);
  // Backdrops have no order but that of their names, such as "backdrop1.jpg".
  const imagesOf = byItem(
    db.all(`
      select ItemId, Path as path, Width as width, Height as height,
        case ImageType when 0 then 'Primary' when 2 then 'Backdrop' when 4 then 'Logo' end as type
      from BaseItemImageInfos order by length(Path), Path`),
  );
  const providersOf = byItem(
    db.all(`
      select ItemId, lower(ProviderId) as name, ProviderValue as id
      from BaseItemProviders`),
  );
  return readEntries(db, ITEMS, id => ({
    providerIds: Object.fromEntries(
      (providersOf[id] ?? []).map(provider => [provider.name, provider.id]),
    ),
    images: imagesOf[id] ?? [],
    credits: creditsOf.get(id) ?? [],
  }));
}

/** Of the rows under keys that an entry no longer has, the last that played counts. */
function readUserData(db, entries) {
  const rowsOf = byItem(
    db.all(`
      select ItemId, UserId, CustomDataKey, LastPlayedDate, ${USER_DATA_COLUMNS}
      from UserData order by LastPlayedDate desc`),
  );
  return [...userDataKeysOf(entries)].flatMap(([entryId, keys]) => {
    const bestFirst = sortBy(
      rowsOf[entryId],
      row => !keys.includes(row.CustomDataKey),
      row => keys.indexOf(row.CustomDataKey),
    );
    return uniqBy(bestFirst, 'UserId').map(row =>
      Object.assign(row, {
        entryId,
        accountId: idOf(row.UserId),
        playedAt: msOf(row.LastPlayedDate),
      }),
    );
  });
}

/** Since version 10.11, everything is in jellyfin.db. */
export function readNewLayout(db, options) {
  const entries = readItems(db, options);
  return {
    entries,
    userData: readUserData(db, entries),
    ...readLists(db, ITEMS, entries),
  };
}
