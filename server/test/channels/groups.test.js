import assert from 'node:assert/strict';
import { test } from 'node:test';
import { channelServer, film } from './channelServer';

const home = channelServer();

const actor = name => ({ name, role: 'actor' });
const addProfile = name => home.server.addViewer({ name });

test('a further group adds to the first, so 90s films and one series share a channel', async () => {
  const series = await home.seedSeries({ title: 'Ferry', seasons: { 1: 1 } });
  await home.seedSeries({ title: 'Other', seasons: { 2: 1 }, year: 1995 });
  await home.seed(film('Alder', { year: 1995 }), film('Birch', { year: 2005 }));
  const titles = await home.titlesWith({
    rules: { kinds: ['movie'], yearFrom: 1990, yearTo: 1999 },
    also: [{ seriesIds: [series.id] }],
  });
  assert.deepEqual(titles, ['Alder', 'S1E1']);
});

test('an item that two groups match counts once', async () => {
  await home.seed(film('Alder', { genres: ['Comedy', 'Drama'] }));
  const { itemCount } = await home.preview({
    rules: { genres: ['Comedy'] },
    also: [{ genres: ['Drama'] }],
  });
  assert.equal(itemCount, 1);
});

test('a collection plays its films, in any spelling', async () => {
  await home.seed(
    film('Alder', { collection: 'Trees' }),
    film('Birch', { collection: 'TREES' }),
    film('Heron', { collection: 'Birds' }),
    film('Loner'),
  );
  assert.deepEqual(
    await home.titlesWith({ rules: { collections: ['trees'] } }),
    ['Alder', 'Birch'],
  );
});

test('a collection also plays the films that show another of their imported collections', async () => {
  const [alder] = await home.seed(
    film('Alder', { collection: 'Trees' }),
    film('Birch', { collection: 'Trees' }),
    film('Heron', { collection: 'Classics' }),
  );
  await home.importCollections(alder, ['Trees', 'Classics']);
  assert.deepEqual(
    await home.titlesWith({ rules: { collections: ['Classics'] } }),
    ['Alder', 'Heron'],
  );
});

test('a series in a collection brings its episodes', async () => {
  const series = await home.seedSeries({ title: 'Ferry', seasons: { 1: 1 } });
  await home.correct(series, { collection: 'Boats' });
  await home.seed(film('Alder'));
  assert.deepEqual(
    await home.titlesWith({ rules: { collections: ['Boats'] } }),
    ['S1E1'],
  );
});

test('people bring what any of them acted in, directed or sang', async () => {
  await home.seed(
    film('Acted', { people: [actor('Tom Reed'), actor('Ida Marsh')] }),
    film('Directed', { people: [{ name: 'Ida Marsh', role: 'director' }] }),
    film('Sung', { kind: 'track', artists: ['The Eaves'] }),
    film('Other', { people: [actor('Ida Marshall')] }),
  );
  assert.deepEqual(
    await home.titlesWith({ rules: { people: ['Ida Marsh', 'The Eaves'] } }),
    ['Acted', 'Directed', 'Sung'],
  );
});

test("a series' cast counts for its episodes", async () => {
  const series = await home.seedSeries({ title: 'Ferry', seasons: { 1: 1 } });
  await home.correct(series, { people: [actor('Tom Reed')] });
  await home.seed(film('Alder'));
  assert.deepEqual(await home.titlesWith({ rules: { people: ['Tom Reed'] } }), [
    'S1E1',
  ]);
});

test('a mood narrows the choice', async () => {
  await home.seed(
    film('Alder', { moods: ['Cozy', 'Funny'] }),
    film('Birch', { moods: ['Tense'] }),
  );
  assert.deepEqual(await home.titlesWith({ rules: { moods: ['cozy'] } }), [
    'Alder',
  ]);
});

test('a playlist plays what is on it', async () => {
  const [alder] = await home.seed(film('Alder'), film('Birch'));
  const { id } = await home.addPlaylist([alder]);
  assert.deepEqual(await home.titlesWith({ rules: { playlistIds: [id] } }), [
    'Alder',
  ]);
});

/** Ann and Ben have each seen one film alone, and one together. */
async function seedWatching() {
  const [ann, ben] = [await addProfile('Ann'), await addProfile('Ben')];
  const [both, anns, bens] = await home.seed(
    ...['Both', 'Only Ann', 'Only Ben', 'Nobody'].map(title => film(title)),
  );
  await home.markWatched(both, ann);
  await home.markWatched(both, ben);
  await home.markWatched(anns, ann);
  await home.markWatched(bens, ben);
  return [ann.profile.id, ben.profile.id];
}

test('seen by two profiles means that both have seen it', async () => {
  const seenBy = await seedWatching();
  assert.deepEqual(await home.titlesWith({ rules: { seenBy } }), ['Both']);
});

test('a profile that is named twice counts once', async () => {
  const [ann] = await seedWatching();
  assert.deepEqual(await home.titlesWith({ rules: { seenBy: [ann, ann] } }), [
    'Both',
    'Only Ann',
  ]);
});

test('not yet seen by two profiles means that neither has seen it', async () => {
  const unseenBy = await seedWatching();
  assert.deepEqual(await home.titlesWith({ rules: { unseenBy } }), ['Nobody']);
});

test('a film that was only begun is not yet seen', async () => {
  const [alder] = await home.seed(film('Alder'));
  await home.playTo(alder, 600, home.inDays(0));
  const rules = { seenBy: [home.owner.profile.id] };
  assert.equal((await home.preview({ rules })).itemCount, 0);
});
