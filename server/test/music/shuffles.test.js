import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { addSource, findItem } from '../support/library';
import { makeTrack } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { seedItems, titlesOf } from '../support/seedItems';
import { startTestServer } from '../support/testServer';

const TRACKS = {
  'Late/1.flac': {
    title: 'Ash',
    artist: 'Ada feat. Bo',
    album: 'Late',
    date: 2020,
    genre: 'Folk',
  },
  'Soon/1.flac': {
    title: 'Yew',
    artist: 'Ada',
    album: 'Soon',
    date: 2001,
    genre: 'Folk',
  },
  'Solo/1.flac': {
    title: 'Oak',
    artist: 'Bo',
    album: 'Solo',
    genre: 'Jazz',
    mood: 'Calm',
  },
};
let server;

before(async () => {
  const folder = scratchFolder();
  for (const [file, tags] of Object.entries(TRACKS)) {
    await makeTrack(path.join(folder, file), tags);
  }
  server = await startTestServer({ enriches: false });
  await addSource(server.owner, 'music', folder);
  await seedItems(
    server.db,
    Array.from({ length: 30 }, (_, no) => ({
      kind: 'track',
      title: `Drone ${no}`,
      genres: [no === 0 ? 'ambient' : 'Ambient'],
    })),
  );
});
after(() => server.stop());

const read = async (route, query = {}, phone = server.owner) =>
  (await phone.get(route).query(query).expect(200)).body;
const shuffle = async (...args) =>
  titlesOf((await read('/music/shuffle', ...args)).items);
const idOf = async (kind, title) =>
  (await findItem(server.owner, kind, title)).id;

test("an artist's shuffle includes what they are a guest on", async () => {
  const titles = await shuffle({ artistId: await idOf('artist', 'Bo') });
  assert.deepEqual(titles.sort(), ['Ash', 'Oak']);
});

test("a genre's shuffle holds that genre alone", async () => {
  assert.deepEqual((await shuffle({ genre: 'folk' })).sort(), ['Ash', 'Yew']);
});

test("a mood's shuffle holds that mood alone", async () => {
  assert.deepEqual(await shuffle({ mood: 'calm' }), ['Oak']);
});

test('each shuffle has an order of its own', async () => {
  assert.notDeepEqual(await shuffle(), await shuffle());
});

test('a shuffle of a small library holds every track once', async () => {
  const { items } = await read('/library', { kind: 'track' });
  assert.deepEqual((await shuffle()).sort(), titlesOf(items).sort());
});

test('genres are offered once each, commonest first', async () => {
  const { genres } = await read('/music/labels');
  assert.deepEqual(genres, ['Ambient', 'Folk', 'Jazz']);
});

test('a profile without the music gets no tracks and no genres', async () => {
  const guest = await server.addViewer({ sourceIds: [] });
  assert.deepEqual(await shuffle({}, guest), []);
  assert.deepEqual((await read('/music/labels', {}, guest)).genres, []);
});

test("an artist's tracks come oldest album first", async () => {
  const { items } = await read(
    `/music/artists/${await idOf('artist', 'Ada')}/tracks`,
  );
  assert.deepEqual(titlesOf(items), ['Yew', 'Ash']);
});

test('a track leads to each of its artists', async () => {
  const { items } = await read(`/items/${await idOf('track', 'Ash')}/artists`);
  assert.deepEqual(titlesOf(items).sort(), ['Ada', 'Bo']);
});
