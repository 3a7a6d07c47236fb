import fs from 'node:fs';
import path from 'node:path';
import { readAccounts } from './readAccounts';
import { readItems } from './readItems';
import { readPlaylists } from './readPlaylists';
import { readViewings } from './readViewings';
import { usualPlaces } from './usualPlaces';

const DATABASE_FOLDER = 'Plug-in Support/Databases';

const databaseIn = folder =>
  path.join(folder, DATABASE_FOLDER, 'com.plexapp.plugins.library.db');

/**
 * No version number is checked. The queries name each column that they need, so a
 * layout that lacks one fails with its name, and any other is read.
 */
function read(folder, open, options) {
  const db = open(databaseIn(folder));
  const items = readItems(db, folder, options);
  const viewings = readViewings(db, items);
  const playlists = readPlaylists(db);
  const accounts = readAccounts(db, [...viewings, ...playlists]);
  return { accounts, items, viewings, playlists };
}

export const plex = {
  id: 'plex',
  databaseFolder: DATABASE_FOLDER,
  usualPlaces,
  isDataFolder: folder => fs.existsSync(databaseIn(folder)),
  read,
};
