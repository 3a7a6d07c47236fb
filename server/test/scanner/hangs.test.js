import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listItems, untilIndexed } from '../support/library';
import { startServerProcess } from '../support/serverProcess';
import { waitFor } from '../support/waitFor';
import { startDiskTrouble } from './support/diskTrouble';
import { shareHousehold, mediaWith } from './support/mediaFolder';

const disk = startDiskTrouble();

const clipNames = count =>
  Array.from({ length: count }, (_, n) => `Clips/${1000 + n}.mp4`);

const beginScan = (owner, type, media) =>
  owner.post('/sources', { type, path: media.root }).expect(201);

describe('a share that hangs for good', () => {
  const home = shareHousehold({ sourceTimeoutMs: 8000 });

  it('is marked offline, and keeps its items', async () => {
    const media = await mediaWith('Harbour (2001).mp4');
    const source = await home.add('movies', media);

    disk.set({ [media.root]: 'hang' });
    await home.rescan();

    const { state, problem } = await home.source(source);
    assert.equal(state, 'offline');
    assert.match(problem, /does not answer/);
    assert.deepEqual(await home.titles('movie'), ['Harbour']);
  });

  it('is marked offline though its folders can still be listed', async () => {
    const media = await mediaWith(...clipNames(3));
    disk.set({ [media.root]: 'hangOnFiles' });

    const source = await home.add('homevideos', media);

    const { state, problemCount } = await home.source(source);
    assert.deepEqual([state, problemCount], ['offline', 0]);
  });
});

describe('a share that hangs in the middle of a scan', () => {
  const home = shareHousehold({ sourceTimeoutMs: 600_000 });

  it('does not hold up another source', async () => {
    const hung = await mediaWith(...clipNames(400));
    disk.set({ [hung.pathOf('Clips')]: 'hangOnFiles' });
    disk.takeOpened();
    await beginScan(home.owner, 'homevideos', hung);
    await waitFor(() => disk.takeOpened().length > 0);

    await beginScan(
      home.owner,
      'movies',
      await mediaWith('Harbour (2001).mp4'),
    );

    await waitFor(async () => (await home.list('movie')).length > 0);
    assert.deepEqual(await home.list('homevideo'), []);
  });
});

describe('a scan that is killed halfway', () => {
  it('carries on after a restart, with what it had listed', async t => {
    const names = clipNames(50);
    const media = await mediaWith(...names);
    disk.set({ [media.pathOf(names.at(-1))]: 'hang' });
    const server = await startServerProcess();
    t.after(() => server.stop());
    const listedIds = async () =>
      (await listItems(server.owner, 'homevideo')).map(item => item.id);
    await beginScan(server.owner, 'homevideos', media);
    await waitFor(async () => (await listedIds()).length > 0);
    const early = await listedIds();

    await server.switchOff('SIGKILL');
    disk.set({});
    await server.switchOn();
    await untilIndexed(server.owner);

    const all = await listedIds();
    assert.equal(all.length, names.length);
    assert.ok(early.every(id => all.includes(id)));
  });
});
