import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import sql from 'sql-template-tag';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { TablesRepository } from '../../src/backup/tables.repository';
import { Config, makeDataFolder } from '../../src/core/config';
import { Keys } from '../../src/core/keys';
import { createLog } from '../../src/core/log';
import { migrate } from '../../src/core/migrate';
import { projectPath } from '../../src/core/projectPath';
import { documentedRoutes } from '../access/support/routes';
import { callTo, send } from '../access/support/walk';
import { failedStart } from '../support/failedStart';
import { addSource, findItem } from '../support/library';
import { makeClip } from '../support/media';
import { createPhone } from '../support/phone';
import { scratchFolder } from '../support/scratch';
import { startNewServer, startTestServer } from '../support/testServer';
import {
  backUp,
  backUpOlderVersion,
  consoleOf,
  environmentOf,
  newComputer,
  withDatabase,
} from './support';

const CONFIRM = projectPath('server/confirm.js');
const RELEASED_MIGRATIONS = 15;

let old, file, lostPhone, tablet, filmUrl, unusedCode;

before(async () => {
  old = await startTestServer({ enriches: false });
  const movies = scratchFolder();
  await makeClip(path.join(movies, 'Harbour (2019).mp4'));
  await addSource(old.owner, 'movies', movies);
  const film = await findItem(old.owner, 'movie', 'Harbour');
  lostPhone = await old.addViewer();
  tablet = await old.pairPhone('Tablet');
  filmUrl = (await lostPhone.post(`/playback/${film.id}`)).body.url;
  unusedCode = (await old.owner.post('/pairing-codes')).body.code;
  file = await backUp(old);
  await lostPhone.delete('/pair').expect(204);
  await old.switchOff();
});
after(() => old.stop());

async function startRestoredServer() {
  const server = await startNewServer();
  await server.switchOff();
  await restoreBackup(file, server.settings);
  await server.switchOn();
  return server;
}

describe('after a restore,', () => {
  let server;
  before(async () => (server = await startRestoredServer()));
  after(() => server.stop());

  test('a phone that was signed out is told to wait, on every route', async () => {
    const calls = (await documentedRoutes(server))
      .filter(({ access }) => ['device', 'profile', 'owner'].includes(access))
      .filter(route => route.path !== '/pair')
      .map(route => callTo(route));
    const answers = await send(server, lostPhone, calls);
    assert.deepEqual([...new Set(answers.map(({ status }) => status))], [503]);
  });

  test('the refusal says why the phone waits', async () => {
    const { body } = await createPhone(server.url, tablet).get('/profiles');
    assert.equal(body.code, 'deviceWaiting');
    assert.match(body.message, /restored from a backup.*confirm this phone/);
  });

  test("a waiting phone's signed addresses give nothing", async () => {
    await server.stranger.get(filmUrl).expect(503);
  });

  test('a waiting phone learns only what anyone may know', async () => {
    const { body } = await createPhone(server.url, tablet).get('/server');
    assert.deepEqual(
      Object.keys(body),
      Object.keys((await server.stranger.get('/server')).body),
    );
  });

  test('a code from before the backup admits nobody', async () => {
    await server.stranger
      .post('/pair', { deviceName: 'Late', code: unusedCode })
      .expect(403);
  });

  test('a tap admits nobody', async () => {
    await server.stranger.post('/pair', { deviceName: 'Guest' }).expect(403);
  });
});

describe('a waiting phone', () => {
  async function restored(t) {
    const server = await startRestoredServer();
    t.after(() => server.stop());
    const { body: devices } = await consoleOf(server).get('/devices');
    const idOf = name => devices.find(device => device.name === name).id;
    return {
      server,
      idOf,
      confirmationOf: name => `/devices/${idOf(name)}/confirmation`,
      here: phone => createPhone(server.url, phone),
    };
  }

  test('is let in by the console, with its profile still open, and no other is', async t => {
    const { server, confirmationOf, here } = await restored(t);
    await consoleOf(server).post(confirmationOf("Owner's phone")).expect(204);
    await here(old.owner).get('/home').expect(200);
    await here(lostPhone).get('/home').expect(503);
  });

  test("is let in by an owner's phone, once that is confirmed itself", async t => {
    const { server, confirmationOf, here } = await restored(t);
    await here(old.owner).post(confirmationOf('Tablet')).expect(503);
    await consoleOf(server).post(confirmationOf("Owner's phone"));
    await here(old.owner).post(confirmationOf('Tablet')).expect(204);
    await here(tablet).get('/profiles').expect(200);
  });

  const runConfirm = (server, ...args) =>
    promisify(execFile)(process.execPath, [CONFIRM, ...args], {
      env: { ...process.env, ...environmentOf(server.settings) },
    });

  test('is listed in a shell with a word about its PINs and limits', async t => {
    const { stdout } = await runConfirm((await restored(t)).server);
    assert.match(stdout, /PINs and limits are those of the backup's day/);
  });

  test('is let in from a shell, by the command that the list gives', async t => {
    const { server, here } = await restored(t);
    const { stdout } = await runConfirm(server);
    const [, id] = stdout.match(/"Tablet".*\n +npm run confirm -- (\S+)/);
    await runConfirm(server, id);
    await here(tablet).get('/profiles').expect(200);
    await here(lostPhone).get('/profiles').expect(503);
  });

  test('is not let in by a command that also names an unknown one', async t => {
    const { server, idOf, here } = await restored(t);
    const { lines } = await failedStart(
      [CONFIRM, idOf('Tablet'), 'all'],
      environmentOf(server.settings),
    );
    assert.match(lines.join(), /^No waiting phone has the id all/);
    await here(tablet).get('/profiles').expect(503);
  });

  test('can sign itself out', async t => {
    const { here } = await restored(t);
    await here(tablet).delete('/pair').expect(204);
    await here(tablet).get('/profiles').expect(401);
  });
});

test("the first release's phones wait too, even if the restore stops as their rows are in", async t => {
  const [earlier, computer] = [await newComputer(t), await newComputer(t)];
  const config = new Config(earlier);
  const log = createLog(config);
  const target = path.join(scratchFolder(), 'old.tar.gz');
  await makeDataFolder(config);
  assert.ok(new Keys(config).publicKey);
  await withDatabase(earlier, async db => {
    await migrate(db, log, { count: RELEASED_MIGRATIONS });
    await db.run(sql`
      insert into server_settings (name, has_paired) values ('Attic', true);
      insert into devices (name, token_hash) values ('Old phone', 'digest')`);
    await backUpOlderVersion(t, { db, config }, target);
  });
  const { load } = TablesRepository.prototype;
  t.mock.method(TablesRepository.prototype, 'load', async function (tables) {
    await load.call(this, tables);
    throw new Error('Power cut');
  });

  await assert.rejects(restoreBackup(target, computer), /Power cut/);

  const devices = await withDatabase(computer, async db => {
    await migrate(db, log);
    return db.many(sql`select is_waiting from devices`);
  });
  assert.deepEqual(devices, [{ isWaiting: true }]);
});
