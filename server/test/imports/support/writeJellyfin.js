import path from 'node:path';
import upperFirst from 'lodash/upperFirst';
import memoize from 'lodash/memoize';
import {
  playedAtOf,
  providersOf,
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

const SCHEMA = `${USERS_SCHEMA}
  create table BaseItems (Id text primary key, Type text, Data text, ${JELLYFIN_COLUMNS});
  create table BaseItemProviders (ItemId text, ProviderId text, ProviderValue text);
  create table BaseItemImageInfos (ItemId text, ImageType int, Path text,
    Width int, Height int);
  create table Peoples (Id text primary key, Name text, PersonType text);
  create table PeopleBaseItemMap (ItemId text, PeopleId text, Role text, ListOrder int);
  create table LinkedChildren (ParentId text, ChildId text, SortOrder int);
  create table UserData (ItemId text, UserId text, CustomDataKey text, Played int,
    IsFavorite int, PlaybackPositionTicks int, LastPlayedDate text);
  insert into __EFMigrationsHistory values ('20250420200000_MigrateLibraryDb');`;

const IMAGE_TYPE = { Primary: 0, Backdrop: 2, Logo: 4 };

const idOf = key => guidOf(key).toUpperCase();

function writeEntry(entry, { insert, folder, personIdOf }) {
  const ItemId = idOf(entry.key);
  insert('BaseItems', {
    Id: ItemId,
    Data: entry.itemKeys && JSON.stringify(ownerDataOf(entry)),
    ...jellyfinColumnsOf(entry, idOf),
    ...entry.columns,
  });
  for (const [ProviderId, ProviderValue] of providersOf(entry)) {
    insert('BaseItemProviders', { ItemId, ProviderId, ProviderValue });
  }
  for (const { type, ...image } of entry.images ?? writeImages(folder, entry)) {
    insert('BaseItemImageInfos', {
      ItemId,
      ImageType: IMAGE_TYPE[type],
      ...image,
    });
  }
  entry.people?.forEach((person, ListOrder) =>
    insert('PeopleBaseItemMap', {
      ItemId,
      PeopleId: personIdOf(person),
      Role: person.character ?? '',
      ListOrder,
    }),
  );
  entry.itemKeys?.forEach((key, SortOrder) =>
    insert('LinkedChildren', {
      ParentId: ItemId,
      ChildId: idOf(key),
      SortOrder,
    }),
  );
}

/**
 * Writes a library, in the shape that products/products.js gives, as the data folder
 * of Jellyfin 12. An item may have `columns` and `images`, and a viewing a
 * `userDataKey`, which are stored as they are.
 */
export function writeJellyfin(folder, library) {
  writeDatabase(path.join(folder, 'data/jellyfin.db'), SCHEMA, insert => {
    const personIdOf = memoize(
      ({ name, role }) => {
        const Id = idOf(role + name);
        insert('Peoples', { Id, Name: name, PersonType: upperFirst(role) });
        return Id;
      },
      ({ name, role }) => role + name,
    );
    writeUsers(insert, library);
    for (const entry of jellyfinEntriesOf(library)) {
      writeEntry(entry, { insert, folder, personIdOf });
    }
    for (const viewing of library.viewings ?? []) {
      insert('UserData', {
        ItemId: idOf(viewing.itemKey),
        UserId: idOf(viewing.accountId),
        CustomDataKey: viewing.userDataKey ?? guidOf(viewing.itemKey),
        LastPlayedDate: timeOf(playedAtOf(viewing)),
        ...userDataColumnsOf(viewing),
      });
    }
  });
  return folder;
}
