import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import sql from 'sql-template-tag';
import { glob } from 'tinyglobby';
import { remove } from '../../src/core/files';
import { listMigrations, migrate } from '../../src/core/migrate';
import { shortHash } from '../../src/core/shortHash';
import { BLUE, plain, shows } from '../artwork/pictures';
import { withDatabase } from '../backup/support';
import { startDepot } from '../downloads/support';
import { CONVERTING } from '../streaming/support/cinema';
import { addSource, findItem, rescan, untilEnriched } from '../support/library';
import { makeClip, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { assertTrueColours, frameOf, hdrChart, HLG } from './chart';

const RELEASED_MIGRATIONS = 15;
const OLD_THUMBHASH = 'bleached';
const SMALL = { quality: '480p' };
const HDR_ITEMS = {
  movie: 'Phoned',
  series: 'Lock',
  photo: 'Noon',
};

let depot;
let server;
let oldOffers;
let oldRevisions;

async function addFolder(type, name) {
  const root = scratchFolder();
  await hdrChart(HLG)(path.join(root, name));
  await addSource(server.owner, type, root);
}

/** Takes the database back to release 0.1.0, and gives its pictures' revisions. */
async function rewindDatabase(db) {
  const count = (await listMigrations()).length - RELEASED_MIGRATIONS;
  await migrate(db, { debug() {} }, { direction: 'down', count });
  const tiles = await db.many(sql`
    update items
    set thumbhash = ${OLD_THUMBHASH}, thumbhash_of = artwork #>> '{primary,revision}'
    returning thumbhash_of`);
  const files = await db.many(sql`select revision from files`);
  return [
    ...tiles.map(({ thumbhashOf }) => thumbhashOf),
    // The first of the frames that an owner may choose from.
    ...files.map(({ revision }) => shortHash(`${revision}@0.08`)),
  ];
}

/** Puts a blue picture wherever that release kept one. */
async function rewindDataFolder(cwd) {
  const old = await plain(BLUE).jpeg().toBuffer();
  await remove(path.join(cwd, 'artwork'));
  for (const name of oldRevisions.map(revision => `${revision}-780`)) {
    await writeFile(path.join(cwd, 'artwork', name.slice(0, 2), name), old);
  }
  for (const sheet of await glob('derived/**/*.jpg', { cwd, absolute: true })) {
    await remove(sheet);
    await writeFile(path.join(path.dirname(sheet), 'preview-0.jpg'), old);
  }
}

before(async () => {
  depot = await startDepot(
    {
      'Phoned.mov': hdrChart(HLG),
      'Plain.avi': makeClip,
    },
    { enriches: true },
  );
  ({ server } = depot);
  await addFolder('tv', 'Lock/S01E01.mkv');
  await addFolder('photos', 'Noon.avif');
  await untilEnriched(server.owner);
  oldOffers = {
    Phoned: await depot.ready('Phoned', SMALL),
    Plain: await depot.ready('Plain', SMALL),
  };
  await server.switchOff();
  oldRevisions = await withDatabase(server.settings, rewindDatabase);
  await rewindDataFolder(server.settings.dataDir);
  await server.switchOn();
  await rescan(server.owner);
  await untilEnriched(server.owner);
});
after(() => server.stop());

const pictureAt = async url =>
  (await server.stranger.get(`${url}?width=480`).expect(200)).body;

for (const [kind, title] of Object.entries(HDR_ITEMS)) {
  test(`an upgrade remakes the picture of an HDR ${kind}`, async () => {
    const { artworkUrl } = await findItem(server.owner, kind, title);
    await assertTrueColours(await pictureAt(artworkUrl), HLG);
  });

  test(`an upgrade remakes the placeholder of an HDR ${kind}`, async () => {
    const { thumbhash } = await findItem(server.owner, kind, title);
    assert.ok(thumbhash && thumbhash !== OLD_THUMBHASH);
  });
}

test('an upgrade remakes the frames that an owner chooses from', async () => {
  const { body } = await server.owner
    .get(`/items/${await depot.idOf('Phoned')}/frames`)
    .expect(200);
  await assertTrueColours(await pictureAt(body[0].url), HLG);
});

test('reading the file again does not bring the old picture back', async () => {
  const nfo = '<movie><title>Phoned</title><year>2024</year></movie>';
  await writeFile(path.join(depot.folder, 'Phoned.nfo'), nfo);
  await rescan(server.owner);
  const { year, artworkUrl } = await findItem(server.owner, 'movie', 'Phoned');
  assert.equal(year, 2024);
  await assertTrueColours(await pictureAt(artworkUrl), HLG);
});

test("an upgrade remakes an HDR video's previews", async () => {
  const { previews } = await depot.play('Phoned', CONVERTING);
  await assertTrueColours(await pictureAt(previews.sheetUrls[0]), HLG);
});

test('an upgrade prepares a converted HDR download again', async () => {
  const offer = await depot.ready('Phoned', SMALL);
  assert.notEqual(offer.preparedId, oldOffers.Phoned.preparedId);
  await assertTrueColours(await frameOf(await depot.save(offer)), HLG);
});

test('an upgrade keeps all that was made from an ordinary video', async () => {
  const movie = await findItem(server.owner, 'movie', 'Plain');
  const { previews } = await depot.play('Plain', CONVERTING);
  const { preparedId } = await depot.ready('Plain', SMALL);
  assert.ok(await shows(await pictureAt(movie.artworkUrl), BLUE));
  assert.ok(await shows(await pictureAt(previews.sheetUrls[0]), BLUE));
  assert.equal(movie.thumbhash, OLD_THUMBHASH);
  assert.equal(preparedId, oldOffers.Plain.preparedId);
});
