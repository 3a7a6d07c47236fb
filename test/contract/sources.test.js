import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { onBothServers } from './servers';

onBothServers(home => {
  test('a new server has no sources', async () => {
    assert.deepEqual(await home.owner.ask('GET /sources'), []);
  });

  test('a new server has no removed sources', async () => {
    assert.deepEqual(await home.owner.ask('GET /removed-sources'), []);
  });

  test('a source that was never removed cannot be erased', async () => {
    const route = `DELETE /removed-sources/${randomUUID()}`;
    assert.equal(await home.owner.statusOf(route), 404);
  });

  test('the folder browser starts from places that it can open', async () => {
    const [{ path }] = (await home.owner.ask('GET /folders?path=')).folders;
    const listing = await home.owner.ask(
      `GET /folders?path=${encodeURIComponent(path)}`,
    );
    assert.equal(listing.path, path);
  });

  test('a folder that the server lacks is refused', async () => {
    const source = { type: 'movies', path: '/no/such/folder' };
    assert.equal(await home.owner.statusOf('POST /sources', source), 422);
  });

  test("a viewer cannot look through the server's folders", async () => {
    const viewer = await home.addViewer('Sam');
    assert.equal(await viewer.statusOf('GET /folders'), 403);
  });
});
