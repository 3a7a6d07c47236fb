import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import range from 'lodash/range';
import { seededServer } from '../support/seededServer';
import { daysAgo, seedSource, titlesOf } from '../support/seedItems';

describe('the library', () => {
  const home = seededServer();
  const titles = async (params, phone) =>
    titlesOf((await home.read('/library', params, phone)).items);

  async function assertSorted(expected) {
    await home.seed(...[...expected].reverse());
    assert.deepEqual(await titles({ kind: 'movie' }), expected);
  }

  async function idsOfEveryPage(params) {
    const ids = [];
    let cursor;
    do {
      const page = await home.read('/library', { ...params, cursor, limit: 4 });
      ids.push(...page.items.map(item => item.id));
      cursor = page.nextCursor;
    } while (cursor);
    return ids;
  }

  it('sorts titles without case or accents', () =>
    assertSorted(['apple', 'Ärger', 'Łódka', 'Mango', 'Øresund', 'zebra']));

  it('sorts titles without a leading article or quote', () =>
    assertSorted([
      'A.I.',
      'The Barn',
      '"Cellar"',
      'An Eave',
      'Theatre',
      'A Well',
    ]));

  it('sorts numbers by their size', () =>
    assertSorted([
      '9 Lives',
      '101 Oars',
      'Tide',
      'Tide 2',
      'Tide 10',
      'Tides',
    ]));

  it('sorts by year with the newest first and the undated last', async () => {
    await home.seed(
      'Undated',
      { title: 'Old', year: 1950 },
      { title: 'New', year: 2020 },
    );
    assert.deepEqual(await titles({ sort: 'year' }), ['New', 'Old', 'Undated']);
  });

  it('sorts by date added with the newest first', async () => {
    await home.seed({ title: 'Earlier', addedAt: daysAgo(2) }, 'Later');
    assert.deepEqual(await titles({ sort: 'added' }), ['Later', 'Earlier']);
  });

  it('sorts photos by when they were taken', async () => {
    await home.seed(
      { kind: 'photo', title: 'Spring', takenAt: '2019-04-01T10:00:00' },
      { kind: 'photo', title: 'Winter', takenAt: '2019-12-01T10:00:00' },
    );
    assert.deepEqual(await titles({ kind: 'photo', sort: 'taken' }), [
      'Winter',
      'Spring',
    ]);
  });

  for (const sort of ['title', 'added', 'year', 'taken']) {
    it(`gives each of many equal items once when paged by ${sort}`, async () => {
      const kinds = ['movie', 'photo', 'album'];
      await home.seed(
        ...range(13).map(n => ({ title: 'Same', kind: kinds[n % 3] })),
      );
      const ids = await idsOfEveryPage({ sort });
      assert.deepEqual([ids.length, new Set(ids).size], [13, 13]);
    });
  }

  it('keeps its place when an item arrives between two pages', async () => {
    await home.seed('B', 'C', 'D');
    const { nextCursor } = await home.read('/library', { limit: 2 });
    await home.seed('Aa');
    assert.deepEqual(await titles({ cursor: nextCursor }), ['D']);
  });

  it('starts at an offset', async () => {
    await home.seed('B', 'C', 'D', 'E');
    const page = await home.read('/library', {
      kind: 'movie',
      offset: 1,
      limit: 2,
    });
    assert.deepEqual([titlesOf(page.items), page.total], [['C', 'D'], 4]);
  });

  it('refuses a cursor that is made up or from another order', async () => {
    await home.seed('B', 'C');
    const { nextCursor } = await home.read('/library', { limit: 1 });
    await home.owner
      .get(`/library?sort=added&cursor=${nextCursor}`)
      .expect(400);
    await home.owner.get('/library?cursor=nonsense').expect(400);
  });

  it('filters by genre in any case, and by year', async () => {
    await home.seed(
      { title: 'Both', genres: ['Ação, "Noir"'], year: 1999 },
      { title: 'Genre', genres: ['Ação, "Noir"'], year: 2000 },
      { title: 'Year', year: 1999 },
    );
    assert.deepEqual(await titles({ genre: 'AÇÃO, "noir"', year: 1999 }), [
      'Both',
    ]);
  });

  it('counts a series as unwatched until its last episode is seen', async () => {
    const { episodes } = await home.seedSeries({
      title: 'Quay',
      seasons: { 1: 2 },
    });
    await home.playTo(episodes[0], 1800);
    assert.deepEqual(await titles({ kind: 'series', unwatched: true }), [
      'Quay',
    ]);
    await home.playTo(episodes[1], 1800);
    assert.deepEqual(await titles({ kind: 'series', unwatched: true }), []);
  });

  it('leaves out extras and missing files', async () => {
    await home.seed(
      'Here',
      { title: 'Gone', missing: true },
      { title: 'Trailer', kind: 'extra' },
    );
    assert.deepEqual(await titles(), ['Here']);
  });

  it('leaves out Studio sources on the standard edition', async () => {
    const sourceId = await seedSource(home.db, {
      type: 'studio',
      needsStudio: true,
    });
    await home.seed({ title: 'A001', kind: 'rawClip', sourceId });
    const { total, hasSources } = await home.read('/library');
    assert.deepEqual({ total, hasSources }, { total: 0, hasSources: false });
  });

  it('offers each genre once, in its most common spelling', async () => {
    const genres = [['Rock'], ['Rock', 'Folk'], ['rock']];
    await home.seed(...genres.map(each => ({ title: 'Album', genres: each })));
    assert.deepEqual((await home.read('/library/facets')).genres, [
      'Folk',
      'Rock',
    ]);
  });

  it('lists every genre of an item that has hundreds', async () => {
    const genres = range(300).map(() => randomUUID());
    await home.seed({ title: 'Medley', genres });
    const facets = await home.read('/library/facets');
    assert.deepEqual(new Set(facets.genres), new Set(genres));
  });

  it('says where each letter starts', async () => {
    await home.seed('12 Oars', 'The Barn', 'Bell', 'Éire', '灯台');
    const { letters } = await home.read('/library/facets', { kind: 'movie' });
    assert.deepEqual(
      letters.map(({ letter, offset }) => `${letter} ${offset}`),
      ['# 0', 'B 1', 'E 3', '… 4'],
    );
  });

  it("jumps to a letter by that letter's cursor", async () => {
    await home.seed('Barn', 'M', 'Mill');
    const { letters } = await home.read('/library/facets');
    assert.deepEqual(await titles({ cursor: letters[1].cursor }), [
      'M',
      'Mill',
    ]);
  });

  it('tells a child nothing of what is above the age limit', async () => {
    await home.seed(
      { title: 'Kittens', minAge: 0, genres: ['Family'], year: 2001 },
      { title: 'Slasher', minAge: 18, genres: ['Horror'], year: 1980 },
      'Unrated',
    );
    const { total } = await home.read('/library', {}, home.child);
    const { genres, years, letters } = await home.read(
      '/library/facets',
      {},
      home.child,
    );
    assert.deepEqual(
      [total, genres, years, letters.length],
      [1, ['Family'], [2001], 1],
    );
  });
});
