import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import sql from 'sql-template-tag';
import { seededServer } from '../support/seededServer';
import { daysAgo } from '../support/seedItems';

const home = seededServer();
let film;
beforeEach(async () => {
  [film] = await home.seed({ title: 'Oars', durationSec: 1000 });
});

const call = (method, path, query = {}) =>
  home.owner[method](path).query(query).expect(204);
const watch = ({ id }, query) => call('put', `/watched/${id}`, query);
const unwatch = ({ id }, query) => call('delete', `/watched/${id}`, query);
const dismiss = ({ id }, query) => call('delete', `/progress/${id}`, query);
const undo = ({ id }) => call('delete', `/progress/${id}/marks/tap`);
const TAP = { markId: 'tap' };

async function standingOf({ id }) {
  const { isWatched, progress } = await home.read(`/items/${id}`);
  return [isWatched, progress?.positionSec];
}

const everything = async () => ({
  progress: await home.db.many(sql`
    select item_id, position_sec, finished, watched_at, unwatched_at, dismissed,
      updated_at
    from progress order by item_id`),
  history: await home.db.many(sql`select * from history order by id`),
});

async function assertUndone(mark, item) {
  const before = await everything();
  await mark(item, TAP);
  assert.notDeepEqual(await everything(), before);
  await undo(item);
  assert.deepEqual(await everything(), before);
}

async function halfWatchedSeries() {
  const series = await home.seedSeries({ title: 'Quay' });
  await home.playTo(series.episodes[0], 1800, daysAgo(3));
  await home.playTo(series.episodes[1], 700, daysAgo(2));
  return series;
}

describe('a second tap on Watched', () => {
  test('gives the resume point back', async () => {
    await home.playTo(film, 400);
    await watch(film);
    await unwatch(film);
    assert.deepEqual(await standingOf(film), [false, 400]);
  });

  test('gives it back days later, though the film was opened for a moment', async () => {
    await home.playTo(film, 400, daysAgo(3));
    await watch(film, { updatedAt: daysAgo(2) });
    await home.playTo(film, 4, daysAgo(1));
    await unwatch(film);
    assert.deepEqual(await standingOf(film), [false, 400]);
  });

  test('gives back the resume point of an episode of the series', async () => {
    const series = await halfWatchedSeries();
    await watch(series);
    await unwatch(series);
    assert.deepEqual(await standingOf(series.episodes[1]), [false, 700]);
  });

  test('gives back the date and the place of a film that is being seen again', async () => {
    await home.playTo(film, 1000, daysAgo(300));
    await home.playTo(film, 400, daysAgo(1));
    const before = await everything();
    await unwatch(film);
    await watch(film);
    assert.deepEqual(await everything(), before);
  });
});

test('a film that was seen to its end starts afresh once it is unmarked', async () => {
  await home.playTo(film, 400);
  await watch(film);
  await home.playTo(film, 1000);
  await unwatch(film);
  assert.deepEqual(await standingOf(film), [false, 0]);
});

describe('Undo leaves all as it was after', () => {
  test('Watched on a film under way', async () => {
    await home.playTo(film, 400, daysAgo(2));
    await assertUndone(watch, film);
  });

  test('Unwatched on a film', async () => {
    await home.playTo(film, 1000, daysAgo(200));
    await assertUndone(unwatch, film);
  });

  test('Watched on a half-watched series', async () => {
    await assertUndone(watch, await halfWatchedSeries());
  });

  test('Unwatched on a half-watched series', async () => {
    await assertUndone(unwatch, await halfWatchedSeries());
  });

  test('Watched on a podcast', async () => {
    const [podcast] = await home.seed({ kind: 'podcast', title: 'Rails' });
    const [episode] = await home.seed({
      kind: 'podcastEpisode',
      title: 'Sidings',
      parentId: podcast.id,
    });
    await home.playTo(episode, 300, daysAgo(1));
    await assertUndone(watch, podcast);
  });

  test('Remove from Continue watching', async () => {
    await home.playTo(film, 400, daysAgo(2));
    await assertUndone(dismiss, film);
  });

  test('a mark that arrived twice', async () => {
    await home.playTo(film, 400, daysAgo(2));
    const twice = (...args) => dismiss(...args).then(() => dismiss(...args));
    await assertUndone(twice, film);
  });
});

test('Undo spares what was played since the mark', async () => {
  await home.playTo(film, 400);
  await watch(film, TAP);
  await home.playTo(film, 90);
  await undo(film);
  assert.deepEqual(await standingOf(film), [true, 90]);
});

describe('a mark that was made offline', () => {
  test('does not unmark a later viewing on another phone', async () => {
    await home.playTo(film, 1000, daysAgo(1));
    await unwatch(film, { updatedAt: daysAgo(2) });
    assert.deepEqual(await standingOf(film), [true, 1000]);
  });

  test('keeps the place that another phone has reached since', async () => {
    await home.playTo(film, 400, daysAgo(1));
    await watch(film, { updatedAt: daysAgo(2) });
    assert.deepEqual(await standingOf(film), [true, 400]);
  });

  test('can be handed in for a profile that has closed', async () => {
    const act = { type: 'watched', itemId: film.id };
    await home.owner
      .put(`/profiles/${home.owner.profile.id}/progress`, act)
      .expect(204);
    assert.deepEqual(await standingOf(film), [true, 0]);
  });
});
