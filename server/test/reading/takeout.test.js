import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';
import { plain, RED } from '../artwork/pictures';
import { writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { sidecarsAmong } from './imaginedFolder';
import { describeIn } from './readFolder';

process.env.TZ = 'UTC';

const NOON = JSON.stringify({
  photoTakenTime: { timestamp: `${Date.parse('2019-05-02T12:00Z') / 1000}` },
});

async function readPhoto({ json, cameraTime }) {
  const root = scratchFolder();
  const exif = cameraTime ? { IFD2: { DateTimeOriginal: cameraTime } } : {};
  const bytes = await plain(RED).withExif(exif).jpeg().toBuffer();
  await writeFile(path.join(root, 'IMG.jpg'), bytes);
  await writeFile(path.join(root, 'IMG.jpg.json'), json);
  return describeIn(root, 'photos', 'IMG.jpg');
}

describe('a shot from Google Takeout finds its own JSON file', () => {
  const examples = [
    ['IMG.jpg', 'IMG.jpg.json'],
    ['IMG-edited.jpg', 'IMG.jpg.json'],
    ['IMG(1).jpg', 'IMG.jpg(1).json'],
    ['IMG(1).jpg', 'IMG.jpg.supplemental-metadata(1).json'],
    ['IMG (2).jpg', 'IMG (2).jpg.json'],
    ['IMG.mp4', 'IMG.mp4.supplemental-metadata.json'],
    [`${'a'.repeat(36)}.jpg`, `${'a'.repeat(36)}.jpg.suppl.json`],
  ];
  for (const [shot, json] of examples) {
    test(`${shot} has ${json}`, () => {
      const { takeout } = sidecarsAmong('photos', shot, [json, 'IMG.jpg.json']);
      assert.equal(takeout.path, json);
    });
  }
});

test('a photo with no date of its own takes the one from Google', async () => {
  const { item } = await readPhoto({ json: NOON });
  assert.equal(item.takenAt, '2019-05-02T12:00:00');
});

test("a photo from another time zone keeps the camera's clock", async () => {
  const cameraTime = '2019:05:02 21:00:00';
  const { item } = await readPhoto({ json: NOON, cameraTime });
  assert.equal(item.takenAt, '2019-05-02T21:00:00');
});

test("a date that was corrected in Google Photos wins over the camera's", async () => {
  const cameraTime = '2004:01:01 00:10:00';
  const { item } = await readPhoto({ json: NOON, cameraTime });
  assert.equal(item.takenAt, '2019-05-02T12:00:00');
});

test('a JSON file that was saved with a byte order mark is read', async () => {
  const { item } = await readPhoto({ json: `\ufeff${NOON}` });
  assert.equal(item.takenAt, '2019-05-02T12:00:00');
});

test("another program's JSON file is passed over", async () => {
  const { warnings } = await readPhoto({ json: '{ "likes": 3 }' });
  assert.deepEqual(warnings, []);
});

test('a broken JSON file is named in a warning', async () => {
  const { warnings } = await readPhoto({ json: NOON.slice(0, 20) });
  assert.equal(warnings[0].path, 'IMG.jpg.json');
  assert.match(warnings[0].message, /not valid JSON/);
});
