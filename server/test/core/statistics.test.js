import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, test } from 'node:test';
import times from 'lodash/times';
import sql from 'sql-template-tag';
import { analyzeAfter } from '../../src/core/statistics';
import { m3uOf, programme, xmltvOf } from '../live/sources';
import { subscribingHousehold } from '../subscriptions/support/household';
import { addSource } from '../support/library';
import { makeTrack } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { clearLibrary, seedItems, seedSeries } from '../support/seedItems';

const MANY = 500;

const home = subscribingHousehold();
let db;

beforeEach(async () => {
  db = home.server.db;
  await clearLibrary(db);
  await db.run(sql`analyze items, search_entries`);
});

/** How many rows the table had when PostgreSQL last looked. */
async function rowsKnownIn(table) {
  const { reltuples } = await db.one(
    sql`select reltuples from pg_class where oid = ${table}::regclass`,
  );
  return reltuples;
}

const seedFilms = count =>
  seedItems(
    db,
    times(count, n => ({ title: `Film ${n}` })),
  );

test('a small change is left to autovacuum', async () => {
  await seedFilms(3);
  await analyzeAfter(db, ['items'], MANY - 1);
  assert.equal(await rowsKnownIn('items'), 0);
});

test('a thousand batches of a hundred rows are analyzed only four times', async t => {
  const run = t.mock.fn();
  for (let done = 0; done < 100_000; done += 100) {
    await analyzeAfter({ run }, ['items'], done + 100, done);
  }
  assert.equal(run.mock.callCount(), 4);
});

test('PostgreSQL learns of many new entries in the search index', async () => {
  await seedFilms(MANY + 100);
  await home.get('/search?q=film');
  assert.ok((await rowsKnownIn('search_entries')) > MANY - 100);
});

test('PostgreSQL learns that a long series was marked as watched', async () => {
  const series = await seedSeries(db, { title: 'Tides', seasons: { 1: MANY } });
  await home.owner.put(`/watched/${series.id}`);
  assert.equal(await rowsKnownIn('progress'), MANY);
});

test('PostgreSQL learns that a large source was removed', async () => {
  const [{ sourceId }] = await seedFilms(MANY);
  await home.owner.delete(`/sources/${sourceId}`).expect(204);
  assert.equal(await rowsKnownIn('items'), MANY);
});

test('PostgreSQL learns that a large source was erased', async () => {
  const [{ sourceId }] = await seedFilms(MANY);
  await home.owner.delete(`/sources/${sourceId}`).expect(204);
  await home.owner.delete(`/removed-sources/${sourceId}`).expect(204);
  assert.equal(await rowsKnownIn('items'), 0);
});

test('PostgreSQL learns of a large subscription', async () => {
  const playlist = m3uOf(times(MANY, n => [`Channel ${n}`, `${n}.ts`]));
  await home.subscribe('iptv', home.site.serve('/large', playlist));
  assert.equal(await rowsKnownIn('items'), MANY);
});

test('PostgreSQL learns of a large guide', async () => {
  const programmes = times(MANY, n => programme('one.test', 'News', n, n + 1));
  const playlist = m3uOf([['One', '1.ts', 'tvg-id="one.test"']]);
  await home.owner
    .post('/subscriptions', {
      type: 'iptv',
      sourceUrl: home.site.serve('/playlist', playlist),
      guideUrl: home.site.serve('/guide', xmltvOf(...programmes)),
    })
    .expect(201);
  assert.equal(await rowsKnownIn('iptv_programmes'), MANY);
});

test('PostgreSQL learns of a large scan', async () => {
  const folder = scratchFolder();
  const first = await makeTrack(path.join(folder, '0.mp3'));
  for (let n = 1; n < MANY; n++) {
    await fs.link(first, path.join(folder, `${n}.mp3`));
  }
  await addSource(home.owner, 'music', folder);
  assert.equal(await rowsKnownIn('files'), MANY);
});
