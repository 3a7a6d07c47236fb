import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { SourceError } from '../../src/fetching/sourceError';
import { readName } from '../../src/reading/readName';
import { UnreadableFile } from '../../src/reading/unreadableFile';
import { fragmentStarts } from '../../src/subscriptions/media/fragmentStarts';
import { H264_AAC, recording } from '../live/sources';
import { describeIn } from '../reading/readFolder';
import { chartFrame, redHeader } from '../studio/support/cards';
import { writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { damagedCopies, stretchedCopies } from './support/damage';
import { TEXT_FORMATS } from './support/texts';

const TEXT_COPIES = 400;
const FILE_COPIES = 15;
const RUN_CHARS = 300_000;

const isRefusal = error =>
  error instanceof UnreadableFile || error instanceof SourceError;

async function assertReadOrRefused(copies, parse) {
  for (const bytes of copies) {
    try {
      await parse(bytes);
    } catch (error) {
      const opening = JSON.stringify(bytes.toString('latin1', 0, 400));
      assert.ok(isRefusal(error), `${error.stack}\nfrom ${opening}`);
    }
  }
}

for (const [format, { sound, parse }] of Object.entries(TEXT_FORMATS)) {
  test(`${format}, damaged, is read or refused`, () =>
    assertReadOrRefused(damagedCopies(sound, TEXT_COPIES), parse));

  test(`${format} with a very long run in it is read or refused`, () =>
    assertReadOrRefused(stretchedCopies(sound, RUN_CHARS), parse));
}

const NAMES = {
  movies: 'Harbour (2001) {edition-Cut}/Harbour.2001.1080p.BluRay-GRP.cd1.mkv',
  tv: 'Fog (2020)/Season 01/[Grp] Fog - S01E02-E03 - 2020.01.02 Rain.mkv',
  music: 'Ada/2001 - Tides/CD 2/2-03 - Ada - Fog.mp3',
  photos: '2020/01 Trip/IMG_20200102_030405.jpg',
  studio: 'A001.RDM/A001_C004_0612XY.RDC/A001_C004_0612XY_002.R3D',
};

for (const [sourceType, file] of Object.entries(NAMES)) {
  test(`a garbled name among ${sourceType} gives a title, or no item`, () => {
    for (const stem of damagedCopies(file.slice(0, -4), TEXT_COPIES)) {
      const name = readName(sourceType, stem + path.extname(file));
      assert.ok(name === null || name.title.trim(), `${stem}`);
    }
  });
}

const TONE = '-f lavfi -i sine=d=0.3 -metadata title=Fog -metadata track=1/2';
const CLIP = `-f lavfi -i testsrc2=s=32x32:d=0.3 ${TONE} ${H264_AAC}`;

const photo = name =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .withExif({ IFD2: { DateTimeOriginal: '2020:01:02 03:04:05' } })
    .toFormat(path.extname(name).slice(1))
    .toBuffer();

const FILES = [
  ['movies', ['mp4', 'mkv', 'avi'], name => recording(name, CLIP)],
  ['music', ['mp3', 'flac', 'm4a', 'wav'], name => recording(name, TONE)],
  ['photos', ['jpg', 'png', 'webp'], photo],
  ['studio', ['crm', 'braw'], name => recording(name, CLIP, '-f mov')],
  ['studio', ['r3d'], () => redHeader([[0x1006, 'A001']])],
  ['studio', ['dng'], () => chartFrame()],
];

for (const [sourceType, extensions, make] of FILES) {
  for (const extension of extensions) {
    test(`a damaged .${extension} file is described or refused`, async () => {
      const folder = scratchFolder();
      const [name, next] = [1, 2].map(no => `Fog/Fog_00000${no}.${extension}`);
      const sound = await make(name);
      // Frames make a clip only where there are several.
      await writeFile(path.join(folder, next), sound);

      await assertReadOrRefused(
        damagedCopies(sound, FILE_COPIES),
        async bytes => {
          await writeFile(path.join(folder, name), bytes);
          await describeIn(folder, sourceType, name);
        },
      );
    });
  }
}

test('a fragment index that is cut short lists no fragments', () => {
  assert.deepEqual(fragmentStarts(Buffer.from('\0\0\0\x0csidx\0\0\0\0')), []);
});
