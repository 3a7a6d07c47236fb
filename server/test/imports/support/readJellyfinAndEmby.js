import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import { readLibrary } from '../../../src/imports/worker/readLibrary';
import { scratchFolder } from '../../support/scratch';
import { writeEmby } from './writeEmby';
import { writeJellyfin } from './writeJellyfin';
import { writeOldJellyfin } from './writeOldJellyfin';

export const ANA = { id: '1', name: 'Ana' };
export const BEN = { id: '2', name: 'Ben' };

/** Each product has ids of its own, so tests know accounts and items by name. */
function withNames({ accounts, items, viewings, playlists }) {
  const nameOf = id => accounts.find(account => account.id === id)?.name;
  const titleOf = key => items.find(item => item.key === key)?.details.title;
  return {
    accounts,
    items: items.map(item => ({ ...item, parent: titleOf(item.parentKey) })),
    viewings: viewings.map(({ accountId, itemKey, ...viewing }) => ({
      account: nameOf(accountId),
      title: titleOf(itemKey),
      ...viewing,
    })),
    playlists: playlists.map(({ accountId, name, itemKeys }) => ({
      account: nameOf(accountId),
      name,
      titles: itemKeys.map(titleOf),
    })),
  };
}

function layoutOf({ name, product, write, database }) {
  /** Ana and Ben have accounts. `changes` is SQL for what a library can't say. */
  function folderWith(library, changes = '') {
    const folder = write(scratchFolder(), { accounts: [ANA, BEN], ...library });
    const db = new Database(path.join(folder, database));
    db.exec(`pragma synchronous = off; ${changes}`);
    db.close();
    return folder;
  }
  const readFolder = folder =>
    withNames(readLibrary({ product, folder, workFolder: scratchFolder() }));
  const read = (library, changes) => readFolder(folderWith(library, changes));
  /** Gives the last of the items, as it was read. */
  const readItem = (...items) =>
    read({ items }).items.find(
      item => item.details.title === items.at(-1).title,
    );
  return { name, product, database, folderWith, readFolder, read, readItem };
}

export const JELLYFIN = layoutOf({
  name: 'Jellyfin since 10.11',
  product: 'jellyfin',
  write: writeJellyfin,
  database: 'data/jellyfin.db',
});

export const OLD_JELLYFIN = layoutOf({
  name: 'Jellyfin before 10.11',
  product: 'jellyfin',
  write: writeOldJellyfin,
  database: 'data/library.db',
});

export const EMBY = layoutOf({
  name: 'Emby',
  product: 'emby',
  write: writeEmby,
  database: 'data/library.db',
});

export const LAYOUTS = [JELLYFIN, OLD_JELLYFIN, EMBY];
