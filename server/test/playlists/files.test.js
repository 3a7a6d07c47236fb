import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MediaFolder,
  shareHousehold,
  mediaWith,
} from '../scanner/support/mediaFolder';
import { titlesOf } from '../support/seedItems';

const home = shareHousehold({ enriches: false });

async function playlistOf(items) {
  const fields = { name: 'Evening', itemIds: items.map(item => item.id) };
  const { body } = await home.owner.post('/playlists', fields).expect(201);
  return `/playlists/${body.id}`;
}

async function musicWith(lines, file = 'Lists/Road trip.m3u') {
  const media = new MediaFolder();
  for (const title of ['Dawn', 'Dusk']) {
    await media.addTrack(`Eaves/Halves/${title}.mp3`, { title });
  }
  await media.write(file, lines.join('\r\n'));
  await home.add('music', media);
  return media;
}

async function importFirstFile(phone = home.owner) {
  const [{ id }] = (await home.ask('/playlist-files')).items;
  return phone.post(`/playlist-files/${id}/import`);
}

test('a file that is missing during a reorder comes back in its place', async () => {
  const media = await mediaWith(...[...'BCDEF'].map(name => `${name}.mp4`));
  await home.add('movies', media);
  const path = await playlistOf(await home.list('movie'));
  await media.move('C.mp4', '../C.mp4');
  await home.rescan();

  const { itemIds, updatedAt, unavailable } = await home.ask(path);
  assert.deepEqual(titlesOf(unavailable), ['C']);
  const lastFirst = [itemIds.at(-1), ...itemIds.slice(0, -1)];
  await home.owner.put(path, { itemIds: lastFirst, updatedAt }).expect(200);

  await media.move('../C.mp4', 'C.mp4');
  await home.rescan();
  assert.deepEqual(titlesOf((await home.ask(path)).firstItems), [...'FBCDE']);
});

test('a copy that was added to a playlist still plays once its original is deleted', async () => {
  const oldDrive = await mediaWith('Heron (2001).mp4', 'Wren (2002).mp4');
  await home.add('movies', oldDrive);
  const original = await home.find('movie', 'Heron');
  await home.add('movies', await mediaWith('Heron (2001).mp4'));
  const copy = (await home.list('movie')).find(
    ({ id, title }) => title === 'Heron' && id !== original.id,
  );
  const path = await playlistOf([copy]);

  await oldDrive.remove('Heron (2001).mp4');
  await home.rescan();
  assert.deepEqual(titlesOf((await home.ask(path)).firstItems), ['Heron']);
});

test('an .m3u file in a music folder becomes a playlist in its order', async () => {
  await musicWith([
    '#EXTM3U',
    '..\\Eaves\\Halves\\Dusk.mp3',
    'D:\\Music\\Eaves\\Halves\\Dawn.mp3',
    '../Eaves/Halves/Dusk.mp3',
  ]);
  const { name, itemIds } = (await importFirstFile()).body.playlist;
  const { body: items } = await home.owner.post('/items/lookup', { itemIds });
  assert.deepEqual(
    [name, ...titlesOf(items)],
    ['Road trip', 'Dusk', 'Dawn', 'Dusk'],
  );
});

test('an import names the lines that it left out', async () => {
  await musicWith([
    '../Eaves/Halves/Dawn.mp3',
    'Lost.mp3',
    'http://127.0.0.1/live',
  ]);
  assert.deepEqual((await importFirstFile()).body.leftOut, [
    { lineNo: 2, text: 'Lost.mp3', reason: 'It is not in the library.' },
    {
      lineNo: 3,
      text: 'http://127.0.0.1/live',
      reason: 'It is a web address.',
    },
  ]);
});

test('a file with no known track makes no playlist, and says why', async () => {
  await musicWith(['Lost.mp3']);
  const { status, body } = await importFirstFile();
  assert.equal(status, 422);
  assert.match(body.message, /Line 1 is "Lost.mp3"/);
});

test('a deleted file is no longer offered', async () => {
  const media = await musicWith([], 'Old.M3U8');
  assert.equal((await home.ask('/playlist-files')).total, 1);
  await media.remove('Old.M3U8');
  await home.rescan();
  assert.equal((await home.ask('/playlist-files')).total, 0);
});

test('a profile that may not see a folder cannot see or import its files', async () => {
  await musicWith(['../Eaves/Halves/Dawn.mp3']);
  const guest = await home.server.addViewer({ sourceIds: [] });
  assert.equal((await guest.get('/playlist-files')).body.total, 0);
  assert.equal((await importFirstFile(guest)).status, 404);
});
