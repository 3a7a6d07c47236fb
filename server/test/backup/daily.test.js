import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, beforeEach, test } from 'node:test';
import dayjs from 'dayjs';
import range from 'lodash/range';
import { BackupFolder } from '../../src/backup/backupFolder';
import { BackupsService } from '../../src/backup/backups.service';
import { TablesRepository } from '../../src/backup/tables.repository';
import { Config } from '../../src/core/config';
import { writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { seedItems } from '../support/seedItems';
import { startNewServer, startTestServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';
import { backUp, consoleOf, statusOf } from './support';

const HOUR_MS = 60 * 60_000;
let server;
let disk;
let folder;

/** Noon is far from any change of the day or of the clocks. */
function goToNoonIn(days) {
  const now = server.clock.now();
  server.clock.advance(dayjs(now).add(days, 'day').hour(12).diff(now));
}

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  const { body } = await server.owner.get('/server');
  disk = scratchFolder();
  folder = new BackupFolder(path.join(disk, 'Porchlight'), body.id);
  server.app.get(Config).backupDir = folder.path;
  goToNoonIn(1);
});
after(() => server.stop());

const check = () => server.app.get(BackupsService).backUpIfDue();
const keptNames = async () =>
  (await statusOf(server)).backups.map(({ name }) => name);
const nameFrom = daysAgo =>
  folder.nameFor(dayjs(server.clock.now()).subtract(daysAgo, 'day').toDate());
const leave = names =>
  Promise.all(names.map(name => writeFile(folder.pathOf(name), 'old')));

test('a new server backs up unasked once it has a household, and not before', async t => {
  const fresh = await startNewServer({ backupCheckMs: 50 });
  t.after(() => fresh.stop());
  await consoleOf(fresh).post('/backups').expect(409);
  await fresh.addOwner();
  await waitFor(async () => (await statusOf(fresh)).backups.length === 1);
});

test('a restart makes no second backup on the same day', async () => {
  await check();
  server.settings.backupDir = folder.path;
  await server.restart();
  server.clock.advance(HOUR_MS);
  await check();
  assert.equal((await keptNames()).length, 1);
});

test('a computer that is on only at noon backs up every day', async () => {
  await check();
  goToNoonIn(1);
  await check();
  assert.equal((await keptNames()).length, 2);
});

test(
  'only its owner can read a backup',
  { skip: process.platform === 'win32' },
  async () => {
    const { mode } = await fs.stat(await backUp(server));
    assert.match(mode.toString(8), /600$/);
  },
);

test("of a year's backups, the last week's and one of each recent month stay", async () => {
  const names = range(1, 365).map(nameFrom);
  await leave(names);
  await backUp(server);
  const { backups } = await statusOf(server);
  assert.deepEqual(
    backups.slice(1, 7).map(({ name }) => name),
    names.slice(0, 6),
  );
  assert.equal(
    new Set(backups.map(({ madeAt }) => dayjs(madeAt).month())).size,
    6,
  );
  assert.ok(backups.length <= 12);
});

test("backing up again and again never pushes out yesterday's", async () => {
  const yesterdays = nameFrom(1);
  const todays = range(1, 30).map(minutes =>
    folder.nameFor(new Date(server.clock.now() - minutes * 60_000)),
  );
  await leave([yesterdays, ...todays]);
  await backUp(server);
  assert.deepEqual((await keptNames()).slice(1), [
    ...todays.slice(0, 2),
    yesterdays,
  ]);
});

test("backups dated in the future neither prevent nor push out today's", async () => {
  await leave(range(-400, -100, 10).map(nameFrom));
  await check();
  const { backups } = await statusOf(server);
  assert.ok(dayjs(server.clock.now()).isSame(backups.at(-1).madeAt, 'day'));
});

test("a backup that a clock once ahead dated this evening is not today's", async () => {
  await leave([folder.nameFor(dayjs(server.clock.now()).hour(20).toDate())]);
  await check();
  assert.equal((await keptNames()).length, 2);
});

test("other files in the folder, another server's backups too, are left alone", async () => {
  const others = [
    'notes.txt',
    ...range(1, 30).map(days =>
      nameFrom(days).replace(folder.prefix, 'porchlight-00000000-'),
    ),
  ];
  await leave(others);
  await backUp(server);
  assert.equal((await fs.readdir(folder.path)).length, others.length + 1);
});

test('what a power cut left half written is never offered, and is cleared away', async () => {
  await leave([`${nameFrom(0)}.draft`]);
  assert.deepEqual(await keptNames(), []);
  server.clock.advance(HOUR_MS);
  const file = await backUp(server);
  assert.deepEqual(await fs.readdir(folder.path), [path.basename(file)]);
});

test("the console says when the backups' disk is unplugged", async () => {
  await fs.rmdir(disk);
  await assert.rejects(check());
  assert.match(
    (await statusOf(server)).problem,
    /Check that its disk is connected/,
  );
});

test('a backup that failed is made within an hour of its disk coming back', async () => {
  await fs.rmdir(disk);
  await assert.rejects(check());
  await fs.mkdir(disk);
  server.clock.advance(HOUR_MS);
  await check();
  const { backups, problem } = await statusOf(server);
  assert.deepEqual([backups.length, problem], [1, null]);
});

test('the console downloads a backup, also from a hidden folder', async () => {
  server.app.get(Config).backupDir = path.join(disk, '.local');
  const file = await backUp(server);
  const answer = await fetch(
    `${server.consoleUrl}/api/backups/${path.basename(file)}`,
    { headers: server.desk.headers },
  );
  assert.deepEqual(
    Buffer.from(await answer.arrayBuffer()),
    await fs.readFile(file),
  );
});

test('the console downloads no other file', async () => {
  await leave(['notes.txt', '../diary.txt']);
  await consoleOf(server).get('/backups/notes.txt').expect(404);
  await consoleOf(server).get('/backups/..%2Fdiary.txt').expect(404);
});

test("not even an owner's phone reaches the backups", async () => {
  await server.owner.get('/backups').expect(404);
});

test(
  'a disk that fills up halfway leaves no backup, and says so',
  { skip: process.platform !== 'linux' },
  async t => {
    await seedItems(
      server.db,
      range(3000).map(number => ({ title: `Film ${number}` })),
    );
    const { save } = TablesRepository.prototype;
    t.mock.method(TablesRepository.prototype, 'save', function (table, file) {
      return save.call(
        this,
        table,
        table.name === 'items' ? '/dev/full' : file,
      );
    });
    const { body } = await consoleOf(server).post('/backups').expect(503);
    assert.match(body.message, /no room for a backup/);
    assert.deepEqual(await fs.readdir(folder.path), []);
  },
);
