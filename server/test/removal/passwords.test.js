import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tablesHolding } from '../subscriptions/support/holding';
import { subscribingHousehold } from '../subscriptions/support/household';
import { episode, rss } from '../subscriptions/support/rss';
import { startPublicSite, WITH_PUBLIC_SITE } from '../support/internet';
import { listItems } from '../support/library';

const home = subscribingHousehold();

const fromAway = (path, body) =>
  home.owner.post(path, body).set('X-Forwarded-For', '10.0.0.2');
const restoreRoute = ({ id }) => `/removed-subscriptions/${id}/restore`;

function privateFeed(password, site = home.site) {
  const url = `${site.url}/1.mp3?password=${password}`;
  return `${site.serve(
    '/feed',
    rss(episode(1, { url })),
  )}?password=${password}`;
}

async function removedFeed(site) {
  const feed = await home.subscribe('podcast', privateFeed('old-secret', site));
  await home.owner.delete(`/subscriptions/${feed.id}`).expect(204);
  return feed;
}

/** The passwords with which the feed is refreshed, and its episode played. */
async function passwordsSent(feed, site = home.site) {
  await home.refresh(feed);
  const [{ id }] = await listItems(home.owner, 'podcastEpisode');
  await home.owner.post(`/playback/${id}`);
  return ['/feed', '/1.mp3'].map(
    route =>
      site.requests.findLast(({ path }) => path === route).query.password,
  );
}

test("no table holds a removed feed's password", async () => {
  await removedFeed();
  assert.deepEqual(await tablesHolding(home.server.db, 'old-secret'), []);
});

test('Add again keeps the password', async () => {
  const feed = await removedFeed();
  await home.owner.post(restoreRoute(feed)).expect(200);
  assert.deepEqual(await passwordsSent(feed), ['old-secret', 'old-secret']);
});

test('a removed feed takes the password that is typed', async () => {
  const feed = await removedFeed();
  await home.subscribe('podcast', privateFeed('new-secret'));
  assert.deepEqual(await passwordsSent(feed), ['new-secret', 'new-secret']);
});

const listOf = url =>
  `<opml><body><outline text="A" xmlUrl="${url}"/></body></opml>`;

for (const [how, give] of Object.entries({
  pasted: list => list,
  fetched: list => home.site.serve('/list.opml', list),
})) {
  test(`a removed feed takes the password in a ${how} list`, async () => {
    const feed = await removedFeed();
    const opml = give(listOf(privateFeed('new-secret')));
    await home.owner.post('/podcasts/import', { opml }).expect(200);
    assert.deepEqual(await passwordsSent(feed), ['new-secret', 'new-secret']);
  });
}

test('from away, Add again is refused for a feed at home', async () => {
  const feed = await removedFeed();
  await fromAway(restoreRoute(feed)).expect(403, /at home/);
  assert.deepEqual(await home.list(), []);
});

test('from away, a new password is refused for a removed feed at home', async () => {
  await removedFeed();
  const sourceUrl = privateFeed('new-secret');
  await fromAway('/subscriptions', { type: 'podcast', sourceUrl }).expect(403);
  assert.deepEqual(await home.list(), []);
});

test(
  'from away, Add again brings back a public feed',
  WITH_PUBLIC_SITE,
  async t => {
    const feed = await removedFeed(await startPublicSite(t));
    const { body } = await fromAway(restoreRoute(feed)).expect(200);
    assert.deepEqual([body.error, body.itemCount], [null, 1]);
  },
);

test(
  'from away, a removed public feed takes a new password',
  WITH_PUBLIC_SITE,
  async t => {
    const site = await startPublicSite(t);
    const feed = await removedFeed(site);
    const sourceUrl = privateFeed('new-secret', site);
    await fromAway('/subscriptions', { type: 'podcast', sourceUrl }).expect(
      201,
    );
    assert.deepEqual(await passwordsSent(feed, site), [
      'new-secret',
      'new-secret',
    ]);
  },
);
