import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { NO_MATCHES } from '../../../contract/channels';
import {
  channelServer,
  DAY_MS,
  idsOf,
  MINUTE_MS,
  MONDAY_NOON,
} from './channelServer';

const home = channelServer();

beforeEach(() => {
  home.setTime(MONDAY_NOON);
  return home.seedSeries({ title: 'Ferry', seasons: { 1: 40 }, minAge: 0 });
});

const park = channel => home.change(channel, { isParked: true });
const unpark = channel => home.change(channel, { isParked: false });

async function passDays(count) {
  for (let day = 0; day < count; day += 6) {
    home.server.clock.advance(6 * DAY_MS);
    await home.runHourlyJob();
  }
}

test("a parked channel stays in the owner's list", async () => {
  await park(await home.save());
  const [{ isParked }] = (await home.read('/channels')).items;
  assert.equal(isParked, true);
});

test('a parked channel is gone for a viewer', async () => {
  const { id } = await park(await home.save());
  assert.equal((await home.read('/channels', {}, home.child)).total, 0);
  for (const part of ['', '/guide', '/airing']) {
    await home.child.get(`/channels/${id}${part}`).expect(404);
  }
});

test('a parked channel has no row in the guide', async () => {
  const playing = await home.save();
  await park(await home.save());
  const { items } = await home.read('/channels/guide');
  assert.deepEqual(idsOf(items), [playing.id]);
});

test('channel up passes over a parked channel', async () => {
  const { id } = await home.save();
  await park(await home.save());
  await home.save();
  assert.equal((await home.read(`/channels/${id}/airing`)).up.number, 3);
});

test('after a season away, a series goes on with its next episode', async () => {
  const channel = await home.save();
  home.server.clock.advance(75 * MINUTE_MS);
  await park(channel);
  await passDays(30);
  await unpark(channel);
  assert.deepEqual(await home.firstTitlesOn(channel, 2), ['S1E4', 'S1E5']);
});

test('a channel that is brought back is on the air at once', async () => {
  const channel = await park(await home.save());
  await passDays(6);
  await unpark(channel);
  const { now, channel: airing } = await home.read(
    `/channels/${channel.id}/airing`,
  );
  assert.ok(airing.slots[0].start <= now);
});

test('a block keeps its place while the channel is parked', async () => {
  const saturday = { days: [6], from: '07:00', to: '08:00' };
  const channel = await home.save({
    timeZone: 'UTC',
    playsOnlyBlocks: true,
    blocks: [{ ...saturday, order: 'sequential' }],
  });
  await passDays(6);
  await park(channel);
  await passDays(30);
  await unpark(channel);
  assert.deepEqual(await home.titlesOn(channel), ['S1E3', 'S1E4']);
});

test('a channel whose files have gone can be parked, but not brought back', async () => {
  const channel = await home.save();
  await home.db.run(sql`update items set missing = true`);
  await park(channel);
  await home.owner
    .patch(`/channels/${channel.id}`, { isParked: false })
    .expect(422, { statusCode: 422, message: NO_MATCHES });
});
