import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { addSource, findItem, untilEnriched } from '../support/library';
import { makeMedia, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { plain, RED } from './pictures';

const BLACK = 'color=black:s=64x36:r=1:d=2';
const NIGHT = `${BLACK},drawbox=w=20:h=20:c=0x182030:t=fill`;
const DAY = 'testsrc2=s=64x36:r=1:d=2';

let server;

const makeVideo = (file, picture) =>
  makeMedia(file, `-f lavfi -i ${picture} -pix_fmt yuv420p`, [
    '-metadata',
    `comment=${file}`,
  ]);

before(async () => {
  const [movies, tv] = [scratchFolder(), scratchFolder()];
  const at = name => path.join(movies, name);
  await Promise.all([
    makeVideo(at('Bare.mp4'), DAY),
    makeVideo(at('Night.mp4'), NIGHT),
    makeVideo(at('Black.mp4'), BLACK),
    makeVideo(at('Dressed.mp4'), BLACK),
    plain(RED).toFile(at('Dressed-poster.jpg')),
    makeVideo(at('Torn.mp4'), DAY),
    writeFile(at('Torn-poster.jpg'), 'not a picture'),
    makeVideo(path.join(tv, 'Lock/S01E01.mp4'), DAY),
  ]);
  server = await startTestServer();
  await addSource(server.owner, 'movies', movies);
  await addSource(server.owner, 'tv', tv);
  await untilEnriched(server.owner);
});

after(() => server.stop());

const listed = (title, kind = 'movie') => findItem(server.owner, kind, title);

test('a film with no poster says that its picture is a frame', async () => {
  assert.equal((await listed('Bare')).artworkType, 'frame');
});

test('a series with no poster says that its picture is a frame', async () => {
  assert.equal((await listed('Lock', 'series')).artworkType, 'frame');
});

test('a film whose poster is damaged says that its picture is a frame', async () => {
  assert.equal((await listed('Torn')).artworkType, 'frame');
});

test('a real poster is left as it is, however plain', async () => {
  assert.equal((await listed('Dressed')).artworkType, undefined);
});

test('a film that is black throughout says that its picture is blank', async () => {
  assert.equal((await listed('Black')).artworkType, 'blank');
});

test('a dim scene is not taken for a blank one', async () => {
  assert.equal((await listed('Night')).artworkType, 'frame');
});

test('a blank frame is not offered as a backdrop', async () => {
  assert.equal((await listed('Dressed')).backdropUrl, null);
});
