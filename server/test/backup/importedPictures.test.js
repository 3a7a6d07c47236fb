import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import * as tar from 'tar';
import { readManifest } from '../../src/backup/archive';
import { BackupsService } from '../../src/backup/backups.service';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { Config } from '../../src/core/config';
import { projectPath } from '../../src/core/projectPath';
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

/** Enough that none of the day's earlier backups is among the newest. */
async function threeMoreBackups() {
  await nextBackup();
  await nextBackup();
  return nextBackup();
}

async function storedPoster() {
  const folder = home.server.app.get(Config).dataPath('imported-artwork');
  const [name] = await fs.readdir(folder);
  return path.join(folder, name);
}

const fillDisk = t =>
  t.mock.method(fs, 'statfs', async () => ({ bavail: 1, bsize: 512 }));

/** Makes one function of `fs` fail with `code` for each path that has `part` in it. */
function failAt(t, method, part, code) {
  const real = fs[method];
  return t.mock.method(fs, method, (file, ...rest) =>
    String(file).includes(part)
      ? Promise.reject(Object.assign(new Error(code), { code }))
      : real(file, ...rest),
  );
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

test("a backup that is asked for during the day's own has the poster that came since that began", async t => {
  await home.takeBack(done);
  const backups = home.server.app.get(BackupsService);
  const { statfs } = fs;
  let asked;
  t.mock.method(fs, 'statfs').mock.mockImplementationOnce(async folder => {
    await bringPoster(BLUE);
    asked = backups.backUp();
    return statfs(folder);
  });
  home.server.clock.advance(24 * 3600_000);
  await backups.backUpIfDue();

  const { name } = await asked;
  const { folder } = await statusOf(home.server);
  assert.equal(await pictureCountIn(path.join(folder, name)), 1);
});

test('with no room for the pictures the rest is backed up, and the console says so', async t => {
  const older = await nextBackup();
  fillDisk(t);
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

test('the last backup with the pictures stays while newer ones have no room for them', async t => {
  await nextBackup();
  fillDisk(t);
  const newest = await threeMoreBackups();

  assert.equal((await restored(t, newest)).lostPictureCount, 0);
});

test("yesterday's backup still finds its posters some backups after a take-back", async t => {
  const yesterdays = await nextBackup();
  home.server.clock.advance(24 * 3600_000);
  await nextBackup();
  await home.takeBack(done);
  await threeMoreBackups();

  assert.equal((await restored(t, yesterdays)).lostPictureCount, 0);
});

test('a backup whose pictures no other one uses is removed in its turn', async () => {
  const beforeTakeBack = await nextBackup();
  await home.takeBack(done);
  await threeMoreBackups();

  await assert.rejects(fs.access(beforeTakeBack), { code: 'ENOENT' });
});

test('a poster that the data folder has lost is still in the next backup', async () => {
  await nextBackup();
  await fs.rm(await storedPoster());

  assert.equal(await pictureCountIn(await nextBackup()), 1);
});

test('a picture that cannot be read stops no backup, and stays in the last one that has it', async t => {
  const older = await nextBackup();
  failAt(t, 'readFile', await storedPoster(), 'EIO');
  await threeMoreBackups();

  assert.equal(await pictureCountIn(older), 1);
});

test('the last backup with a picture stays while it cannot be read', async t => {
  const older = await nextBackup();
  const bytes = await fs.readFile(older);
  failAt(t, 'readFile', await storedPoster(), 'EIO');
  await fs.truncate(older, 0);
  await threeMoreBackups();

  await fs.writeFile(older, bytes, { flag: 'r+' });
  assert.equal(await pictureCountIn(older), 1);
});

test('a backup takes no picture out of a later one, which a copy of the server may have made', async () => {
  const later = await nextBackup();
  home.server.clock.advance(-60_000);
  await nextBackup();

  assert.equal(await pictureCountIn(later), 1);
});

test("the released version's backup is left as it is", async () => {
  const released = projectPath('test/released/format1/backup.tar.gz');
  const older = await nextBackup();
  await fs.copyFile(released, older);
  await nextBackup();

  assert.deepEqual(await fs.readFile(older), await fs.readFile(released));
});

test('what a killed backup left behind does not take the room of the next', async t => {
  const draft = `${await nextBackup()}.draft`;
  await fs.writeFile(draft, 'half of the pictures');
  t.mock.method(fs, 'statfs', async () => ({
    bavail: existsSync(draft) ? 1 : 1e9,
    bsize: 512,
  }));

  assert.equal(await pictureCountIn(await nextBackup()), 1);
});

test('a restore that runs out of room for the pictures can be run again', async t => {
  const older = await nextBackup();
  await nextBackup();
  const computer = await newComputer(t);
  const fullDisk = failAt(t, 'mkdir', 'restoring-pictures', 'ENOSPC');
  await assert.rejects(restoreBackup(older, computer), /no room/);
  fullDisk.mock.restore();

  assert.equal((await restoreBackup(older, computer)).lostPictureCount, 0);
});

test('a backup that names a picture outside its folder counts as damaged', async () => {
  const folder = scratchFolder();
  const manifest = await readManifest(await nextBackup());
  const pictures = ['../../server-key.pem'];
  await fs.writeFile(
    path.join(folder, 'manifest.json'),
    JSON.stringify({ ...manifest, pictures }),
  );
  const file = path.join(folder, 'odd.tar.gz');
  await tar.create({ file, cwd: folder, gzip: true }, ['manifest.json']);

  await assert.rejects(readManifest(file), /pictures/);
});
