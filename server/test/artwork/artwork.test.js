import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { OriginalsService } from '../../src/artwork/originals.service';
import { addSource, findItem, rescan, untilEnriched } from '../support/library';
import { makeClip, makeMedia, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';
import { BLUE, plain, RED, shows, SIDEWAYS_HEIC, sizeOf } from './pictures';

const root = scratchFolder();
const at = file => path.join(root, file);
const save = async (file, image) => writeFile(at(file), await image.toBuffer());
let server;

async function makeMovies(cover) {
  const clip = await makeClip(at('movies/Tram/Tram.mkv'), { durationSec: 1 });
  await save('movies/Tram/poster.jpg', plain(RED, 1000, 1500).jpeg());
  await save('movies/Tram/fanart.jpg', plain(BLUE, 1600, 900).jpeg());
  await save(
    'movies/Tram/logo.png',
    plain(RED, 400, 100).ensureAlpha(0.5).png(),
  );
  await save('movies/Tram/.actors/Ann_Vale.jpg', plain(BLUE).jpeg());
  await writeFile(
    at('movies/Tram/movie.nfo'),
    '<movie><actor><name>Ann Vale</name></actor></movie>',
  );
  await makeMedia(
    at('movies/Ferry/Ferry.mkv'),
    ['-i', clip, '-attach', cover],
    '-c copy -metadata:s:t mimetype=image/jpeg -metadata:s:t filename=cover.jpg',
  );
  await makeClip(at('movies/Barge/Barge.mp4'), { durationSec: 1 });
}

async function makePhotos() {
  const place = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  await save(
    'photos/Walk.jpg',
    plain(RED, 300, 200)
      .withMetadata({ orientation: 6 })
      .withIccProfile('p3')
      .withExif(place)
      .jpeg(),
  );
  await writeFile(at('photos/Phone.heic'), SIDEWAYS_HEIC);
  await save('drive/Away.jpg', plain(BLUE, 2000, 1000).jpeg());
}

before(async () => {
  const cover = await save('cover.jpg', plain(BLUE, 500, 500).jpeg());
  await makeMovies(cover);
  await makePhotos();
  await makeMedia(
    at('music/Wren/Eaves/01 Husk.flac'),
    '-f lavfi -i sine=d=1',
    ['-i', await save('sleeve.png', plain(RED, 300, 300).png())],
    '-map 0 -map 1 -c:v copy -disposition:v attached_pic',
  );
  server = await startTestServer();
  for (const type of ['movies', 'music', 'photos']) {
    await addSource(server.owner, type, at(type));
  }
  await addSource(server.owner, 'photos', at('drive'));
  await untilEnriched(server.owner);
});

after(() => server.stop());

async function detailOf(kind, title) {
  const { id } = await findItem(server.owner, kind, title);
  return (await server.owner.get(`/items/${id}`).expect(200)).body;
}

const fetchPicture = async address =>
  (await server.stranger.get(address).expect(200)).body;

const artworkOf = async (kind, title) =>
  fetchPicture((await detailOf(kind, title)).artworkUrl);

test('a movie shows the poster and the backdrop beside it', async () => {
  const { artworkUrl, backdropUrl } = await detailOf('movie', 'Tram');
  assert.ok(await shows(await fetchPicture(artworkUrl), RED));
  assert.ok(await shows(await fetchPicture(backdropUrl), BLUE));
});

test('a logo stays transparent', async () => {
  const logo = await fetchPicture((await detailOf('movie', 'Tram')).logoUrl);
  assert.equal((await sharp(logo).stats()).isOpaque, false);
});

test('an actor has the portrait in the .actors folder', async () => {
  const { people } = await detailOf('movie', 'Tram');
  assert.ok(await shows(await fetchPicture(people[0].pictureUrl), BLUE));
});

test('a movie shows the poster inside its file', async () => {
  assert.deepEqual(await sizeOf(await artworkOf('movie', 'Ferry')), [500, 500]);
});

test('an album and its artist show the cover inside a track', async () => {
  assert.ok(await shows(await artworkOf('album', 'Eaves'), RED));
  assert.ok(await shows(await artworkOf('artist', 'Wren'), RED));
});

test('a picture comes at the next width up, and never larger than it is', async () => {
  const { artworkUrl } = await detailOf('movie', 'Tram');
  const sizeAt = async width =>
    sizeOf(await fetchPicture(`${artworkUrl}?width=${width}`));
  assert.deepEqual(await sizeAt(200), [240, 360]);
  assert.deepEqual(await sizeAt(99_999), [1000, 1500]);
});

test('a width that is no number is refused', async () => {
  const { artworkUrl } = await detailOf('movie', 'Tram');
  await server.stranger.get(`${artworkUrl}?width=wide`).expect(400);
});

test('a picture that many ask for at once is made once', async context => {
  const open = context.mock.method(server.app.get(OriginalsService), 'open');
  const { backdropUrl } = await detailOf('movie', 'Tram');
  await Promise.all(
    Array.from({ length: 8 }, () => fetchPicture(`${backdropUrl}?width=1280`)),
  );
  assert.equal(open.mock.callCount(), 1);
});

test("a picture's address is still good after a month", async () => {
  const { artworkUrl } = await detailOf('movie', 'Tram');
  const monthMs = 30 * 24 * 3_600_000;
  server.clock.advance(monthMs);
  const response = await server.stranger.get(artworkUrl);
  server.clock.advance(-monthMs);
  assert.equal(response.status, 200);
});

test('a phone may keep a picture for good', async () => {
  const { artworkUrl } = await detailOf('movie', 'Tram');
  const response = await server.stranger.get(artworkUrl);
  assert.match(response.headers['cache-control'], /immutable/);
});

test("a phone's addresses are void once it signs out", async () => {
  const phone = await server.addViewer();
  const { artworkUrl } = await findItem(phone, 'movie', 'Tram');
  await phone.delete('/pair');
  await server.stranger.get(artworkUrl).expect(403);
});

test('a photo is served upright and in sRGB', async () => {
  const photo = await artworkOf('photo', 'Walk');
  assert.deepEqual(await sizeOf(photo), [200, 300]);
  assert.ok(await shows(photo, RED, { tolerance: 6 }));
});

test('a served photo does not say where it was taken', async () => {
  const { exif, xmp } = await sharp(
    await artworkOf('photo', 'Walk'),
  ).metadata();
  assert.deepEqual([exif, xmp], [undefined, undefined]);
});

test('a HEIC photo is served upright and in sRGB', async () => {
  const photo = await artworkOf('photo', 'Phone');
  assert.deepEqual(await sizeOf(photo), [64, 128]);
  assert.ok(await shows(photo, RED, { down: 0.25 }));
  assert.ok(await shows(photo, BLUE, { down: 0.75 }));
});

test("an album's placeholder has its cover's colour", async () => {
  const { thumbhash } = await findItem(server.owner, 'album', 'Eaves');
  const { r, b } = thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64'));
  assert.ok(r > 0.8 && b < 0.2);
});

test('a poster that is added later replaces the frame, at a new address', async () => {
  const earlier = await detailOf('movie', 'Barge');
  await save('movies/Barge/poster.png', plain(RED).png());
  await rescan(server.owner);
  await waitFor(
    async () =>
      (await detailOf('movie', 'Barge')).artworkUrl !== earlier.artworkUrl,
  );
  assert.ok(await shows(await artworkOf('movie', 'Barge'), RED));
});

test('with its drive away, a smaller copy of a photo stands in for now', async () => {
  const { artworkUrl } = await detailOf('photo', 'Away');
  await fs.rename(at('drive'), at('unplugged'));
  const { body, headers } = await server.stranger
    .get(`${artworkUrl}?width=1920`)
    .expect(200);
  assert.deepEqual(await sizeOf(body), [480, 240]);
  assert.equal(headers['cache-control'], 'no-store');
});
