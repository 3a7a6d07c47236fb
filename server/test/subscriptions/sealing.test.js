import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { unpack } from '../../src/backup/archive';
import { KEY_FILE } from '../../src/core/keys';
import { backUp } from '../backup/support';
import { m3uOf } from '../live/sources';
import { scratchFolder } from '../support/scratch';
import { subscribingHousehold } from './support/household';
import { filesHolding, tablesHolding } from './support/holding';
import { episode, rss } from './support/rss';

const PASSWORD = 'hunter2';
const KEY_IS_LOST = /server's key has changed.*Add it again/;

const home = subscribingHousehold();

const secretAddress = route =>
  `${home.site.url.replace(
    '//',
    `//me:${PASSWORD}@`,
  )}${route}?auth=${PASSWORD}`;
const itemsOf = async kind => (await home.get(`/library?kind=${kind}`)).items;

function subscribeToFeed() {
  const image = `<itunes:image href="${secretAddress('/cover.png')}"/>`;
  const url = secretAddress(`/${PASSWORD}/1.mp3`);
  home.site.serve('/feed', rss(image, episode(1, { url, guid: url })));
  return home.subscribe('podcast', secretAddress('/feed'));
}

async function subscribeToPlaylist() {
  const url = `${home.site.url}/live/me/${PASSWORD}/1.ts`;
  const attributes = `tvg-name="${url}" tvg-logo="${secretAddress('/1.png')}"`;
  home.site.serve('/guide', '<?xml version="1.0"?><tv></tv>');
  const sourceUrl = home.site.serve(
    `/playlist/me/${PASSWORD}/m3u_plus`,
    m3uOf([['One', `${url}|Cookie=${PASSWORD}`, attributes]]),
  );
  const guideUrl = secretAddress('/guide');
  const { body } = await home.owner
    .post('/subscriptions', { type: 'iptv', sourceUrl, guideUrl })
    .expect(201);
  return body;
}

async function subscribeFromDirectory() {
  home.site.serve('/search', '{ "results": [] }');
  await home.owner
    .put('/podcasts/directory', { url: secretAddress('/search') })
    .expect(200);
  const feedUrl = home.site.serve('/listed', rss(episode(2)));
  await home.owner
    .post('/podcasts/directory/subscriptions', { feedUrl })
    .expect(201);
}

/** Subscribes with the password in every place where one can stand, and tries to play. */
async function usePasswordEverywhere() {
  await subscribeToFeed();
  await subscribeToPlaylist();
  await subscribeFromDirectory();
  const items = [
    ...(await itemsOf('podcastEpisode')),
    ...(await itemsOf('iptv')),
  ];
  const answers = [
    await home.owner.get('/subscriptions'),
    await home.owner.get('/podcasts/directory'),
  ];
  for (const { id } of items) {
    answers.push(
      await home.owner.get(`/items/${id}`),
      await home.owner.post(`/playback/${id}`),
      await home.owner.post(`/downloads/${id}`, { quality: 'original' }),
    );
  }
  return answers.map(answer => answer.text);
}

async function loseKey() {
  await home.server.switchOff();
  await fs.rm(path.join(home.server.settings.dataDir, KEY_FILE));
  await home.server.switchOn();
}

test('no table holds a password', async () => {
  await usePasswordEverywhere();
  assert.deepEqual(await tablesHolding(home.server.db, PASSWORD), []);
});

test('no answer holds a password', async () => {
  assert.doesNotMatch((await usePasswordEverywhere()).join(), /hunter2/);
});

test('no file in the data folder holds a password', async () => {
  await usePasswordEverywhere();
  assert.deepEqual(
    await filesHolding(home.server.settings.dataDir, PASSWORD),
    [],
  );
});

test('no file in a backup holds a password', async () => {
  await usePasswordEverywhere();
  const folder = scratchFolder();
  await unpack(await backUp(home.server), folder);
  assert.notDeepEqual(await filesHolding(folder, 'Slack Water'), []);
  assert.deepEqual(await filesHolding(folder, PASSWORD), []);
});

test('a refresh rewrites no channel that is as it was', async () => {
  const subscription = await subscribeToPlaylist();
  const versions = () =>
    home.server.db.many(sql`select feed_entry, artwork from items`);
  const before = await versions();
  await home.refresh(subscription);
  assert.deepEqual(await versions(), before);
});

for (const [kind, subscribe] of [
  ['podcastEpisode', subscribeToFeed],
  ['iptv', subscribeToPlaylist],
]) {
  test(`with the key lost, the list, a refresh and playing ${kind} say what to do`, async () => {
    const subscription = await subscribe();
    await loseKey();
    const [item] = await itemsOf(kind);
    assert.match((await home.list())[0].error, KEY_IS_LOST);
    assert.match((await home.refresh(subscription)).error, KEY_IS_LOST);
    await home.owner.post(`/playback/${item.id}`).expect(422, KEY_IS_LOST);
  });

  test(`with the key lost, adding the address again gives the same ${kind} its password back`, async () => {
    await subscribe();
    const [{ id }] = await itemsOf(kind);
    await loseKey();
    await subscribe();
    assert.deepEqual(
      (await itemsOf(kind)).map(item => item.id),
      [id],
    );
    await home.owner.post(`/playback/${id}`);
    assert.ok(
      home.site.requests.some(request =>
        request.path.includes(`/${PASSWORD}/1.`),
      ),
    );
  });
}

test('with the key lost, importing a list again brings its feeds back', async () => {
  const url = home.site.serve('/feed', rss(episode(1)));
  const subscription = await home.subscribe('podcast', url);
  await loseKey();
  const opml = `<opml><body><outline text="A" xmlUrl="${url}"/></body></opml>`;
  await home.owner.post('/podcasts/import', { opml }).expect(200);
  assert.equal((await home.refresh(subscription)).error, null);
});
