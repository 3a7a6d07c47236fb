// What other systems and drives report, given to the real code by a changed `fs`.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { FolderLocation } from '../../src/locations/folderLocation';
import { readFile } from '../../src/scanner/child/readFile';
import { Walk } from '../../src/scanner/child/walk';
import { writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { makeOnlineOnly, NEEDS_SPARSE_FILES } from './support/onlineOnly';

const FUSE = 0x65735546;
const XFS = 0x58465342;
const TMPFS = 0x01021994;
const ON_LINUX = { skip: process.platform !== 'linux' };
const LARGE = 'x'.repeat(100_000);

async function folderWith(files) {
  const root = scratchFolder();
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(root, name), content);
  }
  return new FolderLocation({ path: root });
}

async function walk(location) {
  const options = { type: 'movies', onProgress() {} };
  return (await new Walk(location, options).nextPage()).files;
}

const awaitedIn = async location =>
  (await walk(location)).flatMap(file => file.awaitedPaths ?? []);

/** Passes what both forms of an `fs` call give through `change(result, path)`. */
function alter(t, name, change) {
  const [now, later] = [fs[`${name}Sync`], fs.promises[name]];
  t.mock.method(fs, `${name}Sync`, (...args) => change(now(...args), args[0]));
  t.mock.method(fs.promises, name, async (...args) =>
    change(await later(...args), args[0]),
  );
}

function reportNoBlocks(t) {
  for (const name of ['stat', 'lstat']) {
    alter(t, name, stats => stats && Object.assign(stats, { blocks: 0 }));
  }
}

const mountByFuse = (t, { root }) =>
  alter(t, 'statfs', (drive, file) =>
    file.startsWith(root) ? { type: FUSE } : drive,
  );

describe("a sync client's folder, which Windows lists as links", () => {
  const listAsLinks = t =>
    alter(t, 'readdir', entries =>
      entries.map(
        ({ name }) => new fs.Dirent(name, fs.constants.UV_DIRENT_LINK),
      ),
    );

  it('is walked with its subfolders', async t => {
    const location = await folderWith({ 'Old/a.mp4': LARGE });
    listAsLinks(t);
    assert.deepEqual(
      (await walk(location)).map(file => file.path),
      ['Old/a.mp4'],
    );
  });

  it('counts as present', async t => {
    const location = await folderWith({ 'Old/a.mp4': LARGE });
    listAsLinks(t);
    assert.ok(await location.isPresent(file => file.endsWith('.mp4')));
  });
});

describe('a file with no blocks', NEEDS_SPARSE_FILES, () => {
  it('is an ordinary one where it fits in its inode', async t => {
    const location = await folderWith({
      'a.mp4': LARGE,
      'a.nfo': 'x'.repeat(500),
    });
    reportNoBlocks(t);
    assert.deepEqual(await awaitedIn(location), ['a.mp4']);
  });

  it('is an ordinary one on a drive that reports none for any file', async t => {
    const location = await folderWith({ 'a.mp4': LARGE, 'Old/b.mp4': LARGE });
    mountByFuse(t, location);
    reportNoBlocks(t);
    assert.deepEqual(await awaitedIn(location), []);
  });

  it(
    'is online-only on a second disk that holds nothing else',
    ON_LINUX,
    async t => {
      const location = await folderWith({ 'a.mp4': LARGE });
      await makeOnlineOnly(path.join(location.root, 'a.mp4'));
      alter(t, 'statfs', (_, file) => ({
        type: file.startsWith(location.root) ? XFS : TMPFS,
      }));
      assert.deepEqual(await awaitedIn(location), ['a.mp4']);
    },
  );

  it('is online-only on a drive that reports some for another file', async t => {
    const location = await folderWith({ 'a.mp4': LARGE, 'Old/b.mp4': LARGE });
    await makeOnlineOnly(path.join(location.root, 'a.mp4'));
    mountByFuse(t, location);
    assert.deepEqual(await awaitedIn(location), ['a.mp4']);
  });
});

it('a file that macOS refuses to download is listed by its name', async t => {
  const location = await folderWith({ 'Harbour (2001).mp4': LARGE });
  const [found] = await walk(location);
  t.mock.method(location, 'open', () => {
    throw Object.assign(new Error(), {
      errno: -11,
      code: 'Unknown system error -11',
    });
  });
  const { item, awaitedPaths } = await readFile(location, 'movies', found);
  assert.deepEqual(
    [item.origins.file.title, awaitedPaths],
    ['Harbour', [found.path]],
  );
});
