import assert from 'node:assert/strict';
import { describe, it, test } from 'node:test';
import { standInYoutube } from '../../../dev/feeds/startFeeds';
import { RefresherService } from '../../src/subscriptions/refresher.service';
import { icyStation, m3uOf, recording, TONE } from '../live/sources';
import { subscribingHousehold } from '../subscriptions/support/household';
import { episode, rss } from '../subscriptions/support/rss';
import { listItems } from '../support/library';

const home = subscribingHousehold(({ site }) => standInYoutube(site.url));

const remove = ({ id }) =>
  home.owner.delete(`/subscriptions/${id}`).expect(204);
const like = ({ id }) => home.owner.put(`/favorites/${id}`);
const marks = async (kind, phone = home.owner) =>
  (await listItems(phone, kind)).map(({ id, isFavorite }) => [id, isFavorite]);

const lineup = (password, ...names) =>
  home.site.serve(
    `/playlist/mia/${password}/m3u`,
    m3uOf(names.map((name, no) => [name, `/live/mia/${password}/${no}.ts`])),
  );

function youtubeChannel(handle) {
  const listing = entries =>
    JSON.stringify({ channel_id: 'UCroads', channel: 'Roads', entries });
  const video = { id: 'a', title: 'A', url: home.site.url, duration: 6 };
  home.site.serve(`/@${handle}/videos`, listing([video]));
  home.site.serve(`/@${handle}/streams`, listing([]));
  return `@${handle}`;
}

/** `publish(secret)` gives an address that differs with the secret. */
const TYPES = {
  podcast: {
    kind: 'podcastEpisode',
    publish: key => home.site.serve(`/${key}/feed`, rss(episode(1))),
  },
  youtube: { kind: 'youtube', publish: youtubeChannel },
  radio: {
    kind: 'radio',
    async publish(password) {
      const sound = await recording('tone.mp3', TONE);
      const station = icyStation(sound, { name: 'Harbour FM', song: 'Tide' });
      return `${home.site.serve('/harbour', station)}?pass=${password}`;
    },
  },
  iptv: { kind: 'iptv', publish: password => lineup(password, 'One') },
};

for (const [type, { kind, publish }] of Object.entries(TYPES)) {
  describe(`a removed ${type} subscription`, () => {
    const subscribe = async secret =>
      home.subscribe(type, await publish(secret));

    async function subscribeAndLike() {
      const subscription = await subscribe('first');
      const [item] = await listItems(home.owner, kind);
      await like(item);
      return { subscription, asItWas: [[item.id, true]] };
    }

    it('moves to the list of removed ones, and its items leave', async () => {
      const { subscription } = await subscribeAndLike();
      await remove(subscription);

      const [{ id, kept }] = await home.get('/removed-subscriptions');
      assert.deepEqual([id, kept.favorites], [subscription.id, 1]);
      assert.deepEqual([await home.list(), await marks(kind)], [[], []]);
    });

    it('is not refreshed', async () => {
      const { subscription } = await subscribeAndLike();
      await remove(subscription);
      home.site.requests.splice(0);
      home.server.clock.advance(2 * 24 * 3600_000);
      await home.server.app.get(RefresherService).refreshDue();
      await home.owner.post(`/subscriptions/${subscription.id}/refresh`);

      assert.deepEqual(home.site.requests, []);
    });

    it('comes back with Add again', async () => {
      const { subscription, asItWas } = await subscribeAndLike();
      await remove(subscription);
      await home.owner
        .post(`/removed-subscriptions/${subscription.id}/restore`)
        .expect(200);

      assert.deepEqual(await marks(kind), asItWas);
    });

    for (const [how, secret] of [
      ['the same address', 'first'],
      ['a changed address', 'second'],
    ]) {
      it(`comes back at ${how}`, async () => {
        const { subscription, asItWas } = await subscribeAndLike();
        await remove(subscription);
        await subscribe(secret);

        assert.deepEqual(await marks(kind), asItWas);
      });
    }

    it('lives on in the one that was added before its removal', async () => {
      const { subscription, asItWas } = await subscribeAndLike();
      const sam = await home.server.addViewer({ sourceIds: [subscription.id] });
      // A YouTube channel is known by its id, so it is never there twice.
      if ((await subscribe('second')).id !== subscription.id) {
        await remove(subscription);
      }

      assert.deepEqual(await marks(kind), asItWas);
      assert.equal((await marks(kind, sam)).length, 1);
    });

    it('starts afresh once it has been erased', async () => {
      const { subscription } = await subscribeAndLike();
      await remove(subscription);
      await home.owner
        .delete(`/removed-subscriptions/${subscription.id}`)
        .expect(204);
      await subscribe('first');

      assert.equal((await marks(kind))[0][1], false);
    });
  });
}

test('episodes that have left the feed come back too', async () => {
  const publish = number => home.site.serve('/feed', rss(episode(number)));
  await remove(await home.subscribe('podcast', publish(1)));

  assert.deepEqual(
    await home.titlesIn(await home.subscribe('podcast', publish(2))),
    ['Episode 2', 'Episode 1'],
  );
});

test('another podcast is not taken for a removed one', async () => {
  const other = rss(episode(2, { guid: 'id-1', title: 'Episode 1' }));
  await remove(await home.subscribe('podcast', TYPES.podcast.publish('a')));
  await home.subscribe('podcast', home.site.serve('/other', other));

  assert.equal((await home.get('/removed-subscriptions')).length, 1);
});

test('a preview does not call a removed podcast subscribed', async () => {
  const sourceUrl = TYPES.podcast.publish('a');
  await remove(await home.subscribe('podcast', sourceUrl));
  const { body } = await home.owner
    .post('/subscriptions/preview', { type: 'podcast', sourceUrl })
    .expect(200);

  assert.equal(body.isSubscribed, false);
});

test("a child's ticked playlist does not pass to a larger one", async () => {
  const small = await home.subscribe('iptv', lineup('first', 'Cartoons'));
  const child = await home.server.addViewer({ sourceIds: [small.id] });
  await remove(small);
  await home.subscribe('iptv', lineup('second', 'Cartoons', 'Late'));

  const titles = (await listItems(child, 'iptv')).map(item => item.title);
  assert.ok(!titles.includes('Late'));
});

test('the list of removed ones shows no password', async () => {
  await remove(await home.subscribe('iptv', lineup('hunter2', 'One')));

  const answer = JSON.stringify(await home.get('/removed-subscriptions'));
  assert.doesNotMatch(answer, /hunter2/);
});
