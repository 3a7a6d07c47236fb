import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { daysAgo, titlesOf } from '../../server/test/support/seedItems';
import { onBothServers } from './servers';

const TITLES = ['Amber Road', 'Blue Hour', 'Cold Harbour'];

onBothServers(home => {
  let movie;
  before(async () => {
    const rows = TITLES.map(title => ({ title, durationSec: 6000 }));
    [movie] = await home.server.addItems(rows);
  });

  const report = (phone, positionSec, at = new Date()) =>
    phone.ask('PUT /progress', {
      itemId: movie.id,
      positionSec,
      updatedAt: at.toISOString(),
    });

  async function titlesInRow(phone, rowId) {
    const { rows } = await phone.ask('GET /home');
    return titlesOf(rows.find(row => row.id === rowId).items);
  }

  test('a list comes in pages that end with no cursor', async () => {
    const line = 'GET /library?kind=movie&sort=title&limit=2';
    const first = await home.owner.ask(line);
    const last = await home.owner.ask(`${line}&cursor=${first.nextCursor}`);
    assert.deepEqual(titlesOf([...first.items, ...last.items]), TITLES);
    assert.deepEqual([first.total, last.nextCursor], [3, null]);
  });

  test('an unknown item is a 404 with a sentence', async () => {
    const { body } = await home.owner.send(`GET /items/${randomUUID()}`);
    assert.equal(body.statusCode, 404);
    assert.match(body.message, /in the library\.$/);
  });

  test('search groups its results by kind', async () => {
    const { groups } = await home.owner.ask('GET /search?q=blue&field=title');
    const found = groups.map(({ kind, items }) => [kind, titlesOf(items)]);
    assert.deepEqual(found, [['movie', ['Blue Hour']]]);
  });

  test("a movie under way is in that profile's Continue watching alone", async () => {
    const viewer = await home.addViewer('Ada');
    await report(viewer, 1200);
    assert.deepEqual(await titlesInRow(viewer, 'continue'), [movie.title]);
    assert.deepEqual(await titlesInRow(home.owner, 'continue'), []);
  });

  test('a movie is finished at 95%', async () => {
    const viewer = await home.addViewer('Bea');
    await report(viewer, 5700);
    const { progress } = await viewer.ask(`GET /items/${movie.id}`);
    assert.equal(progress.finished, true);
  });

  test('the latest progress wins, whichever arrives last', async () => {
    const viewer = await home.addViewer('Cal');
    await report(viewer, 900);
    assert.equal((await report(viewer, 300, daysAgo(1))).positionSec, 900);
  });

  test('progress dated in the future is dated now', async () => {
    const viewer = await home.addViewer('Dee');
    const { updatedAt } = await report(viewer, 900, daysAgo(-365));
    assert.ok(new Date(updatedAt) <= new Date());
  });

  test('a favorite shows on Home', async () => {
    const viewer = await home.addViewer('Eli');
    await viewer.ask(`PUT /favorites/${movie.id}`, {});
    assert.deepEqual(await titlesInRow(viewer, 'favorites'), [movie.title]);
  });
});
