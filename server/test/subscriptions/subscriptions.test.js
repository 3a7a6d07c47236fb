import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { RefresherService } from '../../src/subscriptions/refresher.service';
import { waitFor } from '../support/waitFor';
import { subscribingHousehold } from './support/household';
import { episode, rss } from './support/rss';

const home = subscribingHousehold();
const MINUTE_MS = 60_000;

const publish = (...parts) => home.site.serve('/feed', rss(...parts));
const subscribeTo = (...parts) => home.subscribe('podcast', publish(...parts));
const cover = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

async function firstOnHome(rowId) {
  const { rows } = await home.get('/home');
  return rows.find(row => row.id === rowId).items[0].title;
}

async function letPass(minutes) {
  home.server.clock.advance(minutes * MINUTE_MS);
  await home.server.app.get(RefresherService).refreshDue();
}

test('a subscription is answered with its title, and fills its Library segment', async () => {
  const { id, title, sourceUrl } = await subscribeTo(episode(1));
  const { items } = await home.get('/library?kind=podcast');
  assert.deepEqual(
    [title, sourceUrl],
    ['Slack Water', `${home.site.url}/feed`],
  );
  assert.deepEqual(
    items.map(item => item.subscriptionId),
    [id],
  );
});

test("a podcast's episodes are found by Search", async () => {
  await subscribeTo(episode(1, { title: 'What the oysters know' }));
  const { kind } = await waitFor(
    async () => (await home.get('/search?q=oysters')).groups[0],
  );
  assert.equal(kind, 'podcastEpisode');
});

test('several new episodes show on Home as their podcast', async () => {
  await subscribeTo(episode(1), episode(2));
  assert.equal(await firstOnHome('recent'), 'Slack Water');
});

test('an episode that was left halfway can be continued from Home', async () => {
  const subscription = await subscribeTo(
    episode(1),
    episode(2, { more: '<itunes:duration>30:00</itunes:duration>' }),
  );
  const [{ id: itemId }] = await home.childrenOf(subscription);
  await home.owner
    .put('/progress', { itemId, positionSec: 600, updatedAt: new Date() })
    .expect(200);
  assert.equal(await firstOnHome('continue'), 'Episode 2');
});

test('a preview shows the source and adds nothing', async () => {
  home.site.serve('/cover.png', await cover());
  const sourceUrl = publish(
    '<itunes:image href="/cover.png"/>',
    episode(2),
    episode(1),
  );
  const { body } = await home.owner
    .post('/subscriptions/preview', { type: 'podcast', sourceUrl })
    .expect(200);
  assert.deepEqual(
    [body.summary, body.samples],
    ['2 episodes', ['Episode 2', 'Episode 1']],
  );
  assert.match(body.artworkUrl, /^data:image/);
  assert.deepEqual(await home.list(), []);
});

test('adding the same source twice at once makes one subscription', async () => {
  const url = publish(episode(1));
  await Promise.all(
    [url, ` ${url}#top`].map(typed => home.subscribe('podcast', typed)),
  );
  assert.deepEqual(
    (await home.list()).map(each => each.itemCount),
    [1],
  );
});

test('a subscription is refreshed when its time has come, and not before', async () => {
  const subscription = await subscribeTo(episode(1));
  publish(episode(2), episode(1));
  await letPass(20);
  assert.deepEqual(await home.titlesIn(subscription), ['Episode 1']);
  await letPass(41);
  assert.deepEqual(await home.titlesIn(subscription), [
    'Episode 2',
    'Episode 1',
  ]);
});

test('a failed refresh says why, and keeps what was there', async () => {
  const subscription = await subscribeTo(episode(1));
  home.site.serve('/feed', (request, response) => response.sendStatus(503));
  const { error, itemCount, refreshedAt } = await home.refresh(subscription);
  assert.match(error, /answered with an error \(503\)/);
  assert.deepEqual([itemCount, refreshedAt], [1, subscription.refreshedAt]);
});

test('the error goes once a refresh works again', async () => {
  const subscription = await subscribeTo(episode(1));
  publish();
  assert.match((await home.refresh(subscription)).error, /no episodes/);
  publish(episode(1));
  assert.equal((await home.refresh(subscription)).error, null);
});

test('removing a subscription takes its items out of the library', async () => {
  const { id } = await subscribeTo(episode(1));
  await home.owner.delete(`/subscriptions/${id}`).expect(204);
  assert.equal((await home.get('/library?kind=podcastEpisode')).total, 0);
});

test('only the owner subscribes', async () => {
  const viewer = await home.server.addViewer({ name: 'Sam' });
  await viewer
    .post('/subscriptions', { type: 'podcast', sourceUrl: publish(episode(1)) })
    .expect(403);
});

test('a child is not told of a podcast that is hidden from them', async () => {
  await subscribeTo('<itunes:explicit>yes</itunes:explicit>', episode(1));
  const child = await home.server.addViewer({
    name: 'Pip',
    ageLimit: 7,
    allowUnrated: true,
  });
  assert.deepEqual(await home.list(child), []);
});

test('no phone is told the password in an address, even where the notes quote it', async () => {
  const url = `${home.site.url.replace(
    '//',
    '//me:hunter2@',
  )}/feed?key=hunter2-key`;
  const notes = `<description>Your own feed is ${url}</description>`;
  publish(notes, episode(1, { url: '/1.mp3?key=hunter2-key', more: notes }));
  const subscription = await home.subscribe('podcast', url);
  const viewer = await home.server.addViewer({ name: 'Alex' });
  const podcast = await home.get(`/items/${subscription.item.id}`, viewer);
  const told = [
    subscription,
    await home.list(viewer),
    podcast,
    await home.get(`/items/${podcast.children[0].id}`, viewer),
  ];
  assert.doesNotMatch(JSON.stringify(told), /hunter2/);
});

test('a cover reaches the phone through the server', async () => {
  home.site.serve('/front.png', await cover());
  const { item } = await subscribeTo(
    '<itunes:image href="/front.png"/>',
    episode(1),
  );
  const { width } = await sharp(await home.bytesAt(item.artworkUrl)).metadata();
  assert.match(item.artworkUrl, /^artwork\//);
  assert.equal(width, 8);
});

test('a cover on another device at home is not fetched', async () => {
  const { item } = await subscribeTo(
    `<itunes:image href="${home.neighbour.serve(
      '/camera.png',
      await cover(),
    )}"/>`,
    episode(1),
  );
  await home.owner.get(item.artworkUrl).expect(404);
  assert.deepEqual(home.neighbour.requests, []);
});

test("the owner's age rating holds for episodes that come later", async () => {
  const subscription = await subscribeTo(episode(1));
  await home.owner
    .patch(`/items/${subscription.item.id}`, { ageRating: 'G' })
    .expect(204);
  publish(episode(2), episode(1));
  await home.refresh(subscription);
  const child = await home.server.addViewer({ name: 'Kit', ageLimit: 7 });
  assert.equal(
    (await home.get('/library?kind=podcastEpisode', child)).total,
    2,
  );
});

test("an episode's corrected title outlasts a change to its entry", async () => {
  const subscription = await subscribeTo(episode(1));
  const [{ id }] = (await home.get('/library?kind=podcastEpisode')).items;
  await home.owner.patch(`/items/${id}`, { title: 'Mine' }).expect(204);
  publish(episode(1, { title: 'Theirs' }));
  await home.refresh(subscription);
  assert.equal((await home.get(`/items/${id}`)).title, 'Mine');

  await home.owner.delete(`/items/${id}/edits`).expect(204);
  assert.equal((await home.get(`/items/${id}`)).title, 'Theirs');
});
