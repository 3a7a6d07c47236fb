import fs from 'node:fs/promises';
import path from 'node:path';
import { rgbMatrixOf } from '../../reading/clips/cameraColour';
import { readTiffEntries, readTiffTags } from '../../reading/clips/tiff';
import { NeedsLibRawException } from '../refusals';
import { sensorFilters } from './colourFilters';

const COLOUR_TAGS = {
  50721: 'colorMatrix1',
  50722: 'colorMatrix2',
  50723: 'calibration1',
  50724: 'calibration2',
  50727: 'analogBalance',
  50728: 'neutral',
  50729: 'whitePoint',
};
// A TIFF reader passes over an entry of a type that it does not know.
const UNKNOWN_TYPE = 0xffff;
const CODING_TAGS = { 258: 'bits', 259: 'compression' };
const UNCOMPRESSED = 1;
const UNCHANGED = [1, 0, 0, 0, 1, 0, 0, 0, 1];
const TURNS = {
  3: ['hflip', 'vflip'],
  6: ['transpose=clock'],
  8: ['transpose=cclock'],
};

const readerOf = bytes => (start, length) =>
  bytes.subarray(start, start + length);

/** ffmpeg takes 8-bit frames and plain big-endian ones, and gets them wrong. */
export async function requireFfmpegReads({ read }) {
  const { bits, compression } = await readTiffTags(read, CODING_TAGS);
  const isBigEndian = String(await read(0, 2)) === 'MM';
  const hasPlainWords = bits?.[0] === 16 && compression?.[0] === UNCOMPRESSED;
  if (bits?.[0] === 8 || (isBigEndian && hasPlainWords)) {
    throw new NeedsLibRawException();
  }
}

/** Releases of ffmpeg differ in what they make of these tags, so it sees none. */
async function withoutColourTags(frame) {
  const entries = await readTiffEntries(readerOf(frame), COLOUR_TAGS).catch(
    () => [],
  );
  entries.forEach(({ at }) => frame.writeUInt16BE(UNKNOWN_TYPE, at + 2));
  return frame;
}

/** The rim of a sensor is masked, and only measures black. */
const cropTo = ([top, left, bottom, right]) => [
  'format=rgb48le',
  `crop=${right - left}:${bottom - top}:${left}:${top}`,
];

const filtersFor = ({ colour, activeArea, orientation }) => [
  ...(activeArea ? cropTo(activeArea) : []),
  ...sensorFilters({
    balance: (colour.neutral ?? [1, 1, 1]).map(level => 1 / level),
    toRgb: colour.xyzToCamera ? rgbMatrixOf(colour.xyzToCamera) : UNCHANGED,
    gain: colour.gain,
  }),
  ...(TURNS[orientation] ?? []),
];

/**
 * Readies the `frames` in `cwd` for ffmpeg to decode the sensor's values itself,
 * and gives the `{ pattern, filters }` that colour them.
 */
export async function prepareWithoutLibRaw({ header, frames }, { cwd }) {
  for (const file of frames.map(name => path.join(cwd, name))) {
    await fs.writeFile(file, await withoutColourTags(await fs.readFile(file)));
  }
  return { pattern: '%d.dng', filters: filtersFor(header) };
}
