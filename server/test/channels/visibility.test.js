import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { seedSource, titlesOf } from '../support/seedItems';
import { channelServer, film, HOUR_MS } from './channelServer';

const home = channelServer();

const GENTLE = film('Gentle', { minAge: 0, genres: ['Family'] });
const GRIM = film('Grim', { minAge: 18 });
const FAMILY = { genres: ['Family'] };

async function assertHidden({ id }, phone) {
  for (const list of ['/channels', '/channels/guide']) {
    const { items } = await home.read(list, {}, phone);
    assert.ok(items.every(channel => channel.id !== id));
  }
  for (const part of ['', '/guide', '/airing']) {
    await phone.get(`/channels/${id}${part}`).expect(404);
  }
}

test("a channel with anything past a child's limit is hidden from them", async () => {
  await home.seed(GENTLE, GRIM);
  await assertHidden(await home.addChannel(), home.child);
});

test('a child changes channel past those that are hidden', async () => {
  await home.seed(GENTLE, GRIM);
  const { id } = await home.addChannel(FAMILY);
  await home.addChannel();
  await home.addChannel(FAMILY);
  const { up } = await home.read(`/channels/${id}/airing`, {}, home.child);
  assert.equal(up.number, 3);
});

test('a channel is hidden as soon as one of its films is rated higher', async () => {
  await home.seed(GENTLE);
  const channel = await home.addChannel();
  await home.db.run(sql`update items set min_age = 15`);
  await assertHidden(channel, home.child);
});

test('a channel is hidden as soon as a grim film matches it, before that is scheduled', async () => {
  await home.seed(GENTLE);
  const channel = await home.addChannel();
  await home.seed(GRIM);
  await assertHidden(channel, home.child);
});

test('a channel turned over to music stays hidden while a grim film is still on', async () => {
  await home.seed(GRIM, film('Song', { kind: 'track' }));
  const channel = await home.addChannel({ kinds: ['movie'] });
  await home.owner
    .put(`/channels/${channel.id}`, { ...channel, rules: { kinds: ['track'] } })
    .expect(200);
  await assertHidden(channel, home.child);
});

test('a channel made gentle appears once its last grim film ends, and never names it', async () => {
  const [, grim] = await home.seed(GENTLE, GRIM);
  const channel = await home.addChannel({ itemIds: [grim.id] });
  await home.owner
    .put(`/channels/${channel.id}`, { ...channel, rules: FAMILY })
    .expect(200);
  await assertHidden(channel, home.child);
  home.server.clock.advance(2 * HOUR_MS);
  const slots = await home.guideOf(
    channel,
    { from: channel.scheduleEpoch },
    home.child,
  );
  assert.ok(!titlesOf(slots).includes('Grim'));
});

test('a channel that draws on a source which a profile lacks is hidden from it', async () => {
  const [{ sourceId }] = await home.seed(GENTLE);
  await home.seed(GENTLE);
  const lodger = await home.server.addViewer({ sourceIds: [sourceId] });
  await assertHidden(await home.addChannel(), lodger);
});

test('a channel carries on without its Studio sources on the standard edition', async () => {
  const setEdition = edition =>
    home.db.run(sql`update server_settings set edition = ${edition}`);
  const sourceId = await seedSource(home.db, { needsStudio: true });
  await home.seed({ ...GRIM, sourceId });
  await home.seed(GENTLE);
  await setEdition('studio');
  const channel = await home.addChannel();
  await setEdition('standard');
  const titles = titlesOf(await home.guideOf(channel));
  assert.deepEqual(new Set(titles), new Set(['Gentle']));
});

test('only the owner makes, edits and deletes channels', async () => {
  await home.seed(GENTLE);
  const channel = await home.addChannel();
  await home.child.post('/channels', channel).expect(403);
  await home.child.put(`/channels/${channel.id}`, channel).expect(403);
  await home.child.delete(`/channels/${channel.id}`).expect(403);
});
