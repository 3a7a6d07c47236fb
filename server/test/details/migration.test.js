import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, before, test } from 'node:test';
import snakeCase from 'lodash/snakeCase';
import without from 'lodash/without';
import sql, { raw } from 'sql-template-tag';
import { listMigrations, migrate } from '../../src/core/migrate';
import { layAgain, reviseItems } from '../../src/details/details.sql';
import { DETAIL_FIELDS } from '../../src/reading/statedDetails';
import { withDatabase } from '../backup/support';
import { makeOnlineOnly, nfo } from '../locations/support/onlineOnly';
import { mediaWith } from '../scanner/support/mediaFolder';
import { addSource, findItem, rescan } from '../support/library';
import { startTestServer } from '../support/testServer';

// These tests tell one story, in order: a library is corrected while triggers still
// lay its details, and is then upgraded.

const FIELDS_OF_TRIGGERS = without(DETAIL_FIELDS, 'sortAs', 'score', 'studios');
const COLUMNS = raw(
  FIELDS_OF_TRIGGERS.map(field => `i.${snakeCase(field)}`).join(),
);
const G = { age_rating: 'G', min_age: 0 };
const R = { age_rating: 'R', min_age: 17 };
const HORROR = { genres: ['Horror'], genre_moods: ['Scary'] };
const TIDE = { title: 'Tide', album: 'Shore', artist: 'Gulls' };

const ITEM_EDITS = {
  Port: { title: 'My Port', year: null, people: [], ...HORROR },
  Quay: { title: 'The Quay', ...G, ...HORROR },
  Gale: { season: 3, moods: ['Salty'], ...R },
  Shore: { title: 'Far Shore', artist: 'The Gulls' },
  Attic: { description: 'Dusty.' },
};
const CARRIED_EDITS = { Sharks: R, Wolves: { ...G, ...HORROR } };
const FOLDER_EDITS = { Kids: G, 'Quay/Season 2': R, Tapes: HORROR };

let server;
let music;
let earlier;

const shown = db => db.many(sql`select ${COLUMNS} from items i order by id`);

/** All that a database with triggers holds of details. */
const withTriggers = async db => ({
  shown: await shown(db),
  uncorrected: await db.many(sql`
    select ${COLUMNS} from items, jsonb_populate_record(items, items.scanned) i
    order by i.id`),
  corrections: await db.many(
    sql`select edits, carried_edits from items order by id`,
  ),
  folders: await db.many(sql`select * from folder_edits order by folder`),
});

async function migrateDownToTriggers(db) {
  const count = (await listMigrations()).filter(name => name >= '024').length;
  await migrate(db, { debug() {} }, { direction: 'down', count });
}

async function correctWithTriggers(db) {
  for (const [folder, edits] of Object.entries(FOLDER_EDITS)) {
    await db.run(sql`
      insert into folder_edits
      select source_id, folder, ${edits} from items where folder = ${folder} limit 1`);
  }
  for (const [title, edits] of Object.entries(CARRIED_EDITS)) {
    await db.run(
      sql`update items set carried_edits = ${edits} where title = ${title}`,
    );
  }
  for (const [title, edits] of Object.entries(ITEM_EDITS)) {
    await db.run(sql`update items set edits = ${edits} where title = ${title}`);
  }
  // Any write has the trigger lay an item's corrections.
  await db.run(sql`update items set edits = edits`);
}

