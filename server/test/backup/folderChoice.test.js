import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { BackupsService } from '../../src/backup/backups.service';
import { Config } from '../../src/core/config';
import { FoldersService } from '../../src/sources/folders.service';
import { addSource } from '../support/library';
import { writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { backUp, statusOf } from './support';

let server, movies;

before(async () => {
  server = await startTestServer({ enriches: false });
  movies = scratchFolder();
  await addSource(server.owner, 'movies', movies);
});
after(() => server.stop());

const choose = folder => server.desk.put('/backups/folder', { path: folder });

async function assertRefused(folder, status, reason) {
  const { folder: present } = await statusOf(server);
  const { body } = await choose(folder).expect(status);
  assert.match(body.message, reason);
  assert.equal((await statusOf(server)).folder, present);
}

test('backups go to the chosen folder, which is made if need be', async () => {
  const folder = path.join(scratchFolder(), 'Porchlight backups');
  await choose(folder).expect(204);
  assert.equal(path.dirname(await backUp(server)), folder);
});

test("a newly chosen folder gets today's backup too", async () => {
  const backups = server.app.get(BackupsService);
  const folder = scratchFolder();
  await backups.backUpIfDue();
  await choose(folder).expect(204);
  await backups.backUpIfDue();
  assert.equal((await fs.readdir(folder)).length, 1);
});

test('a folder inside a media folder is refused, also through a link', async () => {
  const link = path.join(scratchFolder(), 'link');
  await fs.symlink(movies, link, 'junction');
  await assertRefused(path.join(link, 'Backups'), 409, /inside the source/);
  assert.deepEqual(await fs.readdir(movies), []);
});

test('a media folder that holds the backups is refused', async () => {
  const disk = scratchFolder();
  await choose(path.join(disk, 'Backups')).expect(204);
  const { body } = await server.desk
    .post('/sources', { type: 'music', path: disk })
    .expect(409);
  assert.match(body.message, /holds Porchlight's backups/);
});

test("a media folder may lie inside the backups' folder", async () => {
  const disk = scratchFolder();
  await choose(disk).expect(204);
  await fs.mkdir(path.join(disk, 'Music'));
  await server.desk
    .post('/sources', { type: 'music', path: path.join(disk, 'Music') })
    .expect(201);
});

test('a part of the data folder that the server clears is refused', () =>
  assertRefused(
    path.join(server.settings.dataDir, 'restoring'),
    409,
    /data folder/,
  ));

test('the usual folder can be chosen again', async () => {
  const usual = path.join(server.settings.dataDir, 'backups');
  await choose(usual).expect(204);
  assert.equal(path.dirname(await backUp(server)), usual);
});

test('a folder where writing fails is refused', async t => {
  t.mock.method(fs, 'writeFile', () =>
    Promise.reject(Object.assign(new Error('Read-only'), { code: 'EROFS' })),
  );
  await assertRefused(scratchFolder(), 422, /Can't write.*EROFS/);
});

test('a file is refused', async () => {
  const file = await writeFile(path.join(scratchFolder(), 'notes'), 'Milk');
  await assertRefused(file, 422, /Can't write/);
});

test('a folder on a disk that is not there is refused', () =>
  assertRefused(
    path.join(scratchFolder(), 'Unplugged', 'Backups'),
    422,
    /drive is connected/,
  ));

test("an unplugged disk's empty mount point gets no backup", async () => {
  const mountPoint = scratchFolder();
  await choose(path.join(mountPoint, 'Backups')).expect(204);
  await fs.rmdir(path.join(mountPoint, 'Backups'));
  const { body } = await server.desk.post('/backups').expect(503);
  assert.match(body.message, /Check that its disk is connected/);
});

test('PORCHLIGHT_BACKUP_DIR comes before any choice', async t => {
  const config = server.app.get(Config);
  await choose(scratchFolder()).expect(204);
  config.backupDir = scratchFolder();
  t.after(() => delete config.backupDir);
  assert.equal(path.dirname(await backUp(server)), config.backupDir);
  await assertRefused(scratchFolder(), 409, /PORCHLIGHT_BACKUP_DIR/);
});

test('other disks are suggested, the roomiest first, but none that is a media folder', async t => {
  const [small, large] = [scratchFolder(), scratchFolder()];
  t.mock.method(FoldersService.prototype, 'otherDisks', async () => [
    { path: small, freeBytes: 1e9 },
    { path: movies, freeBytes: 3e9 },
    { path: large, freeBytes: 2e9 },
  ]);
  const { body } = await server.desk.get('/backups/suggestions').expect(200);
  assert.deepEqual(
    body.map(suggestion => suggestion.path),
    [large, small].map(disk => path.join(disk, 'Porchlight backups')),
  );
});
