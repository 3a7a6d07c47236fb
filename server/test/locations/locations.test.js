import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { FolderLocation } from '../../src/locations/folderLocation';
import { isWithin } from '../../src/core/paths';
import { SourceLocation } from '../../src/locations/sourceLocation';
import { scratchFolder } from '../support/scratch';

const NOT_ON_WINDOWS = { skip: process.platform === 'win32' };

function folderWith(files, { timeoutMs = 60_000 } = {}) {
  const root = scratchFolder();
  for (const [name, content] of Object.entries(files)) {
    fs.writeFileSync(path.join(root, name), content);
  }
  const location = new SourceLocation(new FolderLocation({ path: root }), {
    name: 'Films',
    timeoutMs,
    onTrouble() {},
  });
  return { root, location };
}

describe('a folder location', () => {
  it('reads a range with both of its ends', async () => {
    const { location } = folderWith({ a: '0123456789' });

    const stream = await location.openStream('a', { start: 2, end: 5 });
    assert.equal(await text(stream), '2345');
  });

  it('reads a file of many chunks whole', async () => {
    const content = 'porch'.repeat(200_000);
    const { location } = folderWith({ a: content });

    assert.equal(`${await location.readAll('a')}`, content);
  });

  it('refuses to hold a file that is over the limit', async () => {
    const { location } = folderWith({ a: '0123456789' });

    await assert.rejects(location.readAll('a', { maxBytes: 9 }), /too large/);
  });

  it('says that a file is missing while its neighbours are there', async () => {
    const { location } = folderWith({ 'a.mkv': '' });

    await assert.rejects(location.stat('b.mkv'), {
      status: 404,
      message: /missing/,
    });
  });

  it('says that the source is offline when nothing is there', async () => {
    const { location } = folderWith({});

    await assert.rejects(location.ffmpegInput('a'), {
      status: 503,
      message: /"Films" is offline/,
    });
  });

  it('says that the source is offline when only junk files are there', async () => {
    const { location } = folderWith({ '.DS_Store': 'x' });

    await assert.rejects(location.stat('a'), /is offline/);
  });

  it('does not climb out of its folder', async () => {
    const { root: other } = folderWith({ secret: 'x' });
    const { location } = folderWith({});

    const climb = `../${path.basename(other)}/secret`;
    await assert.rejects(location.readAll(climb), /outside this source/);
  });

  it('does not follow a link out of its folder', NOT_ON_WINDOWS, async () => {
    const { root: other } = folderWith({ secret: 'x' });
    const { root, location } = folderWith({});
    fs.symlinkSync(path.join(other, 'secret'), path.join(root, 'a.srt'));

    await assert.rejects(location.readAll('a.srt'), /outside this source/);
  });

  it(
    'leaves other folders readable while it hangs',
    NOT_ON_WINDOWS,
    async t => {
      const { root, location: hung } = folderWith({}, { timeoutMs: 2000 });
      const { location: healthy } = folderWith({ a: 'fine' });
      // Opening a pipe with no writer blocks its thread, as a hung share does.
      const pipe = path.join(root, 'a');
      execFileSync('mkfifo', [pipe]);
      t.after(() => fs.openSync(pipe, 'r+'));

      const reads = Array.from({ length: 40 }, () => hung.openStream('a'));
      await Promise.all(
        reads.map(read => assert.rejects(read, { status: 503 })),
      );

      assert.equal(`${await healthy.readAll('a')}`, 'fine');
    },
  );
});

describe('paths on Windows', () => {
  const cases = [
    ['D:\\Movies', 'd:\\movies\\Drama', true],
    ['D:\\Movies', 'D:\\Movies 2', false],
    ['D:\\Movies', 'E:\\Movies', false],
    ['\\\\nas\\media\\', '\\\\NAS\\media\\TV', true],
    ['\\\\nas\\media\\', '\\\\nas\\backup\\TV', false],
  ];
  for (const [root, target, expected] of cases) {
    it(`${target} is ${expected ? '' : 'not '}within ${root}`, () => {
      assert.equal(isWithin(root, target, path.win32), expected);
    });
  }
});
