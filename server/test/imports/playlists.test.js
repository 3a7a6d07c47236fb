import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { scratchFolder } from '../support/scratch';
import {
  ADA,
  HARBOUR,
  HARBOUR_FILE,
  movingHousehold,
} from './support/movingHousehold';

const ORCHARD = {
  ...HARBOUR,
  key: 'orchard',
  title: 'Orchard',
  paths: ['/data/Orchard (2002).mp4'],
};
const ELSEWHERE = {
  ...HARBOUR,
  key: 'gone',
  title: 'Gone',
  paths: ['/data/Gone (1999).mp4'],
};

const home = movingHousehold();

beforeEach(() => home.addVideos('movies', HARBOUR_FILE, 'Orchard (2002).mp4'));
afterEach(() => home.server.db.run(sql`delete from playlists`));

const bring = (itemKeys, options) =>
  home.bring(
    {
      items: [HARBOUR, ORCHARD, ELSEWHERE],
      playlists: [{ key: '1', accountId: ADA.id, name: 'Sundays', itemKeys }],
    },
    options,
  );

/** Each playlist's name with the titles in it. */
async function playlists() {
  const films = await home.list('movie');
  const titleOf = id => films.find(film => film.id === id).title;
  const { items } = await home.ask('/playlists');
  const lists = await Promise.all(
    items.map(({ id }) => home.ask(`/playlists/${id}`)),
  );
  return lists.map(({ name, itemIds }) => [name, ...itemIds.map(titleOf)]);
}

async function addressOfOnly() {
  const { items } = await home.ask('/playlists');
  return `/playlists/${items[0].id}`;
}

test('a playlist comes in its order, without what is not in this library', async () => {
  await bring(['orchard', 'gone', 'harbour']);

  assert.deepEqual(await playlists(), [['Sundays', 'Orchard', 'Harbour']]);
});

test('a second run updates it, and adds no other', async () => {
  await bring(['orchard']);
  await bring(['harbour', 'orchard']);

  assert.deepEqual(await playlists(), [['Sundays', 'Harbour', 'Orchard']]);
});

test('the same playlist from a second server is not doubled', async () => {
  await bring(['orchard']);
  await bring(['orchard'], { folder: scratchFolder() });

  assert.deepEqual(await playlists(), [['Sundays', 'Orchard']]);
});

test('one that was changed here is left alone by a run and by taking back', async () => {
  await bring(['orchard']);
  await home.owner.put(await addressOfOnly(), { name: 'Mine' }).expect(200);
  await home.takeBack(await bring(['harbour']));

  assert.deepEqual(await playlists(), [['Mine', 'Orchard']]);
});

test('one that was deleted here does not return', async () => {
  await bring(['orchard']);
  await home.owner.delete(await addressOfOnly()).expect(204);
  await bring(['orchard']);

  assert.deepEqual(await playlists(), []);
});

test('taking the import back removes it', async () => {
  await home.takeBack(await bring(['orchard']));

  assert.deepEqual(await playlists(), []);
});

test('what a channel left out by an imported playlist stays out after taking back', async t => {
  const done = await bring(['orchard']);
  const [playlist] = (await home.ask('/playlists')).items;
  const orchard = await home.find('movie', 'Orchard');
  const without = [{ playlistIds: [playlist.id] }];
  const { body } = await home.owner
    .post('/channels', { name: 'Ours', rules: {}, without })
    .expect(201);
  t.after(() => home.owner.delete(`/channels/${body.id}`));
  await home.takeBack(done);

  const channel = await home.ask(`/channels/${body.id}`);
  assert.deepEqual(channel.without[0].itemIds, [orchard.id]);
});
