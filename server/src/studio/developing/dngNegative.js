import fs from 'node:fs/promises';
import path from 'node:path';
import { inputArgs } from '../../ffmpeg/inputArgs';
import { pictureOf } from '../../reading/clips/cameraMeta';
import { readDng } from '../../reading/clips/readDng';
import {
  DEFAULT_FRAME_RATE,
  framePathsOf,
  withRole,
} from '../../reading/clips/sequence';
import { MAX_PICTURE_BYTES } from '../../reading/pictures';
import { displayFilters } from './colourFilters';
import {
  filtersForFfmpeg,
  readerOf,
  requireFfmpegReads,
  withoutColourTags,
} from './dngByFfmpeg';

// The camera's white balance and matrix, in linear light, and no guess at the
// white level, which would differ from frame to frame.
const LIBRAW_OPTIONS = '-w +M -o 1 -4 -c 0'.split(' ');
const HALF_SIZE_FROM_PX = 2560;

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
  const sample = await readFrame(file.path);
  const header = await readDng({ read: readerOf(sample) });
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
    await requireFfmpegReads(sample);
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
