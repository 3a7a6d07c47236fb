import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import {
  BLUE,
  plain,
  RED,
  shows,
  SIDEWAYS_HEIC,
  sizeOf,
  vastJpeg,
} from '../artwork/pictures';
import { addSource, findItem, untilEnriched } from '../support/library';
import { makeMedia, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { titlesOf } from '../support/seedItems';
import { startTestServer } from '../support/testServer';
import { ORIENTATIONS, storedAs, takenOn } from './shots';

// Far enough from UTC that a time which is shifted lands on another day.
process.env.TZ = 'Pacific/Auckland';

const FORMATS = ['jpeg', 'png', 'webp'];
const PRINTABLE_GREEN = [70, 140, 90];

const root = scratchFolder();
const at = file => path.join(root, file);
const save = async (file, image) => writeFile(at(file), await image.toBuffer());
let server;
let source;

const makeClipShotAt = (file, time) =>
  makeMedia(
    at(file),
    '-f lavfi -i testsrc2=s=64x64:d=1 -pix_fmt yuv420p',
    `-metadata creation_time=${time}`,
  );

before(async () => {
  for (const format of FORMATS) {
    for (const orientation of ORIENTATIONS) {
      const picture = await storedAs(orientation);
      await save(
        `${format} ${orientation}.${format}`,
        picture.toFormat(format),
      );
    }
    await save(
      `${format} P3.${format}`,
      plain(RED, 64, 64).withIccProfile('p3').toFormat(format),
    );
  }
  await save(
    'Print.jpg',
    plain(PRINTABLE_GREEN, 64, 64)
      .toColourspace('cmyk')
      .withIccProfile('cmyk')
      .jpeg(),
  );
  await save(
    'Late.JPG',
    plain(RED, 64, 64).withExif(takenOn('2019:06:30 23:40:00')).jpeg(),
  );
  await writeFile(at('Phone.HEIC'), SIDEWAYS_HEIC);
  await writeFile(at('Vast.jpg'), await vastJpeg());
  await makeClipShotAt('Phone.MOV', '2012-08-09T10:00:00Z');
  await makeClipShotAt('Birthday.mp4', '2015-03-04T10:00:00Z');
  await makeClipShotAt('Sledging.mp4', '2018-01-20T10:00:00Z');

  server = await startTestServer();
  source = await addSource(server.owner, 'photos', root);
  await untilEnriched(server.owner);
});
after(() => server.stop());

const read = async address =>
  (await server.owner.get(address).expect(200)).body;

async function served(title) {
  const { artworkUrl } = await findItem(server.owner, 'photo', title);
  return read(`/${artworkUrl}`);
}

async function assertUpright(title) {
  const { width, height } = await findItem(server.owner, 'photo', title);
  const bytes = await served(title);
  assert.deepEqual([width, height], [64, 128], title);
  assert.deepEqual(await sizeOf(bytes), [64, 128], title);
  assert.ok(await shows(bytes, RED, { down: 0.25 }), title);
  assert.ok(await shows(bytes, BLUE, { down: 0.75 }), title);
}

for (const format of FORMATS) {
  test(`a ${format} photo is upright however the camera was held`, async () => {
    for (const orientation of ORIENTATIONS) {
      await assertUpright(`${format} ${orientation}`);
    }
  });

  test(`a wide-gamut ${format} photo keeps its colours`, async () => {
    assert.ok(await shows(await served(`${format} P3`), RED));
  });
}

test('a HEIC photo is upright and keeps its colours', () =>
  assertUpright('Phone'));

test('a CMYK photo keeps its colours', async () => {
  // Ink loses a little. Read without its profile, this green would be 40 off.
  assert.ok(
    await shows(await served('Print'), PRINTABLE_GREEN, { tolerance: 22 }),
  );
});

test('everything on the timeline has a placeholder', async () => {
  const { items } = await read('/photos');
  assert.ok(items.length > 0 && items.every(item => item.thumbhash));
});

test("a photo with no time zone is on the day and at the time of the camera's clock", async () => {
  const { days } = await read('/photos/calendar');
  const { items } = await read('/photos?from=2019-06-30');
  assert.ok(days.some(({ day }) => day === '2019-06-30'));
  assert.equal(items[0].takenAt, '2019-06-30T23:40:00');
});

test("Rediscover brings a photo back on the day of the camera's clock", async () => {
  const { rows } = await read('/home?today=2024-06-30');
  const { items } = rows.find(row => row.id === 'rediscover');
  assert.deepEqual(titlesOf(items), ['Late']);
});

test('home videos are ordered by when they were shot', async () => {
  const { items } = await read('/library?kind=homevideo&sort=taken');
  assert.deepEqual(
    items.map(({ title, year }) => [title, year]),
    [
      ['Sledging', 2018],
      ['Birthday', 2015],
      ['Phone', 2012],
    ],
  );
});

test('a Live Photo is on the timeline once', async () => {
  const { items } = await read('/photos');
  const halves = items.filter(item => item.title === 'Phone');
  assert.deepEqual(
    halves.map(item => item.kind),
    ['photo'],
  );
});

test('a picture past the pixel limit is refused with that reason', async () => {
  const { items } = await read(`/sources/${source.id}/problems`);
  assert.deepEqual(
    items.map(problem => problem.path),
    ['Vast.jpg'],
  );
  assert.match(items[0].reason, /limit of 250 megapixels/);
});
