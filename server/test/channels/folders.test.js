import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { BLUE, plain } from '../artwork/pictures';
import { busyHousehold } from '../removal/support';
import { mediaWith } from '../scanner/support/mediaFolder';
import { upgradeFrom } from './upgradeFrom';

const home = busyHousehold();

async function musicWith(file) {
  const media = await mediaWith();
  await media.addTrack(file, {
    title: 'Noon',
    album: 'Halves',
    artist: 'Eaves',
  });
  return media;
}

// The clips of a Studio source play on no channel.
const FLAT_FOLDERS = {
  movies: () => mediaWith('Harbour (2001).mp4'),
  tv: () => mediaWith('Tides S01E01.mp4'),
  music: () => musicWith('Noon.mp3'),
  homevideos: () => mediaWith('Picnic.mp4'),
  photos: () => mediaWith('Beach.mp4'),
};

async function offeredFolders() {
  const { choices } = await home.ask('/channels/choices?rule=folders');
  return choices.map(choice => choice.value);
}

async function countIn(folders) {
  const rules = { folders };
  return (await home.owner.post('/channels/preview', { rules })).body.itemCount;
}

const addFlat = async type => home.add(type, await FLAT_FOLDERS[type]());

for (const type of Object.keys(FLAT_FOLDERS)) {
  test(`a source of ${type} with no subfolders can be chosen, and plays`, async () => {
    const source = await addFlat(type);
    const folders = await offeredFolders();
    assert.deepEqual(folders, [{ sourceId: source.id, path: '' }]);
    assert.equal(await countIn(folders), 1);
  });
}

test('a whole source holds what is at its top and what is in its folders', async () => {
  const media = await mediaWith('Harbour (2001).mp4', 'Noir/Alley (1950).mp4');
  const { id: sourceId } = await home.add('movies', media);
  assert.deepEqual(
    [
      await countIn([{ sourceId, path: '' }]),
      await countIn([{ sourceId, path: 'Noir' }]),
    ],
    [2, 1],
  );
});

test('photos at the top of a source make an album that opens', async () => {
  const media = await mediaWith();
  await media.write('Noon.jpg', await plain(BLUE).jpeg().toBuffer());
  await home.add('photos', media);
  const [{ sourceId, folder }] = (await home.ask('/photos/albums')).items;
  const album = await home.ask(`/photos?sourceId=${sourceId}&folder=${folder}`);
  assert.equal(album.items.length, 1);
});

test('a flat source that an earlier version scanned can be chosen with no new scan', async () => {
  const source = await addFlat('music');
  await upgradeFrom(home.server, '034_channel_logos', db =>
    db.run(sql`update items set folder = null`),
  );
  const folders = await offeredFolders();
  assert.deepEqual(folders, [{ sourceId: source.id, path: '' }]);
  assert.equal(await countIn(folders), 1);
});
