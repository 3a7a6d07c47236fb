import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { releasedFile } from '../../../test/released/readReleased';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { projectPath } from '../../src/core/projectPath';
import { LocationsService } from '../../src/locations/locations.service';
import { SubscribedItemsService } from '../../src/subscriptions/subscribedItems.service';
import { SubscriptionsRepository } from '../../src/subscriptions/subscriptions.repository';
import { tablesHolding } from '../subscriptions/support/holding';
import { findItem, listItems, rescan } from '../support/library';
import { createPhone } from '../support/phone';
import { OWNER_PIN } from '../support/testServer';
import {
  recorded,
  releasedDatabase,
  startUpgradedServer,
  withoutNewFields,
} from './support';

const MIGRATIONS = projectPath('server/migrations');
const SITE_THEN = '127.0.0.1:36329';

async function startFromBackup() {
  const server = await startUpgradedServer(settings =>
    restoreBackup(releasedFile('backup.tar.gz'), settings),
  );
  const { body: devices } = await server.desk.get('/devices').expect(200);
  for (const { id } of devices) {
    await server.desk.post(`/devices/${id}/confirmation`).expect(204);
  }
  return server;
}

const WAYS_TO_UPGRADE = {
  'database and data folder': () =>
    startUpgradedServer(releasedDatabase('database.sql')),
  backup: startFromBackup,
};

test('the released migrations are unchanged', async () => {
  const digests = await fs.readFile(releasedFile('migrations.sha256'), 'utf8');
  for (const line of digests.trim().split('\n')) {
    const [digest, name] = line.split('  ');
    const text = await fs.readFile(path.join(MIGRATIONS, name));
    assert.equal(crypto.hash('sha256', text), digest, name);
  }
});

for (const [what, start] of Object.entries(WAYS_TO_UPGRADE)) {
  describe(`from the first release's ${what},`, () => {
    let server;
    let owner;

    before(async () => {
      server = await start();
      owner = createPhone(server.url, recorded.phones[0]);
      await rescan(owner);
    });
    after(() => server.stop());

    for (const { answers, ...login } of recorded.phones) {
      test(`${login.profile.name}'s phone gets every answer that it got then`, async () => {
        const phone = createPhone(server.url, login);
        const today = {};
        for (const route of Object.keys(answers)) {
          today[route] = (await phone.get(route).expect(200)).body;
        }
        assert.deepEqual(withoutNewFields(today, answers), answers);
      });
    }

    test('the phones keep their names', async () => {
      const { body } = await owner.get('/devices').expect(200);
      assert.deepEqual(body.map(({ name }) => name).sort(), [
        "Owner's phone",
        'Test phone',
        'Test phone',
      ]);
    });

    test('a PIN still opens its profile', async () => {
      const session = `/profiles/${owner.profile.id}/session`;
      await owner.post(session, { pin: '0000' }).expect(403);
      await owner.post(session, { pin: OWNER_PIN }).expect(200);
    });

    test('an uploaded poster is at the address that phones have cached', async () => {
      const { body } = await server.stranger
        .get(recorded.posterUrl)
        .expect(200);
      const { dominant } = await sharp(body).stats();
      assert.ok(dominant.r > 240 && dominant.g < 16);
    });

    test('taking back a correction shows what the NFO says', async () => {
      const { id } = await findItem(owner, 'movie', 'Harbour Lights');
      await owner.delete(`/items/${id}/edits`).expect(204);
      const { body } = await owner.get(`/items/${id}`).expect(200);
      assert.equal(body.description, 'A pilot comes home.');
    });

    test('a film plays', async () => {
      const { id } = await findItem(owner, 'movie', 'Orchard');
      const { body } = await owner.post(`/playback/${id}`).expect(200);
      await server.stranger.get(body.url).expect(200);
    });

    for (const password of ['feed-password', 'iptv-password']) {
      test(`${password} stands nowhere in the database`, async () => {
        assert.deepEqual(await tablesHolding(server.db, password), []);
      });
    }

    test('the WebDAV and S3 logins open to what they were', async () => {
      const sources = await server.db.many(
        sql`select * from sources where location ? 'sealedLogin' order by name`,
      );
      const [bucket, share] = sources.map(
        source => server.app.get(LocationsService).settingsOf(source).login,
      );
      assert.deepEqual(
        [bucket.secretAccessKey, share.password],
        ['bucket-password', 'dav-password'],
      );
    });

    test("the subscriptions' addresses open to what they were", async () => {
      const all = await server.app.get(SubscriptionsRepository).all();
      const addresses = all.flatMap(each => [each.sourceUrl, each.guideUrl]);
      assert.deepEqual(addresses.filter(Boolean).sort(), [
        `http://${SITE_THEN}/get.php?username=viewer&password=iptv-password`,
        `http://${SITE_THEN}/radio`,
        `http://${SITE_THEN}/xmltv.php?username=viewer&password=iptv-password`,
        'http://127.0.0.1:7396/youtube/@slowroads',
        `http://listener:feed-password@${SITE_THEN}/feed`,
      ]);
    });

    test("an IPTV channel's address opens with its password", async () => {
      const [{ id }] = await listItems(owner, 'iptv');
      const item = await server.app.get(SubscribedItemsService).find(id);
      assert.match(item.feedEntry.url, /iptv-password/);
    });

    test("yt-dlp's settings are in the data folder", async () => {
      const file = path.join(server.settings.dataDir, 'yt-dlp.conf');
      assert.equal(await fs.readFile(file, 'utf8'), '--limit-rate 2M\n');
    });
  });
}

test("an NFO's watched mark that waited for an owner reaches the first one", async t => {
  const server = await startUpgradedServer(
    releasedDatabase('database-before-pairing.sql'),
  );
  t.after(() => server.stop());
  await server.addOwner();
  const film = await findItem(server.owner, 'movie', 'Orchard');
  assert.equal(film.isWatched, true);
});
