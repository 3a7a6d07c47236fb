import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { ImportedDetailsService } from '../../src/imports/details/importedDetails.service';
import { BLUE, plain, RED, shows, sizeOf } from '../artwork/pictures';
import { untilEnriched } from '../support/library';
import { writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import {
  HARBOUR,
  HARBOUR_FILE,
  movingHousehold,
} from './support/movingHousehold';

const home = movingHousehold({ enriches: true });

const jpegOf = (colour, ...size) =>
  plain(colour, ...size)
    .jpeg()
    .toBuffer();

async function bringPoster(bytes) {
  const primary = await writeFile(path.join(scratchFolder(), 'poster'), bytes);
  return home.bring({ items: [{ ...HARBOUR, pictures: { primary } }] });
}

const copiesFolder = () =>
  path.join(home.server.settings.dataDir, 'imported-artwork');
const copies = () => fs.readdirSync(copiesFolder());
const sweep = () => home.server.app.get(ImportedDetailsService).sweep();

async function poster() {
  const { artworkUrl } = await home.only('movie');
  return (await home.owner.get(`/${artworkUrl}?width=3840`).expect(200)).body;
}

test("a poster shows after the other server's folder has been deleted", async () => {
  await home.addVideos('movies', HARBOUR_FILE);
  await bringPoster(await jpegOf(RED));
  fs.rmSync(home.plexFolder, { recursive: true });

  assert.ok(await shows(await poster(), RED));
});

test('a huge poster is kept at the size that a phone draws', async () => {
  await home.addVideos('movies', HARBOUR_FILE);
  await bringPoster(await jpegOf(RED, 2000, 3000));

  assert.deepEqual(await sizeOf(await poster()), [780, 1170]);
});

test("a poster's placeholder replaces the frame's", async () => {
  await home.addVideos('movies', HARBOUR_FILE);
  await untilEnriched(home.owner);
  const before = await home.only('movie');
  await bringPoster(await jpegOf(RED));
  await untilEnriched(home.owner);

  const { thumbhash } = await home.only('movie');
  assert.ok(thumbhash);
  assert.notEqual(thumbhash, before.thumbhash);
});

test('a poster that was changed there follows at the next run', async () => {
  await home.addVideos('movies', HARBOUR_FILE);
  await bringPoster(await jpegOf(RED));
  await bringPoster(await jpegOf(BLUE));

  assert.ok(await shows(await poster(), BLUE));
});

test('the poster that the owner chose stands', async () => {
  await home.addVideos('movies', HARBOUR_FILE);
  await home.choosePoster(await home.only('movie'));
  await bringPoster(await jpegOf(RED));

  assert.ok(await shows(await poster(), BLUE));
});

test('a poster that is put beside the film later wins', async () => {
  const media = await home.addVideos('movies', HARBOUR_FILE);
  await bringPoster(await jpegOf(RED));
  await media.write('Harbour (2001)/poster.jpg', await jpegOf(BLUE));
  await home.rescan();

  assert.ok(await shows(await poster(), BLUE));
});

test('a damaged poster leaves the frame, and the rest still comes', async () => {
  await home.addVideos('movies', HARBOUR_FILE);
  const before = await home.only('movie');
  await bringPoster('not a picture');

  const { artworkUrl, description } = await home.only('movie');
  assert.deepEqual(
    [artworkUrl, description],
    [before.artworkUrl, HARBOUR.description],
  );
});

test('taking an import back frees the room that its pictures took', async () => {
  await home.addVideos('movies', HARBOUR_FILE);
  const done = await bringPoster(await jpegOf(RED));
  assert.equal(copies().length, 1);

  await home.takeBack(done);

  assert.deepEqual(copies(), []);
});

test("a removed folder's pictures stay until it is erased", async () => {
  await home.addVideos('movies', HARBOUR_FILE);
  await bringPoster(await jpegOf(RED));
  const [source] = await home.ask('/sources');
  await home.remove(source);
  await sweep();
  assert.equal(copies().length, 1);

  await home.owner.delete(`/removed-sources/${source.id}`).expect(204);
  await sweep();

  assert.deepEqual(copies(), []);
});

test("a portrait whose copy is gone is not replaced by the film's frame", async () => {
  await home.addVideos('movies', HARBOUR_FILE);
  const picture = { from: 'import', revision: 'gone' };
  const people = JSON.stringify([
    { name: 'Ines Varga', role: 'actor', picture },
  ]);
  await untilEnriched(home.owner);
  await home.server.db.run(sql`update items set people = ${people}`);

  const [{ pictureUrl }] = (await home.only('movie')).people;
  await home.owner.get(`/${pictureUrl}`).expect(404);
});
