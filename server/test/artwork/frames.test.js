import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { BRICK, hdrBrick } from '../streaming/support/sources';
import { addSource, findItem } from '../support/library';
import { makeClip, makeMedia, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { shows, sizeOf } from './pictures';

const H264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p';
const RUST = [170, 70, 50];
const RUST_CLIP = '-f lavfi -i color=0xaa4632:s=320x180:r=10';

let server;

/** ffmpeg 6 replaced the way to flag a turn. */
const makeTurned = (file, input) =>
  makeMedia(file, '-display_rotation 90', ['-i', input], '-c copy').catch(() =>
    makeMedia(file, ['-i', input], '-c copy -metadata:s:v rotate=90'),
  );

before(async () => {
  const [movies, tv] = [scratchFolder(), scratchFolder()];
  const at = name => path.join(movies, name);
  const plain = await makeMedia(
    at('Plain.mp4'),
    `${RUST_CLIP}:d=2`,
    '-vf drawbox=w=160:h=180:c=black:t=fill',
    H264,
  );
  await makeTurned(at('Sideways.mp4'), plain);
  await makeMedia(
    at('Disc.mkv'),
    '-f lavfi -i testsrc2=s=720x576:d=1 -c:v mpeg2video -aspect 16:9',
  );
  await makeMedia(
    at('Dark Start.mkv'),
    `${RUST_CLIP}:d=10 -vf fade=in:st=6:d=0.2`,
    H264,
  );
  await hdrBrick('smpte2084')(at('Bright.mp4'));
  await makeClip(at('Torn Poster.mkv'));
  await writeFile(at('Torn Poster-poster.jpg'), 'not a picture');
  await makeMedia(path.join(tv, 'Lock/S01E01.mkv'), `${RUST_CLIP}:d=2`, H264);
  await makeClip(path.join(tv, 'Lock/S00E01.mkv'));

  server = await startTestServer({ enriches: false });
  await addSource(server.owner, 'movies', movies);
  await addSource(server.owner, 'tv', tv);
});

after(() => server.stop());

async function artworkOf(title, kind = 'movie') {
  const { artworkUrl } = await findItem(server.owner, kind, title);
  const { body } = await server.stranger
    .get(`${artworkUrl}?width=480`)
    .expect(200);
  return body;
}

test('a video that was stored sideways is shown upright, turned once', async () => {
  const frame = await artworkOf('Sideways');
  assert.deepEqual(await sizeOf(frame), [180, 320]);
  assert.ok(await shows(frame, RUST, { down: 0.25 }));
});

test('a DVD rip is shown in the shape that is meant', async () => {
  const [width, height] = await sizeOf(await artworkOf('Disc'));
  assert.ok(Math.abs(width / height - 16 / 9) < 0.02);
});

test('a film that opens in darkness is not shown by a black frame', async () => {
  assert.ok(await shows(await artworkOf('Dark Start'), RUST));
});

test('an HDR film is shown in its true colours', async () => {
  assert.ok(await shows(await artworkOf('Bright'), BRICK, { tolerance: 20 }));
});

test('a movie whose poster is damaged is shown by a frame', async () => {
  assert.deepEqual(await sizeOf(await artworkOf('Torn Poster')), [320, 180]);
});

test('a series with no poster is shown by a frame of its first episode', async () => {
  assert.ok(await shows(await artworkOf('Lock', 'series'), RUST));
});
