import fs from 'node:fs/promises';
import path from 'node:path';
import { inputArgs } from '../../ffmpeg/inputArgs';
import { rgbMatrixOf } from '../../reading/clips/cameraColour';
import { pictureOf } from '../../reading/clips/cameraMeta';
import { readDng } from '../../reading/clips/readDng';
import {
  DEFAULT_FRAME_RATE,
  framePathsOf,
  withRole,
} from '../../reading/clips/sequence';
import { readTiffEntries } from '../../reading/clips/tiff';
import { MAX_PICTURE_BYTES } from '../../reading/pictures';
import { displayFilters, sensorFilters } from './colourFilters';

// The camera's white balance and matrix, in linear light, and no guess at the
// white level, which would differ from frame to frame.
const LIBRAW_OPTIONS = '-w +M -o 1 -4 -c 0'.split(' ');
const HALF_SIZE_FROM_PX = 2560;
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
const UNCHANGED = [1, 0, 0, 0, 1, 0, 0, 0, 1];
const TURNS = {
  3: ['hflip', 'vflip'],
  6: ['transpose=clock'],
  8: ['transpose=cclock'],
};

const readerOf = bytes => (start, length) =>
  bytes.subarray(start, start + length);

/** Releases of ffmpeg differ in what they make of these tags, so it sees none. */
async function withoutColourTags(frame) {
  const entries = await readTiffEntries(readerOf(frame), COLOUR_TAGS).catch(
    () => [],
  );
  entries.forEach(({ at }) => frame.writeUInt16BE(UNKNOWN_TYPE, at + 2));
  return frame;
}

const filtersForFfmpeg = ({ colour, orientation }) => [
  ...sensorFilters({
    balance: (colour.neutral ?? [1, 1, 1]).map(level => 1 / level),
    toRgb: colour.xyzToCamera ? rgbMatrixOf(colour.xyzToCamera) : UNCHANGED,
    gain: colour.gain,
  }),
  ...(TURNS[orientation] ?? []),
];

const picturesCalled = (pattern, frameRate) => [
  ...['-f', 'image2', '-framerate', String(frameRate)],
  ...inputArgs(`file:${pattern}`, { formats: 'image2' }),
];

/** Gives each frame that LibRaw could not read the picture before it. */
async function holdOverBadFrames(folder, names) {
  const made = new Set(await fs.readdir(folder));
  let held = names.find(name => made.has(name));
  for (const name of held ? names : []) {
    if (made.has(name)) {
      held = name;
    } else {
      await fs.copyFile(path.join(folder, held), path.join(folder, name));
    }
  }
}

/** A CinemaDNG clip, as `Developer` takes a negative. */
export async function openDngNegative(file, { location, decoders }) {
  const readFrame = name =>
    location.readAll(name, { maxBytes: MAX_PICTURE_BYTES });
  const header = await readDng({ read: readerOf(await readFrame(file.path)) });
  const frameRate = pictureOf(header).frameRate ?? DEFAULT_FRAME_RATE;
  const framePaths = framePathsOf(file.companions);
  const quality = header.width >= HALF_SIZE_FROM_PX ? ['-h'] : ['-q', '2'];

  async function load({ firstFrame, count }, options) {
    const names = Array.from({ length: count }, (_, n) => `${n}.dng`);
    const copies = names.map(name => path.join(options.cwd, name));
    for (const [n, copy] of copies.entries()) {
      options.signal.throwIfAborted();
      await fs.writeFile(copy, await readFrame(framePaths[firstFrame + n]));
    }
    if (
      await decoders.runLibRaw(
        [...LIBRAW_OPTIONS, ...quality, ...names],
        options,
      )
    ) {
      await holdOverBadFrames(
        options.cwd,
        names.map(name => `${name}.ppm`),
      );
      return {
        input: picturesCalled('%d.dng.ppm', frameRate),
        filters: displayFilters(header.colour.gain),
      };
    }
    for (const copy of copies) {
      await fs.writeFile(
        copy,
        await withoutColourTags(await fs.readFile(copy)),
      );
    }
    return {
      input: picturesCalled('%d.dng', frameRate),
      filters: filtersForFfmpeg(header),
    };
  }

  return {
    frameRate,
    frameCount: framePaths.length,
    soundPath: withRole(file.companions, 'sound')[0]?.path,
    load,
  };
}
