import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import * as tar from 'tar';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { Config } from '../../src/core/config';
import { BLUE, plain, RED, shows } from '../artwork/pictures';
import {
  HARBOUR,
  HARBOUR_FILE,
  movingHousehold,
} from '../imports/support/movingHousehold';
import { scratchFolder } from '../support/scratch';
import {
  backUp,
  changedCopy,
  confirmPhone,
  newComputer,
  restore,
  rowsOf,
  statusOf,
} from './support';

const home = movingHousehold();

async function jpegFile(colour) {
  const file = path.join(scratchFolder(), 'picture.jpg');
  await plain(colour).toFile(file);
  return file;
}

const bringPoster = async colour =>
  home.bring({
    items: [{ ...HARBOUR, pictures: { primary: await jpegFile(colour) } }],
  });

/** A backup is named by its second. */
function nextBackup() {
  home.server.clock.advance(2000);
  return backUp(home.server);
}

const carriedOff = file => changedCopy(file, bytes => bytes);

async function pictureCountIn(file) {
  const names = [];
  await tar.list({ file, onReadEntry: entry => names.push(entry.path) });
  return names.filter(name => name.startsWith('imported-artwork/')).length;
}

/** The film's row and the bytes of its imported poster, on a new computer. */
async function restored(t, file) {
  const computer = await newComputer(t);
  const { lostPictureCount } = await restoreBackup(file, computer);
  const [film] = await rowsOf(
    computer,
    sql`select imported_artwork, people from items`,
  );
  const { primary } = film.importedArtwork;
  const folder = path.join(computer.dataDir, 'imported-artwork');
  const poster =
    primary && (await fs.readFile(path.join(folder, primary.revision)));
  return { ...film, poster, lostPictureCount };
}

let done;

beforeEach(async () => {
  home.server.app.get(Config).backupDir = scratchFolder();
  await home.addVideos('movies', HARBOUR_FILE);
  done = await bringPoster(RED);
});

test('the newest backup alone brings the posters to a new computer', async t => {
  await nextBackup();
  const { poster } = await restored(t, await carriedOff(await nextBackup()));

  assert.ok(await shows(poster, RED));
});

test('a picture takes up room in only the newest backup', async () => {
  const files = [await nextBackup(), await nextBackup(), await nextBackup()];

  assert.deepEqual(await Promise.all(files.map(pictureCountIn)), [0, 0, 1]);
});

test('an old backup finds a poster that was replaced since in the backups beside it', async t => {
  const oldest = await nextBackup();
  await nextBackup();
  await bringPoster(BLUE);
  await nextBackup();

  assert.ok(await shows((await restored(t, oldest)).poster, RED));
});

test('restoring on the console brings back the posters from before a take-back', async () => {
  const earlier = await nextBackup();
  await nextBackup();
  await home.takeBack(done);
  await nextBackup();

  await restore(home.server, earlier);
  await confirmPhone(home.server);

  const { artworkUrl } = await home.only('movie');
  assert.ok(await shows(await home.ask(`/${artworkUrl}`), RED));
});

test('an old backup alone restores a library that asks for no picture that is gone', async t => {
  const person = { name: 'Ines Varga', role: 'actor' };
  const people = [{ ...person, picture: { from: 'import', revision: 'a1' } }];
  await home.server.db.run(sql`
    update imported_details set details = details || ${{ people }}::jsonb`);
  const older = await nextBackup();
  await nextBackup();

  const film = await restored(t, await carriedOff(older));

  assert.deepEqual(
    [film.importedArtwork, film.people, film.lostPictureCount],
    [{}, [person], 2],
  );
});

test('a damaged newer backup does not stop an older one from being restored', async t => {
  const older = await nextBackup();
  const newer = await nextBackup();
  await fs.truncate(newer, (await fs.stat(newer)).size - 100);

  assert.equal((await restored(t, older)).lostPictureCount, 1);
});

test('a picture that is removed during a backup is left out of it', async t => {
  const { statfs } = fs;
  // The disk's room is looked up between listing the pictures and packing them.
  t.mock.method(fs, 'statfs', async folder => {
    await home.takeBack(done);
    return statfs(folder);
  });

  assert.equal(await pictureCountIn(await nextBackup()), 0);
});

test('with no room for the pictures the rest is backed up, and the console says so', async t => {
  const older = await nextBackup();
  t.mock.method(fs, 'statfs', async () => ({ bavail: 1, bsize: 512 }));
  const newer = await nextBackup();

  assert.deepEqual(
    await Promise.all([older, newer].map(pictureCountIn)),
    [1, 0],
  );
  assert.match(
    (await statusOf(home.server)).problem,
    /no room for the imported pictures/,
  );
});
