import fs from 'node:fs/promises';
import path from 'node:path';
import { boxesAt } from '../../src/formats/mp4Boxes';
import { box } from '../studio/support/box';
import { inspect, makeMedia } from '../support/media';
import { scratchFolder } from '../support/scratch';

const hex = text => Buffer.from(text.replaceAll(' ', ''), 'hex');
const uint32 = number => hex(number.toString(16).padStart(8, '0'));
const NO_FLAGS = uint32(0);
const GRID = hex('0001');
const TILE = hex('0002');
// As from a Sony camera, the grid has only a size, and its tile has the colours.
const PROPERTIES_OF_EACH = [
  uint32(2),
  GRID,
  hex('01 03'),
  TILE,
  hex('03 82 03 04'),
];

const item = (id, type) =>
  box('infe', hex('02000000'), id, hex('0000'), `${type}\0`);

const placeInData = (id, offset, { length }) => [
  id,
  hex('0001 0000 0001'),
  uint32(offset),
  uint32(length),
];

/** What a HEIC file may say of an image's primaries, transfer and matrix. */
export const COLOUR_BOXES = {
  pq: box('colr', 'nclx', hex('0009 0010 0009 00')),
  hlg: box('colr', 'nclx', hex('0009 0012 0009 00')),
  // Of an ICC profile, only the tag that holds the same codes.
  pqProfile: box('colr', 'prof', 'cicp', hex('00000000 09 10 00 01')),
  srgb: box('colr', 'nclx', hex('0001 000d 0006 00')),
};

/**
 * The first frame of an HEVC video as the bytes of a HEIC photo of one tile,
 * which ffmpeg and sharp can't write. `otherColour` is in the file too, but is
 * not the photo's.
 */
export async function heicOf(video, colour, otherColour = COLOUR_BOXES.srgb) {
  const still = path.join(scratchFolder(), 'still.mp4');
  await makeMedia(still, ['-i', video], '-frames:v 1 -c copy');
  const [{ width, height }] = (await inspect(still)).streams;
  const bytes = await fs.readFile(still);
  const [frame] = boxesAt(bytes, 'mdat');
  const [setup] = boxesAt(bytes.subarray(bytes.indexOf('hvcC') - 4), 'hvcC');
  const properties = box(
    'ipco',
    otherColour,
    box('hvcC', setup),
    box('ispe', NO_FLAGS, uint32(width), uint32(height)),
    colour,
  );
  const grid = Buffer.concat([
    hex('00 01 00 00'),
    uint32(width),
    uint32(height),
  ]);
  return Buffer.concat([
    box('ftyp', 'heix', NO_FLAGS, 'mif1heix'),
    box(
      'meta',
      NO_FLAGS,
      box('hdlr', Buffer.alloc(8), 'pict', Buffer.alloc(13)),
      box('pitm', NO_FLAGS, GRID),
      box(
        'iinf',
        NO_FLAGS,
        hex('0002'),
        item(TILE, 'hvc1'),
        item(GRID, 'grid'),
      ),
      box('iref', NO_FLAGS, box('dimg', GRID, hex('0001'), TILE)),
      box(
        'iloc',
        hex('01000000 4400 0002'),
        ...placeInData(TILE, grid.length, frame),
        ...placeInData(GRID, 0, grid),
      ),
      box('iprp', properties, box('ipma', NO_FLAGS, ...PROPERTIES_OF_EACH)),
      box('idat', grid, frame),
    ),
  ]);
}
