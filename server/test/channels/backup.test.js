import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { backUp, restore } from '../backup/support';
import { titlesOf } from '../support/seedItems';
import { channelServer, DAY_MS, film, MONDAY_NOON } from './channelServer';

const home = channelServer();

test('a restored channel has its options and its guide, and its block goes on from its place', async () => {
  home.setTime(MONDAY_NOON);
  await home.seed(film('Alder'), film('Birch'), film('Cedar'));
  const { id, episodes } = await home.seedSeries({
    title: 'Ferry',
    seasons: { 1: 9 },
  });
  const channel = await home.save({
    rules: { kinds: ['movie'] },
    order: 'shuffle',
    without: [{ genres: ['Horror'] }],
    timeZone: 'UTC',
    blocks: [
      {
        days: [6],
        from: '07:00',
        to: '08:00',
        order: 'sequential',
        rules: { seriesIds: [id] },
        series: [{ id, startWithId: episodes[2].id }],
      },
    ],
  });
  const window = { from: home.inDays(0), to: home.inDays(7) };
  const state = async () => [
    await home.read(`/channels/${channel.id}`),
    await home.guideOf(channel, window),
  ];
  const before = await state();
  const file = await backUp(home.server);
  await home.db.run(sql`delete from channels`);

  await restore(home.server, file);
  const { desk } = home.server;
  for (const phone of (await desk.get('/devices')).body) {
    await desk.post(`/devices/${phone.id}/confirmation`).expect(204);
  }

  assert.deepEqual(await state(), before);
  home.server.clock.advance(7 * DAY_MS);
  const saturday = { from: '2030-01-19T07:00:00Z', to: '2030-01-19T08:00:00Z' };
  assert.deepEqual(titlesOf(await home.guideOf(channel, saturday)), [
    'S1E5',
    'S1E6',
  ]);
});
