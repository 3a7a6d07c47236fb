import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { m3uOf } from '../live/sources';
import {
  PUBLIC_HOST,
  resolveNames,
  startPublicSite,
  WITH_PUBLIC_SITE,
} from '../support/internet';
import { subscribingHousehold } from './support/household';
import { episode, rss } from './support/rss';

const AT_HOME_ONLY = /on the home network.*at home/;
const FEED = rss(episode(1));
const PLAYLIST = m3uOf([['One', '/1.ts']]);

const home = subscribingHousehold();

const fromAway = (method, path, body) =>
  home.owner[method](path, body).set('X-Forwarded-For', '10.0.0.2');
const addFromAway = (type, sourceUrl, guideUrl) =>
  fromAway('post', '/subscriptions', { type, sourceUrl, guideUrl });
const redirectTo = url => (request, response) => response.redirect(url);

async function assertRefused(call) {
  await call.expect(403, AT_HOME_ONLY);
  assert.deepEqual(home.neighbour.requests, []);
}

for (const type of ['podcast', 'radio', 'iptv']) {
  test(`for ${type}, an address at home is refused from away`, () =>
    assertRefused(addFromAway(type, home.neighbour.url)));
}

test('a name that resolves to the home network is refused from away', async t => {
  resolveNames(t, { 'feeds.test': '127.0.0.1' });
  const url = home.neighbour.url.replace('127.0.0.1', 'feeds.test');
  await assertRefused(addFromAway('podcast', url));
});

test('a list that is pasted from away may name no feed at home', async () => {
  const opml = `<opml><body><outline text="A" xmlUrl="${home.neighbour.url}"/></body></opml>`;
  await assertRefused(fromAway('post', '/podcasts/import', { opml }));
  assert.deepEqual(await home.list(), []);
});

test('a feed at home that was added at home can be refreshed from away', async () => {
  const { id } = await home.subscribe(
    'podcast',
    home.site.serve('/feed', FEED),
  );
  const { body } = await fromAway('post', `/subscriptions/${id}/refresh`);
  assert.equal(body.error, null);
});

test("from away, even the owner is shown only a feed's site", async () => {
  await home.subscribe('podcast', home.site.serve('/a-key/feed', FEED));
  const { body } = await fromAway('get', '/subscriptions');
  assert.equal(body.items[0].sourceUrl, home.site.url);
});

describe('with a site on the internet', WITH_PUBLIC_SITE, () => {
  test('a public podcast can be added from away', async t => {
    const site = await startPublicSite(t);
    const { body } = await addFromAway('podcast', site.serve('/feed', FEED));
    assert.equal(body.itemCount, 1);
  });

  test('an address that redirects to the home network is refused from away', async t => {
    const site = await startPublicSite(t);
    const url = site.serve('/feed', redirectTo(home.neighbour.url));
    await assertRefused(addFromAway('podcast', url));
  });

  test('a guide at home is refused from away, beside a public playlist', async t => {
    const site = await startPublicSite(t);
    const url = site.serve('/list', PLAYLIST);
    await assertRefused(addFromAway('iptv', url, home.neighbour.url));
  });

  test('a name that was typed from away cannot lead home at a later refresh', async t => {
    const site = await startPublicSite(t);
    const names = resolveNames(t, { 'feeds.test': PUBLIC_HOST });
    const url = site
      .serve('/feed', (_, response) =>
        response.set('Connection', 'close').send(FEED),
      )
      .replace(PUBLIC_HOST, 'feeds.test');
    const { body } = await addFromAway('podcast', url).expect(201);
    names['feeds.test'] = '127.0.0.1';
    assert.match((await home.refresh(body)).error, AT_HOME_ONLY);
  });

  test('a directory that was chosen from away cannot lead home at a later search', async t => {
    const site = await startPublicSite(t);
    const names = resolveNames(t, { 'search.test': PUBLIC_HOST });
    const url = site
      .serve('/search', (_, response) =>
        response.set('Connection', 'close').json({ results: [] }),
      )
      .replace(PUBLIC_HOST, 'search.test');
    await fromAway('put', '/podcasts/directory', { url }).expect(200);
    names['search.test'] = '127.0.0.1';
    await assertRefused(home.owner.get('/podcasts/directory/search?q=tides'));
  });
});
