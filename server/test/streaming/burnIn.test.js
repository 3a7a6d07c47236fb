import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { makeMedia, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startCinema } from './support/cinema';
import { coloursOf } from './support/measure';
import { h264 } from './support/sources';

function pgsSegment(timeSec, type, hex) {
  const body = Buffer.from(hex.replaceAll(' ', ''), 'hex');
  const header = Buffer.alloc(13);
  header.write('PG');
  header.writeUInt32BE(timeSec * 90_000, 2);
  header[10] = type;
  header.writeUInt16BE(body.length, 11);
  return Buffer.concat([header, body]);
}

/** A white block over the lower half of a 320 by 180 canvas, from 8.25 to 12 s. */
const PGS = Buffer.concat([
  pgsSegment(8.25, 0x16, '0140 00b4 10 0000 80 00 00 01 0000 00 00 0000 005a'),
  pgsSegment(8.25, 0x14, '00 00 01 eb 80 80 ff'),
  pgsSegment(
    8.25,
    0x15,
    `0000 00 c0 000220 0140 005a ${'00c140010000'.repeat(90)}`,
  ),
  pgsSegment(8.25, 0x80, ''),
  pgsSegment(12, 0x16, '0140 00b4 10 0001 00 00 00 00'),
  pgsSegment(12, 0x80, ''),
]);

const VOBSUB_INDEX = `# VobSub index file, v7 (do not modify this line!)
size: 320x180
palette: ${Array(16).fill('ffffff').join(', ')}
id: en, index: 0
timestamp: 00:00:08:250, filepos: 000000000
`;

const BLACK =
  '-f lavfi -i color=black:s=160x90:r=10:d=15 -f lavfi -i sine=d=15';
const dark = file => makeMedia(file, BLACK, h264(20), '-c:a flac');

const pgsInput = async () => [
  ...['-copyts', '-fix_sub_duration', '-i'],
  await writeFile(path.join(scratchFolder(), 'block.sup'), PGS),
];

const withEmbedded = codec => async file =>
  makeMedia(
    file,
    BLACK,
    await pgsInput(),
    `-map 0 -map 1 -map 2 ${h264(20)} -c:a flac -c:s ${codec}`,
  );

const FILES = {
  'Bluray.mkv': withEmbedded('copy'),
  'Disc.mkv': withEmbedded('dvdsub'),
  'Beside.mkv': dark,
  'Beside.en.sup': file => writeFile(file, PGS),
  'Paired.mkv': dark,
  'Paired.idx': file => writeFile(file, VOBSUB_INDEX),
  'Paired.sub': async file =>
    makeMedia(file, await pgsInput(), '-map 0 -c:s dvdsub -f vob'),
};

const KINDS = {
  Bluray: 'embedded PGS',
  Disc: 'embedded VobSub',
  Beside: 'a .sup file',
  Paired: 'an .idx and .sub pair',
};

describe('picture subtitles', () => {
  let cinema;
  before(async () => (cinema = await startCinema(FILES, { enriches: false })));
  after(() => cinema.server.stop());

  async function isShownAt(hls, timeSec) {
    const saved = await hls.save([hls.indexAt(timeSec)]);
    const [[upper], [lower]] = await coloursOf(saved, { rows: 2 });
    return lower - upper > 150;
  }

  for (const [title, kind] of Object.entries(KINDS)) {
    it(`are burned in from ${kind} on time, also after a seek into one`, async () => {
      const { subtitleTracks } = await cinema.play(title);
      const burnSubtitleId = subtitleTracks[0].id;
      const { hls } = await cinema.play(title, {
        burnSubtitleId,
        startSec: 11.1,
      });
      const shown = {};
      for (const timeSec of [11, 13, 8, 9]) {
        shown[timeSec] = await isShownAt(hls, timeSec + 0.1);
      }
      assert.deepEqual(shown, { 8: false, 9: true, 11: true, 13: false });
    });
  }
});
