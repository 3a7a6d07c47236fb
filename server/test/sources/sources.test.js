import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { describe, it } from 'node:test';
import { shareHousehold, mediaWith } from '../scanner/support/mediaFolder';
import { untilIndexed } from '../support/library';

const HARBOUR = 'Drama/Harbour (2001).mp4';

describe('sources', () => {
  const home = shareHousehold({ enriches: false });

  const post = (folder, type = 'movies') =>
    home.owner.post('/sources', { type, path: folder });

  it('lists a source with its state and what it holds', async () => {
    const media = await mediaWith('Tides/S01E01.mp4', 'Tides/S01E02.mp4');
    await home.add('tv', media);

    const [source] = await home.ask('/sources');
    assert.deepEqual(
      [source.name, source.path, source.state, source.counts],
      ['Shelf', media.root, 'online', { series: 1, episode: 2 }],
    );
  });

  it('is indexing from the moment that a scan is asked for', async () => {
    await home.add('movies', await mediaWith(HARBOUR));

    const { body } = await home.owner.post('/scan').expect(200);
    assert.equal(body.state, 'indexing');
  });

  const refusals = [
    ['a missing folder', media => media.pathOf('Nope'), 422, /has no folder/],
    ['a file', media => media.pathOf(HARBOUR), 422, /is not a folder/],
    ['a relative path', () => 'Movies', 400, /full path/],
    ["a share's address", () => 'smb://localhost/movies', 400, /Mount that/],
    ['the same folder', media => media.root + path.sep, 409, /already/],
    ['a folder in a source', media => media.pathOf('Drama'), 409, /inside/],
    ['a folder around a source', media => media.pathOf('..'), 409, /holds/],
    ['the data folder', () => home.server.settings.dataDir, 409, /data folder/],
  ];
  for (const [what, folderOf, status, message] of refusals) {
    it(`refuses ${what}, and says why`, async () => {
      const media = await mediaWith(HARBOUR);
      await home.add('movies', media);

      const { body } = await post(folderOf(media)).expect(status);
      assert.match(body.message, message);
    });
  }

  it('knows a folder that is added again through a link', async () => {
    const media = await mediaWith();
    await home.add('movies', media);
    fs.symlinkSync(media.root, media.pathOf('../Link'), 'junction');

    await post(media.pathOf('../Link')).expect(409);
  });

  it('takes a path that was pasted with its quotes', async () => {
    const media = await mediaWith();

    const { body } = await post(`"${media.root}"`).expect(201);
    assert.equal(body.path, media.root);
  });

  it('refuses a Studio folder on the standard edition', async () => {
    await post((await mediaWith()).root, 'studio').expect(403);
  });

  it('keeps its items when it is pointed at a new path', async () => {
    const media = await mediaWith(HARBOUR);
    const { id } = await home.add('movies', media);
    const movie = await home.find('movie', 'Harbour');
    await media.move('Drama', '../New drive');

    const changes = { path: media.pathOf('../New drive') };
    await home.owner.patch(`/sources/${id}`, changes).expect(200);
    await untilIndexed(home.owner);

    assert.equal((await home.open(movie)).file, 'Harbour (2001).mp4');
  });

  it('takes its items away when it is removed, and leaves its files', async () => {
    const media = await mediaWith(HARBOUR);
    const { id } = await home.add('movies', media);

    await home.owner.delete(`/sources/${id}`).expect(204);

    assert.deepEqual(await home.list('movie'), []);
    assert.ok(fs.existsSync(media.pathOf(HARBOUR)));
  });

  it('pages through the files that could not be read', async () => {
    const media = await mediaWith();
    for (const name of ['a.mp4', 'b.mp4', 'c.mp4']) {
      await media.write(name, 'This is not a video.');
    }
    const { id } = await home.add('movies', media);

    const address = `/sources/${id}/problems?limit=2`;
    const first = await home.ask(address);
    const second = await home.ask(`${address}&cursor=${first.nextCursor}`);

    const paths = [...first.items, ...second.items].map(item => item.path);
    assert.deepEqual(paths, ['a.mp4', 'b.mp4', 'c.mp4']);
    assert.deepEqual([first.total, second.nextCursor], [3, null]);
  });

  it('browses folders in order, without files or hidden ones', async () => {
    const media = await mediaWith('10/a.mp4', '9/a.mp4', '.x/a.mp4', 'a.mp4');

    const query = new URLSearchParams({ path: media.root });
    assert.deepEqual(await home.ask(`/folders?${query}`), {
      path: media.root,
      parent: path.dirname(media.root),
      folders: ['9', '10'].map(name => ({ name, path: media.pathOf(name) })),
    });
  });

  it('browses hidden folders too when asked', async () => {
    const media = await mediaWith('Films/a.mp4', '.kodi/a.mp4');

    const query = new URLSearchParams({ path: media.root, withHidden: true });
    const { folders } = await home.ask(`/folders?${query}`);
    assert.deepEqual(
      folders.map(({ name }) => name),
      ['.kodi', 'Films'],
    );
  });

  it('starts browsing at the home folder and the drives', async () => {
    const { folders } = await home.ask('/folders');

    const paths = folders.map(folder => folder.path);
    assert.equal(paths[0], os.homedir());
    assert.ok(paths.includes(path.parse(os.homedir()).root));
  });

  it('shows neither sources nor folders to other profiles', async () => {
    const viewer = await home.server.addViewer();

    for (const address of ['/sources', '/folders', '/scan']) {
      await viewer.get(address).expect(403);
    }
  });
});
