import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededServer } from '../support/seededServer';
import { seedSource, titlesOf } from '../support/seedItems';

const home = seededServer();

/** Seeds one photo source from `{ title: takenAt or fields }`, and gives its id. */
async function seedPhotos(shots) {
  const sourceId = await seedSource(home.db, { type: 'photos' });
  const rows = Object.entries(shots).map(([title, fields]) => ({
    kind: 'photo',
    title,
    sourceId,
    takenAt: '2019-06-30T12:00:00',
    ...(typeof fields === 'string' ? { takenAt: fields } : fields),
  }));
  await home.seed(...rows);
  return sourceId;
}

const SUMMER = {
  Blossom: '2019-05-02T09:00:00',
  Picnic: '2019-06-30T13:00:00',
  Bonfire: '2019-06-30T23:59:59',
  Dawn: '2019-07-01T00:00:00',
};

const timeline = async (params, phone) =>
  titlesOf((await home.read('/photos', params, phone)).items);
const albums = async phone =>
  (await home.read('/photos/albums', {}, phone)).items;

async function followCursors(path, params) {
  const titles = [];
  let cursor;
  do {
    const page = await home.read(path, { ...params, cursor, limit: 1 });
    titles.push(...titlesOf(page.items));
    cursor = page.nextCursor;
  } while (cursor);
  return titles;
}

test('the timeline runs back from the latest photo, page after page', async () => {
  await seedPhotos(SUMMER);
  assert.deepEqual(await followCursors('/photos'), [
    'Dawn',
    'Bonfire',
    'Picnic',
    'Blossom',
  ]);
});

test('the calendar counts each day', async () => {
  await seedPhotos(SUMMER);
  assert.deepEqual((await home.read('/photos/calendar')).days, [
    { day: '2019-07-01', count: 1 },
    { day: '2019-06-30', count: 2 },
    { day: '2019-05-02', count: 1 },
  ]);
});

test('the calendar counts each month', async () => {
  await seedPhotos({ ...SUMMER, Fair: '2019-06-01T10:00:00' });
  assert.deepEqual((await home.read('/photos/calendar')).months, [
    { month: '2019-07', count: 1 },
    { month: '2019-06', count: 3 },
    { month: '2019-05', count: 1 },
  ]);
});

test('a jump to a month starts at its last second', async () => {
  await seedPhotos(SUMMER);
  assert.deepEqual(await timeline({ from: '2019-06' }), [
    'Bonfire',
    'Picnic',
    'Blossom',
  ]);
});

test('a page can start in the middle of a day', async () => {
  await seedPhotos(SUMMER);
  assert.deepEqual(await timeline({ from: '2019-06-30', offset: 1 }), [
    'Picnic',
    'Blossom',
  ]);
});

for (const from of ['June', '2019-13', '2019-02-30', '0000-01']) {
  test(`a jump to "${from}" is refused with an example`, async () => {
    const { body } = await home.owner
      .get('/photos')
      .query({ from })
      .expect(400);
    assert.match(body.message, /such as 2019-06/);
  });
}

test('a clip is on the timeline only when it lies among photos', async () => {
  await seedPhotos({ Waves: { kind: 'homevideo' } });
  const sourceId = await seedSource(home.db, { type: 'homevideos' });
  await home.seed({
    kind: 'homevideo',
    title: 'Wedding',
    sourceId,
    takenAt: SUMMER.Dawn,
  });
  assert.deepEqual(await timeline(), ['Waves']);
});

test('a photo whose file is missing is neither counted nor a cover', async () => {
  await seedPhotos({ Gone: { missing: true }, Here: {} });
  const [{ count, cover }] = await albums();
  assert.deepEqual([count, cover.title], [1, 'Here']);
  assert.equal((await home.read('/photos/calendar')).total, 1);
});

test('a profile learns nothing of a source that it was not given', async () => {
  const sourceId = await seedPhotos({ Secret: {} });
  const sourceIds = [await seedPhotos({ Shared: { folder: 'Family' } })];
  const guest = await home.server.addViewer({ name: 'Guest', sourceIds });
  const album = { sourceId, folder: '' };

  assert.deepEqual(await timeline({}, guest), ['Shared']);
  assert.equal((await home.read('/photos', album, guest)).total, 0);
  assert.equal((await home.read('/photos/calendar', {}, guest)).total, 1);
  assert.deepEqual(titlesOf(await albums(guest)), ['Family']);
  await guest.get('/photos/calendar').query(album).expect(404);
});

test('albums come latest first, page after page', async () => {
  await seedPhotos({
    Blossom: { folder: 'Garden', takenAt: SUMMER.Blossom },
    Dawn: { folder: 'Trips/Sea', takenAt: SUMMER.Dawn },
  });
  assert.deepEqual(await followCursors('/photos/albums'), ['Sea', 'Garden']);
});

test('an album has its count, its span and its first photo as cover', async () => {
  await seedPhotos(SUMMER);
  const [{ count, firstDay, lastDay, cover }] = await albums();
  assert.deepEqual(
    [count, firstDay, lastDay, cover.title],
    [4, '2019-05-02', '2019-07-01', 'Blossom'],
  );
});

test('folders that are only numbers are told apart by those above them', async () => {
  await seedPhotos({ One: { folder: '2018/07' }, Two: { folder: '2019/07' } });
  assert.deepEqual(titlesOf(await albums()), ['2018 / 07', '2019 / 07']);
});

test('an album holds its own folder alone, from its first photo on', async () => {
  const sourceId = await seedPhotos({ ...SUMMER, Other: { folder: 'Inner' } });
  assert.deepEqual(
    await followCursors('/photos', { sourceId, folder: '' }),
    Object.keys(SUMMER),
  );
});

test('a burst within one second keeps the order of its numbers', async () => {
  const sourceId = await seedPhotos({ IMG_10: {}, IMG_8: {}, IMG_9: {} });
  assert.deepEqual(await followCursors('/photos', { sourceId, folder: '' }), [
    'IMG_8',
    'IMG_9',
    'IMG_10',
  ]);
});

test('a folder without its source is refused', async () => {
  await home.owner.get('/photos?folder=Sea').expect(400);
});

test('photos that arrived together lead from Home to their album', async () => {
  const sourceId = await seedPhotos({
    One: { folder: 'Sea' },
    Two: { folder: 'Sea' },
  });
  const [tile] = await home.homeRow('recent');
  assert.deepEqual(tile.photoAlbum, { sourceId, folder: 'Sea' });
});
