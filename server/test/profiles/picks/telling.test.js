// What the owner is told before saving, and what a child is told of an empty list.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import keyBy from 'lodash/keyBy';
import { LIMITS_STAMP } from '../../../../contract/profileLimits';
import { seedItems, seedSeries, titlesOf } from '../../support/seedItems';
import { startTestServer } from '../../support/testServer';
import { allow, hide } from './support';

let server;
let movie;
let otters;
let mia;

before(async () => {
  server = await startTestServer({ enriches: false });
  const movies = await seedItems(server.db, [
    { title: 'Acorn', minAge: 6, ageRating: '6', genres: ['Animation'] },
    { title: 'Café Kite' },
    { title: 'Lost', minAge: 0, missing: true },
    { title: 'Storm', minAge: 13, ageRating: 'PG-13' },
    { title: 'Wolves', minAge: 17, ageRating: 'R' },
  ]);
  movie = keyBy(movies, 'title');
  otters = await seedSeries(server.db, { title: 'Otters' });
  mia = await server.addViewer({
    ageLimit: 6,
    newPicks: [allow(movie.Storm), allow({ ...movie.Wolves, minAge: null })],
  });
});
after(() => server.stop());

const ask = async (address, body) =>
  (await server.owner.post(address, body).expect(200)).body;
const countForMia = changes =>
  ask('/limits-preview', { profileId: mia.profile.id, ...changes });
const gridForMia = request =>
  ask('/limits-preview/titles', { profileId: mia.profile.id, ...request });
const titlesForMia = async request =>
  titlesOf((await gridForMia(request)).items);

describe('the count', () => {
  test('covers movies and series for a profile that does not exist yet', async () => {
    assert.deepEqual(await ask('/limits-preview', { ageLimit: 6 }), {
      movies: { seenCount: 1, total: 4 },
      series: { seenCount: 0, total: 1 },
      ratedSinceCount: 0,
    });
  });

  test('starts from the saved limits and picks', async () => {
    assert.equal((await countForMia()).movies.seenCount, 2);
  });

  test('follows ticks that are not saved', async () => {
    const { movies, series } = await countForMia({
      newPicks: [hide(movie.Storm), allow(otters)],
    });
    assert.deepEqual([movies.seenCount, series.seenCount], [1, 1]);
  });

  test('follows a reset that is not saved', async () => {
    assert.equal(
      (await countForMia({ clearsPicks: true })).movies.seenCount,
      1,
    );
  });

  test('is out of the whole library, whatever her sources', async () => {
    const { movies } = await countForMia({ sourceIds: [otters.sourceId] });
    assert.deepEqual(movies, { seenCount: 0, total: 4 });
  });

  test('says how many ticked titles a later rating hides', async () => {
    assert.equal((await countForMia()).ratedSinceCount, 1);
  });

  test('gives phones no reason to check their limits', async () => {
    const stamp = async () => (await mia.get('/library')).headers[LIMITS_STAMP];
    const earlier = await stamp();
    await countForMia({ ageLimit: 12 });
    assert.equal(await stamp(), earlier);
  });

  test('is refused for a profile that is gone', async () => {
    await server.owner
      .post('/limits-preview', { profileId: randomUUID() })
      .expect(404);
  });
});

describe('the grid', () => {
  test('lists movies and series together, a page at a time', async () => {
    const first = await gridForMia({ limit: 3 });
    const rest = await titlesForMia({ cursor: first.nextCursor });
    assert.deepEqual(
      [titlesOf(first.items), rest],
      [
        ['Acorn', 'Café Kite', 'Otters'],
        ['Storm', 'Wolves'],
      ],
    );
  });

  test('gives a title its rating and its saved pick', async () => {
    const [{ ageRating, minAge, minAges, pick }] = (
      await gridForMia({ q: 'storm' })
    ).items;
    assert.deepEqual(
      [ageRating, minAge, minAges, pick],
      ['PG-13', 13, [13], { isAllowed: true, upToAge: 13 }],
    );
  });

  test('leaves out what no tick could show, since it is outside her sources', async () => {
    assert.deepEqual(await titlesForMia({ sourceIds: [otters.sourceId] }), [
      'Otters',
    ]);
  });

  for (const [what, filter, titles] of [
    ['a part of a title, without its accent', { q: 'cafe k' }, ['Café Kite']],
    ['a genre', { q: 'animation' }, ['Acorn']],
    ['series', { kind: 'series' }, ['Otters']],
    ['what is ticked', { only: 'seen' }, ['Acorn', 'Storm']],
    ['what is not', { only: 'unseen' }, ['Café Kite', 'Otters', 'Wolves']],
    ['what is unrated', { only: 'unrated' }, ['Café Kite', 'Otters']],
    ['what was rated since its tick', { only: 'ratedSince' }, ['Wolves']],
  ]) {
    test(`can be narrowed to ${what}`, async () => {
      assert.deepEqual(await titlesForMia(filter), titles);
    });
  }
});

describe('the reason for an empty list', () => {
  async function reasonFor(limits, kind) {
    const child = await server.addViewer(limits);
    const { body } = await child
      .get(`/library/hidden?kind=${kind}`)
      .expect(200);
    return body.reason;
  }

  test('is her age where nothing is rated for it', async () => {
    assert.equal(await reasonFor({ ageLimit: 0 }, 'movie'), 'age');
  });

  test("is the owner's choice where her sources have none", async () => {
    assert.equal(
      await reasonFor({ ageLimit: 6, sourceIds: [] }, 'movie'),
      'choice',
    );
  });

  test("is the owner's choice where all is unticked", async () => {
    assert.equal(
      await reasonFor({ newPicks: [hide(otters)] }, 'series'),
      'choice',
    );
  });

  test('is not her limits where the library has none of the kind', async () => {
    assert.equal(await reasonFor({ ageLimit: 0 }, 'album'), null);
  });
});
