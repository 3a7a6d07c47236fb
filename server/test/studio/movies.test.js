import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import pick from 'lodash/pick';
import { describeFile } from '../../src/reading/describeFile';
import { inspect } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { box } from './support/box';
import { recordMovie } from './support/cards';

const H264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p -c:a aac';
const [INTEGER, FLOAT] = [21, 23];

async function record(options, tags, edit = () => {}) {
  const file = path.join(scratchFolder(), 'C001.mov');
  const bytes = await fs.readFile(await recordMovie(file, options, tags));
  edit(bytes);
  await fs.writeFile(file, bytes);
  return file;
}

/** ffprobe is given no way to the file, so this is what the scanner reads itself. */
async function clipIn(file) {
  const bytes = await fs.readFile(file);
  const { item } = await describeFile({
    sourceType: 'studio',
    file: { path: path.basename(file), size: bytes.length, modifiedMs: 0 },
    sidecars: { companions: [] },
    open: () => ({
      read: (start, length) => bytes.subarray(start, start + length),
      close() {},
    }),
  });
  return item;
}

const metaOf = async file => (await clipIn(file)).cameraMeta;

for (const [rate, frameRate, timecode] of [
  ['25', 25, '00:00:00:00'],
  ['24000/1001', 23.976, '23:59:59:23'],
  ['30000/1001', 29.97, '14:31:00:00'],
  ['30000/1001', 29.97, '14:31:00;02'],
  ['60000/1001', 59.94, '09:10:59;59'],
]) {
  test(`a timecode track gives ${timecode} at ${frameRate} frames a second`, async () => {
    const file = await record(
      `${H264} -r ${rate} -timecode ${timecode} -f mp4`,
    );
    assert.deepEqual(pick(await metaOf(file), 'frameRate', 'timecode'), {
      frameRate,
      timecode,
    });
  });
}

test('a timecode track that counts pairs of frames gives the same time of day', async () => {
  const countInPairs = bytes =>
    bytes.writeUInt8(25, bytes.lastIndexOf('tmcd') + 28);
  const file = await record('-r 50 -timecode 05:00:00:06', {}, countInPairs);
  assert.equal((await metaOf(file)).timecode, '10:00:00:12');
});

test('a timecode track names the reel', async () => {
  const file = await record(
    '-timecode 01:00:00:00 -metadata:s:v reel_name=B012',
  );
  assert.equal((await metaOf(file)).reel, 'B012');
});

test("Sony's track of notes gives the timecode that ffprobe finds in it", async () => {
  const file = await record('-timecode 01:00:00:00', {}, bytes => {
    const sampleAt = bytes.readUInt32BE(bytes.lastIndexOf('stco') + 12);
    bytes.set([7, 48, 3, 1, 22], sampleAt + 13);
    bytes.write('rtmd', bytes.lastIndexOf('tmcd'));
  });
  assert.equal((await metaOf(file)).timecode, '07:48:03;22');
  assert.equal((await inspect(file)).streams[2].tags.timecode, '07:48:03;22');
});

test('tags that a camera wrote as numbers are read as numbers', async () => {
  const tags = { iso: 'iiii', aperture: 'ffff' };
  const file = await record('', tags, bytes => {
    const [isoAt, stopAt] = Object.values(tags).map(text =>
      bytes.lastIndexOf(text),
    );
    bytes.writeUInt32BE(INTEGER, isoAt - 8);
    bytes.writeUInt32BE(1280, isoAt);
    bytes.writeUInt32BE(FLOAT, stopAt - 8);
    bytes.writeFloatBE(2.8, stopAt);
  });
  assert.deepEqual(pick(await metaOf(file), 'iso', 'aperture'), {
    iso: 1280,
    aperture: 'f/2.8',
  });
});

test("QuickTime's older tags name the camera", async () => {
  const file = await record('-metadata make=Orrery -metadata model=Pocket');
  assert.equal((await metaOf(file)).camera, 'Orrery Pocket');
});

for (const [form, tag] of [
  ['in four letters', box('manu', 'ORRY')],
  ['with no length', box('©mak', 'ORRY')],
  ['behind a version', box('manu', '\0\0\0\0\x15\xc7ORRY\0')],
]) {
  test(`a maker's name ${form} is read as text`, async () => {
    const file = await record();
    const bytes = await fs.readFile(file);
    const indexAt = bytes.lastIndexOf('moov');
    const index = box('moov', bytes.subarray(indexAt + 4), box('udta', tag));
    await fs.writeFile(file, [bytes.subarray(0, indexAt - 4), index]);
    assert.equal((await metaOf(file)).camera, 'ORRY');
  });
}

test("a clip's shooting day is the one in its header, not the day it was copied", async () => {
  const noon = new Date(2026, 5, 12, 12).toISOString();
  const file = await record(`-metadata creation_time=${noon}`);
  assert.equal((await clipIn(file)).takenAt, '2026-06-12T12:00:00');
});
