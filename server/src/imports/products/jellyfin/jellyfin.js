import fs from 'node:fs';
import path from 'node:path';
import compact from 'lodash/compact';
import { hasTable } from '../jellyfinAndEmby/columns';
import { containerPlaces } from '../jellyfinAndEmby/containerPlaces';
import { libraryOf } from '../jellyfinAndEmby/libraryOf';
import { readNewLayout } from './newLayout';
import { readOldLayout } from './oldLayout';
import { idOf } from './values';

const mainDatabaseIn = folder => path.join(folder, 'data/jellyfin.db');
const oldLibraryIn = folder => path.join(folder, 'data/library.db');

function installedPlaces({ platform, home, env }) {
  if (platform === 'win32') {
    return [
      env.ProgramData && path.join(env.ProgramData, 'Jellyfin/Server'),
      env.LOCALAPPDATA && path.join(env.LOCALAPPDATA, 'jellyfin'),
    ];
  }
  const dataHome = env.XDG_DATA_HOME || path.join(home, '.local/share');
  return [
    '/var/lib/jellyfin',
    path.join(dataHome, 'jellyfin'),
    path.join(home, 'Library/Application Support/jellyfin'),
    path.join(home, '.var/app/org.jellyfin.JellyfinServer/data/jellyfin'),
    '/var/packages/jellyfin/var/data',
  ];
}

/**
 * Version 10.11 moves the library into jellyfin.db. It makes the new tables first, so
 * after a move that failed they are there, and the library is still in the old file.
 */
function hasNewLayout(db, folder) {
  const finishedMove = db.get(`
    select 1 from __EFMigrationsHistory where MigrationId glob '*_MigrateLibraryDb'`);
  return (
    Boolean(finishedMove) ||
    (hasTable(db, 'BaseItems') && !fs.existsSync(oldLibraryIn(folder)))
  );
}

export const jellyfin = {
  id: 'jellyfin',
  databaseFolder: 'data',
  usualPlaces: system =>
    compact([
      system.env.JELLYFIN_DATA_DIR,
      ...installedPlaces(system),
      ...containerPlaces('jellyfin', system.home),
    ]),
  isDataFolder: folder => fs.existsSync(mainDatabaseIn(folder)),
  read(folder, open, options) {
    const db = open(mainDatabaseIn(folder));
    const read = hasNewLayout(db, folder)
      ? readNewLayout(db, options)
      : readOldLayout(open(oldLibraryIn(folder)), db, options);
    const accounts = db
      .all('select Id, Username from Users order by Username')
      .map(user => ({ id: idOf(user.Id), name: user.Username }));
    return libraryOf({ ...read, accounts }, folder);
  },
};
