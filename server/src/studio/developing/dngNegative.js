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
import { prepareWithoutLibRaw, readerOf } from './dngByFfmpeg';
import { prepareWithLibRaw } from './dngByLibRaw';

const picturesCalled = (pattern, frameRate) => [
  ...['-f', 'image2', '-framerate', String(frameRate)],
  ...inputArgs(`file:${pattern}`, { formats: 'image2' }),
];

/** A CinemaDNG clip, as `Developer` takes a negative. */
export async function openDngNegative(file, { location, decoders }) {
  const readFrame = name =>
    location.readAll(name, { maxBytes: MAX_PICTURE_BYTES });
  const sample = await readFrame(file.path);
  const header = await readDng({ read: readerOf(sample) });
  const frameRate = pictureOf(header).frameRate ?? DEFAULT_FRAME_RATE;
  const framePaths = framePathsOf(file.companions);

  async function load({ firstFrame, count }, options) {
    const frames = Array.from({ length: count }, (_, n) => `${n}.dng`);
    for (const [n, name] of frames.entries()) {
      options.signal.throwIfAborted();
      const frame = await readFrame(framePaths[firstFrame + n]);
      await fs.writeFile(path.join(options.cwd, name), frame);
    }
    const { pattern, filters } =
      (await prepareWithLibRaw(decoders, { header, frames }, options)) ??
      (await prepareWithoutLibRaw({ header, frames, sample }, options));
    return { input: picturesCalled(pattern, frameRate), filters };
  }

  return {
    frameRate,
    frameCount: framePaths.length,
    soundPath: withRole(file.companions, 'sound')[0]?.path,
    load,
  };
}
