import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import range from 'lodash/range';
import sql from 'sql-template-tag';
import { seededServer } from '../support/seededServer';
import { daysAgo, titlesOf } from '../support/seedItems';

describe('Home', () => {
  const home = seededServer();
  const tiles = async (rowId, params) =>
    (await home.homeRow(rowId, params)).map(({ title, caption }) => [
      title,
      caption,
    ]);

  it('has every row, empty, on a server with no folders', async () => {
    const { rows, featured, hasSources } = await home.read('/home');
    assert.deepEqual(
      rows.map(row => row.id),
      [
        'continue',
        'nextUp',
        'recent',
        'recommended',
        'favorites',
        'rediscover',
      ],
    );
    assert.deepEqual(
      [rows.flatMap(row => row.items), featured, hasSources],
      [[], null, false],
    );
  });

  it('lists what was added last first, and an album without its tracks', async () => {
    const [album] = await home.seed({
      kind: 'album',
      title: 'Album',
      addedAt: daysAgo(2),
    });
    await home.seed(
      { kind: 'track', title: 'Track', parentId: album.id },
      { title: 'Old', addedAt: daysAgo(3) },
      { title: 'New', addedAt: daysAgo(1) },
    );
    assert.deepEqual(titlesOf(await home.homeRow('recent')), [
      'New',
      'Album',
      'Old',
    ]);
  });

  it('shows a new season as one tile', async () => {
    await home.seedSeries({ title: 'Quay', seasons: { 1: 3, 2: 8 } });
    await home.db.run(
      sql`update items set added_at = ${daysAgo(300)} where season = 1`,
    );
    assert.deepEqual(await tiles('recent'), [
      ['Quay', 'Season 2 · 8 episodes'],
    ]);
  });

  it('shows one new episode as itself', async () => {
    await home.seedSeries({ title: 'Quay', seasons: { 1: 2 } });
    await home.db.run(
      sql`update items set added_at = ${daysAgo(8)} where episode = 1`,
    );
    assert.deepEqual(await tiles('recent'), [['S1E2', undefined]]);
  });

  it('shows a folder of new photos as one tile', async () => {
    await home.seed(
      ...range(30).map(() => ({
        kind: 'photo',
        title: 'Beach',
        folder: 'July',
      })),
    );
    assert.deepEqual(await tiles('recent'), [['Beach', '30 photos']]);
  });

  it('rediscovers older items that were not played lately', async () => {
    const old = { addedAt: daysAgo(900), durationSec: 1000 };
    const [lately, longAgo] = await home.seed(
      { title: 'Lately', ...old },
      { title: 'Long ago', ...old },
      { title: 'Never', ...old },
      'Just added',
    );
    await home.playTo(lately, 1000, daysAgo(10));
    await home.playTo(longAgo, 1000, daysAgo(700));
    assert.deepEqual(titlesOf(await home.homeRow('rediscover')).sort(), [
      'Long ago',
      'Never',
    ]);
  });

  it('names no month for a film that was marked as watched with no date', async () => {
    const [film] = await home.seed({
      title: 'Undated',
      addedAt: daysAgo(900),
      durationSec: 1000,
    });
    await home.playTo(film, 1000, new Date(0));
    assert.deepEqual(await tiles('rediscover'), [
      ['Undated', 'Watched before'],
    ]);
  });

  it("remembers this day in earlier years, by the camera's clock", async () => {
    await home.seed(
      { kind: 'photo', title: 'Late', takenAt: '2019-06-30T23:40:00' },
      { kind: 'homevideo', title: 'Early', takenAt: '2021-06-30T00:10:00' },
      { kind: 'photo', title: 'Day after', takenAt: '2019-07-01T00:10:00' },
      { kind: 'photo', title: 'Today', takenAt: '2026-06-30T09:00:00' },
    );
    assert.deepEqual(await tiles('rediscover', { today: '2026-06-30' }), [
      ['Early', 'On this day in 2021'],
      ['Late', 'On this day in 2019'],
    ]);
  });

  for (const row of ['recent', 'rediscover']) {
    it(`shows a Live Photo once, as its picture, in the row "${row}"`, async () => {
      const shot = { title: 'Wave', takenAt: '2021-06-30T12:00:00' };
      const artwork = { primary: { from: 'file', path: 'Wave.heic' } };
      await home.seed(
        { ...shot, kind: 'photo' },
        { ...shot, kind: 'homevideo', durationSec: 3, artwork },
      );
      const items = await home.homeRow(row, { today: '2026-06-30' });
      assert.deepEqual(
        items.map(item => item.kind),
        ['photo'],
      );
    });
  }

  it('forgets for a child, in every row and reason, what was rated up', async () => {
    const fields = { minAge: 0, genres: ['Drama'], addedAt: daysAgo(90) };
    const series = await home.seedSeries({ title: 'Wolves', ...fields });
    await home.seed({ title: 'Kittens', ...fields });
    await home.child.put(`/watched/${series.episodes[0].id}`).expect(204);
    await home.child.put(`/favorites/${series.id}`).expect(204);
    await home.db.run(
      sql`update items set min_age = 16 where title <> 'Kittens'`,
    );
    const shown = JSON.stringify(await home.read('/home', {}, home.child));
    assert.match(shown, /Kittens/);
    assert.doesNotMatch(shown, /Wolves/);
  });
});
