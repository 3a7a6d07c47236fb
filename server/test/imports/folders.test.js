import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, it, mock } from 'node:test';
import { Database } from 'node-sqlite3-wasm';
import { findDataFolders } from '../../src/imports/worker/findDataFolders';
import { openCopy } from '../../src/imports/worker/openCopy';
import { readLibrary } from '../../src/imports/worker/readLibrary';
import { shareHousehold } from '../scanner/support/mediaFolder';
import { scratchFolder } from '../support/scratch';
import { writePlex } from './support/writePlex';

const home = shareHousehold({ enriches: false });

const plexIn = (...steps) => writePlex(path.join(...steps), {});

const pathsFound = top => findDataFolders(top).places.map(place => place.path);

describe('a data folder', () => {
  it('is found from a folder far above it', () => {
    const top = scratchFolder();
    const plex = plexIn(
      top,
      'appdata/plex/Library/Application Support/Plex Media Server',
    );

    assert.deepEqual(pathsFound(top), [plex]);
  });

  it('is found from the folder of its databases', () => {
    const plex = plexIn(scratchFolder());

    assert.deepEqual(pathsFound(path.join(plex, 'Plug-in Support/Databases')), [
      plex,
    ]);
  });

  it('is found once, whatever links lead to it or round in a circle', () => {
    const top = scratchFolder();
    const plex = plexIn(top, 'plex');
    fs.symlinkSync(plex, path.join(top, 'again'));
    fs.symlinkSync(top, path.join(top, 'circle'));

    assert.deepEqual(pathsFound(top), [plex]);
  });
});

describe('a folder is refused with the cause', () => {
  const refusalOf = async folder =>
    (await home.owner.post('/imports', { path: folder }).expect(422)).body
      .message;

  it('where it holds no library', async () => {
    assert.match(
      await refusalOf(scratchFolder()),
      /no data of Plex, Jellyfin, Emby or Kodi/,
    );
  });

  it('where it does not exist', async () => {
    assert.match(
      await refusalOf(path.join(scratchFolder(), 'typo')),
      /no folder at/,
    );
  });

  it('where it holds two libraries, which it names', async () => {
    const top = scratchFolder();
    plexIn(top, 'old');
    plexIn(top, 'new');

    assert.match(await refusalOf(top), /more than one.*new".*old"/);
  });
});

describe('reading a library', () => {
  const readInto = (workFolder, library) =>
    readLibrary({
      product: 'plex',
      folder: writePlex(scratchFolder(), library),
      workFolder,
    });

  it("removes its copies without the server's help", () => {
    const workFolder = scratchFolder();
    readInto(workFolder, {});

    assert.equal(fs.existsSync(workFolder), false);
  });

  it('drops a resume point that is years into a film', () => {
    const { viewings } = readInto(scratchFolder(), {
      items: [{ key: 'film', kind: 'movie' }],
      viewings: [{ accountId: '1', itemKey: 'film', positionSec: 1e9 }],
    });

    assert.equal(viewings[0].positionSec, null);
  });
});

describe('the copy of a database that is in use', () => {
  function databaseInUse(t) {
    const file = path.join(scratchFolder(), 'library.db');
    const live = new Database(file);
    t.after(() => live.close());
    live.exec(`
      pragma locking_mode = exclusive; pragma journal_mode = wal;
      create table films (title); insert into films values ('Harbour')`);
    return { file, live };
  }

  function titlesInCopyOf(file) {
    const copy = openCopy(file, scratchFolder());
    const rows = copy.all('select title from films');
    copy.close();
    return rows.map(row => row.title);
  }

  it('has what is only in the write-ahead log', t => {
    assert.deepEqual(titlesInCopyOf(databaseInUse(t).file), ['Harbour']);
  });

  it('gives text for bytes, and a number for a huge integer', t => {
    const { file, live } = databaseInUse(t);
    live.exec(`insert into films values (cast('Café' as blob)), (1 << 60)`);

    assert.deepEqual(titlesInCopyOf(file), ['Harbour', 'Café', 2 ** 60]);
  });

  it('is made again if the log is emptied into the database meanwhile', t => {
    const { file, live } = databaseInUse(t);
    const { copyFileSync } = fs;
    const copyAndEmptyLog = (from, to) => {
      copyFileSync(from, to);
      live.exec('pragma wal_checkpoint(truncate)');
    };
    mock.method(fs, 'copyFileSync', copyAndEmptyLog, { times: 1 });

    assert.deepEqual(titlesInCopyOf(file), ['Harbour']);
  });
});
