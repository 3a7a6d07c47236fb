import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { seededServer } from '../support/seededServer';
import { daysAgo } from '../support/seedItems';

const home = seededServer();

const film = (title, fields) => ({ title, durationSec: 6000, ...fields });
const entries = async (params, phone) =>
  (await home.read('/history', params, phone)).items;
const titles = async (...args) =>
  (await entries(...args)).map(entry => entry.item.title);

test('what was played last comes first', async () => {
  const [a, b] = await home.seed(film('A'), film('B'));
  await home.playTo(a, 60, daysAgo(1));
  await home.playTo(b, 60);
  assert.deepEqual(await titles(), ['B', 'A']);
});

test('the reports of one sitting make one entry', async () => {
  const [a] = await home.seed(film('A'));
  await Promise.all(
    [10, 20, 30].map(positionSec => home.playTo(a, positionSec)),
  );
  assert.deepEqual(await titles(), ['A']);
});

test('a sitting that syncs late stands on the day that it happened', async () => {
  const [a] = await home.seed(film('A'));
  const onThePlane = daysAgo(3);
  await home.playTo(a, 900);
  await home.playTo(a, 600, onThePlane);
  assert.equal((await entries())[1].playedAt, onThePlane.toISOString());
});

test('marking a film as watched is not a sitting', async () => {
  const [a] = await home.seed(film('A'));
  await home.owner.put(`/watched/${a.id}`).expect(204);
  assert.deepEqual(await titles(), []);
});

test('a removed entry can be put back at its time', async () => {
  const [a, b] = await home.seed(film('A'), film('B'));
  await home.playTo(a, 60, daysAgo(2));
  await home.playTo(b, 60, daysAgo(1));
  const [, { id, playedAt }] = await entries();
  await home.owner.delete(`/history/${id}`).expect(204);
  assert.deepEqual(await titles(), ['B']);
  await home.owner.post('/history', { itemId: a.id, playedAt }).expect(204);
  assert.deepEqual(await titles(), ['B', 'A']);
});

test('an entry that is put back does not merge with one near it', async () => {
  const [a] = await home.seed(film('A'));
  for (const time of ['10:00', '11:30', '10:45']) {
    await home.playTo(a, 60, `2020-05-01T${time}:00Z`);
  }
  const [, { id, playedAt }] = await entries();
  await home.owner.delete(`/history/${id}`).expect(204);
  await home.owner.post('/history', { itemId: a.id, playedAt }).expect(204);
  assert.deepEqual(await titles(), ['A', 'A']);
});

test('clearing the history keeps the place in a film', async () => {
  const [a] = await home.seed(film('A'));
  await home.playTo(a, 600);
  await home.owner.delete('/history').expect(204);
  assert.deepEqual(await titles(), []);
  assert.equal((await home.homeRow('continue'))[0].progress.positionSec, 600);
});

test("a profile can neither see nor remove another's history", async () => {
  const [a] = await home.seed(film('A', { minAge: 0 }));
  await home.playTo(a, 60);
  assert.deepEqual(await titles({}, home.child), []);
  await home.child.delete(`/history/${(await entries())[0].id}`);
  await home.child.delete('/history');
  assert.deepEqual(await titles(), ['A']);
});

test("a film that is now over a child's limit leaves their history", async () => {
  const [a] = await home.seed(film('A', { minAge: 0 }));
  await home.child
    .put('/progress', { itemId: a.id, positionSec: 60 })
    .expect(200);
  await home.db.run(sql`update items set min_age = 18`);
  const { items, total } = await home.read('/history', {}, home.child);
  assert.deepEqual([items, total], [[], 0]);
});

test('a long history comes in pages', async () => {
  const [a, b] = await home.seed(film('A'), film('B'));
  await home.playTo(a, 60, daysAgo(1));
  await home.playTo(b, 60);
  const { nextCursor } = await home.read('/history', { limit: 1 });
  assert.deepEqual(await titles({ cursor: nextCursor }), ['A']);
});
