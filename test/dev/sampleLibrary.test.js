import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, test } from 'node:test';
import ExifReader from 'exifreader';
import { textFile, videoFiles } from '../../dev/samples/plans/files';
import { planMusic } from '../../dev/samples/plans/planMusic';
import { planPhotos } from '../../dev/samples/plans/planPhotos';
import { writeMissingFiles } from '../../dev/samples/writeMissingFiles';
import { inspect } from '../../server/test/support/media';
import { scratchFolder } from '../../server/test/support/scratch';

let dir;
beforeEach(() => {
  dir = scratchFolder();
});

async function writeOne(planned) {
  await writeMissingFiles(dir, [planned]);
  return path.join(dir, planned.name);
}

test('a later run makes only what is new', async () => {
  await writeOne(textFile('old.nfo', 'first run'));

  await writeMissingFiles(dir, [
    textFile('old.nfo', 'second run'),
    textFile('new.nfo', 'second run'),
  ]);

  assert.equal(await readFile(path.join(dir, 'old.nfo'), 'utf8'), 'first run');
  assert.equal(await readFile(path.join(dir, 'new.nfo'), 'utf8'), 'second run');
});

test('a file that fails part way leaves nothing in the library', async () => {
  async function write(file) {
    await writeFile(file, 'half');
    throw new Error('The disk is full');
  }

  await assert.rejects(writeOne({ name: 'movie.mp4', write }), /disk is full/);

  assert.deepEqual(await readdir(dir), []);
});

test('a sample video lasts as long as its entry says', async () => {
  const [video] = videoFiles('Regatta', {
    title: 'Regatta',
    scene: 'sails',
    palette: 'dusk',
    format: 'small',
    durationSec: 32,
  });

  const { format } = await inspect(await writeOne(video));

  assert.equal(Math.round(format.duration), 32);
});

test('a sample track carries its tags and its cover', async () => {
  const { format, streams } = await inspect(await writeOne(planMusic()[0]));

  assert.equal(format.tags.title, 'Leave the Lamp');
  assert.equal(streams[1].disposition.attached_pic, 1);
});

test('a sample photo says when it was taken', async () => {
  const tags = await ExifReader.load(
    await readFile(await writeOne(planPhotos()[0])),
  );

  assert.match(tags.DateTimeOriginal.description, /^\d{4}:07:18 10:24:00$/);
});
