import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { seededServer } from '../support/seededServer';
import { daysAgo, titlesOf } from '../support/seedItems';

describe('Continue watching and Next up', () => {
  const home = seededServer();
  const row = async rowId => titlesOf(await home.homeRow(rowId));
  const seedMovies = (...titles) =>
    home.seed(...titles.map(title => ({ title, durationSec: 1000 })));
  const seedEpisodes = async seasons =>
    (await home.seedSeries({ title: 'Quay', seasons })).episodes;

  it('continues only what is past 30 seconds and unfinished', async () => {
    const [barely, begun, done] = await seedMovies('Barely', 'Begun', 'Done');
    await home.playTo(barely, 30);
    await home.playTo(begun, 31);
    await home.playTo(done, 950);
    assert.deepEqual(await row('continue'), ['Begun']);
  });

  it('puts what was played last first', async () => {
    const [monday, friday] = await seedMovies('Monday', 'Friday');
    await home.playTo(friday, 100, daysAgo(1));
    await home.playTo(monday, 100, daysAgo(5));
    assert.deepEqual(await row('continue'), ['Friday', 'Monday']);
  });

  it('leaves out a song that was stopped halfway', async () => {
    const [song] = await home.seed({
      kind: 'track',
      title: 'Song',
      durationSec: 200,
    });
    await home.playTo(song, 100);
    assert.deepEqual(await row('continue'), []);
  });

  it('keeps a removed item away until it is played again', async () => {
    const [movie] = await seedMovies('Oars');
    await home.playTo(movie, 100, daysAgo(2));
    await home.owner.delete(`/progress/${movie.id}`).expect(204);
    await home.playTo(movie, 150, daysAgo(1));
    assert.deepEqual(await row('continue'), []);
    await home.playTo(movie, 200);
    assert.deepEqual(await row('continue'), ['Oars']);
  });

  it('offers the next episode across seasons, past the specials', async () => {
    const episodes = await seedEpisodes({ 0: 1, 1: 2, 2: 1 });
    await home.playTo(episodes[2], 1800);
    assert.deepEqual(await row('nextUp'), ['S2E1']);
  });

  it('offers nothing after the last episode', async () => {
    const episodes = await seedEpisodes({ 0: 1, 1: 2 });
    await home.playTo(episodes[2], 1800);
    assert.deepEqual(await row('nextUp'), []);
  });

  it('shows a series in one row at a time', async () => {
    const episodes = await seedEpisodes({ 1: 3 });
    await home.playTo(episodes[0], 1800, daysAgo(1));
    await home.playTo(episodes[1], 600);
    assert.deepEqual(
      [await row('continue'), await row('nextUp')],
      [['S1E2'], []],
    );
  });

  it('does not offer an episode under way after an earlier one is seen again', async () => {
    const episodes = await seedEpisodes({ 1: 3 });
    await home.playTo(episodes[1], 600, daysAgo(1));
    await home.playTo(episodes[0], 1800);
    assert.deepEqual(await row('nextUp'), []);
  });

  it('is not thrown by an episode that was opened by mistake', async () => {
    const episodes = await seedEpisodes({ 1: 4 });
    await home.playTo(episodes[0], 1800, daysAgo(1));
    await home.playTo(episodes[0], 3);
    await home.playTo(episodes[2], 3);
    assert.deepEqual(await row('nextUp'), ['S1E2']);
  });

  it('drops a series whose next episode is removed', async () => {
    const episodes = await seedEpisodes({ 1: 3 });
    await home.playTo(episodes[0], 1800, daysAgo(1));
    await home.owner.delete(`/progress/${episodes[1].id}`).expect(204);
    assert.deepEqual(await row('nextUp'), []);
  });
});
