import assert from 'node:assert/strict';
import { test } from 'node:test';
import { channelServer, film, HOUR_MS, idsOf } from './channelServer';

const home = channelServer();

const seedFilms = () => home.seed(film('Alder'), film('Birch'), film('Cedar'));
const seedFerry = () => home.seedSeries({ title: 'Ferry', seasons: { 1: 4 } });

const firstTitlesWith = async (fields, count) =>
  home.firstTitlesOn(await home.save(fields), count);

test('in order, hand-picked items play as they were picked', async () => {
  const [alder, birch, cedar] = await seedFilms();
  const rules = { itemIds: idsOf([cedar, alder, birch]) };
  assert.deepEqual(await firstTitlesWith({ rules }, 4), [
    'Cedar',
    'Alder',
    'Birch',
    'Cedar',
  ]);
});

test('in order, a playlist plays as it is listed, episodes among films too', async () => {
  const [alder] = await seedFilms();
  const [first, second] = (await seedFerry()).episodes;
  const { id } = await home.addPlaylist([second, alder, first]);
  assert.deepEqual(await firstTitlesWith({ rules: { playlistIds: [id] } }, 3), [
    'S1E2',
    'Alder',
    'S1E1',
  ]);
});

test('a channel follows its playlist when that is rearranged', async () => {
  const [alder, birch, cedar] = await seedFilms();
  const playlist = await home.addPlaylist([alder, birch, cedar]);
  const channel = await home.save({ rules: { playlistIds: [playlist.id] } });
  await home.runHourlyJob();
  const itemIds = idsOf([cedar, birch, alder]);
  await home.owner.put(`/playlists/${playlist.id}`, { itemIds }).expect(200);
  await home.runHourlyJob();
  const slots = await home.guideOf(channel, { from: home.inDays(3) });
  const at = slots.findIndex(slot => slot.itemId === cedar.id);
  assert.deepEqual(
    slots.slice(at, at + 3).map(slot => slot.itemId),
    itemIds,
  );
});

test('a series starts from the chosen episode, and comes round to its first', async () => {
  const { id, episodes } = await seedFerry();
  const series = [{ id, startWithId: episodes[2].id }];
  assert.deepEqual(await firstTitlesWith({ series }, 4), [
    'S1E3',
    'S1E4',
    'S1E1',
    'S1E2',
  ]);
});

test('a later edit does not send a series back to its starting episode', async () => {
  const { id, episodes } = await seedFerry();
  const channel = await home.save({
    series: [{ id, startWithId: episodes[1].id }],
  });
  home.server.clock.advance(0.75 * HOUR_MS);
  await home.change(channel, { without: [{ genres: ['Horror'] }] });
  assert.deepEqual(await home.firstTitlesOn(channel, 2), ['S1E3', 'S1E4']);
});

test('choosing an episode on a running channel plays it next', async () => {
  const { id, episodes } = await seedFerry();
  const channel = await home.save();
  home.server.clock.advance(0.25 * HOUR_MS);
  await home.change(channel, { series: [{ id, startWithId: episodes[3].id }] });
  assert.deepEqual(await home.firstTitlesOn(channel, 2), ['S1E1', 'S1E4']);
});

test('a series can play two in a row', async () => {
  const { id } = await seedFerry();
  await home.seedSeries({ title: 'Gulls', seasons: { 2: 2 } });
  assert.deepEqual(await firstTitlesWith({ series: [{ id, inARow: 2 }] }, 6), [
    'S1E1',
    'S1E2',
    'S2E1',
    'S1E3',
    'S1E4',
    'S2E2',
  ]);
});
