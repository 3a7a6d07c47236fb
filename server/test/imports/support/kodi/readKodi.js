import fs from 'node:fs';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import { readLibrary } from '../../../../src/imports/worker/readLibrary';
import { scratchFolder } from '../../../support/scratch';
import { writeKodi } from '../writeKodi';

export const FILM = {
  key: 'tram',
  kind: 'movie',
  paths: ['/films/Tram (1970).mkv'],
  title: 'Tram',
};

export const SERIES = { key: 'lock', kind: 'series', title: 'Lock' };

export const EPISODE = {
  key: 'silt',
  kind: 'episode',
  parentKey: SERIES.key,
  paths: ['/tv/lock/Season 1/Lock S01E02.mkv'],
  season: 1,
  episode: 2,
  title: 'Silt',
};

export const ARTIST = { key: 'terns', kind: 'artist', title: 'The Terns' };

export const ALBUM = { key: 'shore', kind: 'album', title: 'Shore' };

export const SONG = {
  key: 'ete',
  kind: 'track',
  parentKey: ALBUM.key,
  paths: ['/music/The Terns/Shore/01 Été.mp3'],
  title: 'Été',
};

/** A userdata folder, which a test may change before it is read. */
export class KodiFolder {
  constructor(library = {}) {
    this.path = writeKodi(scratchFolder(), library);
  }

  write(name, content) {
    const file = path.join(this.path, name);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, content);
    return this;
  }

  change(database, statements) {
    const db = new Database(path.join(this.path, 'Database', `${database}.db`));
    db.exec(`pragma synchronous = off; ${statements}`);
    db.close();
    return this;
  }

  /** The cleaned library, with `titleOf(key)` for its items. */
  read() {
    const library = readLibrary({
      product: 'kodi',
      folder: this.path,
      workFolder: scratchFolder(),
    });
    const titleOf = key =>
      library.items.find(item => item.key === key).details.title;
    return { ...library, titleOf };
  }
}

export const readKodi = library => new KodiFolder(library).read();
