import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { addSource, findItem } from '../support/library';
import { makeMedia, makeTrack, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';

const TAGGED = ['mp3', 'flac', 'm4a', 'ogg', 'opus'];
const folder = scratchFolder();
const at = name => path.join(folder, name);
let server;

/** ffmpeg writes neither of ID3's frames for lyrics. Sizes here fit one byte. */
async function makeMp3WithFrame(name, frameId, body) {
  await makeMedia(at(name), '-f lavfi -i sine=d=1 -id3v2_version 0');
  const sized = text => `\0\0\0${String.fromCharCode(text.length)}`;
  const frame = `${frameId}${sized(body)}\0\0${body}`;
  const tag = Buffer.from(`ID3\x03\0\0${sized(frame)}${frame}`, 'latin1');
  await writeFile(at(name), Buffer.concat([tag, await fs.readFile(at(name))]));
}

async function makeTrackWithLrc(title, content, tags) {
  await makeTrack(at(`${title}.flac`), tags);
  await writeFile(at(`${title}.lrc`), content);
}

before(async () => {
  await Promise.all([
    ...TAGGED.map(title =>
      makeTrack(at(`${title}.${title}`), { title, lyrics: '[00:01.00]Café' }),
    ),
    makeMp3WithFrame('Plain.mp3', 'USLT', '\0eng\0One\nTwo'),
    makeMp3WithFrame(
      'Synced.mp3',
      'SYLT',
      '\0eng\x02\x01\0Por\0\0\0\x03\xe8ch\0\0\0\x05\xdc\nLight\0\0\0\x07\xd0',
    ),
    makeTrackWithLrc('Both', '[00:03.00]Beside', { lyrics: 'Inside' }),
    makeTrackWithLrc(
      'Notepad',
      Buffer.from('\ufeff[00:03.00]Φως\r\n', 'utf16le'),
    ),
    makeTrackWithLrc('Huge', 'la '.repeat(200_000)),
    makeTrackWithLrc('Wordless', ''),
  ]);
  server = await startTestServer({ enriches: false });
  await addSource(server.owner, 'music', folder);
});
after(() => server.stop());

async function askFor(title) {
  const { id } = await findItem(server.owner, 'track', title);
  return server.owner.get(`/items/${id}/lyrics`);
}

const linesOf = async title => (await askFor(title)).body.lines;

for (const format of TAGGED) {
  test(`timed lyrics are read from the tags of a .${format} file`, async () => {
    assert.deepEqual(await linesOf(format), [{ startSec: 1, text: 'Café' }]);
  });
}

test("an MP3's plain lyrics come without times", async () => {
  assert.deepEqual((await askFor('Plain')).body, {
    isTimed: false,
    lines: ['One', 'Two'].map(text => ({ startSec: null, text })),
  });
});

test("an MP3's timed syllables are joined into lines", async () => {
  assert.deepEqual(await linesOf('Synced'), [
    { startSec: 1, text: 'Porch' },
    { startSec: 2, text: 'Light' },
  ]);
});

test('an .lrc file comes before the tags', async () => {
  assert.deepEqual(await linesOf('Both'), [{ startSec: 3, text: 'Beside' }]);
});

test('an .lrc file saved as UTF-16 shows the right letters', async () => {
  assert.deepEqual(await linesOf('Notepad'), [{ startSec: 3, text: 'Φως' }]);
});

test('a track with no words has no lines', async () => {
  assert.deepEqual(await linesOf('Wordless'), []);
});

test('an .lrc file past the size limit is refused', async () => {
  const { status, body } = await askFor('Huge');
  assert.equal(status, 422);
  assert.match(body.message, /too large/);
});