async function addLibrary() {
  const films = await mediaWith(
    'Harbour (2001)/Harbour (2001).mp4',
    'Harbour (2001)/Trailers/Teaser.mp4',
    'Kids/Kittens (2002).mp4',
    'Online/Orchard (2004).mp4',
    'Unread/Ferry (2005).mp4',
    'Sharks (2003).mp4',
    'Wolves (2001).mp4',
  );
  const shows = await mediaWith(
    'Quay/Season 1/S01E01.mp4',
    'Quay/Season 2/S02E01 Gale.mp4',
  );
  const tapes = await mediaWith('Tapes/Attic.mp4');
  music = await mediaWith();
  for (const [file, body] of Object.entries({
    'Harbour (2001)/movie.nfo':
      '<title>Port</title><mpaa>PG</mpaa><actor>Ines Vale</actor>',
    'Kids/Kittens (2002).nfo':
      '<genre>Comedy / Horror</genre><mood>Funny</mood>',
    'Online/Orchard (2004).nfo': '<plot>Apples.</plot><mpaa>G</mpaa>',
    'Unread/Ferry (2005).nfo': '<mpaa>G</mpaa>',
    'Wolves (2001).nfo': '<mpaa>R</mpaa><mood>Wistful</mood>',
  })) {
    await films.write(file, nfo('movie', body));
  }
  await shows.write(
    'Quay/tvshow.nfo',
    nfo('tvshow', '<year>2011</year><genre>Drama</genre><mpaa>TV-PG</mpaa>'),
  );
  await music.addTrack('Rips/01.mp3', { ...TIDE, genre: 'Folk' });
  await music.write(
    'Rips/artist.nfo',
    nfo('artist', '<name>Gulls</name><biography>Loud.</biography>'),
  );
  await makeOnlineOnly(films.pathOf('Unread/Ferry (2005).nfo'));

  await addSource(server.owner, 'movies', films.root);
  await addSource(server.owner, 'tv', shows.root);
  await addSource(server.owner, 'homevideos', tapes.root);
  await addSource(server.owner, 'music', music.root);
  await makeOnlineOnly(films.pathOf('Online/Orchard (2004).mp4'));
  await makeOnlineOnly(films.pathOf('Online/Orchard (2004).nfo'));
  await fs.rename(tapes.root, `${tapes.root} unplugged`);
}

before(async () => {
  server = await startTestServer();
  await addLibrary();
  await server.switchOff();
  earlier = await withDatabase(server.settings, async db => {
    await migrateDownToTriggers(db);
    await correctWithTriggers(db);
    return withTriggers(db);
  });
  await server.switchOn();
});
after(() => server.stop());

test('an upgrade and the next scan change no detail', async () => {
  await rescan(server.owner);
  assert.deepEqual(await shown(server.db), earlier.shown);
});

test('laying every item again gives what the triggers gave', async () => {
  await server.db.transaction(db => layAgain(db, sql`true`));
  assert.deepEqual(await shown(server.db), earlier.shown);
});

test('the owner is still told which fields are corrected', async () => {
  const { id } = await findItem(server.owner, 'episode', 'Gale');
  const { body } = await server.owner.get(`/items/${id}/edits`).expect(200);
  assert.deepEqual(
    [body.editedFields, body.folders[0].edits],
    [['season', 'moods', 'ageRating'], { ageRating: 'R' }],
  );
});

test('reading every file again changes no detail', async () => {
  // Unlike a missing fingerprint, this does not say that an online NFO file has changed.
  await server.db.run(sql`update files set missing = true`);
  await rescan(server.owner);
  assert.deepEqual(await shown(server.db), earlier.shown);
});

test('migrating down gives the triggers all that they had', async () => {
  await server.switchOff();
  const now = await withDatabase(server.settings, async db => {
    await migrateDownToTriggers(db);
    await db.run(sql`update items set edits = edits`);
    return withTriggers(db);
  });
  await server.switchOn();
  assert.deepEqual(now, earlier);
});

test('undoing every correction shows what the files said', async () => {
  await server.db.transaction(async db => {
    await db.run(sql`delete from folder_edits`);
    await reviseItems(db, sql`true`, () => ({ edits: {}, carriedEdits: {} }));
  });
  assert.deepEqual(await shown(server.db), earlier.uncorrected);
});

test("an artist with a biography still follows its tracks' genres", async () => {
  await music.addTrack('Rips/01.mp3', { ...TIDE, genre: 'Rock' });
  await rescan(server.owner);
  const { id } = await findItem(server.owner, 'artist', 'Gulls');
  const { body } = await server.owner.get(`/items/${id}`).expect(200);
  assert.deepEqual([body.description, body.genres], ['Loud.', ['Rock']]);
});
