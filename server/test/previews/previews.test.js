import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { DerivedFilesService } from '../../src/derived/derivedFiles.service';
import { addSource, findItem, rescan, untilEnriched } from '../support/library';
import { makeMedia } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';

const COLOURS = ['red', 'lime', 'blue'];

const movies = scratchFolder();
let server;

/** A video that shows each colour for 20 s, with a keyframe every 10 s. */
const makeMovie = (name, colours, options = '') =>
  makeMedia(
    path.resolve(movies, name),
    ...colours.map(colour => `-f lavfi -i color=${colour}:s=64x36:r=5:d=20`),
    `-filter_complex concat=n=${colours.length}`,
    '-c:v libx264 -preset ultrafast -g 50',
    options,
  );

async function play(title) {
  const { id } = await findItem(server.owner, 'movie', title);
  return (await server.owner.post(`/playback/${id}`, {}).expect(200)).body;
}

async function colourAt(
  { everySec, columns, rows, width, height, sheetUrls },
  sec,
) {
  const pictureNo = Math.floor(sec / everySec);
  const place = pictureNo % (columns * rows);
  const { body } = await server.stranger
    .get(sheetUrls[Math.floor(pictureNo / (columns * rows))])
    .expect('Content-Type', 'image/jpeg');
  const left = (place % columns) * width + width / 2;
  const top = Math.floor(place / columns) * height + height / 2;
  const pixel = await sharp(body)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return COLOURS[pixel.findIndex(level => level > 200)];
}

async function coloursAt(title, timesSec) {
  const { previews } = await play(title);
  return Promise.all(timesSec.map(sec => colourAt(previews, sec)));
}

const keptFor = (versionId = '') =>
  fs.readdir(path.join(server.settings.dataDir, 'derived', versionId));

before(async () => {
  await Promise.all([
    makeMovie('Signals.mkv', COLOURS),
    makeMovie('Broadcast.ts', COLOURS),
    makeMovie('Still.mp4', ['red', 'red', 'red'], '-g 9999'),
    makeMovie('Wide.mkv', ['red'], '-aspect 8:3'),
    makeMovie('Changing.mkv', ['red']),
    makeMovie('Long (1999)/Long (1999) - cd1.mkv', ['red']),
    makeMovie('Long (1999)/Long (1999) - cd2.mkv', ['lime', 'blue']),
  ]);
  server = await startTestServer();
  await addSource(server.owner, 'movies', movies);
  await untilEnriched(server.owner);
});

after(() => server.stop());

test('sheets are made before anyone plays the video', async () => {
  assert.equal((await keptFor()).length, 6);
});

test('the scrubber shows what is on screen at each time, on every sheet', async () => {
  assert.deepEqual(await coloursAt('Signals', [0, 19, 20, 41, 59]), [
    'red',
    'red',
    'lime',
    'blue',
    'blue',
  ]);
});

test('a recording whose clock does not start at zero has its pictures in place', async () => {
  assert.deepEqual(await coloursAt('Broadcast', [19, 20, 59]), COLOURS);
});

test('a video with a single keyframe has pictures to its end', async () => {
  assert.deepEqual(await coloursAt('Still', [0, 30, 59]), [
    'red',
    'red',
    'red',
  ]);
});

test('the pictures of a film in two parts run on from one to the other', async () => {
  assert.deepEqual(await coloursAt('Long', [19, 20, 59]), COLOURS);
});

test('pixels that are not square give pictures of the shape that is meant', async () => {
  const { previews } = await play('Wide');

  assert.deepEqual([previews.width, previews.height], [96, 36]);
});

test('a replaced file gets new pictures, and the old ones are removed', async () => {
  await makeMovie('Changing.mkv', ['blue', 'blue']);
  await rescan(server.owner);

  assert.deepEqual(await coloursAt('Changing', [0]), ['blue']);
  const { versionId } = await play('Changing');
  assert.equal((await keptFor(versionId)).length, 1);
});

test('the pictures of an erased source are swept away, and no others', async () => {
  const others = await keptFor();
  const borrowed = scratchFolder();
  await makeMovie(path.join(borrowed, 'Borrowed.mkv'), ['lime']);
  const source = await addSource(server.owner, 'movies', borrowed);
  assert.deepEqual(await coloursAt('Borrowed', [0]), ['lime']);

  await server.owner.delete(`/sources/${source.id}`).expect(204);
  await server.owner.delete(`/removed-sources/${source.id}`).expect(204);
  await server.app.get(DerivedFilesService).sweep();

  assert.deepEqual(await keptFor(), others);
});
