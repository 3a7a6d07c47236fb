import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import uniq from 'lodash/uniq';
import sql from 'sql-template-tag';
import { episode, rss } from '../subscriptions/support/rss';
import { seedSource, titlesOf } from '../support/seedItems';
import { startSite } from '../support/site';
import { channelServer, film } from './channelServer';

const EPISODES = ['Spring', 'Autumn'];
const PODCASTS = { kinds: ['podcastEpisode'] };
const AN_HOUR = '<itunes:duration>3600</itunes:duration>';

const home = channelServer();
let site;
let subscription;

before(async () => {
  site = await startSite();
});
beforeEach(async () => {
  const episodes = EPISODES.map((title, at) =>
    episode(at + 1, { title, more: AN_HOUR }),
  );
  const sourceUrl = site.serve('/feed', rss(...episodes));
  ({ body: subscription } = await home.owner
    .post('/subscriptions', { type: 'podcast', sourceUrl })
    .expect(201));
});
afterEach(() => home.db.run(sql`delete from subscriptions`));
after(() => site.stop());

const titlesOn = async (channel, phone) =>
  uniq(titlesOf(await home.guideOf(channel, {}, phone)));

test('a chosen podcast plays its episodes from the oldest on', async () => {
  const channel = await home.addChannel({ seriesIds: [subscription.item.id] });
  assert.deepEqual(await titlesOn(channel), EPISODES);
});

test('the editor offers a podcast among the series', async () => {
  const { choices } = await home.read('/channels/choices', {
    rule: 'seriesIds',
  });
  assert.equal(choices[0].value, subscription.item.id);
});

test('a channel of the whole library leaves podcasts out, and so stays open to a child', async () => {
  await home.seed(film('Gentle', { minAge: 0 }));
  const channel = await home.addChannel();
  assert.deepEqual(await titlesOn(channel, home.child), ['Gentle']);
});

test('a channel of unrated podcasts is hidden from a child', async () => {
  const { id } = await home.addChannel(PODCASTS);
  await home.child.get(`/channels/${id}/guide`).expect(404);
});

test('podcasts play while the edition hides a Studio source', async () => {
  await seedSource(home.db, { needsStudio: true });
  assert.deepEqual(await titlesOn(await home.addChannel(PODCASTS)), EPISODES);
});

test('a podcast stands in for a film whose drive is away', async () => {
  await home.seed(film('Alder'));
  const channel = await home.addChannel({ kinds: ['movie', 'podcastEpisode'] });
  const slots = await home.guideOf(channel);
  const { start } = slots.find(slot => slot.title === 'Alder');
  home.server.clock.advance(Date.parse(start) - home.server.clock.now() + 1000);
  await home.db.run(sql`update sources set state = 'offline'`);

  const [onNow] = await home.guideOf(channel);
  assert.equal(onNow.kind, 'podcastEpisode');
});
