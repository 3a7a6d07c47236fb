import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { plain, RED, SIDEWAYS_HEIC, vastJpeg } from '../artwork/pictures';
import { writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { describeIn } from './readFolder';

// Far from UTC, so that a time which was shifted by a zone would show.
process.env.TZ = 'Pacific/Auckland';

const root = scratchFolder();
const LATE = { IFD2: { DateTimeOriginal: '2016:12:31 23:50:00' } };

async function read(file, bytes) {
  await writeFile(path.join(root, file), await bytes);
  return describeIn(root, 'photos', file);
}

for (const format of ['jpeg', 'png', 'webp']) {
  test(`a .${format} photo has the time on the camera's clock`, async () => {
    const { item } = await read(
      `late.${format}`,
      plain(RED).withExif(LATE).toFormat(format).toBuffer(),
    );
    assert.deepEqual([item.takenAt, item.year], ['2016-12-31T23:50:00', 2016]);
  });

  test(`a sideways .${format} photo has its size after turning`, async () => {
    const sideways = plain(RED, 60, 40).withMetadata({ orientation: 6 });
    const { item } = await read(
      `sideways.${format}`,
      sideways.toFormat(format).toBuffer(),
    );
    assert.deepEqual([item.width, item.height], [40, 60]);
  });
}

test('a HEIC photo has its time, and its size after one turn', async () => {
  const { item } = await read('phone.HEIC', SIDEWAYS_HEIC);
  assert.deepEqual(
    [item.takenAt, item.width, item.height],
    ['2021-08-14T09:05:00', 64, 128],
  );
});

test("a photo has its camera's details", async () => {
  const exif = {
    IFD0: { Make: 'Pinhole', Model: 'P1' },
    IFD2: {
      FNumber: '28/10',
      ExposureTime: '1/250',
      FocalLength: '35/1',
      ISOSpeedRatings: '400',
    },
  };
  const { item } = await read(
    'camera.jpg',
    plain(RED).withExif(exif).jpeg().toBuffer(),
  );
  assert.deepEqual(item.cameraMeta, {
    make: 'Pinhole',
    model: 'P1',
    fNumber: 2.8,
    exposureSec: 0.004,
    focalLengthMm: 35,
    iso: 400,
  });
});

test('a photo from a camera whose clock was never set is dated by its name', async () => {
  const unset = { IFD2: { DateTimeOriginal: '0000:00:00 00:00:00' } };
  const { item } = await read(
    'PXL_20220304_050607890.jpg',
    plain(RED).withExif(unset).jpeg().toBuffer(),
  );
  assert.equal(item.takenAt, '2022-03-04T05:06:07');
});

test('only the start of a large JPEG is read', async () => {
  const raw = { width: 1500, height: 1000, channels: 3 };
  const noise = sharp(randomBytes(raw.width * raw.height * 3), { raw });
  const bytes = await noise.withExif(LATE).jpeg({ quality: 95 }).toBuffer();
  const { bytesRead } = await read('large.jpg', bytes);
  assert.ok(bytesRead < bytes.length / 5);
});

test('a picture past the pixel limit is refused with that reason', async () => {
  await assert.rejects(read('vast.jpg', vastJpeg()), /limit of 250 megapixels/);
});

test('a file that is no picture is reported with that reason', async () => {
  await assert.rejects(read('junk.jpg', 'not a picture'), /not a picture/);
});
