import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import range from 'lodash/range';
import { seededServer } from '../support/seededServer';
import { titlesOf } from '../support/seedItems';

describe('recommendations', () => {
  const home = seededServer();
  const recommended = params => home.homeRow('recommended', params);
  const movie = (title, genre, more) => ({
    title,
    genres: [genre],
    durationSec: 1000,
    ...more,
  });
  const many = (count, genre) => range(count).map(n => movie(`${n}`, genre));
  const similarTo = async (item, phone) =>
    titlesOf((await home.read(`/items/${item.id}/similar`, {}, phone)).items);

  it('lead with what is like something watched, and say so', async () => {
    const [seen] = await home.seed(
      movie('Dust', 'Western'),
      movie('Spurs', 'Western'),
      ...many(60, 'Comedy'),
    );
    await home.playTo(seen, 1000);
    const [{ title, reason }] = await recommended();
    assert.deepEqual([title, reason], ['Spurs', 'Because you watched Dust']);
  });

  it('follow a favorite too', async () => {
    const [liked] = await home.seed(
      movie('Dust', 'Western'),
      movie('Spurs', 'Western'),
    );
    await home.owner.put(`/favorites/${liked.id}`).expect(204);
    assert.equal((await recommended())[0].reason, 'Because you like Dust');
  });

  it('name the series of a watched episode', async () => {
    const { episodes } = await home.seedSeries({
      title: 'Quay',
      genres: ['Crime'],
    });
    await home.seed(movie('Alibi', 'Crime'));
    await home.playTo(episodes[0], 1800);
    const items = await recommended();
    assert.deepEqual(
      items.map(item => item.reason),
      ['Because you watched Quay'],
    );
  });

  it('leave out what is finished or begun', async () => {
    const [done, begun] = await home.seed(...many(3, 'Drama'));
    await home.playTo(done, 1000);
    await home.playTo(begun, 400);
    assert.deepEqual(titlesOf(await recommended()), ['2']);
  });

  it('take nothing from a movie that was given up early', async () => {
    const [dropped] = await home.seed(...many(2, 'Drama'));
    await home.playTo(dropped, 60);
    assert.equal(
      (await recommended())[0].reason,
      "Drama you haven't watched yet",
    );
  });

  it('serve each taste in turn', async () => {
    const seen = await home.seed(
      movie('Dust', 'Western'),
      movie('Pies', 'Comedy'),
    );
    await home.seed(...many(12, 'Western'), ...many(12, 'Comedy'));
    await Promise.all(seen.map(item => home.playTo(item, 1000)));
    const [first, second] = await recommended();
    assert.notEqual(first.reason, second.reason);
  });

  it('give a new profile a spread of genres', async () => {
    await home.seed(
      ...many(20, 'Drama'),
      ...many(2, 'Comedy'),
      ...many(2, 'Western'),
    );
    const genres = (await recommended())
      .slice(0, 3)
      .map(item => item.genres[0]);
    assert.deepEqual(genres.sort(), ['Comedy', 'Drama', 'Western']);
  });

  it('hold still for a day, and then change', async () => {
    await home.seed(...many(80, 'Drama'));
    const on = async today => titlesOf(await recommended({ today }));
    assert.deepEqual(await on('2026-03-01'), await on('2026-03-01'));
    assert.notDeepEqual(await on('2026-03-01'), await on('2026-03-02'));
  });

  it("owe nothing to another profile's history", async () => {
    const [seen] = await home.seed(
      movie('Dust', 'Western', { minAge: 0 }),
      movie('Spurs', 'Western'),
    );
    await home.child.put(`/watched/${seen.id}`).expect(204);
    assert.doesNotMatch(JSON.stringify(await recommended()), /Because/);
  });

  it('find a sequel most alike, then the director, then the genre', async () => {
    const people = [{ name: 'Ines Vale', role: 'director' }];
    const [item] = await home.seed(
      movie('Dust', 'Western', { people, collection: 'Plains' }),
      movie('Genre', 'Western'),
      movie('Director', 'Drama', { people }),
      movie('Sequel', 'Western', { collection: 'Plains' }),
      movie('Unrelated', 'Comedy'),
    );
    assert.deepEqual(await similarTo(item), ['Sequel', 'Director', 'Genre']);
  });

  it("keep More like this within a child's limit", async () => {
    const [item] = await home.seed(
      ...[0, 6, 18].map(minAge =>
        movie(`Age ${minAge}`, 'Drama', { minAge, collection: 'Ages' }),
      ),
    );
    assert.deepEqual(await similarTo(item, home.child), ['Age 6']);
  });
});
