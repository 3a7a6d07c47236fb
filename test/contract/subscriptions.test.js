import assert from 'node:assert/strict';
import { afterEach, before, test } from 'node:test';
import { titlesOf } from '../../server/test/support/seedItems';
import { onBothServers } from './servers';

onBothServers(home => {
  let feeds;

  const ask = (line, body) => home.owner.ask(line, body);
  const subscribe = () => ask('POST /subscriptions', feeds.podcast);
  const listed = async () => (await ask('GET /subscriptions')).items;
  const removed = () => ask('GET /removed-subscriptions');

  async function episodesAt(query = '') {
    const [show] = (await ask('GET /library?kind=podcast')).items;
    return (await ask(`GET /items/${show.id}/episodes?${query}`)).items;
  }

  before(async () => (feeds = await home.server.publishFeeds()));
  afterEach(async () => {
    for (const { id } of await listed()) {
      await ask(`DELETE /subscriptions/${id}`);
    }
    for (const { id } of await removed()) {
      await ask(`DELETE /removed-subscriptions/${id}`);
    }
  });

  test('a preview says what is at an address', async () => {
    const { title, samples, isSubscribed } = await ask(
      'POST /subscriptions/preview',
      feeds.podcast,
    );
    assert.equal(title, 'Slack Water');
    assert.deepEqual(samples, ['Episode 2', 'Episode 1']);
    assert.equal(isSubscribed, false);
  });

  test('a preview adds nothing', async () => {
    await ask('POST /subscriptions/preview', feeds.podcast);
    assert.deepEqual(await listed(), []);
  });

  test('an address with nothing at it is refused', async () => {
    const fields = { type: 'podcast', sourceUrl: feeds.emptyUrl };
    assert.equal(await home.owner.statusOf('POST /subscriptions', fields), 422);
  });

  test('a new subscription is listed with its number of episodes', async () => {
    await subscribe();
    const [{ title, itemCount }] = await listed();
    assert.equal(title, 'Slack Water');
    assert.equal(itemCount, 2);
  });

  test('a refresh answers with its subscription', async () => {
    const { id } = await subscribe();
    assert.equal((await ask(`POST /subscriptions/${id}/refresh`)).id, id);
  });

  test('removing a subscription moves it among the removed ones', async () => {
    const { id } = await subscribe();
    await ask(`DELETE /subscriptions/${id}`);
    assert.deepEqual(await listed(), []);
    assert.deepEqual(titlesOf(await removed()), ['Slack Water']);
  });

  test('a removed subscription can be added again', async () => {
    const { id } = await subscribe();
    await ask(`DELETE /subscriptions/${id}`);
    await ask(`POST /removed-subscriptions/${id}/restore`);
    assert.deepEqual(titlesOf(await listed()), ['Slack Water']);
    assert.deepEqual(await removed(), []);
  });

  test('a podcast lists its episodes', async () => {
    await subscribe();
    assert.deepEqual(titlesOf(await episodesAt()), ['Episode 2', 'Episode 1']);
  });

  test('an episode that is marked as played is not among the unplayed', async () => {
    await subscribe();
    const [newest] = await episodesAt();
    await ask(`PUT /watched/${newest.id}`);
    const unplayed = await episodesAt('unplayed=true');
    assert.deepEqual(titlesOf(unplayed), ['Episode 1']);
  });

  test('there is no podcast directory until the owner chooses one', async () => {
    assert.deepEqual(await ask('GET /podcasts/directory'), { url: null });
    const directory = { url: feeds.directoryUrl };
    await ask('PUT /podcasts/directory', directory);
    assert.deepEqual(await ask('GET /podcasts/directory'), directory);
  });

  test('a podcast from the directory is marked there once it is subscribed to', async () => {
    const search = async () =>
      (await ask('GET /podcasts/directory/search?q=slack')).items[0];
    await ask('PUT /podcasts/directory', { url: feeds.directoryUrl });
    const { feedUrl, isSubscribed } = await search();
    assert.equal(isSubscribed, false);
    await ask('POST /podcasts/directory/subscriptions', { feedUrl });
    assert.equal((await search()).isSubscribed, true);
  });

  test('an imported list says how many of its podcasts were new', async () => {
    const opml = `<opml><body><outline xmlUrl="${feeds.podcast.sourceUrl}"/></body></opml>`;
    assert.deepEqual(await ask('POST /podcasts/import', { opml }), {
      added: 1,
      alreadyThere: 0,
      skipped: [],
    });
  });
});
