import { Database } from 'node-sqlite3-wasm';
import { readLibrary } from '../../../src/imports/worker/readLibrary';
import { scratchFolder } from '../../support/scratch';
import { plexDatabaseIn, writePlex } from './writePlex';

export const FILM = {
  key: 'film',
  kind: 'movie',
  paths: ['/films/Harbour (2001).mkv'],
  title: 'Harbour',
};
export const SERIES = { key: 'series', kind: 'series', title: 'Tides' };
export const EPISODE = {
  key: 'episode',
  kind: 'episode',
  parentKey: SERIES.key,
  paths: ['/tv/Tides/S02E03.mkv'],
  season: 2,
  episode: 3,
  title: 'Low Water',
};
export const ARTIST = { key: 'artist', kind: 'artist', title: 'The Gulls' };
export const ALBUM = {
  key: 'album',
  kind: 'album',
  parentKey: ARTIST.key,
  title: 'Salt',
};
export const TRACK = {
  key: 'track',
  kind: 'track',
  parentKey: ALBUM.key,
  paths: ['/music/The Gulls/Salt/01.flac'],
  title: 'Brine',
};

/** A Plex folder with this library. `changes` is SQL for what a library can't say. */
export function plexFolderWith(library, changes = '') {
  const folder = writePlex(scratchFolder(), library);
  const db = new Database(plexDatabaseIn(folder));
  db.exec(`pragma synchronous = off; ${changes}`);
  db.close();
  return folder;
}

export const readPlex = folder =>
  readLibrary({ product: 'plex', folder, workFolder: scratchFolder() });
