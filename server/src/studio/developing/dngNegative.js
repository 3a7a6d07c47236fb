import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { inputArgs } from '../../ffmpeg/inputArgs';
import { pictureOf } from '../../reading/clips/cameraMeta';
import { readDng } from '../../reading/clips/readDng';
import {
  DEFAULT_FRAME_RATE,
  framePathsOf,
  withRole,
} from '../../reading/clips/sequence';
import { withFile } from '../../reading/headers/openFile';
import { MAX_PICTURE_BYTES } from '../../reading/pictures';
import { prepareWithoutLibRaw, requireFfmpegReads } from './dngByFfmpeg';
import { finishAfterLibRaw, libRawArgs } from './dngByLibRaw';

const CORES = os.availableParallelism();
// With two shares a core, some frames are fetched while others are developed.
const SHARES = 2 * CORES;

const nameOf = n => `${n}.dng`;

const picturesCalled = (pattern, frameRate) => [
  ...['-f', 'image2', '-framerate', String(frameRate)],
  ...inputArgs(`file:${pattern}`, { formats: 'image2' }),
];

/** A CinemaDNG clip, opened as a negative for DeveloperService. */
export async function openDngNegative(file, { location, decoders }) {
  const readFrame = name =>
    location.readAll(name, { maxBytes: MAX_PICTURE_BYTES });
  const open = name => location.open(name);
  const header = await withFile(open, file, readDng);
  const frameRate = pictureOf(header).frameRate ?? DEFAULT_FRAME_RATE;
  const framePaths = framePathsOf(file.companions);

  async function prepare({ firstFrame, count, width }, options) {
    async function develop(share) {
      for (const n of share) {
        options.signal.throwIfAborted();
        const frame = await readFrame(framePaths[firstFrame + n]);
        await fs.writeFile(path.join(options.cwd, nameOf(n)), frame);
      }
      const args = libRawArgs(share.map(nameOf), header, width);
      return decoders.runLibRaw(args, options);
    }

    const shares = chunk(range(count), Math.ceil(count / SHARES));
    const [hasLibRaw] = await Readable.from(shares)
      .map(develop, { concurrency: CORES })
      .toArray();
    const frames = range(count).map(nameOf);
    if (hasLibRaw) {
      return finishAfterLibRaw({ header, frames }, options);
    }
    await withFile(open, file, requireFfmpegReads);
    return prepareWithoutLibRaw({ header, frames }, options);
  }

  async function load(stretch, options) {
    const { pattern, ...finish } = await prepare(stretch, options);
    return { input: picturesCalled(pattern, frameRate), ...finish };
  }

  return {
    frameRate,
    frameCount: framePaths.length,
    soundPath: withRole(file.companions, 'sound')[0]?.path,
    load,
  };
}
