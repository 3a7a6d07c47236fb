import assert from 'node:assert/strict';
import { test } from 'node:test';
import { channelServer, film } from './channelServer';

const home = channelServer();

const choicesOf = async (rule, query) =>
  (await home.read('/channels/choices', { rule, ...query })).choices;
const labelsOf = async (rule, query) =>
  (await choicesOf(rule, query)).map(choice => choice.label);

const actor = name => ({ name, role: 'actor' });

const seedPeople = () =>
  home.seed(
    film('Alder', { people: [actor('Zoë Marsh'), actor('Tom Reed')] }),
    film('Birch', {
      people: [actor('Tom Reed'), { name: 'Ida Marsh', role: 'director' }],
    }),
    film('Song', { kind: 'track', artists: ['The Marshals'] }),
  );

test('people are found by a part of their name, whatever their role', async () => {
  await seedPeople();
  const choices = await choicesOf('people', { q: 'marsh' });
  assert.deepEqual(
    choices.map(({ value, hint }) => [value, hint]),
    [
      ['Ida Marsh', 'Director'],
      ['The Marshals', 'Artist'],
      ['Zoë Marsh', 'Actor'],
    ],
  );
});

test('a person is found in plain letters, by both names in either order', async () => {
  await seedPeople();
  assert.deepEqual(await labelsOf('people', { q: 'marsh zoe' }), ['Zoë Marsh']);
});

test('before a search, the most credited person comes first', async () => {
  await seedPeople();
  assert.equal((await labelsOf('people'))[0], 'Tom Reed');
});

test('a search of nothing but symbols finds nobody', async () => {
  await seedPeople();
  for (const q of ["'", '\\', '&|!', '\u0301']) {
    assert.deepEqual(await labelsOf('people', { q: `${q} %` }), []);
  }
});

test('each collection is offered once, with those that only an import names', async () => {
  const [alder] = await home.seed(
    film('Alder', { collection: 'Trees' }),
    film('Birch', { collection: 'Trees' }),
    film('Cedar', { collection: 'TREES' }),
  );
  await home.importCollections(alder, ['Trees', 'Classics']);
  assert.deepEqual(await labelsOf('collections'), ['Classics', 'Trees']);
});

test('the moods of what can play are offered', async () => {
  await home.seed(film('Alder', { moods: ['Tense', 'Cozy'] }), {
    title: 'Snap',
    kind: 'photo',
    moods: ['Calm'],
  });
  assert.deepEqual(await labelsOf('moods'), ['Cozy', 'Tense']);
});

test("the owner is offered their own playlists, and nobody else's", async () => {
  const [alder] = await home.seed(film('Alder', { minAge: 0 }));
  const { id } = await home.addPlaylist([alder]);
  await home.addPlaylist([alder], home.child);
  const choices = await choicesOf('playlistIds');
  assert.deepEqual(
    choices.map(choice => choice.value),
    [id],
  );
});

test('profiles are offered by name', async () => {
  const [{ value }] = await choicesOf('profiles', { q: 'chi' });
  assert.equal(value, home.child.profile.id);
});

test("a series' episodes are offered as they play, with specials last", async () => {
  const seasons = { 0: 1, 2: 2, 10: 1 };
  const { id } = await home.seedSeries({ title: 'Ferry', seasons });
  await home.seedSeries({ title: 'Other' });
  const choices = await choicesOf('episodes', { seriesId: id });
  assert.deepEqual(
    choices.map(choice => choice.hint),
    ['S2 E1', 'S2 E2', 'S10 E1', 'S0 E1'],
  );
});

test('an episode of a long series is found by its number, and so is its season', async () => {
  const seasons = { 1: 60, 2: 2 };
  const { id } = await home.seedSeries({ title: 'Ferry', seasons });
  const find = q => labelsOf('episodes', { seriesId: id, q });
  assert.deepEqual(
    [await find('s01e05'), await find('S2'), await find('E59')],
    [['S1E5'], ['S2E1', 'S2E2'], ['S1E59']],
  );
});

test('episodes cannot be listed without a series', async () => {
  await home.owner.get('/channels/choices?rule=episodes').expect(400);
});
