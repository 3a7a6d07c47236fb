import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import sql from 'sql-template-tag';
import { releasedFile } from '../../../test/released/readReleased';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { migrate } from '../../src/core/migrate';
import { newComputer, withDatabase } from '../backup/support';
import { startSite } from '../support/site';
import { prepareServer } from '../support/testServer';
import { tablesHolding } from './support/holding';
import { episode, rss } from './support/rss';

const RELEASED_MIGRATIONS = 15;
const subscriptionId = randomUUID();
const itemId = randomUUID();

let server;
let site;

const addressOf = route => `${site.url}${route}?auth=hunter2`;
const keySentTo = route =>
  site.requests.find(({ path }) => path === route)?.query.auth;

/** A private feed and a directory, as the first release stored them. */
async function storePlainRows(db) {
  const feedUrl = addressOf('/feed');
  const url = addressOf('/1.mp3');
  const primary = { from: 'remote', url: addressOf('/1.png'), revision: 'one' };
  await migrate(db, { debug() {} }, { count: RELEASED_MIGRATIONS });
  await db.run(sql`
    insert into server_settings (name, podcast_directory_url)
    values ('Den', ${addressOf('/search')})`);
  await db.run(sql`
    insert into subscriptions (id, type, title, source_url, identities, state, checked_at)
    values (${subscriptionId}, 'podcast', 'Slack Water', ${feedUrl},
      ${[feedUrl.replace('http://', '')]}, ${{ feedUrl }}, now())`);
  await db.run(sql`
    insert into items (id, subscription_id, kind, match_key, title, remote, artwork)
    values (${itemId}, ${subscriptionId}, 'podcastEpisode', 'first', 'Episode 1',
      ${{ url, guid: url, title: 'Episode 1', publishedAt: null }}, ${{
    primary,
  }})`);
}

before(async () => {
  [server, site] = await Promise.all([prepareServer(), startSite()]);
  await withDatabase(server.settings, storePlainRows);
  await server.switchOn();
  await server.addOwner();
  // A second start must leave what is sealed alone.
  await server.restart();
});
after(() => Promise.all([server.stop(), site.stop()]));

test('after an upgrade, no table holds a password', async () => {
  assert.deepEqual(await tablesHolding(server.db, 'hunter2'), []);
});

test('after an upgrade, an episode is fetched with its key', async () => {
  await server.owner.post(`/playback/${itemId}`);
  assert.equal(keySentTo('/1.mp3'), 'hunter2');
});

test('after an upgrade, a picture is fetched with its key', async () => {
  const { body } = await server.owner.get(`/items/${itemId}`).expect(200);
  await server.stranger.get(body.artworkUrl);
  assert.equal(keySentTo('/1.png'), 'hunter2');
});

test('after an upgrade, a directory at home is searched with its key', async () => {
  await server.owner.get('/podcasts/directory/search?q=tides');
  assert.equal(keySentTo('/search'), 'hunter2');
});

test('after an upgrade, the same address is the same subscription with the same episode', async () => {
  const url = addressOf('/1.mp3');
  site.serve('/feed', rss(episode(1, { url, guid: url })));
  const { body } = await server.owner
    .post('/subscriptions', { type: 'podcast', sourceUrl: addressOf('/feed') })
    .expect(201);
  assert.deepEqual([body.id, body.itemCount], [subscriptionId, 1]);
});

test("restoring the first release's backup leaves no password in any table", async t => {
  const computer = await newComputer(t);
  await restoreBackup(releasedFile('backup.tar.gz'), computer);
  for (const password of ['feed-password', 'iptv-password']) {
    assert.deepEqual(
      await withDatabase(computer, db => tablesHolding(db, password)),
      [],
    );
  }
});
