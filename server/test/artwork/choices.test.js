import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { addSource, findItem, rescan, untilEnriched } from '../support/library';
import { makeMedia, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { BLUE, plain, RED, shows, vastJpeg } from './pictures';

const folder = scratchFolder();
let server;
let address;
let bluePoster;

before(async () => {
  await makeMedia(
    path.join(folder, 'Tram.mkv'),
    '-f lavfi -i color=white:s=320x180:r=10:d=4 -vf fade=in:st=2:d=0.1',
    '-c:v libx264 -preset ultrafast -pix_fmt yuv420p',
  );
  await plain(RED).toFile(path.join(folder, 'Tram.jpg'));
  bluePoster = await plain(BLUE).png().toBuffer();
  server = await startTestServer();
  await addSource(server.owner, 'movies', folder);
  await untilEnriched(server.owner);
  address = `/items/${(await tram()).id}/artwork/primary`;
});

afterEach(() => server.owner.delete(address).expect(204));
after(() => server.stop());

const tram = () => findItem(server.owner, 'movie', 'Tram');
const upload = (bytes, phone = server.owner) =>
  phone.put(address).type('image/png').send(bytes);
const keptPictures = () =>
  fs.readdir(path.join(server.settings.dataDir, 'chosen-artwork'));

async function poster() {
  return (await server.stranger.get((await tram()).artworkUrl).expect(200))
    .body;
}

test("the owner's poster outlasts a rescan that reads the movie again", async () => {
  await upload(bluePoster).expect(204);
  await writeFile(
    path.join(folder, 'Tram.nfo'),
    '<movie><plot>New.</plot></movie>',
  );
  await rescan(server.owner);
  assert.ok(await shows(await poster(), BLUE));
});

test("the placeholder follows the owner's poster", async () => {
  await untilEnriched(server.owner);
  const earlier = await tram();
  await upload(bluePoster).expect(204);
  assert.notEqual((await tram()).thumbhash, earlier.thumbhash);
});

test('the owner can go back to the poster that was found', async () => {
  await upload(bluePoster).expect(204);
  await server.owner.delete(address).expect(204);
  assert.ok(await shows(await poster(), RED));
});

test('a poster that is replaced leaves no file behind', async () => {
  await upload(bluePoster).expect(204);
  await upload(bluePoster).expect(204);
  assert.equal((await keptPictures()).length, 1);
});

test('a source that is erased takes its posters along, and no others', async () => {
  const other = scratchFolder();
  await fs.copyFile(path.join(folder, 'Tram.mkv'), path.join(other, 'Bus.mkv'));
  const source = await addSource(server.owner, 'movies', other);
  const bus = await findItem(server.owner, 'movie', 'Bus');
  await upload(bluePoster).expect(204);
  const earlier = await keptPictures();
  await server.owner
    .put(`/items/${bus.id}/artwork/primary`, { frameAtSec: 3 })
    .expect(204);

  await server.owner.delete(`/sources/${source.id}`).expect(204);
  await server.owner.delete(`/removed-sources/${source.id}`).expect(204);
  assert.deepEqual(await keptPictures(), earlier);
});

test('the owner can pick a frame by its second', async () => {
  await server.owner.put(address, { frameAtSec: 3 }).expect(204);
  assert.ok(await shows(await poster(), [255, 255, 255]));
});

test('the owner can look through frames before picking one', async () => {
  const { body: frames } = await server.owner
    .get(`/items/${(await tram()).id}/frames`)
    .expect(200);
  const show = async ({ url }) =>
    (await server.stranger.get(url).expect(200)).body;
  assert.ok(await shows(await show(frames[0]), [0, 0, 0]));
  assert.ok(await shows(await show(frames.at(-1)), [255, 255, 255]));
});

test('a frame past the end is refused', async () => {
  const { body } = await server.owner
    .put(address, { frameAtSec: 60 })
    .expect(422);
  assert.match(body.message, /ends before/);
});

test('an upload that is no picture is refused, and the poster stays', async () => {
  await upload(Buffer.from('not a picture')).expect(422);
  assert.ok(await shows(await poster(), RED));
});

test('a drawing in SVG is refused', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  await upload(Buffer.from(svg)).expect(422);
});

test('an upload past the pixel limit is refused with that reason', async () => {
  const { body } = await upload(await vastJpeg()).expect(422);
  assert.match(body.message, /250 megapixels/);
});

test('a request with neither a picture nor a second says what to send', async () => {
  const { body } = await server.owner.put(address).expect(400);
  assert.match(body.message, /Send a picture/);
});

test('only the owner can change artwork', async () => {
  await upload(bluePoster, await server.addViewer()).expect(403);
});
