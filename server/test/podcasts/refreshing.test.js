import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range';
import { subscribingHousehold } from '../subscriptions/support/household';
import { episode, rss } from '../subscriptions/support/rss';

const home = subscribingHousehold();

const publish = (...parts) => home.site.serve('/feed', rss(...parts));
const subscribeTo = (...parts) => home.subscribe('podcast', publish(...parts));
const refusalOf = answer =>
  home.refusalOf('podcast', home.site.serve('/feed', answer));

/** `[title, positionSec]` of three episodes that were each begun, once the feed lists `parts`. */
async function afterRepublishing(...parts) {
  const subscription = await subscribeTo(episode(3), episode(2), episode(1));
  for (const [place, { id }] of (
    await home.childrenOf(subscription)
  ).entries()) {
    await home.owner
      .put('/progress', {
        itemId: id,
        positionSec: 300 - 100 * place,
        updatedAt: new Date(),
      })
      .expect(200);
  }
  publish(...parts);
  await home.refresh(subscription);
  return (await home.childrenOf(subscription)).map(({ title, progress }) => [
    title,
    progress?.positionSec,
  ]);
}

const ALL_KEPT = [
  ['Episode 3', 300],
  ['Episode 2', 200],
  ['Episode 1', 100],
];

test('an episode whose id changes stays one episode, with its progress', async () => {
  assert.deepEqual(
    await afterRepublishing(
      episode(3),
      episode(2, { guid: 'new' }),
      episode(1),
    ),
    ALL_KEPT,
  );
});

test('an episode whose file address changes stays one episode, with its progress', async () => {
  assert.deepEqual(
    await afterRepublishing(
      episode(3, { url: '/3.mp3?v=2' }),
      episode(2),
      episode(1),
    ),
    ALL_KEPT,
  );
});

test('a new host that changes every id and address makes no duplicates', async () => {
  const moved = [3, 2, 1].map(number =>
    episode(number, { guid: `new-${number}`, url: `/new/${number}.mp3` }),
  );
  assert.deepEqual(await afterRepublishing(...moved), ALL_KEPT);
});

test('an episode that leaves the feed keeps its progress', async () => {
  assert.deepEqual(await afterRepublishing(episode(3)), ALL_KEPT);
});

test("a new episode that was given an old one's id is still new", async () => {
  const listed = await afterRepublishing(
    episode(4, { guid: 'id-3' }),
    episode(3),
    episode(2),
    episode(1),
  );
  assert.deepEqual(listed, [['Episode 4', undefined], ...ALL_KEPT]);
});

test("a bulletin that reuses yesterday's address is still new", async () => {
  const listed = await afterRepublishing(episode(9, { url: '/3.mp3' }));
  assert.deepEqual(listed, [['Episode 9', undefined], ...ALL_KEPT]);
});

test('a feed that has not changed is not sent again', async () => {
  const statuses = [];
  const url = home.site.serve('/feed', (request, response) =>
    statuses.push(response.type('rss').send(rss(episode(1))).statusCode),
  );
  const { error } = await home.refresh(await home.subscribe('podcast', url));
  assert.deepEqual([statuses, error], [[200, 304], null]);
});

const WAYS_TO_MOVE = {
  'a permanent redirect': url => (request, response) =>
    response.redirect(301, url),
  'a note in the feed': url =>
    rss(`<itunes:new-feed-url>${url}</itunes:new-feed-url>`, episode(1)),
};

for (const [way, announce] of Object.entries(WAYS_TO_MOVE)) {
  test(`a feed that moves by ${way} is followed, also once the old address is gone`, async () => {
    const subscription = await subscribeTo(episode(1));
    home.site.serve(
      '/feed',
      announce(home.site.serve('/moved', rss(episode(1)))),
    );
    await home.refresh(subscription);
    home.site.serve('/feed', undefined);
    home.site.serve('/moved', rss(episode(2), episode(1)));
    await home.refresh(subscription);
    assert.deepEqual(await home.titlesIn(subscription), [
      'Episode 2',
      'Episode 1',
    ]);
  });
}

test("a feed can't move to another device at home", async () => {
  const elsewhere = home.neighbour.serve('/feed', rss(episode(7)));
  const subscription = await subscribeTo(
    `<itunes:new-feed-url>${elsewhere}</itunes:new-feed-url>`,
    episode(1),
  );
  assert.deepEqual(await home.titlesIn(subscription), ['Episode 1']);
  assert.deepEqual(home.neighbour.requests, []);
});

test("a site's address finds its podcast, which is the same source as its feed", async () => {
  const byFeed = await subscribeTo(episode(1));
  home.site.serve('/blog', rss('<item><title>A post</title></item>'));
  const link = href =>
    `<link rel=alternate type="application/rss+xml" href="${href}">`;
  const bySite = await home.subscribe(
    'podcast',
    home.site.serve('/', `<!DOCTYPE html>${link('/blog')}${link('feed')}`),
  );
  assert.equal(bySite.id, byFeed.id);
});

test('a web page with no feed is refused as that', async () => {
  assert.match(
    await refusalOf('<html><body>Hello</body></html>'),
    /is a web page/,
  );
});

test('an empty answer is refused as no feed', async () => {
  assert.match(await refusalOf(''), /not an RSS or Atom feed/);
});

test('an endless radio stream is refused without waiting for its end', async () => {
  assert.match(
    await refusalOf((request, response) =>
      response.type('mp3').write(Buffer.alloc(4000, 'ID3\0')),
    ),
    /a stream/,
  );
});

test('a feed over the limit of size is refused', async () => {
  assert.match(await refusalOf(rss(' '.repeat(51e6))), /limit of 50 MB/);
});

test('a long podcast is listed by the page, in either order', async () => {
  const { item } = await subscribeTo(
    ...range(1, 6).map(number => episode(number)),
  );
  const pageAfter = query =>
    home.get(`/items/${item.id}/episodes?limit=3&order=oldest${query}`);
  const first = await pageAfter('');
  const second = await pageAfter(`&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [first.total, second.items.map(each => each.title), second.nextCursor],
    [5, ['Episode 4', 'Episode 5'], null],
  );
});

test('played episodes can be left out of the list', async () => {
  const subscription = await subscribeTo(episode(2), episode(1));
  const [newest] = await home.childrenOf(subscription);
  await home.owner.put(`/watched/${newest.id}`);
  const { items } = await home.get(
    `/items/${subscription.item.id}/episodes?unplayed=true`,
  );
  assert.deepEqual(
    items.map(each => each.title),
    ['Episode 1'],
  );
});

test('an undated episode whose address is its id stays one episode when that changes', async () => {
  const undated = url =>
    `<item><title>Pilot</title><guid>${url}</guid><enclosure url="${url}"/></item>`;
  const subscription = await subscribeTo(undated('/1.mp3'));
  publish(undated('/counted/1.mp3'));
  await home.refresh(subscription);
  assert.deepEqual(await home.titlesIn(subscription), ['Pilot']);
});

test('a feed with more episodes than the limit is refused', async () => {
  const items = range(25_001).map(
    no => `<item><enclosure url="/${no}"/></item>`,
  );
  assert.match(await refusalOf(rss(...items)), /limit of 25,000 episodes/);
});
