import fs from 'node:fs';
import path from 'node:path';
import { importProblem } from '../../importProblem';
import { jellyfin } from '../jellyfin/jellyfin';
import { hasTable } from '../jellyfinAndEmby/columns';
import { containerPlaces } from '../jellyfinAndEmby/containerPlaces';
import { libraryOf } from '../jellyfinAndEmby/libraryOf';
import { readAccounts, readUserData } from './accounts';
import { readEntries } from './entries';
import { readCollections, readPlaylists } from './lists';

const libraryIn = folder => path.join(folder, 'data/library.db');
const usersIn = folder => path.join(folder, 'data/users.db');

function installedPlaces({ platform, home, env }) {
  if (platform === 'win32') {
    const appData = env.APPDATA || path.join(home, 'AppData/Roaming');
    return [path.join(appData, 'Emby-Server/programdata')];
  }
  return [
    '/var/lib/emby',
    '/var/lib/emby-server',
    path.join(home, '.config/emby-server'),
    path.join(home, 'emby-server'),
    '/var/packages/EmbyServer/var',
    '/share/CACHEDEV1_DATA/.qpkg/EmbyServer/programdata',
  ];
}

export const emby = {
  id: 'emby',
  databaseFolder: 'data',
  usualPlaces: system => [
    ...installedPlaces(system),
    ...containerPlaces('emby', system.home),
    ...containerPlaces('EmbyServer', system.home),
  ],
  isDataFolder: folder =>
    fs.existsSync(libraryIn(folder)) &&
    fs.existsSync(usersIn(folder)) &&
    !jellyfin.isDataFolder(folder),
  read(folder, open, options) {
    const db = open(libraryIn(folder));
    if (hasTable(db, 'TypedBaseItems') && !hasTable(db, 'MediaItems')) {
      throw importProblem(
        'This library is from Emby 3 or from Jellyfin before 10.6, which are too old to read. Update that server, start it once, and try again.',
      );
    }
    const read = {
      accounts: readAccounts(open(usersIn(folder))),
      entries: readEntries(db, options),
      userData: readUserData(db),
      collections: readCollections(db),
      playlists: readPlaylists(db),
    };
    return libraryOf(read, folder);
  },
};
