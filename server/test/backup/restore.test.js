import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { isDeepStrictEqual, promisify } from 'node:util';
import { gunzipSync } from 'node:zlib';
import omit from 'lodash/omit';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { TablesRepository } from '../../src/backup/tables.repository';
import { TABLES_LEFT_OUT } from '../../src/backup/writeBackup';
import { Config, makeDataFolder } from '../../src/core/config';
import { Keys } from '../../src/core/keys';
import { createLog } from '../../src/core/log';
import { listMigrations, migrate } from '../../src/core/migrate';
import {
  addSource,
  findItem,
  listItems,
  rescan,
  untilEnriched,
} from '../support/library';
import { makeClip } from '../support/media';
import { createPhone } from '../support/phone';
import { scratchFolder } from '../support/scratch';
import { titlesOf } from '../support/seedItems';
import { startNewServer, startTestServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';
import {
  backUp,
  backUpOlderVersion,
  changedCopy,
  environmentOf,
  everyRow,
  newComputer,
  profilesOf,
  RESTORE,
  rowsOf,
  withDatabase,
} from './support';

const AWKWARD_TEXT = 'Tab\there, \\N, "quotes",\n\\.\nand 映画 🎬';

let old;
let film;
let file;
let rowsBackedUp;

const keptRowsOf = async db =>
  omit(await everyRow(db), ['migrations', ...TABLES_LEFT_OUT]);
const CONFIRM_ALL = sql`update devices set is_waiting = false`;
const HOUSEHOLD = [{ name: 'Kid' }, { name: 'Owner' }];

async function furnish({ owner }) {
  const red = sharp({
    create: { width: 60, height: 90, channels: 3, background: 'red' },
  });
  await owner
    .patch(`/items/${film.id}`, { title: 'Renamed', description: AWKWARD_TEXT })
    .expect(204);
  await owner
    .put(`/items/${film.id}/artwork/primary`)
    .type('png')
    .send(await red.png().toBuffer());
  await owner.put('/progress', { itemId: film.id, positionSec: 2 }).expect(200);
  await owner.put(`/favorites/${film.id}`);
  await owner
    .post('/playlists', { name: 'Twice', itemIds: [film.id, film.id] })
    .expect(201);
  await owner.post('/channels', { name: 'Films' }).expect(201);
}

/** Gives the rows that were backed up, or false if a scan changed one meanwhile. */
async function backUpAtRest() {
  const rows = await keptRowsOf(old.db);
  await fs.copyFile(await backUp(old), file);
  return isDeepStrictEqual(rows, await keptRowsOf(old.db)) && rows;
}

before(async () => {
  old = await startTestServer();
  const movies = scratchFolder();
  await makeClip(path.join(movies, 'Harbour (2019).mp4'), { durationSec: 30 });
  await addSource(old.owner, 'movies', movies);
  film = await findItem(old.owner, 'movie', 'Harbour');
  const newPicks = [{ itemId: film.id, isAllowed: false }];
  await old.addViewer({ name: 'Kid', ageLimit: 7, newPicks });
  await furnish(old);
  await untilEnriched(old.owner);
  await waitFor(
    async () => !(await old.db.one(sql`select 1 from search_queue`)),
  );
  file = path.join(scratchFolder(), 'backup (1).tar.gz');
  rowsBackedUp = await waitFor(backUpAtRest);
});
after(() => old.stop());

test('every row of every table comes back as it was, once the phones are confirmed', async t => {
  const computer = await newComputer(t);
  await restoreBackup(file, computer);
  await rowsOf(computer, CONFIRM_ALL);
  assert.deepEqual(await withDatabase(computer, keptRowsOf), rowsBackedUp);
});

describe('after the restore command, on a new computer whose server was started once,', () => {
  let server;
  let owner;
  const answerTo = async call => (await call.expect(200)).body;

  before(async () => {
    server = await startNewServer();
    await server.switchOff();
    await promisify(execFile)(
      process.execPath,
      [RESTORE, path.basename(file)],
      {
        env: {
          ...process.env,
          ...environmentOf(server.settings),
          INIT_CWD: path.dirname(file),
        },
      },
    );
    await server.switchOn();
    await server.db.run(CONFIRM_ALL);
    owner = createPhone(server.url, old.owner);
  });
  after(() => server.stop());

  test('the server still proves the key that phones have pinned', async () => {
    const proofOf = async ({ stranger }) =>
      (await stranger.post('/server/proof', { nonce: 'ab'.repeat(16) })).body
        .signature;
    assert.ok(await proofOf(server));
    assert.equal(await proofOf(server), await proofOf(old));
  });

  test('a phone is still paired, and a scan keeps its marks and the edits', async () => {
    await rescan(owner);
    const { isFavorite, progress, description } = await answerTo(
      owner.get(`/items/${film.id}`),
    );
    assert.deepEqual(
      [isFavorite, progress.positionSec, description],
      [true, 2, AWKWARD_TEXT],
    );
    assert.deepEqual(titlesOf(await listItems(owner, 'movie')), ['Renamed']);
  });

  test("the owner's poster is at the address that phones have cached", async () => {
    const { artworkUrl } = await answerTo(old.owner.get(`/items/${film.id}`));
    const { dominant } = await sharp(
      await answerTo(server.stranger.get(artworkUrl)),
    ).stats();
    assert.ok(dominant.r > 240 && dominant.g < 16);
  });

  test('a film plays', async () => {
    const { url } = await answerTo(owner.post(`/playback/${film.id}`));
    await server.stranger.get(url).expect(200);
  });

  test('a new edit shows in search', async () => {
    await owner
      .patch(`/items/${film.id}`, { genres: ['Seafaring'] })
      .expect(204);
    await waitFor(
      async () =>
        (await answerTo(owner.get('/search?q=seafaring'))).groups.length === 1,
    );
  });

  test('the key that the computer had is set aside, not lost', async () => {
    const names = await fs.readdir(server.settings.dataDir);
    assert.equal(
      names.filter(name => name.startsWith('server-key.pem.replaced-')).length,
      1,
    );
  });
});

test('what is written while a backup is made is wholly in it or wholly out', async t => {
  const { save } = TablesRepository.prototype;
  t.mock.method(
    TablesRepository.prototype,
    'save',
    async function (table, target) {
      await save.call(this, table, target);
      if (table.name === 'profiles') {
        await old.db.run(sql`
        with late as (insert into profiles (name, avatar) values ('Late', 'lamp') returning id)
        insert into progress (profile_id, item_id, updated_at) select id, ${film.id}, now() from late`);
      }
    },
  );
  t.after(() => old.db.run(sql`delete from profiles where name = 'Late'`));
  const computer = await newComputer(t);
  await restoreBackup(await backUp(old), computer);
  assert.deepEqual(await profilesOf(computer), HOUSEHOLD);
});

test("an older version's backup is restored, then migrated", async t => {
  const [earlier, computer] = [await newComputer(t), await newComputer(t)];
  const config = new Config(earlier);
  const target = path.join(scratchFolder(), 'old.tar.gz');
  await makeDataFolder(config);
  const { publicKey } = new Keys(config);
  await withDatabase(earlier, async db => {
    await migrate(db, createLog(config), { count: 2 });
    await db.run(sql`
      insert into server_settings (name) values ('Attic');
      insert into items (kind, title) values ('movie', 'The Orchard')`);
    await backUpOlderVersion(t, { db, config }, target);
  });
  await restoreBackup(target, computer);
  assert.deepEqual(await rowsOf(computer, sql`select sort_title from items`), [
    { sortTitle: 'orchard' },
  ]);
  assert.deepEqual(
    await withDatabase(computer, db =>
      new TablesRepository(db).migrationNames(),
    ),
    await listMigrations(),
  );
  assert.equal(new Keys(new Config(computer)).publicKey, publicKey);
});

test('a backup that the browser unzipped restores too', async t => {
  const computer = await newComputer(t);
  await restoreBackup(await changedCopy(file, gunzipSync), computer);
  assert.deepEqual(await profilesOf(computer), HOUSEHOLD);
});
