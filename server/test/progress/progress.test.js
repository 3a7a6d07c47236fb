import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { seededServer } from '../support/seededServer';
import { daysAgo } from '../support/seedItems';

describe('progress', () => {
  const home = seededServer();
  let movie;
  beforeEach(async () => {
    [movie] = await home.seed({ title: 'Oars', durationSec: 1000, minAge: 0 });
  });
  const inFull = (item, phone) => home.read(`/items/${item.id}`, {}, phone);

  it('keeps the latest report, whichever arrives last', async () => {
    await home.playTo(movie, 200, daysAgo(1));
    assert.equal((await home.playTo(movie, 700, daysAgo(2))).positionSec, 200);
  });

  it('lets no phone with a fast clock beat later reports', async () => {
    await home.playTo(movie, 200, daysAgo(-365));
    assert.equal((await home.playTo(movie, 300)).positionSec, 300);
  });

  it('is finished from 95% on', async () => {
    assert.equal((await home.playTo(movie, 949)).finished, false);
    assert.equal((await home.playTo(movie, 950)).finished, true);
  });

  it('is never finished for an item of unknown length', async () => {
    const [live] = await home.seed('Live');
    assert.equal((await home.playTo(live, 5000)).finished, false);
  });

  it('stays watched when the item is opened again', async () => {
    await home.playTo(movie, 1000);
    await home.playTo(movie, 4);
    const { isWatched, progress } = await inFull(movie);
    assert.deepEqual([isWatched, progress.positionSec], [true, 4]);
  });

  it('counts an offline viewing that syncs after a newer position', async () => {
    await home.playTo(movie, 4);
    const { isWatched, positionSec } = await home.playTo(
      movie,
      1000,
      daysAgo(1),
    );
    assert.deepEqual([isWatched, positionSec], [true, 4]);
  });

  it('stays unwatched when an older viewing syncs after the mark', async () => {
    await home.playTo(movie, 1000, daysAgo(2));
    await home.owner.delete(`/watched/${movie.id}`).expect(204);
    assert.equal((await home.playTo(movie, 1000, daysAgo(1))).isWatched, false);
  });

  it('is saved while the file is missing', async () => {
    const [away] = await home.seed({ title: 'Away', missing: true });
    assert.equal((await home.playTo(away, 90)).positionSec, 90);
  });

  it("is each profile's own", async () => {
    await home.playTo(movie, 1000);
    const { isWatched, progress } = await inFull(movie, home.child);
    assert.deepEqual([isWatched, progress], [false, undefined]);
  });

  it('is refused for an item above the age limit', async () => {
    const [{ id }] = await home.seed({ title: 'Slasher', minAge: 18 });
    await home.child
      .put('/progress', { itemId: id, positionSec: 5 })
      .expect(404);
    await home.child.put(`/watched/${id}`).expect(404);
  });

  it('refuses a position before the start', async () => {
    await home.owner
      .put('/progress', { itemId: movie.id, positionSec: -1 })
      .expect(400);
  });

  async function marksOf(series) {
    const { isWatched, children } = await inFull(series);
    return [isWatched, ...children.map(episode => episode.isWatched)];
  }

  it('marks every episode when a series is marked', async () => {
    const series = await home.seedSeries({ title: 'Quay', seasons: { 1: 2 } });
    await home.owner.put(`/watched/${series.id}`).expect(204);
    assert.deepEqual(await marksOf(series), [true, true, true]);
  });

  it('unmarks every episode when a series is unmarked', async () => {
    const series = await home.seedSeries({ title: 'Quay', seasons: { 1: 2 } });
    await home.owner.put(`/watched/${series.id}`).expect(204);
    await home.owner.delete(`/watched/${series.id}`).expect(204);
    assert.deepEqual(await marksOf(series), [false, false, false]);
  });
});
